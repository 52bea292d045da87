import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';

import { totalCost } from '@/db/reads/totals';
import { downloadFile } from '@/sync/files';

import { accountMigrations } from '../../server/tables';
import { emptyStorage, serverForTests } from '../support/accountServer';
import { openDevice } from '../support/device';
import { INVOICE } from '../support/everyRecord';
import { anExpense, storeRecords } from '../support/records';

// Written by release 1.0.0: one account with a record of each kind, a tombstone and a file. It never changes.
const STORED = join(__dirname, '../fixtures/release-1/server.sqlite');

/** On PostgreSQL the same rows go into the tables that release 1 made there. */
async function copyToPostgres(connectionString) {
  const db = new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString }) }) });
  await new Migrator({ db, provider: { getMigrations: async () => accountMigrations } }).migrateTo('accounts-001');
  const stored = new Sqlite(join(database.storage.DATA_DIR, 'vehicle-log.db'));
  for (const table of ['users', 'sessions', 'records', 'checkpoints', 'files', 'secrets'])
    for (const row of stored.prepare(`select * from ${table}`).all())
      await db
        .insertInto(table)
        .values({ ...row })
        .execute();
  stored.close();
  await db.destroy();
}

let database;
const server = serverForTests(async () => {
  database = await emptyStorage();
  const { DATA_DIR, DATABASE_URL } = database.storage;
  copyFileSync(STORED, join(DATA_DIR, 'vehicle-log.db'));
  if (DATABASE_URL) await copyToPostgres(DATABASE_URL);
  return database.storage;
});
afterAll(() => database.remove());

it("gives a new device the first release's records and file, and takes new ones", async () => {
  const device = await openDevice(server, { email: 'owner@example.com' });
  await device.sync();
  expect(device.rows('versions')).toHaveLength(19);
  expect((await device.logbook.read((db) => totalCost(db, {}))).amount).toBe(52_850);

  const [invoice] = device.rows('attachments');
  await downloadFile(device, invoice);
  expect(device.storage.get(invoice.id)).toEqual(Buffer.from(INVOICE));

  await storeRecords(device.logbook, { expense: [anExpense(device.rows('vehicles')[0])] });
  await device.sync();
  expect((await server.as(device.tokens).pull()).body.records).toHaveLength(20);
});
