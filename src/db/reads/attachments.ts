import { eq, type SQL, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { attachments, deletedEntries, deviceState, papers } from '../schema';

export const attachmentsOf = (db: Db, ownerId: string) =>
  db
    .select()
    .from(attachments)
    .where(eq(attachments.ownerId, ownerId))
    .orderBy(sql`rowid`);

/** Of these stored files, the ones that no record, no draft and nothing in Recently deleted refers to. */
export async function unusedFiles(db: Db, fileIds: string[]) {
  const rows = await db.values<[string]>(sql`select file.value from json_each(${JSON.stringify(fileIds)}) as file
    where not exists (select 1 from ${attachments} where id = file.value)
      and not exists (select 1 from ${deviceState} as draft where instr(draft.value, file.value))
    and not exists (select 1 from ${deletedEntries} where instr(records, file.value))`);
  return rows.map(([id]) => id);
}

/** For a query over the owner's table. */
export const fileCountOf = (ownerId: SQL) =>
  sql<number>`(select count(*) from ${attachments} where ownerId = ${ownerId})`;

export const filesOfPapers = (db: Db) =>
  db
    .select()
    .from(attachments)
    .where(sql`ownerId in (select id from ${papers})`);
