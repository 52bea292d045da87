import { sql } from 'kysely';

import { checkedFileType } from '@/domain/files/fileType';
import type { Envelope } from '@/domain/records/envelope';

import type { ServerDb } from '../database';
import { writeContent } from '../files/contents';
import { Rejection } from '../problems';
import { checkQuota, withLedger } from './ledger';

/**
 * Files follow their attachments to another vehicle. A deleted attachment's file waits, since the device that puts
 * it back may never have had it.
 */
export async function followAttachments(tx: ServerDb, userId: string, stored: Envelope[]) {
  for (const deleted of [true, false]) {
    const ids = stored.filter(({ kind, data }) => kind === 'attachment' && !data === deleted).map(({ id }) => id);
    if (ids.length === 0) continue;
    await tx
      .updateTable('files')
      .set({
        discarded_at: deleted ? Date.now() : null,
        vehicle_id: sql`(select vehicle_id from records where records.user_id = files.user_id and records.id = files.id)`,
      })
      .where('user_id', '=', userId)
      .where('id', 'in', ids)
      .execute();
  }
}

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

    const file = { vehicle_id: record.data.vehicleId, bytes: content.length };
    await tx
      .insertInto('files')
      .values({ user_id: userId, id, ...file })
      .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(file))
      .execute();
    await checkQuota(tx, ledger, quotaMb, [id]);
    const owner = { user_id: userId, file_id: id };
    await tx
      .deleteFrom('file_contents')
      .where((stored) => stored.and(owner))
      .execute();
    await writeContent(tx, content, owner);
  });
}

export const storedFile = (db: ServerDb, userId: string, id: string) =>
  db
    .selectFrom('files')
    .innerJoin('file_contents as content', (join) =>
      join.onRef('content.user_id', '=', 'files.user_id').onRef('file_id', '=', 'files.id'),
    )
    .innerJoin('file_parts', (join) => join.onRef('content_id', '=', 'content.id').on('part', '=', 0))
    .select(['content.id', 'bytes', sql<Buffer>`substr(file_parts.content, 1, 8)`.as('head')])
    .where('files.user_id', '=', userId)
    .where('files.id', '=', id)
    .where('discarded_at', 'is', null)
    .executeTakeFirstOrThrow(() => new Rejection('notFound', 'There is no such file.'));
