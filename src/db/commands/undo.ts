import { occurrenceOf } from '@/domain/costs/recurring';
import { RECORD_KINDS, type RecordKind, type RecordOf } from '@/domain/records/schemas';

import { deleteRows, upsertRows } from '../bulk';
import { rowById, rowsById, versionsById } from '../rows';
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
    for (const [id, { kind, record, wasDeleted, vehicleId }] of before) {
      if (record) continue;
      const added = await rowById(later.db, kind, id);
      // A tombstone would keep a series from ever making this occurrence.
      const owner =
        !wasDeleted && added && 'seriesId' in added && (await rowById(later.db, 'series', added.seriesId ?? ''));
      if (owner) await later.put('expense', [occurrenceOf(owner, added.period ?? 0)]);
      else if (wasDeleted) await later.putTombstones(kind, [{ id, ...(vehicleId && { vehicleId }) }]);
      else await later.remove(kind, [id]);
    }
    await deleteRows(later.db, deletedEntries, [...before.keys()]);
    await upsertRows(
      later.db,
      deletedEntries,
      binned.filter(({ id }) => before.has(id)),
    );
  };
}
