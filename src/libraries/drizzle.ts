export type { InferColumnsDataTypes, SQL, SQLWrapper } from 'drizzle-orm';
export {
  and,
  asc,
  between,
  count,
  desc,
  eq,
  getTableColumns,
  getTableName,
  getViewName,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  max,
  min,
  ne,
  not,
  or,
  sql,
} from 'drizzle-orm';
export type { SQLiteColumn, SQLiteTable, SQLiteView } from 'drizzle-orm/sqlite-core';
export { integer, real, sqliteTable, sqliteView, text } from 'drizzle-orm/sqlite-core';
export { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
