import { type ColumnDefinitionBuilder, type Generated, type Kysely, type Migration, PostgresAdapter } from 'kysely';

type OfUser = { user_id: string };

export type AccountTables = {
  users: {
    id: string;
    /** `password:EMAIL`, `apple:SUBJECT` or `google:SUBJECT`, so that no two kinds of account can meet. */
    login: string;
    password_hash: string | null;
    apple_token: string | null;
    seq: Generated<number>;
    checkpoint: string | null;
    record_bytes: Generated<number>;
  };
  sessions: OfUser & { id: string; generation: number; expires_at: number };
  attempts: OfUser & { action: string; made: number; expires_at: number };
  reset_codes: OfUser & { code_hash: string; expires_at: number };
  records: OfUser & { id: string; vehicle_id: string | null; seq: number; bytes: number; envelope: string };
  checkpoints: OfUser & { id: string };
  clamped_writes: OfUser & { write_id: string; record_id: string; stamp: number };
  files: OfUser & { id: string; vehicle_id: string; bytes: number; discarded_at: number | null; content: Buffer };
  deleted_users: { id_hash: string };
  secrets: { name: string; value: string };
};

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.primaryKey();
const counter = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

async function createAccountTables(db: Kysely<unknown>) {
  const binary = db.getExecutor().adapter instanceof PostgresAdapter ? 'bytea' : 'blob';
  // Keyed by its user first, and deleted with its user.
  const owned = (name: string, ...keyColumns: string[]) =>
    keyColumns
      .reduce(
        (table, column) => table.addColumn(column, 'text', required),
        db.schema
          .createTable(name)
          .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade')),
      )
      .addPrimaryKeyConstraint(`${name}_key`, ['user_id', ...keyColumns] as 'user_id'[]);

  const statements = [
    db.schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('login', 'text', (column) => column.notNull().unique())
      .addColumn('password_hash', 'text')
      .addColumn('apple_token', 'text')
      .addColumn('seq', 'bigint', counter)
      .addColumn('checkpoint', 'text')
      .addColumn('record_bytes', 'bigint', counter),
    owned('sessions', 'id').addColumn('generation', 'integer', required).addColumn('expires_at', 'bigint', required),
    owned('attempts', 'action').addColumn('made', 'integer', required).addColumn('expires_at', 'bigint', required),
    owned('reset_codes').addColumn('code_hash', 'text', required).addColumn('expires_at', 'bigint', required),
    owned('records', 'id')
      .addColumn('vehicle_id', 'text')
      .addColumn('seq', 'bigint', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('envelope', 'text', required),
    db.schema.createIndex('records_in_order').on('records').columns(['user_id', 'seq', 'bytes']),
    owned('checkpoints', 'id'),
    owned('clamped_writes', 'record_id', 'write_id').addColumn('stamp', 'bigint', required),
    owned('files', 'id')
      .addColumn('vehicle_id', 'text', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('discarded_at', 'bigint')
      .addColumn('content', binary, required),
    db.schema.createTable('deleted_users').addColumn('id_hash', 'text', key),
    db.schema.createTable('secrets').addColumn('name', 'text', key).addColumn('value', 'text', required),
  ];
  for (const statement of statements) await statement.execute();
}

export const accountMigrations: Record<string, Migration> = { 'accounts-001': { up: createAccountTables } };
