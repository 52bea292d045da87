import {
  type InferColumnsDataTypes,
  type SQL,
  sql,
  type SQLiteColumn,
  type SQLiteTable,
  type SQLiteView,
  type SQLWrapper,
} from '@/libraries/drizzle';

import type { Db } from './connection';

// Lists travel as one JSON parameter: the statement stays the same, and a batch crosses to SQLite once.

const ROWS_A_STATEMENT = 2000;

export function* inBatches<T>(items: readonly T[], size = ROWS_A_STATEMENT) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export const isAmong = (column: SQLWrapper, values: Iterable<string>) =>
  sql`${column} in (select value from json_each(${JSON.stringify([...values])}))`;

type Row = Record<string, unknown>;

const listOf = (names: string[], spell: (quoted: string) => string) =>
  sql.raw(names.map((name) => spell(`"${name}"`)).join(', '));

/** A query that gives these rows. A value that they all share is sent and unpacked only once. */
function selectionOf(rows: Row[], names: string[]) {
  const [first = {}] = rows;
  const varying = names.filter((name) => rows.some((row) => row[name] !== first[name]));
  const columns = names.map((name) => {
    const place = varying.indexOf(name);
    const [shared, path] = place < 0 ? [JSON.stringify(first[name] ?? null), null] : [null, `$[${place}]`];
    return sql`coalesce(${shared} ->> '$', tuple ->> ${path}) as ${sql.identifier(name)}`;
  });
  const tuples = JSON.stringify(rows.map((row) => varying.map((name) => row[name])));
  // Without the offset, SQLite would merge the two queries and parse a tuple again for each column.
  return sql`select ${sql.join(columns, sql`, `)}
    from (select jsonb(value) as tuple from json_each(${tuples}) limit -1 offset 0)`;
}

async function runOverRows(db: Db, rows: Row[], statement: (fields: string[], selection: SQL) => SQL) {
  const fields = Object.keys(rows[0] ?? {}).filter((name) => name !== 'id');
  for (const batch of inBatches(rows)) await db.run(statement(fields, selectionOf(batch, ['id', ...fields])));
}

/** Every row has the same keys; other columns keep their values. */
export const upsertRows = (db: Db, table: SQLiteTable, rows: Row[]) =>
  runOverRows(
    db,
    rows,
    (fields, selection) => sql`insert into ${table} (id, ${listOf(fields, (name) => name)}) ${selection} where true
      on conflict (id) do update set ${listOf(fields, (name) => `${name} = excluded.${name}`)}`,
  );

/** Every row has the same keys. */
export const updateRows = (db: Db, table: SQLiteTable, rows: Row[]) =>
  runOverRows(
    db,
    rows,
    (fields, selection) => sql`update ${table} set ${listOf(fields, (name) => `${name} = patch.${name}`)}
      from (${selection}) as patch where ${table}.id = patch.id`,
  );

/**
 * For reads of thousands of rows, which come back as one JSON text, not value by value. JSON would round a `real`
 * column.
 */
export async function selectRows<Columns extends Record<string, SQLiteColumn>>(
  db: Db,
  source: SQLiteTable | SQLiteView,
  columns: Columns,
  where: SQL = sql`true`,
) {
  const named = Object.entries(columns);
  const tuple = listOf(
    named.map(([, column]) => column.name),
    (name) => name,
  );
  const [found] = await db.values<[string]>(
    sql`select json_group_array(json_array(${tuple})) from ${source} where ${where}`,
  );
  return (JSON.parse(found?.[0] ?? '[]') as unknown[][]).map((values) => {
    const row: Row = {};
    named.forEach(([name, column], place) => {
      row[name] = values[place] === null ? null : column.mapFromDriverValue(values[place]);
    });
    return row as InferColumnsDataTypes<Columns>;
  });
}

export async function deleteRows(db: Db, table: SQLiteTable, ids: string[]) {
  for (const batch of inBatches(ids)) await db.delete(table).where(isAmong(sql`id`, batch));
}
