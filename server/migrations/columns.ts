import { type ColumnDefinitionBuilder, type Kysely, PostgresAdapter } from 'kysely';

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const primary = (column: ColumnDefinitionBuilder) => column.primaryKey();
export const counter = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

export const binaryType = (db: Kysely<unknown>) =>
  db.getExecutor().adapter instanceof PostgresAdapter ? 'bytea' : 'blob';

/** Keyed by its user first, and deleted with its user. */
export const userTable = (db: Kysely<unknown>, name: string, ...keyColumns: string[]) =>
  keyColumns
    .reduce(
      (table, column) => table.addColumn(column, 'text', required),
      db.schema
        .createTable(name)
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade')),
    )
    .addPrimaryKeyConstraint(`${name}_key`, ['user_id', ...keyColumns] as 'user_id'[]);
