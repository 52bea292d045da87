import { randomUUID } from 'node:crypto';

import { isVehicleTombstone } from '@/domain/records/envelope';
import { isFinalDelete, NO_VEHICLE } from '@/domain/sync/syncProtocol';

import type { ServerDb } from '../database';
import { keepNewest } from '../keepNewest';
import { forgetDiscarded, keepDiscarded, limitDiscardedFiles } from './discarded';
import { followAttachments } from './files';
import { type Ledger, MEGABYTE } from './ledger';
import type { StoredEnvelope } from './mergeWrite';
import type { PushDraft } from './PushDraft';
import { upsertRecords } from './upsertRecords';

// A longer insert is slower, as SQLite keeps a copy of each page that a statement changes.
const ROWS_AN_INSERT = 100;

const sum = (rows: { bytes: number }[]) => rows.reduce((total, { bytes }) => total + bytes, 0);

/** A device that never saw a record move wouldn't know that it went with its new vehicle. */
async function endMovedRecords(tx: ServerDb, userId: string, draft: PushDraft, vehicleIds: string[]) {
  const moved = await tx
    .selectFrom('records')
    .select('id')
    .where('user_id', '=', userId)
    .where('vehicle_id', 'in', vehicleIds)
    .where('moves', '>', 0)
    .execute();
  const movedIds = moved.map(({ id }) => id);
  await draft.load(movedIds);
  for (const { id, vehicleId } of draft.changed.values())
    if ((draft.before(id)?.envelope.vehicleId ?? vehicleId) !== vehicleId) movedIds.push(id);
  for (const version of movedIds.flatMap((id) => draft.get(id) ?? []).filter((each) => draft.erasedBy(each))) {
    const { id, kind, updatedAt } = version;
    draft.changed.set(id, { id, kind, vehicleId: NO_VEHICLE, updatedAt, writeId: randomUUID(), data: null });
  }
}

/** A vehicle's tombstone stands for its records. Answers the bytes that they took. */
async function eraseWithVehicles(tx: ServerDb, userId: string, vehicleIds: string[]) {
  await tx
    .deleteFrom('files')
    .where('user_id', '=', userId)
    .where('vehicle_id', 'in', [...vehicleIds, NO_VEHICLE])
    .execute();
  if (vehicleIds.length === 0) return 0;
  const erased = await tx
    .deleteFrom('records')
    .where('user_id', '=', userId)
    .where('vehicle_id', 'in', vehicleIds)
    .whereRef('id', '!=', 'vehicle_id')
    .returning('bytes')
    .execute();
  return sum(erased);
}

/** Answers by how much each record grew. */
async function storeVersions(
  tx: ServerDb,
  user_id: string,
  draft: PushDraft,
  versions: StoredEnvelope[],
  afterSeq: number,
) {
  const rows = versions.map((version, index) => {
    const envelope = draft.textOf(version);
    const place = { vehicle_id: version.vehicleId, parent_id: draft.parentIdOf(version), seq: afterSeq + index + 1 };
    return { user_id, id: version.id, ...place, bytes: Buffer.byteLength(envelope), envelope };
  });
  await upsertRecords(tx, rows);
  await followAttachments(tx, user_id, versions);

  const mayReturn = (version: StoredEnvelope) => !version.data && !isFinalDelete(version);
  await keepDiscarded(
    tx,
    user_id,
    versions.filter(mayReturn).flatMap(({ id }) => draft.lastLive(id) ?? []),
  );
  const wasDeleted = ({ id }: StoredEnvelope) => draft.before(id)?.envelope.data === null;
  await forgetDiscarded(
    tx,
    user_id,
    versions.filter((version) => wasDeleted(version) && !mayReturn(version)).map(({ id }) => id),
  );
  return rows.map(({ id, bytes }) => ({ id, bytes: bytes - (draft.before(id)?.bytes ?? 0) }));
}

/** `erased` says whether anything was deleted for good. */
export async function storeDraft(tx: ServerDb, before: Ledger, draft: PushDraft, quotaMb: number) {
  const userId = before.id;
  const deletedVehicles = [...draft.changed.values()].filter(isVehicleTombstone).map(({ id }) => id);
  if (deletedVehicles.length > 0) await endMovedRecords(tx, userId, draft, deletedVehicles);

  const versions = [...draft.changed.values()];
  const growth: { id: string; bytes: number }[] = [];
  for (let done = 0; done < versions.length; done += ROWS_AN_INSERT)
    growth.push(
      ...(await storeVersions(tx, userId, draft, versions.slice(done, done + ROWS_AN_INSERT), before.seq + done)),
    );

  const tombstones = versions.filter(({ data }) => !data);
  const erased = tombstones.some(isFinalDelete);
  const freed = erased ? await eraseWithVehicles(tx, userId, deletedVehicles) : 0;
  const crowdedOut =
    tombstones.some(({ kind }) => kind === 'attachment') && (await limitDiscardedFiles(tx, userId, quotaMb * MEGABYTE));

  const change = {
    seq: before.seq + versions.length,
    checkpoint: randomUUID(),
    record_bytes: before.record_bytes + sum(growth) - freed,
  };
  await tx.updateTable('users').set(change).where('id', '=', userId).execute();
  await tx.insertInto('checkpoints').values({ user_id: userId, id: change.checkpoint, seq: change.seq }).execute();
  await keepNewest(tx, userId, 'checkpoints');

  const after = { ...before, ...change };
  const grown = growth.filter(({ bytes }) => bytes > 0).map(({ id }) => id);
  return { after, grown, erased: erased || crowdedOut };
}
