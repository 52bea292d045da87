import type { SyncAnswer } from '@/domain/sync/syncProtocol';

import { notSignedIn } from '../accounts/sessions';
import type { ServerDb } from '../database';
import { Rejection } from '../problems';
import { RECORD_FORMAT } from './recordFormat';

export const MEGABYTE = 1024 * 1024;

export type Ledger = { id: string; seq: number; checkpoint: string | null; record_bytes: number };

export const LEDGER_COLUMNS = ['id', 'seq', 'checkpoint', 'record_bytes'] as const;

/** One writer at a time for each user, in any process: changes commit in sequence order, so a pull skips none. */
export const withLedger = <T>(db: ServerDb, userId: string, work: (tx: ServerDb, ledger: Ledger) => Promise<T>) =>
  db.transaction().execute(async (tx) => {
    const ledger = await tx
      .updateTable('users')
      .set((row) => ({ seq: row.ref('seq') }))
      .where('id', '=', userId)
      .returning(LEDGER_COLUMNS)
      .executeTakeFirstOrThrow(notSignedIn);
    return work(tx, ledger);
  });

/** The cursor alone can't tell: after a restore, another device's pushes may take the sequence past it again. */
export async function checkNotBehind(
  db: ServerDb,
  ledger: Ledger,
  seen: { since?: number; checkpoint?: string | null },
) {
  const { since = 0, checkpoint } = seen;
  const isKnown =
    !checkpoint ||
    checkpoint === ledger.checkpoint ||
    (await db
      .selectFrom('checkpoints')
      .select('id')
      .where('user_id', '=', ledger.id)
      .where('id', '=', checkpoint)
      .executeTakeFirst());
  if (!isKnown || since > ledger.seq)
    throw new Rejection('serverBehind', 'The server has lost changes that this device saw. Push all and pull from 0.');
}

/** Call after writing. */
export async function checkQuota(tx: ServerDb, ledger: Ledger, quotaMb: number, ids: string[]) {
  const { bytes } = await tx
    .selectFrom('files')
    .select(({ fn }) => fn.sum<number | null>('bytes').as('bytes'))
    .where('user_id', '=', ledger.id)
    .where('discarded_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (ledger.record_bytes + (bytes ?? 0) > quotaMb * MEGABYTE)
    throw new Rejection('quotaExceeded', `An account can hold ${quotaMb} MB.`, ids);
}

/** Envelopes are stored as JSON, and go out without being parsed. */
export function answerText(
  { seq, checkpoint }: Ledger,
  range: Pick<SyncAnswer, 'since' | 'cursor' | 'accepted'>,
  envelopes: string[],
) {
  const head: Omit<SyncAnswer, 'records'> = {
    ...range,
    latest: seq,
    checkpoint,
    serverTime: Date.now(),
    recordFormat: RECORD_FORMAT,
  };
  return `${JSON.stringify(head).slice(0, -1)},"records":[${envelopes.join()}]}`;
}
