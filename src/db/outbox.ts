import { dequal } from 'dequal';

import { type Envelope, LOWEST_STAMP } from '@/domain/records/envelope';
import { defaultValueOf, fieldNamesOf } from '@/domain/records/schemas';
import { withMendedText } from '@/domain/sync/mendedText';
import type { SyncedEnvelope } from '@/domain/sync/syncProtocol';
import { and, between, eq, gt, inArray, isNotNull, isNull, ne, not, type SQL, sql } from '@/libraries/drizzle';

import { isAmong } from './bulk';
import type { Db } from './connection';
import { rowsById, type VersionRow, versionsById } from './rows';
import { attachments, type OutboxState, versions } from './schema';
import type { Transaction } from './transaction';

// Far more than an answer takes to arrive.
const CLOCK_SLACK_MS = 10 * 60_000;

type Row = Record<string, unknown>;

/** An unseen field that still has its default is left out, so that the server keeps its value. */
const syncedFields = ({ kind, unseenFields }: VersionRow, row: Row = {}) =>
  Object.fromEntries(
    fieldNamesOf(kind)
      .filter((name) => !unseenFields?.includes(name) || !dequal(row[name], defaultValueOf(kind, name)))
      .map((name) => [name, row[name]]),
  ) as Envelope['data'];

export async function envelopesOf(db: Db, queued: VersionRow[]): Promise<SyncedEnvelope[]> {
  const rows = new Map<string, Row>();
  for (const kind of new Set(queued.map((version) => version.kind))) {
    const ids = queued.filter((version) => version.kind === kind).map(({ id }) => id);
    for (const row of await rowsById(db, kind, ids)) rows.set(row.id, withMendedText(row));
  }
  return queued.map((version) => {
    const { id, kind, vehicleId, updatedAt, writeId, deleted, withParent } = version;
    const data = deleted ? null : syncedFields(version, rows.get(id));
    return { id, kind, vehicleId, updatedAt, writeId, data, ...(withParent && { withParent }) };
  });
}

/** A vehicle's tombstone comes last, so that what was moved off it arrives before the server erases the rest. */
export async function queuedEnvelopes(db: Db, limit: number) {
  const endsVehicle = sql`(${versions.kind} = 'vehicle' and ${versions.deleted})`;
  const queued = (which: SQL, most: number) =>
    db
      .select()
      .from(versions)
      .where(and(eq(versions.outbox, 'queued'), which))
      .limit(most);
  const first = await queued(not(endsVehicle), limit);
  return envelopesOf(
    db,
    first.length < limit ? [...first, ...(await queued(endsVehicle, limit - first.length))] : first,
  );
}

/** One that was edited since gets another chance. */
export async function markRefused({ db }: Transaction, refused: Envelope[], outbox: OutboxState) {
  const held = await versionsById(
    db,
    refused.map(({ id }) => id),
  );
  const ids = refused.filter(({ id, writeId }) => held.get(id)?.writeId === writeId).map(({ id }) => id);
  await db.update(versions).set({ outbox }).where(isAmong(versions.id, ids));
}

/** The server's time, and what had to be added to the device's clock to get it. */
export type ClockReading = { serverTime: number; offset: number };

/**
 * For when the device's clock was reset between two syncs. A write takes the new offset if it was more likely made
 * after the reset than before it, as it surely was if the old offset puts it outside that stretch of time.
 */
export async function restampQueued({ db }: Transaction, last: ClockReading, now: ClockReading) {
  const [ifBefore, ifAfter] = [
    sql`(${versions.writtenAt} + ${last.offset})`,
    sql`(${versions.writtenAt} + ${now.offset})`,
  ];
  const isPossible = (time: SQL) => between(time, last.serverTime, now.serverTime);
  const isLikelier = sql`(not ${isPossible(ifBefore)} or ${ifAfter} - ${last.serverTime} > ${now.serverTime} - ${ifBefore})`;
  await db
    .update(versions)
    .set({ updatedAt: ifAfter })
    .where(
      and(
        isNotNull(versions.outbox),
        gt(versions.writtenAt, 0),
        gt(versions.updatedAt, LOWEST_STAMP),
        isPossible(ifAfter),
        isLikelier,
      ),
    );
}

/** No later reset of the clock changes these stamps. */
export async function settleQueuedStamps({ db }: Transaction, serverNow: number) {
  await db
    .update(versions)
    .set({ writtenAt: 0 })
    .where(and(isNotNull(versions.outbox), gt(versions.writtenAt, 0)));
  // Writes made while the clock ran fast would pass their lead on to every edit that follows them.
  await db
    .update(versions)
    .set({ updatedAt: serverNow })
    .where(and(isNotNull(versions.outbox), gt(versions.updatedAt, serverNow + CLOCK_SLACK_MS)));
}

export async function requeueRefused({ db }: Transaction) {
  await db
    .update(versions)
    .set({ outbox: 'queued' })
    .where(inArray(versions.outbox, ['failed', 'needsNewerServer']));
}

export async function requeueEverything({ db }: Transaction) {
  await db.update(versions).set({ outbox: 'queued' });
  await db.update(attachments).set({ uploadState: 'pending' });
}

export const outboxCounts = async (db: Db) => ({
  queued: await db.$count(versions, eq(versions.outbox, 'queued')),
  refused: await db.$count(versions, eq(versions.outbox, 'failed')),
  needNewerServer: await db.$count(versions, eq(versions.outbox, 'needsNewerServer')),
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
