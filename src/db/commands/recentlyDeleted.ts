import { owningVehicleId } from '@/domain/records/envelope';
import { LIMITS } from '@/domain/records/limits';
import type { KindAndRecord, RecordKind } from '@/domain/records/schemas';
import { eq, lt } from '@/libraries/drizzle';

import { deleteRows, upsertRows } from '../bulk';
import { dependentsOf } from '../reads/dependents';
import { occurrenceRows } from '../reads/series';
import { rowById, versionsById } from '../rows';
import { deletedEntries } from '../schema';
import type { Transaction } from '../transaction';
import { completeRemindersAgain, followRenewals, reopenRemindersDoneBy } from './reminders';
import type { Undo } from './undo';

const KEPT_MS = LIMITS.deletedDays * 24 * 3_600_000;

/** Deletes an entry with all that belongs to it. They wait in Recently deleted, with their files. */
export async function deleteEntry(tx: Transaction, kind: Exclude<RecordKind, 'vehicle'>, id: string): Promise<Undo> {
  const record = await rowById(tx.db, kind, id);
  if (record) {
    const records = [{ kind, record } as KindAndRecord, ...(await dependentsOf(tx.db, id))];
    const workIds = kind === 'series' ? (await occurrenceRows(tx.db, id)).map((expense) => expense.id) : [id];
    for (const each of records) await tx.remove(each.kind, [each.record.id]);
    const completions = await reopenRemindersDoneBy(tx, workIds);
    await upsertRows(tx.db, deletedEntries, [
      { id, vehicleId: owningVehicleId(kind, id, record), deletedAt: tx.now, records, completions },
    ]);
  }
  return (later) => putBackEntry(later, id);
}

/** A job's garage may have been renamed while the job waited here. */
async function followGarageName(tx: Transaction, jobId: string) {
  const job = await rowById(tx.db, 'job', jobId);
  const garage = job?.garageId && (await rowById(tx.db, 'ownGarage', job.garageId));
  if (garage && garage.name !== job.garage) await tx.put('job', [{ ...job, garage: garage.name }]);
}

export async function putBackEntry(tx: Transaction, id: string) {
  const [entry] = await tx.db.select().from(deletedEntries).where(eq(deletedEntries.id, id));
  if (!entry) return;
  const stamps = await versionsById(
    tx.db,
    entry.records.map(({ record }) => record.id),
  );
  // One that another device has brought back is newer than this copy.
  for (const { kind, record } of entry.records)
    if (stamps.get(record.id)?.deleted !== false) await tx.put(kind, [record]);
  await tx.settle();
  await completeRemindersAgain(tx, entry.completions);
  await followRenewals(tx, id);
  await followGarageName(tx, id);
  await forgetDeletedEntry(tx, id);
}

export const forgetDeletedEntry = (tx: Transaction, id: string) => deleteRows(tx.db, deletedEntries, [id]);

export async function forgetOldDeletedEntries({ db, now }: Transaction) {
  const old = await db
    .select({ id: deletedEntries.id })
    .from(deletedEntries)
    .where(lt(deletedEntries.deletedAt, now - KEPT_MS));
  await deleteRows(
    db,
    deletedEntries,
    old.map(({ id }) => id),
  );
}
