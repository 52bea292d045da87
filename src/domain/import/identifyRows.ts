import { forEachWithProgress, type ReportProgress } from '../files/progress';
import { derivedId } from '../records/ids';
import type { RowNotice } from './faults';
import { dayOfEntry, importedId, rowFacts, rowName } from './importedIds';
import type { Entry, FillEntry } from './model';

export type IdentifiedRow = { entry: Entry; id: string };

function idOf(entry: Entry, vehicleId: string, count: number) {
  // A vehicle is bought once, and that makes no record of its own.
  if (entry.kind === 'purchase') return vehicleId;
  if (entry.kind === 'payout') return derivedId('payout', entry.platform, entry.reference);
  return importedId(rowName(dayOfEntry(entry), rowFacts(entry), count), vehicleId);
}

/** The copy of a doubled row has gone no distance, which would otherwise start a new chain. */
const withDouble = (fill: FillEntry, { missedBefore, amount, currency }: FillEntry): FillEntry => ({
  ...fill,
  missedBefore: fill.missedBefore && missedBefore,
  ...(fill.amount === null && { amount, currency }),
});

/** The entries by their records' ids. A fill-up, payout or purchase that the file has twice is taken once. */
export async function identifyRows(
  entries: Entry[],
  vehicleId: string,
  notices: RowNotice[],
  reportProgress: ReportProgress,
) {
  const rows = new Map<string, IdentifiedRow>();
  const counts = new Map<string, number>();
  await forEachWithProgress(entries, reportProgress, (entry) => {
    const firstId = idOf(entry, vehicleId, 1);
    const twin = rows.get(firstId);
    if (!twin) {
      rows.set(firstId, { entry, id: firstId });
    } else if (entry.kind === 'fill' || entry.kind === 'payout' || entry.kind === 'purchase') {
      if (twin.entry.kind === 'fill' && entry.kind === 'fill') twin.entry = withDouble(twin.entry, entry);
      notices.push({ line: entry.line, reason: 'doubled', detail: String(twin.entry.line) });
    } else {
      const count = (counts.get(firstId) ?? 1) + 1;
      counts.set(firstId, count);
      const id = idOf(entry, vehicleId, count);
      rows.set(id, { entry, id });
    }
  });
  return rows;
}
