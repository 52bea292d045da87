import { dequal } from 'dequal';

import { type Envelope, isVehicleTombstone, type WrittenEnvelope } from '@/domain/records/envelope';
import { defaultValueOf, readRecordData, RECORD_KINDS } from '@/domain/records/schemas';
import { isOneOf } from '@/domain/records/vocabulary';
import { onVehicle } from '@/domain/sync/belonging';

import { deleteRows, updateRows, upsertRows } from './bulk';
import type { Db } from './connection';
import { type VersionRow, versionsById } from './rows';
import { unreadRecords, versions } from './schema';
import type { Transaction } from './transaction';

function readEnvelope(written: WrittenEnvelope): { envelope: Envelope | null; isWhole: boolean } {
  const { kind } = written;
  if (!isOneOf(RECORD_KINDS, kind)) return { envelope: null, isWhole: !written.data };
  if (!written.data) return { envelope: { ...written, kind, data: null }, isWhole: true };
  const { data, isWhole } = readRecordData(kind, written.data);
  return { envelope: data && { ...written, kind, data }, isWhole };
}

/** An older server drops the fields that it doesn't know. */
const lacksSentValues = (stored: WrittenEnvelope, sent: Envelope) =>
  Object.entries(sent.data ?? {}).some(
    ([name, value]) => stored.data?.[name] === undefined && !dequal(value, defaultValueOf(sent.kind, name)),
  );

/** Whoever deleted that vehicle here never saw this record on it, so it stays where it was. */
async function movedBack(tx: Transaction, moved: Envelope, { vehicleId }: VersionRow) {
  if (!vehicleId || !moved.vehicleId || moved.vehicleId === vehicleId) return null;
  const target = (await versionsById(tx.db, [moved.vehicleId])).get(moved.vehicleId);
  return target?.deleted
    ? { ...onVehicle(moved, vehicleId), updatedAt: moved.updatedAt + 1, writeId: tx.newId() }
    : null;
}

/**
 * Takes the server's versions. A write of this device that the server has not judged yet stays in the outbox, and
 * the answer to its own push settles it. `sent` are the writes that this answer is about. What can't be read whole
 * is kept as it came, for the app's next version.
 */
export async function adoptVersions(tx: Transaction, answered: WrittenEnvelope[], sent: Envelope[] = []) {
  const ids = answered.map(({ id }) => id);
  const sentById = new Map(sent.map((envelope) => [envelope.id, envelope]));
  const held = await versionsById(tx.db, ids);
  const confirmed: Pick<VersionRow, 'id' | 'updatedAt' | 'outbox'>[] = [];
  const replacing: Envelope[] = [];
  const staying: Envelope[] = [];
  const unread: (typeof unreadRecords.$inferSelect)[] = [];

  for (const written of answered) {
    const { id, vehicleId, writeId, updatedAt } = written;
    const { envelope, isWhole } = readEnvelope(written);
    if (!isWhole) unread.push({ id, vehicleId, envelope: written });

    const own = held.get(id);
    const judged = [sentById.get(id)].find((write) => write?.writeId === own?.writeId);
    if (own?.outbox && !judged && !isVehicleTombstone(written)) continue;

    const isOwnWrite = own?.writeId === writeId;
    const stays = envelope && own && (await movedBack(tx, envelope, own));
    if (stays) staying.push(stays);
    else if (isOwnWrite && judged && lacksSentValues(written, judged))
      confirmed.push({ id, updatedAt, outbox: 'needsNewerServer' });
    else if (envelope && (!isOwnWrite || own.unseenFields)) replacing.push(envelope);
    else confirmed.push({ id, updatedAt, outbox: null });
  }

  await updateRows(
    tx.db,
    versions,
    confirmed.map((version) => ({ ...version, writtenAt: null, moved: false })),
  );
  if (await hasUnreadRecords(tx.db)) await deleteRows(tx.db, unreadRecords, ids);
  await upsertRows(tx.db, unreadRecords, unread);
  if (staying.length > 0) await tx.store(staying, 'queued');
  if (replacing.length > 0) await tx.store(replacing, null);
}

export const hasUnreadRecords = async (db: Db) =>
  (await db.select({ id: unreadRecords.id }).from(unreadRecords).limit(1)).length > 0;

/** Run at launch, since the app may have been updated. */
export async function adoptUnreadRecords(tx: Transaction) {
  const unread = await tx.db.select().from(unreadRecords);
  if (unread.length > 0)
    await adoptVersions(
      tx,
      unread.map(({ envelope }) => envelope),
    );
}
