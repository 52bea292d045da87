import { checkedFileType } from '@/domain/files/fileType';
import type { Envelope } from '@/domain/records/envelope';

import type { ServerDb } from '../database';
import { Rejection } from '../problems';
import { checkQuota, withLedger } from './ledger';

const DISCARDED_FILE_MS = 7 * 24 * 3_600_000;

/** A deleted attachment's file waits a while, since the device that undoes the delete may never have had it. */
export async function followAttachments(tx: ServerDb, userId: string, stored: Envelope[]) {
  for (const deleted of [true, false]) {
    const ids = stored.filter(({ kind, data }) => kind === 'attachment' && !data === deleted).map(({ id }) => id);
    if (ids.length === 0) continue;
    await tx
      .updateTable('files')
      .set({ discarded_at: deleted ? Date.now() : null })
      .where('user_id', '=', userId)
      .where('id', 'in', ids)
      .execute();
  }
}

export const purgeDiscardedFiles = (db: ServerDb) =>
  db
    .deleteFrom('files')
    .where('discarded_at', '<', Date.now() - DISCARDED_FILE_MS)
    .execute();

/** A file needs its attachment record, so that deleting the record or its vehicle always finds it. */
export function storeFile(
  db: ServerDb,
  userId: string,
  { id, content }: { id: string; content: Buffer },
  quotaMb: number,
) {
  const fileType = checkedFileType(content);
  return withLedger(db, userId, async (tx, ledger) => {
    const row = await tx
      .selectFrom('records')
      .select('envelope')
      .where('user_id', '=', userId)
      .where('id', '=', id)
      .executeTakeFirst();
    const record = row && (JSON.parse(row.envelope) as Envelope<'attachment'>);
    if (record?.kind !== 'attachment' || !record.data)
      throw new Rejection('notFound', 'Push the attachment record before its file.');
    if (record.data.fileType !== fileType)
      throw new Rejection('invalid', 'The file is not of the type that its record names.');

    const file = { vehicle_id: record.data.vehicleId, bytes: content.length, content };
    await tx
      .insertInto('files')
      .values({ user_id: userId, id, ...file })
      .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(file))
      .execute();
    await checkQuota(tx, ledger, quotaMb, [id]);
  });
}

export const storedFile = (db: ServerDb, userId: string, id: string) =>
  db
    .selectFrom('files')
    .select('content')
    .where((row) => row.and({ user_id: userId, id }))
    .where('discarded_at', 'is', null)
    .executeTakeFirstOrThrow(() => new Rejection('notFound', 'There is no such file.'));
