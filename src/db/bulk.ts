import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './connection';

// Lists travel as one JSON parameter: the statement stays the same, and a batch crosses to SQLite once.

const ROWS_A_STATEMENT = 2000;

export function* inBatches<T>(items: readonly T[], size = ROWS_A_STATEMENT) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export const isAmong = (column: SQLWrapper, values: Iterable<string>) =>
  sql`${column} in (select value from json_each(${JSON.stringify([...values])}))`;

type Row = Record<string, unknown>;

const listOf = (names: string[], spell: (quoted: string, index: number) => string) =>
  sql.raw(names.map((name, index) => spell(`"${name}"`, index)).join(', '));

async function runOverRows(db: Db, rows: Row[], statement: (names: string[], source: SQL) => SQL) {
  const names = Object.keys(rows[0] ?? {});
  for (const batch of inBatches(rows)) {
    const tuples = JSON.stringify(batch.map((row) => names.map((name) => row[name])));
    await db.run(statement(names, sql`json_each(${tuples})`));
  }
}

/** Every row has the same keys; other columns keep their values. */
export const upsertRows = (db: Db, table: SQLiteTable, rows: Row[]) =>
  runOverRows(db, rows, (names, source) => {
    const updates = listOf(
      names.filter((name) => name !== 'id'),
      (name) => `${name} = excluded.${name}`,
    );
    return sql`insert into ${table} (${listOf(names, (name) => name)})
      select ${listOf(names, (_, index) => `value ->> ${index}`)} from ${source} where true
      on conflict (id) do update set ${updates}`;
  });

/** Every row has the same keys, `id` first. */
export const updateRows = (db: Db, table: SQLiteTable, rows: Row[]) =>
  runOverRows(db, rows, (names, source) => {
    const updates = listOf(names.slice(1), (name, index) => `${name} = patch.value ->> ${index + 1}`);
    return sql`update ${table} set ${updates} from ${source} as patch where ${table}.id = patch.value ->> 0`;
  });

export async function deleteRows(db: Db, table: SQLiteTable, ids: string[]) {
  for (const batch of inBatches(ids)) await db.delete(table).where(isAmong(sql`id`, batch));
}
