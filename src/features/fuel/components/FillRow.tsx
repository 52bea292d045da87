import { tryAction, tryWrite } from '@/components/actions/tryAction';
import { showExplanation } from '@/components/overlay/showExplanation';
import { answerMissedFill } from '@/db/commands/fills';
import { chainAround } from '@/db/reads/chain';
import type { FillItem } from '@/db/reads/fills';
import type { VehicleRow } from '@/db/schema';
import { missingFigureCause } from '@/domain/fuel/fillRules';
import { tankOf } from '@/domain/fuel/tanks';
import { SavedRow } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat, useFormat } from '@/store/selectors';

import { wordingOf } from '../fuelText';
import { MissedQuestion } from './MissedQuestion';

const explainMissingFigure = (fill: FillItem) =>
  tryAction(async () => {
    const { t } = currentFormat();
    const { chain } = await readLog((db) => chainAround(db, { ...fill, from: fill.date, to: fill.date }));
    const cause = missingFigureCause(fill, chain);
    const text =
      cause === 'marked' || cause === 'toppedUp' ? t(`fill.why.${cause}`) : t(`${wordingOf(fill.fuel)}.why.${cause}`);
    await showExplanation(t('fill.why.title'), text);
  });

export function FillRow({
  fill,
  vehicle,
  asks,
}: {
  fill: FillItem;
  vehicle: Pick<VehicleRow, 'fuel' | 'secondFuel' | 'distanceUnit' | 'archived'>;
  asks: boolean;
}) {
  const format = useFormat();
  const { t } = format;
  const { id, fuel, total, odometer } = fill;
  const tank = tankOf(fill);
  const price = total ? format.money(total) : t(total === 0 ? 'fill.payment.free' : 'fill.payment.unknown');
  return (
    <>
      <SavedRow
        entry={{ kind: 'fill', id }}
        readOnly={vehicle.archived}
        marked={fill.marked}
        files={fill.files}
        title={joinDetails(format.dayInYear(fill.date), format.quantity(fill.quantity, fuel))}
        detail={joinDetails(
          odometer !== null && format.distance(odometer, vehicle.distanceUnit),
          (vehicle.secondFuel || fuel !== vehicle.fuel) && t(`fuel.${fuel}`),
          fill.fullTank ? odometer === null && t('fill.withoutOdometer') : t('fill.partial'),
          fill.missedBefore && t('fill.afterMissed'),
          fill.foreign && format.foreignMoney(fill.foreign),
          fill.station,
          fill.note,
        )}
        figure={price}
        subFigure={format.economy(tank, fuel)}
        figureAction={!tank && { label: `${price}. ${t('fill.why.title')}`, onPress: () => explainMissingFigure(fill) }}
      />
      {asks && !vehicle.archived && (
        <MissedQuestion fuel={fuel} onAnswer={(missed) => tryWrite((tx) => answerMissedFill(tx, id, missed))} />
      )}
    </>
  );
}
