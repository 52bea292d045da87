import type { AxiosRequestConfig } from 'axios';

import { isRejectedRequest, problemCodeOf, RequestFailure } from '@/api/client';
import { adoptVersions } from '@/db/adoptVersions';
import { deleteRestoredCopies } from '@/db/commands/restoredCopies';
import { completeReturnedEntries } from '@/db/commands/returnedEntries';
import { markRefused, outboxCounts, queuedEnvelopes, requeueEverything, requeueRefused } from '@/db/outbox';
import { vehicles } from '@/db/schema';
import { arrivingVehicles, mustPullFromStart, type SyncPosition, syncPosition } from '@/db/syncState';
import type { Transaction } from '@/db/transaction';
import { type Envelope, isVehicleTombstone } from '@/domain/records/envelope';
import { LIMITS } from '@/domain/records/limits';
import { readRecordData } from '@/domain/records/schemas';
import { syncAnswerSchema } from '@/domain/sync/syncProtocol';

import { setAsideUnsent, settleStranded } from './deletedVehicles';
import type { FileLink } from './files';
import { clockReadingOf, followServerClock, settleOnServerClock } from './serverClock';
import { endStrayedSeries } from './strayedSeries';

export const PAGE_TIMEOUT_MS = 90_000;
// A character takes up to three bytes, and the request has a little around its records.
const PUSH_CHARACTERS = LIMITS.pushBytes / 3 - 1024;

export type RecordLink = FileLink & {
  now: () => number;
  /** Called only while there is more than one page to go, with a share from 0 to 1. */
  onProgress?: (share: number) => void;
  onRejected?: (error: unknown) => void;
  onVehiclesDeleted?: (names: string[]) => void;
};

const positionOf = async ({ logbook }: RecordLink): Promise<SyncPosition> =>
  (await logbook.read(syncPosition.read)) ?? { cursor: 0 };

/** The answer and the position that it leads to are stored together, so a crash repeats a request and skips nothing. */
async function sendAndAdopt(
  link: RecordLink,
  request: AxiosRequestConfig,
  from: SyncPosition,
  judged: Envelope[] = [],
) {
  const sentAt = link.now();
  const body = await link.request({ ...request, timeout: PAGE_TIMEOUT_MS });
  const arrivedAt = link.now();
  const answer = syncAnswerSchema.parse(body);
  const accepted = new Set(answer.accepted);
  const standing = [...judged.filter(({ id }) => accepted.has(id)), ...answer.records];
  const isPull = judged.length === 0;
  const { checkpoint, recordFormat, serverTime } = answer;
  const deletedVehicles = await link.logbook.write(async (tx) => {
    await (isPull ? settleOnServerClock : followServerClock)(tx, clockReadingOf(serverTime, sentAt, arrivedAt));
    const names = await setAsideUnsent(tx, standing);
    await adoptVersions(tx, standing, judged);
    if (isPull) await deleteRestoredCopies(tx, standing);
    if (answer.cursor >= answer.latest) {
      await completeReturnedEntries(tx);
      await endStrayedSeries(tx);
    }
    if (recordFormat !== from.recordFormat) await requeueRefused(tx);

    // A push that followed straight on from the cursor need not be pulled back.
    const cursor = answer.since === from.cursor ? answer.cursor : from.cursor;
    await syncPosition.write(tx.db, { cursor, checkpoint, recordFormat });
    return names;
  }, 'sync');
  if (deletedVehicles.length > 0) link.onVehiclesDeleted?.(deletedVehicles);
  return answer;
}

/** Answers where to pull from. */
async function beginPull({ db }: Transaction): Promise<SyncPosition> {
  const stored = await syncPosition.read(db);
  if (stored && !(await mustPullFromStart.read(db))) return stored;
  if (!stored)
    await arrivingVehicles.write(
      db,
      (await db.select({ id: vehicles.id }).from(vehicles)).map(({ id }) => id),
    );
  const start = { ...stored, cursor: 0 };
  if (stored) await syncPosition.write(db, start);
  await mustPullFromStart.write(db, null);
  return start;
}

async function pullAll(link: RecordLink) {
  const { logbook } = link;
  for (let start = Infinity; ;) {
    const from = await logbook.write(beginPull, 'sync');
    start = Math.min(start, from.cursor);
    const params = { since: from.cursor, checkpoint: from.checkpoint };
    const { cursor, latest } = await sendAndAdopt(link, { url: '/sync/pull', params }, from);
    if (cursor < latest) link.onProgress?.((cursor - start) / (latest - start));
    else if (!(await logbook.read(mustPullFromStart.read))) break;
  }
  await logbook.write(async (tx) => {
    await settleStranded(tx, link.files);
    await arrivingVehicles.write(tx.db, null);
  }, 'sync');
}

function fittingOnePush(envelopes: Envelope[]) {
  // The answer to the others may show that more has to be moved off a deleted vehicle.
  const others = envelopes.filter((envelope) => !isVehicleTombstone(envelope));
  let characters = 0;
  return (others.length > 0 ? others : envelopes).filter(
    (envelope, index) => (characters += JSON.stringify(envelope).length + 1) <= PUSH_CHARACTERS || index === 0,
  );
}

/** A server that names a valid record as invalid doesn't know its kind or one of its values yet. */
async function setAside(tx: Transaction, refused: Envelope[], { problem }: RequestFailure) {
  const isTooNew = ({ id, kind, data }: Envelope) =>
    problem.code === 'invalid' && problem.ids?.includes(id) && (!data || readRecordData(kind, data).isWhole);
  await markRefused(tx, refused, 'failed');
  await markRefused(tx, refused.filter(isTooNew), 'needsNewerServer');
}

/** Answers whether the server changed more than it was sent. */
async function pushAll(link: RecordLink) {
  const { logbook } = link;
  const { queued } = await logbook.read(outboxCounts);
  let most: number = LIMITS.pushRecords;
  let done = 0;
  let changedMore = false;
  for (;;) {
    const records = fittingOnePush(await logbook.read((db) => queuedEnvelopes(db, most)));
    if (records.length === 0) return changedMore;
    const from = await positionOf(link);
    try {
      const data = { records, checkpoint: from.checkpoint, brief: true };
      const answer = await sendAndAdopt(link, { method: 'POST', url: '/sync/push', data }, from, records);
      changedMore ||= answer.cursor < answer.latest;
      done += records.length;
      if (done < queued) link.onProgress?.(done / queued);
    } catch (error) {
      if (!isRejectedRequest(error)) throw error;
      const named = records.filter(({ id }) => error.problem.ids?.includes(id));
      if (named.length === 0 && error.status === 413 && records.length > 1) {
        // A proxy on the way allows less than the server does.
        most = Math.ceil(records.length / 2);
      } else {
        await logbook.write((tx) => setAside(tx, named.length > 0 ? named : records, error), 'sync');
        link.onRejected?.(error);
      }
    }
  }
}

/** Pulls, which also reads the server's clock, and then pushes the outbox. */
export async function syncRecords(link: RecordLink) {
  async function round() {
    do await pullAll(link);
    while ((await pushAll(link)) || (await link.logbook.read(mustPullFromStart.read)));
  }
  try {
    await round();
  } catch (error) {
    if (problemCodeOf(error) !== 'serverBehind') throw error;
    await link.logbook.write(async (tx) => {
      await requeueEverything(tx);
      await syncPosition.write(tx.db, { ...(await syncPosition.read(tx.db)), cursor: 0, checkpoint: null });
    }, 'sync');
    await round();
  }
}
