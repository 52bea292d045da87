import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Footnote';
import { TintBox } from '@/components/display/TintBox';
import type { EntryForm } from '@/components/form/useEntryForm';
import type { Db } from '@/db/connection';
import { chainAround, type ChainSpan } from '@/db/reads/chain';
import { fuelSummaries } from '@/db/reads/fuelSummaries';
import { hasReading, inChainOrder, isDoubtful, reachOf, tanksOf } from '@/domain/fuel/tanks';
import { InputReader } from '@/domain/input/inputReader';
import type { FillRecord } from '@/domain/records/schemas';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import type { FillValues } from '../fillValues';
import { wordingOf } from '../fuelText';
import { AgainstAverage } from './AgainstAverage';
import { MissedQuestion } from './MissedQuestion';

const surroundings = async (db: Db, span: ChainSpan) => ({
  chain: (await chainAround(db, span)).chain,
  summary: (await fuelSummaries(db, span.vehicleId)).find(({ fuel }) => fuel === span.fuel),
});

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

  const chain = inChainOrder([...around.chain, { ...draft, marked: false }]);
  const tank = tanksOf(chain).get(id);
  const wording = wordingOf(fuel);
  if (!draft.fullTank || draft.odometer === null) return <Footnote>{t(`${wording}.partialHint`)}</Footnote>;
  if (!tank)
    return (
      (draft.missedBefore || !around.chain.some((fill) => fill.fullTank && hasReading(fill))) && (
        <Footnote>{t(`${wording}.firstHint`)}</Footnote>
      )
    );

  const { summary } = around;
  return (
    <>
      <TintBox className="mx-4 mt-2">
        <View accessible className="max-w-full">
          <AppText size="caption" tone="muted">
            {joinDetails(t(`${wording}.thisTank`), format.distance(tank.distance, unit))}
          </AppText>
          <AppText size="title" weight="heavy" tone="accent">
            {format.economy(tank, fuel)}
          </AppText>
        </View>
        {summary?.average && <AgainstAverage tank={tank} average={summary.average} fuel={fuel} />}
      </TintBox>
      {summary && isDoubtful({ reach: reachOf(tank), confirmed }, summary) && (
        <MissedQuestion fuel={fuel} onAnswer={(missed) => form.set(missed ? 'missedBefore' : 'confirmed', true)} />
      )}
    </>
  );
}
