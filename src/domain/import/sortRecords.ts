import { forEachWithProgress, type ReportProgress } from '../files/progress';
import type { Day } from '../measures/calendar';
import { fromCents, quantityUnitOf, toStoredUnitPrice, toThousandths } from '../measures/units';
import { LIMITS } from '../records/limits';
import type { DataOf, VehicleRecord } from '../records/schemas';
import type { ReadingKind } from '../records/traits';
import { type Fuel, VOLUME_UNITS } from '../records/vocabulary';
import { type Leads, UNTOUCHED } from '../reminders/reminderSchedule';
import { byReadingOrder, type Reading, readingsOutOfOrder } from '../vehicles/odometer';
import type { RowNotice } from './faults';
import type { Entry, FillEntry, PricedEntry, PurchaseEntry } from './model';

export const IMPORTED_KINDS = ['fill', 'job', 'expense', 'reading', 'reminder'] as const;
export type ImportedKind = (typeof IMPORTED_KINDS)[number];

/** A record that has no ids yet, with the line that it came from. */
export type Planned<K extends ImportedKind> = { [Kind in K]: Omit<DataOf<Kind>, 'vehicleId'> & { line: number } }[K];
export type PlannedRecords = { [K in ImportedKind]: Planned<K>[] };

/** The fields by which two records are the same one. A fill-up's fuel is compared apart. */
export const IDENTITY = {
  fill: ['date', 'odometer', 'quantity'],
  job: ['date', 'odometer', 'type', 'cost'],
  expense: ['date', 'category', 'amount'],
  reading: ['date', 'odometer'],
  reminder: ['type', 'title', 'dueDate', 'dueOdometer'],
} as const;

export const identityOf = (kind: ImportedKind, record: object) =>
  [kind, ...IDENTITY[kind].map((field) => (record as Record<string, unknown>)[field])].join('|');

/** What a vehicle holds already. */
export type Holdings = {
  /** For each identity, one item for each record that has it: a fill-up's fuel, else null. */
  records: Map<string, (Fuel | null)[]>;
  readings: (Reading & { id: string; kind: ReadingKind })[];
};

export type PlanSettings = {
  /** For fill-ups that name none. */
  fuel: Fuel;
  leads: Leads;
  /** Amounts in these count as they are. */
  currencies: (string | null)[];
};

export type Purchase = Pick<VehicleRecord, 'purchaseDate' | 'purchasePrice' | 'purchaseOdometer'>;

/** Sorts one vehicle's entries into new records and notices. */
class RecordSorter {
  readonly records: PlannedRecords = { fill: [], job: [], expense: [], reading: [], reminder: [] };
  readonly notices: RowNotice[] = [];
  purchase: (Purchase & { line: number }) | null = null;
  private readonly fillsSeen = new Map<string, Planned<'fill'>>();

  constructor(
    private readonly held: Holdings['records'],
    private readonly settings: PlanSettings,
  ) {}

  note(line: number, reason: RowNotice['reason'], detail = '') {
    this.notices.push({ line, reason, detail });
  }

  take(entry: Entry) {
    const { line } = entry;
    if (entry.kind === 'fill') return this.takeFill(entry);
    if (entry.kind === 'purchase') return this.takePurchase(entry);
    if (entry.kind === 'reading') return this.add('reading', { line, date: entry.date, odometer: entry.odometer });
    if (entry.kind === 'reminder') {
      const { car: _car, kind, ...due } = entry;
      const unknown = { intervalDays: null, lastDoneDate: null, lastDoneOdometer: null, anniversary: null };
      return this.add(kind, { ...UNTOUCHED, ...unknown, ...this.settings.leads, ...due });
    }
    const { date } = entry;
    const { amount, note, foreign } = this.priceOf(entry);
    if (entry.kind === 'job') {
      const { type, odometer, garage } = entry;
      return this.add(
        'job',
        {
          line,
          date,
          type,
          odometer,
          garage,
          garageId: null,
          foreign: null,
          work: [],
          costSummed: false,
          cost: amount,
          note,
        },
        foreign,
      );
    }
    if (!amount) return this.note(line, 'foreignAmount', foreign);
    this.add('expense', {
      line,
      date,
      category: entry.category,
      amount,
      note,
      seriesId: null,
      generated: null,
      foreign: null,
      period: null,
    });
  }

  /** Amounts are never converted, so one in another currency moves to the note. */
  private priceOf({ amount, currency, note }: PricedEntry) {
    if (!amount || this.settings.currencies.includes(currency)) return { amount, note, foreign: '' };
    const foreign = `${fromCents(amount).toFixed(2)} ${currency}`;
    return { amount: null, note: `${foreign}\n${note}`.trim().slice(0, LIMITS.noteLength), foreign };
  }

  /** Two equal tolls on one day are two tolls, so each stored record answers for one row only. */
  private add<K extends ImportedKind>(kind: K, record: Planned<K>, foreign = '') {
    if (this.held.get(identityOf(kind, record))?.pop() !== undefined) return this.note(record.line, 'alreadyStored');
    (this.records[kind] as Planned<K>[]).push(record);
    if (foreign) this.note(record.line, 'otherCurrency', foreign);
  }

  private takePurchase(entry: PurchaseEntry) {
    const { amount, foreign } = this.priceOf(entry);
    if (this.purchase) return this.note(entry.line, 'doubled', String(this.purchase.line));
    if (foreign) return this.note(entry.line, 'foreignAmount', foreign);
    this.purchase = {
      line: entry.line,
      purchaseDate: entry.date,
      purchasePrice: amount,
      purchaseOdometer: entry.odometer,
    };
  }

  /** Also when the user chose another gallon or fuel last time. */
  private isStored({ date, odometer, quantity, fuel }: FillEntry) {
    return (
      this.held.size > 0 &&
      VOLUME_UNITS.some((unit) =>
        this.held
          .get(identityOf('fill', { date, odometer, quantity: toThousandths(quantity, unit) }))
          ?.some((stored) => !fuel || stored === fuel),
      )
    );
  }

  private takeFill(entry: FillEntry) {
    const { line, date, fullTank, missedBefore, confirmed, excludedDistance, station } = entry;
    if (this.isStored(entry)) return this.note(line, 'alreadyStored');
    const fuel = entry.fuel ?? this.settings.fuel;
    const unit = quantityUnitOf(fuel, entry.volumeUnit);
    const { amount, note, foreign } = this.priceOf(entry);
    const fill: Planned<'fill'> = {
      workedOut: null,
      foreign: null,
      ...{ line, date, fuel, fullTank, missedBefore, confirmed, excludedDistance, station, note },
      odometer: entry.odometer ?? 0,
      quantity: toThousandths(entry.quantity, unit),
      total: amount,
      unitPrice: (amount && entry.unitPrice && toStoredUnitPrice(entry.unitPrice, unit)) || null,
    };
    const key = `${identityOf('fill', fill)}|${fuel}`;
    const twin = this.fillsSeen.get(key);
    if (twin) {
      // The copy of a doubled row has gone no distance, which would otherwise start a new chain.
      twin.missedBefore &&= missedBefore;
      twin.total ??= amount;
      return this.note(line, 'doubled', String(twin.line));
    }
    this.fillsSeen.set(key, fill);
    this.records.fill.push(fill);
    if (foreign) this.note(line, 'otherCurrency', foreign);
  }
}

export type SortedRecords = Pick<RecordSorter, 'records' | 'notices' | 'purchase'> & {
  /** The oldest reading that is in order. */
  firstReading: Reading | null;
  isInOrder: boolean;
};

const byDate = (a: { date: Day; odometer?: number | null }, b: typeof a) =>
  byReadingOrder({ date: a.date, odometer: a.odometer ?? 0 }, { date: b.date, odometer: b.odometer ?? 0 });

export async function sortRecords(
  entries: Entry[],
  held: Holdings,
  settings: PlanSettings,
  reportProgress: ReportProgress,
): Promise<SortedRecords> {
  const sorter = new RecordSorter(held.records, settings);
  await forEachWithProgress(entries, reportProgress, (entry) => sorter.take(entry));
  const { records, notices, purchase } = sorter;
  for (const kind of ['fill', 'job', 'reading'] as const) records[kind].sort(byDate);
  await reportProgress(1);

  const added = (['fill', 'job', 'reading'] as const).flatMap((kind) =>
    records[kind].flatMap(({ line, date, odometer }, index) =>
      odometer === null ? [] : [{ id: `${kind}${index}`, kind, line, date, odometer }],
    ),
  );
  const all = [...held.readings, ...added].sort(byReadingOrder);
  await reportProgress(1);
  const isInOrder = all.every(({ odometer }, index) => odometer >= (all[index - 1]?.odometer ?? 0));
  const marked = isInOrder ? new Set<string>() : readingsOutOfOrder(all);
  for (const { id, line } of added) if (marked.has(id)) sorter.note(line, 'marked');
  return { records, notices, purchase, isInOrder, firstReading: all.find(({ id }) => !marked.has(id)) ?? null };
}
