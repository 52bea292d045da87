import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Footnote';
import { TintBox } from '@/components/display/TintBox';
import type { EntryForm } from '@/components/form/useEntryForm';
import type { Db } from '@/db/connection';
import { chainAround, type ChainSpan } from '@/db/reads/chain';
import { fuelSummaries } from '@/db/reads/fills';
import { byChainOrder, isDoubtful, reachOf, tanksOf } from '@/domain/fuel/tanks';
import { InputReader } from '@/domain/input/inputReader';
import { roundTo } from '@/domain/input/typedNumber';
import { economyOf, type FuelUse } from '@/domain/measures/units';
import type { FillRecord } from '@/domain/records/kinds';
import type { DistanceUnit, Fuel } from '@/domain/records/vocabulary';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import type { FillValues } from '../fillValues';
import { MissedQuestion } from './MissedQuestion';

const surroundings = async (db: Db, span: ChainSpan) => ({
  chain: (await chainAround(db, span)).chain,
  summary: (await fuelSummaries(db, span.vehicleId)).find(({ fuel }) => fuel === span.fuel),
});

function AgainstAverage({ tank, average, fuel }: { tank: FuelUse; average: FuelUse; fuel: Fuel }) {
  const { t, number, economyUnit } = useFormat();
  const gap = roundTo(economyOf(tank, fuel, economyUnit) - economyOf(average, fuel, economyUnit), 1);
  const tone =
    gap === 0 ? 'muted' : tank.distance / tank.quantity > average.distance / average.quantity ? 'good' : 'due';
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {gap !== 0 && <AppIcon name={gap < 0 ? 'arrow-down' : 'arrow-up'} size={16} tone={tone} />}
      <AppText size="small" weight="strong" tone={tone} className="shrink">
        {gap === 0
          ? t('fill.onAverage')
          : t(gap < 0 ? 'fill.belowAverage' : 'fill.aboveAverage', { gap: number(Math.abs(gap), 1) })}
      </AppText>
    </View>
  );
}

type Props = { form: EntryForm<FillValues>; read: (input: InputReader<FillValues>) => FillRecord; unit: DistanceUnit };

/** The consumption that this fill-up will have, while it is being typed. */
export function TankPreview({ form, read, unit }: Props) {
  const format = useFormat();
  const { t } = format;
  const input = new InputReader(useWatch({ control: form.control }) as FillValues, format.today);
  const draft = read(input);
  const { id, vehicleId, fuel, date, confirmed } = draft;
  const around = useLog(surroundings, { vehicleId, fuel, from: date, to: date, without: id });
  if (!around || (['date', 'odometer', 'quantity'] as const).some((name) => input.faults.has(name))) return null;

  const chain = [...around.chain, { ...draft, marked: false }].sort(byChainOrder);
  const tank = tanksOf(chain).get(id);
  if (!draft.fullTank) return <Footnote>{t('fill.partialHint')}</Footnote>;
  if (!tank)
    return (
      (draft.missedBefore || !around.chain.some((fill) => fill.fullTank)) && <Footnote>{t('fill.firstHint')}</Footnote>
    );

  const { summary } = around;
  return (
    <>
      <TintBox className="mx-4 mt-2">
        <View accessible className="max-w-full">
          <AppText size="caption" tone="muted">
            {joinDetails(t('fill.thisTank'), format.distance(tank.distance, unit))}
          </AppText>
          <AppText size="title" weight="heavy" tone="accent">
            {format.economy(tank, fuel)}
          </AppText>
        </View>
        {summary?.average && <AgainstAverage tank={tank} average={summary.average} fuel={fuel} />}
      </TintBox>
      {summary && isDoubtful({ reach: reachOf(tank), confirmed }, summary) && (
        <MissedQuestion onAnswer={(missed) => form.set(missed ? 'missedBefore' : 'confirmed', true)} />
      )}
    </>
  );
}
