import type { Kysely } from 'kysely';

import { binaryType, counter, primary, required, userTable } from './columns';

export async function createAccountTables(db: Kysely<unknown>) {
  const statements = [
    db.schema
      .createTable('users')
      .addColumn('id', 'text', primary)
      .addColumn('login', 'text', (column) => column.notNull().unique())
      .addColumn('password_hash', 'text')
      .addColumn('apple_token', 'text')
      .addColumn('seq', 'bigint', counter)
      .addColumn('checkpoint', 'text')
      .addColumn('record_bytes', 'bigint', counter),
    userTable(db, 'sessions', 'id')
      .addColumn('generation', 'integer', required)
      .addColumn('expires_at', 'bigint', required),
    userTable(db, 'attempts', 'action')
      .addColumn('made', 'integer', required)
      .addColumn('expires_at', 'bigint', required),
    userTable(db, 'reset_codes').addColumn('code_hash', 'text', required).addColumn('expires_at', 'bigint', required),
    userTable(db, 'records', 'id')
      .addColumn('vehicle_id', 'text')
      .addColumn('seq', 'bigint', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('envelope', 'text', required),
    db.schema.createIndex('records_in_order').on('records').columns(['user_id', 'seq', 'bytes']),
    userTable(db, 'checkpoints', 'id'),
    userTable(db, 'clamped_writes', 'record_id', 'write_id').addColumn('stamp', 'bigint', required),
    userTable(db, 'files', 'id')
      .addColumn('vehicle_id', 'text', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('discarded_at', 'bigint')
      .addColumn('content', binaryType(db), required),
    db.schema.createTable('deleted_users').addColumn('id_hash', 'text', primary),
    db.schema.createTable('secrets').addColumn('name', 'text', primary).addColumn('value', 'text', required),
  ];
  for (const statement of statements) await statement.execute();
}
