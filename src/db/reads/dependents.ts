import { type KindAndRecord, RECORD_KINDS } from '@/domain/records/schemas';
import { traitsOf } from '@/domain/records/traits';
import { sql } from '@/libraries/drizzle';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { recordTables, versions } from '../schema';

/** The records that belong to this one, and those that belong to them, each kind in the order that it was stored. */
export async function dependentsOf(db: Db, id: string): Promise<KindAndRecord[]> {
  const found: KindAndRecord[] = [];
  for (let parentIds = [id]; parentIds.length > 0;) {
    const level = found.length;
    for (const kind of RECORD_KINDS) {
      const { parent } = traitsOf(kind);
      if (!parent) continue;
      const table = recordTables[kind];
      const column = sql.identifier(parent);
      const rows = await db
        .select()
        .from(table)
        .where(
          sql`${column} is not null and ${isAmong(column, parentIds)} and exists (select 1 from ${versions} where ${versions}.id = ${table}.id)`,
        )
        .orderBy(sql`+rowid`);
      for (const record of rows) found.push({ kind, record } as KindAndRecord);
    }
    parentIds = found.slice(level).map(({ record }) => record.id);
  }
  return found;
}
