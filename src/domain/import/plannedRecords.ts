import { newPiece } from '../maintenance/workPieces';
import { quantityUnitOf, toStoredUnitPrice, toThousandths } from '../measures/units';
import { type RecordInput, type RecordOf, withDefaults } from '../records/schemas';
import type { Fuel } from '../records/vocabulary';
import { type Leads, UNTOUCHED } from '../reminders/reminderSchedule';
import type { Price } from './importedPrice';
import type { Entry, PurchaseEntry } from './model';
import type { ImportedKind } from './storedRecords';

/** A new record, with the line that it came from. */
export type Planned<K extends ImportedKind> = { [Kind in K]: RecordOf<Kind> & { line: number } }[K];
export type PlannedRecords = { [K in ImportedKind]: Planned<K>[] };

export type RecordSettings = {
  vehicleId: string;
  /** For fill-ups that name none. */
  fuel: Fuel;
  leads: Leads;
};

const blanks = new Map<ImportedKind, [string, unknown][]>();

/** Fills in the fields that no file has, which are the same for every record of a kind. */
function planned<K extends ImportedKind>(kind: K, fields: RecordInput<K> & { line: number }) {
  if (!blanks.has(kind))
    blanks.set(
      kind,
      Object.entries(withDefaults(kind, {} as RecordInput<K>)).filter(([name]) => !(name in fields)),
    );
  const record: Record<string, unknown> = fields;
  for (const [name, value] of blanks.get(kind) ?? []) record[name] = value;
  return record as unknown as Planned<K>;
}

export function plannedRecord(
  entry: Exclude<Entry, PurchaseEntry>,
  id: string,
  { amount, foreign }: Price,
  settings: RecordSettings,
): Planned<ImportedKind> {
  const { vehicleId } = settings;
  if (entry.kind === 'reminder') {
    const { car: _car, kind, ...due } = entry;
    return planned(kind, { ...UNTOUCHED, ...settings.leads, ...due, id, vehicleId });
  }
  const { kind, line, date } = entry;
  if (kind === 'reading') return planned(kind, { id, vehicleId, line, date, odometer: entry.odometer });
  const { note } = entry;
  if (kind === 'expense')
    return planned(kind, { id, vehicleId, line, date, note, foreign, category: entry.category, amount: amount ?? 0 });
  if (kind === 'payout') {
    const { platform, reference, tripStart, tripEnd } = entry;
    return planned(kind, { id, vehicleId, line, date, platform, reference, tripStart, tripEnd, gross: amount ?? 0 });
  }
  const { odometer } = entry;
  if (kind === 'job') {
    const work = entry.items.map(({ amount: cost, ...piece }, key) => newPiece({ ...piece, key, cost }));
    const { garage, costSummed } = entry;
    return planned(kind, {
      id,
      vehicleId,
      line,
      date,
      odometer,
      note,
      foreign,
      garage,
      work,
      costSummed,
      type: work[0]?.type ?? entry.type,
      cost: amount,
    });
  }

  const { fullTank, missedBefore, confirmed, excludedDistance, station } = entry;
  const fuel = entry.fuel ?? settings.fuel;
  const unit = quantityUnitOf(fuel, entry.volumeUnit);
  return planned(kind, {
    id,
    vehicleId,
    line,
    date,
    odometer,
    fuel,
    fullTank,
    missedBefore,
    confirmed,
    excludedDistance,
    station,
    note,
    foreign,
    quantity: toThousandths(entry.quantity, unit),
    total: amount,
    unitPrice: (amount && entry.unitPrice && toStoredUnitPrice(entry.unitPrice, unit)) || null,
    workedOut: entry.workedOut,
  });
}
