import { and, eq, gt, isNotNull, isNull, ne } from 'drizzle-orm';

import type { Envelope } from '@/domain/records/envelope';
import { type RecordKind, recordSchemas } from '@/domain/records/kinds';
import { endsVehicle } from '@/domain/sync/syncProtocol';

import { isAmong, updateRows } from './bulk';
import type { Db } from './connection';
import { rowsById, versionsById } from './rows';
import { attachments, versions } from './schema';
import type { Transaction } from './transaction';

// Far more than an answer takes to arrive.
const CLOCK_SLACK_MS = 10 * 60_000;

type Row = Record<string, unknown>;

const syncedFields = (kind: RecordKind, row: Row = {}) =>
  Object.fromEntries(Object.keys(recordSchemas[kind].shape).map((name) => [name, row[name]])) as Envelope['data'];

export async function queuedEnvelopes(db: Db, limit: number): Promise<Envelope[]> {
  const queued = await db.select().from(versions).where(eq(versions.outbox, 'queued')).limit(limit);
  const rows = new Map<string, Row>();
  for (const kind of new Set(queued.map((version) => version.kind))) {
    const ids = queued.filter((version) => version.kind === kind).map(({ id }) => id);
    for (const row of await rowsById(db, kind, ids)) rows.set(row.id, row);
  }
  return queued.map(({ id, kind, vehicleId, updatedAt, writeId, deleted }) => ({
    ...{ id, kind, vehicleId, updatedAt, writeId },
    data: deleted ? null : syncedFields(kind, rows.get(id)),
  }));
}

/**
 * Takes the server's versions. A write of this device that the server has not judged yet stays in the outbox, and
 * the answer to its own push settles it. `judged` are the writes that this answer is about.
 */
export async function adoptVersions(tx: Transaction, envelopes: Envelope[], judged: Envelope[]) {
  const judgedWrites = new Map(judged.map(({ id, writeId }) => [id, writeId]));
  const held = await versionsById(
    tx.db,
    envelopes.map(({ id }) => id),
  );
  const confirmed: Row[] = [];
  const replacing: Envelope[] = [];
  for (const envelope of envelopes) {
    const { id, writeId, updatedAt } = envelope;
    const own = held.get(id);
    if (own?.writeId === writeId) confirmed.push({ id, updatedAt, outbox: null });
    else if (!own?.outbox || own.writeId === judgedWrites.get(id) || endsVehicle(envelope)) replacing.push(envelope);
  }
  await updateRows(tx.db, versions, confirmed);
  if (replacing.length > 0) await tx.store(replacing, null);
}

/** One that was edited since gets another chance. */
export async function markRefused({ db }: Transaction, refused: Envelope[]) {
  const held = await versionsById(
    db,
    refused.map(({ id }) => id),
  );
  const ids = refused.filter(({ id, writeId }) => held.get(id)?.writeId === writeId).map(({ id }) => id);
  await db.update(versions).set({ outbox: 'failed' }).where(isAmong(versions.id, ids));
}

/** Writes made while the clock ran fast would pass their lead on to every edit that follows them. */
export async function capQueuedStamps({ db }: Transaction, serverNow: number) {
  await db
    .update(versions)
    .set({ updatedAt: serverNow })
    .where(and(isNotNull(versions.outbox), gt(versions.updatedAt, serverNow + CLOCK_SLACK_MS)));
}

export async function requeueRefused({ db }: Transaction) {
  await db.update(versions).set({ outbox: 'queued' }).where(eq(versions.outbox, 'failed'));
}

export async function requeueEverything({ db }: Transaction) {
  await db.update(versions).set({ outbox: 'queued' });
  await db.update(attachments).set({ uploadState: 'pending' });
}

export const outboxCounts = async (db: Db) => ({
  queued: await db.$count(versions, eq(versions.outbox, 'queued')),
  refused: await db.$count(versions, eq(versions.outbox, 'failed')),
});

/** Attachments that the server knows of, and may lack the file for. Those from other devices are among them. */
export const unconfirmedFiles = (db: Db) =>
  db
    .select({ id: attachments.id, fileType: attachments.fileType, uploadState: attachments.uploadState })
    .from(attachments)
    .innerJoin(versions, eq(versions.id, attachments.id))
    .where(and(ne(attachments.uploadState, 'uploaded'), isNull(versions.outbox)));

export async function setUploadState(tx: Transaction, id: string, uploadState: 'uploaded' | 'failed') {
  await tx.db.update(attachments).set({ uploadState }).where(eq(attachments.id, id));
}
