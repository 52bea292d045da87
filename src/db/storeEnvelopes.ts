import { searchText } from '@/domain/input/searchText';
import { type Envelope, isVehicleTombstone } from '@/domain/records/envelope';
import type { DataOf, RecordKind } from '@/domain/records/schemas';
import { traitsOf } from '@/domain/records/traits';
import { successorId } from '@/domain/reminders/reminderSchedule';
import { NO_VEHICLE, type SyncedEnvelope } from '@/domain/sync/syncProtocol';
import { and, getTableColumns, isNotNull, ne, sql } from '@/libraries/drizzle';

import { deleteRows, isAmong, upsertRows } from './bulk';
import type { Db } from './connection';
import type { Touched } from './derive';
import { storeLinkedExpenses } from './derive/linkedExpenses';
import {
  deletedEntries,
  deviceState,
  type ExpenseSource,
  type OutboxState,
  recordTables,
  series,
  unreadRecords,
  versions,
} from './schema';
import { mustPullFromStart, syncPosition } from './syncState';

/** `isNew` says that the record has no version yet, which spares looking for what it replaces. */
export type LocalEnvelope = SyncedEnvelope & { writtenAt?: number; isNew?: boolean };

/** With the derived columns that follow from the record alone. Marks are cleared, and set again when the write settles. */
function rowOf<K extends RecordKind>(kind: K, id: string, data: DataOf<K>) {
  const traits = traitsOf(kind);
  const derived: { search?: string; marked?: boolean; source?: ExpenseSource; successorId?: string } = {};
  if (traits.searchText) derived.search = searchText(...traits.searchText(data));
  if (traits.isReading) derived.marked = false;
  if (kind === 'expense') derived.source = 'own';
  if (kind === 'reminder') derived.successorId = successorId(id);
  return { id, ...data, ...derived };
}

async function storeKind<K extends RecordKind>(
  db: Db,
  kind: K,
  envelopes: (Envelope<K> & LocalEnvelope)[],
  touched: Touched,
) {
  const table = recordTables[kind];
  const live = envelopes.flatMap(({ id, data }) => (data ? [rowOf<K>(kind, id, data)] : []));
  const formerIds = envelopes.filter(({ isNew }) => !isNew).map(({ id }) => id);
  await touched.note(db, kind, envelopes, formerIds);
  await upsertRows(db, table, live);
  await deleteRows(
    db,
    table,
    envelopes.filter(({ data }) => !data).map(({ id }) => id),
  );
  await storeLinkedExpenses(db, kind, live, formerIds);
}

const isRecordOf = (vehicleIds: string[]) => and(isAmong(versions.vehicleId, vehicleIds), ne(versions.kind, 'vehicle'));

/** The server can't erase what it doesn't know to be on these vehicles. */
async function endUnsentMoves(db: Db, vehicleIds: string[], { writeId }: Envelope) {
  await db
    .update(versions)
    .set({ vehicleId: NO_VEHICLE, deleted: true, writeId, outbox: 'queued' })
    .where(and(isNotNull(versions.outbox), versions.moved, isAmong(versions.vehicleId, vehicleIds)));
}

/** A vehicle's tombstone stands for all its records, so they need none of their own. */
async function eraseRecordsOf(db: Db, vehicleIds: string[]) {
  for (const table of [...Object.values(recordTables), deletedEntries, unreadRecords]) {
    if ('vehicleId' in getTableColumns(table)) await db.delete(table).where(isAmong(sql`vehicleId`, vehicleIds));
  }
  await db.delete(deviceState).where(isAmong(sql`substr(id, 1, 36)`, vehicleIds));
  await db.delete(versions).where(isRecordOf(vehicleIds));
}

export async function storeEnvelopes(db: Db, envelopes: LocalEnvelope[], outbox: OutboxState | null, touched: Touched) {
  for (const kind of new Set(envelopes.map((envelope) => envelope.kind))) {
    await storeKind(
      db,
      kind,
      envelopes.filter((envelope) => envelope.kind === kind),
      touched,
    );
  }
  await upsertRows(
    db,
    versions,
    envelopes.map(({ id, kind, vehicleId, updatedAt, writeId, data, withParent = false, writtenAt = null }) => ({
      id,
      kind,
      vehicleId,
      updatedAt,
      writeId,
      deleted: !data,
      withParent,
      writtenAt,
      outbox,
      // What comes from the server has every field.
      ...(!outbox && { unseenFields: null, moved: false }),
    })),
  );

  const tombstones = envelopes.filter(isVehicleTombstone);
  if (!tombstones[0]) return;
  const vehicleIds = tombstones.map(({ id }) => id);
  if (outbox) await endUnsentMoves(db, vehicleIds, tombstones[0]);
  const hasAccount = !outbox || (await syncPosition.read(db));
  if (hasAccount && (await db.$count(versions, and(isNotNull(versions.outbox), isRecordOf(vehicleIds)))))
    await mustPullFromStart.write(db, true);
  await eraseRecordsOf(db, vehicleIds);
  // A series that has moved on may have left an occurrence behind.
  for (const { id } of await db.select({ id: series.id }).from(series)) touched.series.add(id);
}
