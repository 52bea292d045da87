import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import type { ServerDb } from '../database';
import { PART_BYTES, partsOf } from './parts';

export async function writeContent(tx: ServerDb, content: Buffer, file?: { user_id: string; file_id: string }) {
  const id = randomUUID();
  await tx
    .insertInto('file_contents')
    .values({ id, ...file })
    .execute();
  await tx
    .insertInto('file_parts')
    .values(partsOf(content).map((bytes, part) => ({ content_id: id, part, content: bytes })))
    .execute();
}

/** Reads a part only when the one before has been taken. */
export function streamContent(db: ServerDb, { id, bytes }: { id: string; bytes: number }) {
  async function* parts() {
    for (let part = 0; part * PART_BYTES < bytes; part++) {
      const query = db.selectFrom('file_parts').select('content').where('content_id', '=', id).where('part', '=', part);
      yield (await query.executeTakeFirstOrThrow()).content;
    }
  }
  return Readable.from(parts(), { objectMode: false });
}
