import type { Day } from '../measures/calendar';
import { toThousandths } from '../measures/units';
import type { ForeignAmount } from '../records/fields';
import type { RecordOf } from '../records/schemas';
import { VOLUME_UNITS } from '../records/vocabulary';
import type { LoggedReading, Reading } from '../vehicles/odometer';
import { withDayAndMonthSwapped } from './importedIds';
import type { Price } from './importedPrice';
import { groupedBy } from './mendChains';
import type { Entry, FillEntry, JobEntry, PurchaseEntry } from './model';
import { wordsOf } from './words';

export const IMPORTED_KINDS = ['fill', 'job', 'expense', 'reading', 'reminder', 'payout'] as const;
export type ImportedKind = (typeof IMPORTED_KINDS)[number];

/** What an import has to know of the records that are there. */
export const COMPARED_FIELDS = {
  fill: ['id', 'date', 'odometer', 'quantity', 'fuel', 'total', 'foreign'],
  job: ['id', 'date', 'odometer', 'type', 'cost', 'foreign', 'note', 'work'],
  expense: ['id', 'date', 'category', 'amount', 'foreign', 'note'],
  reading: ['id', 'date', 'odometer'],
  reminder: ['id', 'type', 'title', 'dueDate', 'dueOdometer'],
  payout: ['id', 'platform', 'reference', 'date', 'gross', 'fees', 'tripStart', 'tripEnd'],
} as const satisfies { [K in ImportedKind]: (keyof RecordOf<K>)[] };

export type Stored<K extends ImportedKind> = { id: string } & Pick<
  RecordOf<K>,
  (typeof COMPARED_FIELDS)[K][number] & keyof RecordOf<K>
>;

/** What a vehicle holds already. */
export type Holdings = {
  /** Payouts are those of all vehicles. */
  records: { [K in ImportedKind]: Stored<K>[] };
  /** Records that were imported into it, and have been moved to another vehicle. */
  movedIds: string[];
  readings: (LoggedReading & { marked: boolean })[];
  /** The odometer that it was added with. */
  floor: Reading | null;
  hasPurchase: boolean;
  purchasePrice: number | null;
};

export const noRecords = () => ({ fill: [], job: [], expense: [], reading: [], reminder: [], payout: [] });

const amountPaid = (amount: number | null, foreign?: ForeignAmount | null) =>
  amount && Math.sign(amount) * (foreign?.amount ?? Math.abs(amount));

function isSameJob(entry: JobEntry, job: Stored<'job'>) {
  if (entry.amount && amountPaid(entry.amount, entry.paid) === amountPaid(job.cost, job.foreign)) return true;
  const [title] = (entry.items[0]?.title ?? entry.note).split('\n');
  const texts = [job.note, ...job.work.map((piece) => piece.title)].join('\n');
  return title ? texts.includes(title) : entry.type === job.type && (!entry.amount || !job.cost);
}

/**
 * Finds the record that a row has become, by its id. A record that was typed, restored or imported by release 1 has
 * another id, and is found by its values. Each answers for one row only. `taken` has the ids of the file's rows.
 */
export function storedRecordFinder(
  { records, movedIds }: Holdings,
  taken: ReadonlyMap<string, unknown>,
  mayBeSwapped: boolean,
) {
  const byId = new Map<string, unknown>();
  for (const list of Object.values(records)) for (const record of list) byId.set(record.id, record);
  const moved = new Set(movedIds);
  if (byId.size + moved.size === 0) return () => undefined;

  function finder<K extends ImportedKind>(kind: K, keyOf: (record: Stored<K>) => unknown[]) {
    let index: Map<string, Stored<K>[]> | undefined;
    return (id: string, key: unknown[], isSame: (record: Stored<K>) => boolean = () => true) => {
      if (records[kind].length === 0) return undefined;
      const otherId = mayBeSwapped ? withDayAndMonthSwapped(id) : id;
      const known = byId.get(id) ?? (taken.has(otherId) ? undefined : byId.get(otherId));
      if (known) return known as Stored<K>;
      index ??= groupedBy(
        records[kind].filter((record) => !taken.has(record.id)),
        (record) => keyOf(record).join('|'),
      );
      const candidates = index.get(key.join('|')) ?? [];
      const at = candidates.findLastIndex(isSame);
      return at < 0 ? undefined : candidates.splice(at, 1)[0];
    };
  }
  const byReading = ({ date, odometer }: { date: Day; odometer: number | null }) => [date, odometer];
  const byDue = ({ type, title, dueDate, dueOdometer }: Omit<Stored<'reminder'>, 'id'>) => [
    type,
    title,
    dueDate,
    dueOdometer,
  ];
  const byReference = ({ platform, reference }: { platform: string; reference: string }) => [
    wordsOf(platform),
    reference,
  ];
  const [fill, job, expense, reading, reminder, payout] = [
    finder('fill', ({ date, quantity }) => [date, quantity]),
    finder('job', byReading),
    finder('expense', ({ date, amount, foreign }) => [date, amountPaid(amount, foreign)]),
    finder('reading', byReading),
    finder('reminder', byDue),
    finder('payout', byReference),
  ];

  /** Also when the user chose another gallon or fuel last time. */
  function storedFill(id: string, { date, odometer, quantity, fuel }: FillEntry) {
    const isSame = (stored: Stored<'fill'>) =>
      (!fuel || stored.fuel === fuel) && (odometer === null || (stored.odometer ?? odometer) === odometer);
    return VOLUME_UNITS.reduce<Stored<'fill'> | undefined>(
      (found, unit) => found ?? fill(id, [date, toThousandths(quantity, unit)], isSame),
      undefined,
    );
  }

  return (id: string, entry: Exclude<Entry, PurchaseEntry>): Match | undefined => {
    if (moved.has(id)) return { id };
    if (entry.kind === 'reading') return reading(id, byReading(entry));
    if (entry.kind === 'reminder') return reminder(id, byDue(entry));
    if (entry.kind === 'payout') {
      const stored = payout(id, byReference(entry));
      return stored && { id: stored.id, payout: stored };
    }
    const stored =
      entry.kind === 'fill'
        ? storedFill(id, entry)
        : entry.kind === 'job'
          ? job(id, byReading(entry), (each) => isSameJob(entry, each))
          : expense(
              id,
              [entry.date, amountPaid(entry.amount, entry.paid)],
              ({ category, note }) => category === entry.category || (!!note && note === entry.note),
            );
    return (
      stored && {
        id: stored.id,
        price: {
          foreign: stored.foreign,
          amount: 'total' in stored ? stored.total : 'cost' in stored ? stored.cost : stored.amount,
        },
      }
    );
  };
}

export type Match = { id: string; price?: Price; payout?: Stored<'payout'> };
