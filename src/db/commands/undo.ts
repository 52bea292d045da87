import { occurrenceId, occurrenceOf } from '@/domain/costs/recurring';
import { yearOf } from '@/domain/measures/calendar';
import { LIMITS } from '@/domain/records/limits';
import { RECORD_KINDS, type RecordKind, type RecordOf, type SeriesRecord } from '@/domain/records/schemas';

import { deleteRows, updateRows, upsertRows } from '../bulk';
import { rowsById, versionsById } from '../rows';
import { deletedEntries } from '../schema';
import type { Transaction } from '../transaction';

/** What a command returns that can be taken back. */
export type Undo = (tx: Transaction) => Promise<unknown>;

/** Runs an edit, and answers with what puts back every record that it wrote. */
export async function undoable(tx: Transaction, edit: () => Promise<unknown>): Promise<Undo> {
  const before = new Map<
    string,
    { kind: RecordKind; record: RecordOf<RecordKind> | null; wasDeleted: boolean; vehicleId?: string | null }
  >();
  tx.beforeWrite = async (kind, ids) => {
    const [rows, stamps] = [await rowsById(tx.db, kind, ids), await versionsById(tx.db, ids)];
    const records = new Map<string, RecordOf<RecordKind>>(rows.map((row) => [row.id, row]));
    for (const id of ids)
      if (!before.has(id))
        before.set(id, {
          kind,
          record: records.get(id) ?? null,
          wasDeleted: !!stamps.get(id)?.deleted,
          vehicleId: stamps.get(id)?.vehicleId,
        });
  };
  const binned = await tx.db.select().from(deletedEntries);
  await edit();
  tx.beforeWrite = undefined;

  return async (later) => {
    for (const kind of RECORD_KINDS)
      await later.put(
        kind,
        [...before.values()].flatMap((each) => (each.kind === kind && each.record) || []),
      );
    // A tombstone would keep a series from ever making that occurrence, so it is put back as the series gives it.
    const owner = [...before.values()].find(({ kind }) => kind === 'series')?.record as SeriesRecord | null | undefined;
    const periods = 12 * (yearOf(later.today) + 2 - LIMITS.firstYear);
    const periodIds = owner ? Array.from({ length: periods }, (_, period) => occurrenceId(owner.id, period)) : [];
    for (const [id, { kind, record, wasDeleted, vehicleId }] of before) {
      if (record) continue;
      const period = !wasDeleted && owner ? periodIds.indexOf(id) : -1;
      if (owner && period >= 0) await later.put('expense', [occurrenceOf(owner, period)]);
      else if (wasDeleted) await later.putTombstones(kind, [{ id, ...(vehicleId && { vehicleId }) }]);
      else await later.remove(kind, [id]);
    }
    await updateRows(
      later.db,
      deletedEntries,
      binned.map(({ id, records }) => ({ id, records })),
    );
    await deleteRows(later.db, deletedEntries, [...before.keys()]);
    await upsertRows(
      later.db,
      deletedEntries,
      binned.filter(({ id }) => before.has(id)),
    );
  };
}
