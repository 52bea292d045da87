import { randomUUID } from 'node:crypto';

import { type Envelope, isVehicleTombstone, type WrittenEnvelope } from '@/domain/records/envelope';
import { LIMITS } from '@/domain/records/limits';
import { pushRequestSchema } from '@/domain/sync/syncProtocol';

import type { ServerDb } from '../database';
import { describeIssues, Rejection } from '../problems';
import { clampStamps } from './clamp';
import { followAttachments } from './files';
import { answerText, checkNotBehind, checkQuota, type Ledger, withLedger } from './ledger';
import { mergeWrite } from './mergeWrite';

const idsOf = (envelopes: Envelope[]) => envelopes.map(({ id }) => id);
const sum = (rows: { bytes: number }[]) => rows.reduce((total, { bytes }) => total + bytes, 0);

function readPush(body: unknown) {
  const sent = (body as { records?: ({ id?: unknown; data?: object } | null)[] } | null)?.records;
  if (Array.isArray(sent) && sent.length > LIMITS.pushRecords)
    throw new Rejection('tooLarge', `A push can hold ${LIMITS.pushRecords} records at most.`);
  const { data, error } = pushRequestSchema.safeParse(body);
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
  // A default is not the writer's word: a field that it left out keeps its stored value.
  data.records.forEach((envelope: WrittenEnvelope, index) => {
    const written = sent?.[index]?.data ?? {};
    for (const name in envelope.data) if (!(name in written)) delete envelope.data[name];
  });
  return data;
}

function checkIdentities(pushed: Envelope[], stored: Map<string, Envelope>) {
  const moved = pushed.filter(({ id, kind }) => {
    const before = stored.get(id);
    return before && before.kind !== kind;
  });
  if (moved.length > 0) throw new Rejection('invalid', 'A record keeps its kind.', idsOf(moved));
}

/** A vehicle's tombstone stands for its records. Answers the bytes that they took. */
async function eraseWithVehicles(tx: ServerDb, userId: string, vehicleIds: string[]) {
  if (vehicleIds.length === 0) return 0;
  await tx.deleteFrom('files').where('user_id', '=', userId).where('vehicle_id', 'in', vehicleIds).execute();
  const erased = await tx
    .deleteFrom('records')
    .where('user_id', '=', userId)
    .where('vehicle_id', 'in', vehicleIds)
    .whereRef('id', '!=', 'vehicle_id')
    .returning('bytes')
    .execute();
  return sum(erased);
}

async function storeWinners(
  tx: ServerDb,
  before: Ledger,
  winners: Envelope[],
  sizes: Map<string, number>,
  quotaMb: number,
) {
  const user_id = before.id;
  const rows = winners.map((winner, index) => {
    const envelope = JSON.stringify(winner);
    const seq = before.seq + index + 1;
    return { user_id, id: winner.id, vehicle_id: winner.vehicleId, seq, bytes: Buffer.byteLength(envelope), envelope };
  });
  await tx
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'id']).doUpdateSet(({ ref }) => ({
        vehicle_id: ref('excluded.vehicle_id'),
        seq: ref('excluded.seq'),
        bytes: ref('excluded.bytes'),
        envelope: ref('excluded.envelope'),
      })),
    )
    .execute();
  await followAttachments(tx, user_id, winners);
  const freed = await eraseWithVehicles(tx, user_id, idsOf(winners.filter(isVehicleTombstone)));

  const growth = rows.map(({ id, bytes }) => ({ id, bytes: bytes - (sizes.get(id) ?? 0) }));
  const change = {
    seq: before.seq + rows.length,
    checkpoint: randomUUID(),
    record_bytes: before.record_bytes + sum(growth) - freed,
  };
  await tx.updateTable('users').set(change).where('id', '=', user_id).execute();
  await tx.insertInto('checkpoints').values({ user_id, id: change.checkpoint }).execute();

  const after = { ...before, ...change };
  const grown = growth.filter(({ bytes }) => bytes > 0).map(({ id }) => id);
  if (grown.length > 0) await checkQuota(tx, after, quotaMb, grown);
  return after;
}

async function merge(tx: ServerDb, ledger: Ledger, records: Envelope[], quotaMb: number) {
  const rows = await tx
    .selectFrom('records')
    .select(['id', 'bytes', 'envelope'])
    .where('user_id', '=', ledger.id)
    .where('id', 'in', [...new Set(records.flatMap(({ id, vehicleId }) => [id, vehicleId ?? id]))])
    .execute();
  const stored = new Map(rows.map(({ id, envelope }) => [id, JSON.parse(envelope) as Envelope]));
  checkIdentities(records, stored);

  const accepted = (await clampStamps(tx, ledger.id, records, stored)).flatMap(
    (pushed) => mergeWrite(pushed, stored.get(pushed.id)) ?? [],
  );
  for (const envelope of accepted) stored.set(envelope.id, envelope);
  function standingFor({ id, vehicleId }: Envelope) {
    const vehicle = stored.get(vehicleId ?? '');
    return vehicle && isVehicleTombstone(vehicle) ? vehicle : stored.get(id);
  }

  const winners = accepted.filter((envelope) => standingFor(envelope) === envelope);
  const sizes = new Map(rows.map(({ id, bytes }) => [id, bytes]));
  return {
    after: winners.length > 0 ? await storeWinners(tx, ledger, winners, sizes, quotaMb) : ledger,
    standing: [...new Set(records.map(standingFor))],
  };
}

export function pushChanges(db: ServerDb, userId: string, body: unknown, quotaMb: number) {
  const { records, checkpoint } = readPush(body);
  return withLedger(db, userId, async (tx, ledger) => {
    await checkNotBehind(tx, ledger, { checkpoint });
    const { after, standing } =
      records.length > 0 ? await merge(tx, ledger, records, quotaMb) : { after: ledger, standing: [] };
    return answerText(
      after,
      { since: ledger.seq, cursor: after.seq },
      standing.map((envelope) => JSON.stringify(envelope)),
    );
  });
}
