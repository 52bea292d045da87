import type { AxiosRequestConfig } from 'axios';

import { isRejectedRequest, problemCodeOf, RequestFailure } from '@/api/client';
import type { SignedInRequest } from '@/api/signedIn';
import { adoptVersions } from '@/db/adoptVersions';
import { deviceValue, serverClockOffset } from '@/db/deviceState';
import type { Logbook } from '@/db/logbook';
import {
  capQueuedStamps,
  markRefused,
  outboxCounts,
  queuedEnvelopes,
  requeueEverything,
  requeueRefused,
} from '@/db/outbox';
import type { Transaction } from '@/db/transaction';
import type { Envelope } from '@/domain/records/envelope';
import { LIMITS } from '@/domain/records/limits';
import { readRecordData } from '@/domain/records/schemas';
import { syncAnswerSchema } from '@/domain/sync/syncProtocol';

const PAGE_TIMEOUT_MS = 90_000;
// A character takes up to three bytes, and the request has a little around its records.
const PUSH_CHARACTERS = LIMITS.pushBytes / 3 - 1024;

type Position = { cursor: number; checkpoint?: string | null; recordFormat?: string | null };

const syncPosition = deviceValue<Position>('syncPosition');

export type RecordLink = {
  logbook: Logbook;
  request: SignedInRequest;
  now: () => number;
  /** Called only while there is more than one page to go, with a share from 0 to 1. */
  onProgress?: (share: number) => void;
  onRejected?: (error: unknown) => void;
};

const positionOf = async ({ logbook }: RecordLink): Promise<Position> =>
  (await logbook.read(syncPosition.read)) ?? { cursor: 0 };

/** The answer and the position that it leads to are stored together, so a crash repeats a request and skips nothing. */
async function sendAndAdopt(link: RecordLink, request: AxiosRequestConfig, from: Position, judged: Envelope[] = []) {
  const body = await link.request({ ...request, timeout: PAGE_TIMEOUT_MS });
  const arrivedAt = link.now();
  const answer = syncAnswerSchema.parse(body);
  await link.logbook.write(async (tx) => {
    await adoptVersions(tx, answer.records, judged);
    if (answer.recordFormat !== from.recordFormat) await requeueRefused(tx);
    if (judged.length === 0) await capQueuedStamps(tx, answer.serverTime);
    // A push that followed straight on from the cursor need not be pulled back.
    const cursor = answer.since === from.cursor ? answer.cursor : from.cursor;
    await syncPosition.write(tx.db, { cursor, checkpoint: answer.checkpoint, recordFormat: answer.recordFormat });
    await serverClockOffset.write(tx.db, answer.serverTime - arrivedAt);
  }, 'sync');
  return answer;
}

async function pullAll(link: RecordLink) {
  let start: number | undefined;
  for (;;) {
    const from = await positionOf(link);
    start ??= from.cursor;
    const params = { since: from.cursor, checkpoint: from.checkpoint };
    const { cursor, latest } = await sendAndAdopt(link, { url: '/sync/pull', params }, from);
    if (cursor >= latest) return;
    link.onProgress?.((cursor - start) / (latest - start));
  }
}

function fittingOnePush(envelopes: Envelope[]) {
  let characters = 0;
  return envelopes.filter(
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

async function pushAll(link: RecordLink) {
  const { logbook } = link;
  const { queued } = await logbook.read(outboxCounts);
  let most: number = LIMITS.pushRecords;
  let done = 0;
  for (;;) {
    const records = fittingOnePush(await logbook.read((db) => queuedEnvelopes(db, most)));
    if (records.length === 0) return;
    const from = await positionOf(link);
    try {
      const data = { records, checkpoint: from.checkpoint };
      await sendAndAdopt(link, { method: 'POST', url: '/sync/push', data }, from, records);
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
  const round = () => pullAll(link).then(() => pushAll(link));
  try {
    await round();
  } catch (error) {
    if (problemCodeOf(error) !== 'serverBehind') throw error;
    await link.logbook.write(async (tx) => {
      await requeueEverything(tx);
      await syncPosition.write(tx.db, null);
    }, 'sync');
    await round();
  }
}
