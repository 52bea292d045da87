import { eq, sql } from 'drizzle-orm';

import type { Db } from '../connection';
import { attachments, deviceState } from '../schema';

export const attachmentsOf = (db: Db, ownerId: string) =>
  db
    .select()
    .from(attachments)
    .where(eq(attachments.ownerId, ownerId))
    .orderBy(sql`rowid`);

/** Of these stored files, the ones that no record and no draft refers to. */
export async function unusedFiles(db: Db, fileIds: string[]) {
  const rows = await db.values<[string]>(sql`select file.value from json_each(${JSON.stringify(fileIds)}) as file
    where not exists (select 1 from ${attachments} where id = file.value)
      and not exists (select 1 from ${deviceState} as draft where instr(draft.value, file.value))`);
  return rows.map(([id]) => id);
}
