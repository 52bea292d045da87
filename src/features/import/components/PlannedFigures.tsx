import { Footnote } from '@/components/display/Footnote';
import { EntryRow } from '@/components/lists/EntryRow';
import { GroupHeading } from '@/components/lists/GroupHeading';
import type { CarPlan, VehiclePlan } from '@/db/reads/importPlan';
import type { ImportSummary } from '@/domain/import/importSummary';
import { quantityUnitOf } from '@/domain/measures/units';
import { createFormat, joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { PlannedRowPreview } from './PlannedRowPreview';

type Props = { plan: VehiclePlan; summary: ImportSummary; source: CarPlan; currency: string };

/** What a vehicle gains, and the first rows as they will be stored. */
export function PlannedFigures({ plan, summary, source, currency }: Props) {
  const settings = useFormat();
  // In the file's own measure, so that the figures can be held against it.
  const { volumeUnit } = source.entries.find((entry) => entry.kind === 'fill') ?? settings;
  const format = createFormat({ ...settings, currency, volumeUnit });
  const { t, day, number, money, quantity, economy } = format;
  const { days, kinds, fuels, firstRows } = summary;
  const { purchase, changes, vehicle } = plan;
  const { distanceUnit } = source.car;
  const isLiquid = fuels.some(({ fuel }) => quantityUnitOf(fuel, volumeUnit) === volumeUnit);
  return (
    <>
      {kinds.map(
        ({ kind, count, amount }) =>
          count > 0 && (
            <EntryRow
              key={kind}
              title={t(`import.count.${kind}`, { count, figure: number(count) })}
              figure={amount === null ? undefined : money(amount)}
              lined
            />
          ),
      )}
      {changes.length > 0 && (
        <EntryRow title={t('import.count.changed', { count: changes.length, figure: number(changes.length) })} lined />
      )}
      {purchase && (
        <EntryRow
          title={t('vehicle.purchasePrice')}
          figure={purchase.purchasePrice ? money(purchase.purchasePrice) : undefined}
          lined
        />
      )}
      {fuels.map(({ fuel, quantity: bought, average }) => (
        <EntryRow
          key={fuel}
          title={t(`fuel.${fuel}`)}
          figure={quantity(bought, fuel)}
          subFigure={average ? economy(average, fuel) : undefined}
          lined
        />
      ))}
      {days && (
        <Footnote>
          {joinDetails(
            `${day(days.from)} – ${day(days.to)}`,
            distanceUnit && t(`settings.distance.${distanceUnit}`),
            isLiquid && t(`settings.volume.${volumeUnit}`),
          )}
        </Footnote>
      )}
      {firstRows.length > 0 && <GroupHeading title={t('import.firstRows')} />}
      {firstRows.map((row) => (
        <PlannedRowPreview key={row.record.id} row={row} distanceUnit={vehicle.distanceUnit} format={format} />
      ))}
    </>
  );
}
