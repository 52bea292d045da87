import { EntryRow } from '@/components/lists/EntryRow';
import type { PlannedRow } from '@/domain/import/importSummary';
import { piecesOf } from '@/domain/maintenance/workPieces';
import type { ForeignAmount } from '@/domain/records/fields';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { type Format, joinDetails, NO_FIGURE } from '@/i18n/format';

type Props = { row: PlannedRow; distanceUnit: DistanceUnit; format: Format };

/** One row of the file, as it will be stored. */
export function PlannedRowPreview({ row: { kind, record }, distanceUnit, format }: Props) {
  const { t, day, distance, money, foreignMoney, quantity } = format;
  const reading = (odometer: number | null) => odometer !== null && distance(odometer, distanceUnit);
  const price = (amount: number | null, foreign?: ForeignAmount | null) => ({
    figure: amount === null ? NO_FIGURE : money(amount),
    subFigure: foreign ? foreignMoney(foreign) : undefined,
  });

  function describe() {
    if (kind === 'reminder')
      return {
        title: record.title || t(`work.${record.type}`),
        detail: joinDetails(record.dueDate && day(record.dueDate), reading(record.dueOdometer)),
      };
    const title = day(record.date);
    if (kind === 'reading') return { title, figure: reading(record.odometer) };
    if (kind === 'payout')
      return { title, detail: joinDetails(record.platform, record.reference), ...price(record.gross) };
    if (kind === 'expense')
      return {
        title,
        detail: joinDetails(t(`category.${record.category}`), record.note),
        ...price(record.amount || null, record.foreign),
      };
    if (kind === 'job') {
      const work = piecesOf(record).map((piece) => piece.title || t(`work.${piece.type}`));
      return {
        title,
        detail: joinDetails(work.join(', '), reading(record.odometer), record.garage, record.note),
        ...price(record.cost, record.foreign),
      };
    }
    const detail = joinDetails(
      reading(record.odometer),
      quantity(record.quantity, record.fuel),
      !record.fullTank && t('fill.partial'),
      record.station,
    );
    return { title, detail, ...price(record.total, record.foreign) };
  }
  return <EntryRow {...describe()} lined />;
}
