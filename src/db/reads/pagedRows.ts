import { fieldNamesOf, type RecordKind, type RecordOf } from '@/domain/records/schemas';
import { and, getTableColumns, type SQL, sql, type SQLiteTable } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { recordTables, versions } from '../schema';

const ROWS_A_PAGE = 2000;

/** Reads many rows a page at a time, in the order that they were stored, so that the screen has turns between. */
export async function pagedRows<Row>(db: Db, table: SQLiteTable, fields: readonly string[], where?: SQL, extras = {}) {
  const columns = getTableColumns(table);
  const selection = { ...Object.fromEntries(fields.map((field) => [field, columns[field]])), ...extras };
  const rows: Row[] = [];
  for (let after = 0; ;) {
    const page = await db
      .select({ row: selection, position: sql<number>`rowid` })
      .from(table)
      // The plus keeps SQLite on the rowid; with another index it would sort all the rows for each page.
      .where(and(sql`rowid > ${after}`, where && sql`+(${where})`))
      .orderBy(sql`rowid`)
      .limit(ROWS_A_PAGE);
    for (const { row } of page) rows.push(row as Row);
    if (page.length < ROWS_A_PAGE) return rows;
    after = page.at(-1)?.position ?? after;
  }
}

const fieldsOf = (kind: RecordKind) => ['id', ...fieldNamesOf(kind)];

/** Records without their derived columns. */
export const pagedRecords = <K extends RecordKind>(db: Db, kind: K, where?: SQL) =>
  pagedRows<RecordOf<K>>(db, recordTables[kind], fieldsOf(kind), where);

/** Only what has a version is a record: linked expenses and unedited occurrences are derived. */
export function stampedRecords<K extends RecordKind>(db: Db, kind: K) {
  const table: SQLiteTable = recordTables[kind];
  const updatedAt = sql`(select updatedAt from ${versions} as stamp where stamp.id = ${table}.id and stamp.kind = ${kind})`;
  return pagedRows<RecordOf<K> & { updatedAt: number }>(db, table, fieldsOf(kind), sql`${updatedAt} is not null`, {
    updatedAt,
  });
}
