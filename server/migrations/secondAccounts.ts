import { randomUUID } from 'node:crypto';

import { type Kysely, sql } from 'kysely';

import type { Envelope } from '@/domain/records/envelope';
import { parentIdOf } from '@/domain/sync/belonging';

import { partsOf } from '../files/parts';
import { binaryType, counter, primary, required, userTable } from './columns';

const RECORDS_A_PAGE = 2000;

async function changeTables(db: Kysely<unknown>) {
  const { schema } = db;
  const byAge = (table: string, column: string) =>
    schema.createIndex(`${table}_by_age`).on(table).columns(['user_id', column]);
  const statements = [
    schema.alterTable('users').addColumn('email_confirmed_at', 'bigint'),
    userTable(db, 'email_codes')
      .addColumn('email', 'text', required)
      .addColumn('code_hash', 'text', required)
      .addColumn('expires_at', 'bigint', required),
    userTable(db, 'known_addresses', 'address_hash').addColumn('seen_at', 'bigint', required),
    schema.createTable('used_nonces').addColumn('hash', 'text', primary).addColumn('expires_at', 'bigint', required),

    schema.alterTable('records').addColumn('parent_id', 'text'),
    schema.alterTable('records').addColumn('moves', 'integer', counter),
    schema
      .createIndex('records_of_parent')
      .on('records')
      .columns(['user_id', 'parent_id'])
      .where('parent_id', 'is not', null),
    userTable(db, 'discarded_records', 'id')
      .addColumn('discarded_at', 'bigint', required)
      .addColumn('envelope', 'text', required)
      .addForeignKeyConstraint(
        'discarded_record',
        ['user_id', 'id'] as 'user_id'[],
        'records',
        ['user_id', 'id'],
        (link) => link.onDelete('cascade'),
      ),
    byAge('discarded_records', 'discarded_at'),
    schema.alterTable('checkpoints').addColumn('seq', 'bigint', counter),
    byAge('checkpoints', 'seq'),
    byAge('clamped_writes', 'stamp'),

    schema
      .createTable('file_contents')
      .addColumn('id', 'text', primary)
      .addColumn('user_id', 'text')
      .addColumn('file_id', 'text')
      .addForeignKeyConstraint('content_of_file', ['user_id', 'file_id'], 'files', ['user_id', 'id'], (link) =>
        link.onDelete('set null'),
      ),
    schema.createIndex('contents_of_file').on('file_contents').columns(['user_id', 'file_id']),
    schema
      .createTable('file_parts')
      .addColumn('content_id', 'text', (column) => column.notNull().references('file_contents.id').onDelete('cascade'))
      .addColumn('part', 'integer', required)
      .addColumn('content', binaryType(db), required)
      .addPrimaryKeyConstraint('file_parts_key', ['content_id', 'part']),
  ];
  for (const statement of statements) await statement.execute();
}

type Key = { user_id: string; id: string };

async function noteParents(db: Kysely<unknown>) {
  for (let after: Key | undefined = { user_id: '', id: '' }; after;) {
    const { rows }: { rows: (Key & { envelope: string })[] } = await sql<
      Key & { envelope: string }
    >`select user_id, id, envelope from records
      where (user_id, id) > (${after.user_id}, ${after.id}) order by user_id, id limit ${RECORDS_A_PAGE}`.execute(db);
    for (const { user_id, id, envelope } of rows) {
      const parentId = parentIdOf(JSON.parse(envelope) as Envelope);
      if (parentId)
        await sql`update records set parent_id = ${parentId} where user_id = ${user_id} and id = ${id}`.execute(db);
    }
    after = rows.at(-1);
  }
}

async function splitFiles(db: Kysely<unknown>) {
  for (const { user_id, id } of (await sql<Key>`select user_id, id from files`.execute(db)).rows) {
    const [isThisFile, contentId] = [sql`user_id = ${user_id} and id = ${id}`, randomUUID()];
    const { rows } = await sql<{ content: Buffer }>`select content from files where ${isThisFile}`.execute(db);
    // The parts take the room that this frees.
    await sql`update files set content = ${Buffer.alloc(0)} where ${isThisFile}`.execute(db);
    await sql`insert into file_contents values (${contentId}, ${user_id}, ${id})`.execute(db);
    for (const [part, content] of rows.flatMap((row) => partsOf(row.content)).entries())
      await sql`insert into file_parts values (${contentId}, ${part}, ${content})`.execute(db);
  }
  await db.schema.alterTable('files').dropColumn('content').execute();
}

export async function extendAccountTables(db: Kysely<unknown>) {
  await changeTables(db);
  await noteParents(db);
  await splitFiles(db);
}
