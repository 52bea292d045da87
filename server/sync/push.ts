import * as z from 'zod';

import type { Envelope, WrittenEnvelope } from '@/domain/records/envelope';
import { LIMITS } from '@/domain/records/limits';
import { pushRequestSchema, type SyncedEnvelope } from '@/domain/sync/syncProtocol';

import type { ServerDb } from '../database';
import { describeIssues, Rejection } from '../problems';
import { clampStamps } from './clamp';
import { keepTogether, withParentsNoted } from './keepTogether';
import { answerText, checkNotBehind, checkQuota, withLedger } from './ledger';
import { mergeWrite } from './mergeWrite';
import { PushDraft } from './PushDraft';
import { storeDraft } from './storeDraft';

const idsOf = (envelopes: Envelope[]) => envelopes.map(({ id }) => id);

const requestSchema = z.compile(pushRequestSchema, { strict: true });

function readPush(body: unknown) {
  const sent = (body as { records?: ({ id?: unknown; data?: object } | null)[] } | null)?.records;
  if (Array.isArray(sent) && sent.length > LIMITS.pushRecords)
    throw new Rejection('tooLarge', `A push can hold ${LIMITS.pushRecords} records at most.`);
  const { data, error } = requestSchema.safeParse(body);
  if (!data) {
    const atFault = new Set(error.issues.map(({ path }) => sent?.[Number(path[1])]?.id));
    throw new Rejection(
      'invalid',
      describeIssues(error),
      [...atFault].filter((id) => typeof id === 'string'),
    );
  }
  if (new Set(idsOf(data.records)).size < data.records.length)
    throw new Rejection('invalid', 'A push can hold one version of each record.');
  const readWhole = data.records.filter(({ data: read }: WrittenEnvelope, index) => {
    const written = sent?.[index]?.data ?? {};
    // A default is not the writer's word: a field that it left out keeps its stored value.
    for (const name in read) if (!(name in written)) delete read[name];
    return Object.keys(read ?? {}).length === Object.keys(written).length;
  });
  return { ...data, readWhole };
}

function checkKinds(pushed: Envelope[], draft: PushDraft) {
  const changed = pushed.filter(({ id, kind }) => (draft.get(id)?.kind ?? kind) !== kind);
  if (changed.length > 0) throw new Rejection('invalid', 'A record keeps its kind.', idsOf(changed));
}

async function draftOf(tx: ServerDb, userId: string, records: SyncedEnvelope[]) {
  const draft = new PushDraft(tx, userId);
  if (records.length === 0) return draft;
  await draft.load(records.flatMap(({ id, vehicleId }) => [id, vehicleId]));
  checkKinds(records, draft);

  const writes = await clampStamps(tx, userId, withParentsNoted(draft, records), draft);
  const accepted = writes
    .filter((write) => !draft.erasedBy(write))
    .flatMap((write) => mergeWrite(write, draft.get(write.id), draft.lastLive(write.id)) ?? []);
  for (const version of accepted) draft.changed.set(version.id, version);
  await keepTogether(draft);
  return draft;
}

export function pushChanges(db: ServerDb, userId: string, body: unknown, quotaMb: number) {
  const { records, checkpoint, brief, readWhole } = readPush(body);
  return withLedger(db, userId, async (tx, ledger) => {
    await checkNotBehind(tx, ledger, { checkpoint });
    const draft = await draftOf(tx, userId, records);
    const { after, grown, erased } =
      draft.changed.size > 0
        ? await storeDraft(tx, ledger, draft, quotaMb)
        : { after: ledger, grown: [], erased: false };
    const pushedIds = new Set(idsOf(records));
    const atFault = grown.filter((id) => pushedIds.has(id));
    if (atFault.length > 0) await checkQuota(tx, after, quotaMb, atFault);

    const standing = new Set(
      records.map((write) => {
        const stored = draft.get(write.id) ?? write;
        return draft.erasedBy(write) ?? draft.erasedBy(stored) ?? stored;
      }),
    );
    // What the server changed beside the push is left for the next pull.
    const isAll = [...draft.changed.values()].every((version) => standing.has(draft.erasedBy(version) ?? version));
    const accepted = brief ? readWhole.filter((write) => standing.has(write)) : undefined;
    for (const write of accepted ?? []) standing.delete(write);
    const range = { since: ledger.seq, cursor: isAll ? after.seq : ledger.seq, accepted: accepted && idsOf(accepted) };
    const texts = [...standing].map((envelope) => draft.textOf(envelope));
    return { answer: answerText(after, range, texts), erased };
  });
}
