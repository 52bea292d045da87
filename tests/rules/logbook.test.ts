import Sqlite from 'better-sqlite3';
import { getTableColumns, getTableName } from 'drizzle-orm';

import { saveFill } from '@/db/commands/fills';
import { Logbook } from '@/db/logbook';
import { NewerDatabaseError } from '@/db/migrations';
import { unusedFiles } from '@/db/reads/attachments';
import { versionsById } from '@/db/rows';
import { recordTables } from '@/db/schema';

import { twoCars } from '../support/garage';
import { openTestLog, sqliteConnection } from '../support/logbook';
import { refusalOf, withOneCar } from '../support/oneCar';
import { aFill, anExpense, storeRecords } from '../support/records';

const rowCount = (database, table) => database.prepare(`select count(*) from ${table}`).pluck().get();

test('the migrations make the tables that the code describes', async () => {
  const { database } = await openTestLog();
  for (const table of Object.values(recordTables)) {
    const made = database.pragma(`table_info(${getTableName(table)})`).map(({ name }) => name);
    expect(made.sort()).toEqual(Object.keys(getTableColumns(table)).sort());
  }
});

test("a newer version's database is left alone", async () => {
  const database = new Sqlite(':memory:');
  database.pragma('user_version = 999');
  await expect(Logbook.open(sqliteConnection(database), {})).rejects.toThrow(NewerDatabaseError);
  expect(rowCount(database, 'sqlite_master')).toBe(0);
});

test('a write that fails leaves nothing behind, and the next one works', async () => {
  const log = await withOneCar();
  const failing = log.run(async (tx) => {
    await tx.put('fill', [aFill(log.car)]);
    await tx.put('expense', [anExpense(log.car, { amount: 0 })]);
  });
  const next = log.run(saveFill, aFill(log.car));
  expect(await refusalOf(failing)).toEqual({ code: 'invalid' });
  await next;
  expect(['fills', 'expenses', 'versions'].map((table) => rowCount(log.database, table))).toEqual([1, 1, 2]);
});

test('each write is queued and stamped later than the version that it edits, even if the clock goes back', async () => {
  const log = await withOneCar();
  const fill = aFill(log.car);
  const version = async () => (await log.read(versionsById, [fill.id])).get(fill.id);
  await log.run(saveFill, fill);
  const first = await version();
  log.clock.now -= 86_400_000;
  await log.remove('fill', fill);
  expect(await version()).toMatchObject({ updatedAt: first.updatedAt + 1, deleted: true, outbox: 'queued' });
});

test("a vehicle's deletion takes all its records, and is final", async () => {
  const { log, database } = await openTestLog();
  const records = twoCars();
  await storeRecords(log, records);
  await log.write((tx) =>
    tx.remove(
      'vehicle',
      records.vehicle.map(({ id }) => id),
    ),
  );
  await storeRecords(log, records);
  const tables = database.prepare("select name from sqlite_master where type = 'table'").pluck().all();
  expect(tables.filter((table) => rowCount(database, table) > 0)).toEqual(['versions']);
  expect(rowCount(database, 'versions')).toBe(2);
  expect(await refusalOf(log.write((tx) => tx.put('fill', records.fill)))).toEqual({ code: 'gone' });
});

test('a file is unused only if no record and no draft names it', async () => {
  const log = await withOneCar();
  const attachment = { ...anExpense(log.car), ownerId: log.car.id, fileType: 'image/jpeg', name: '', bytes: 1 };
  await log.store({ attachment: [attachment] });
  log.database.prepare('insert into deviceState values (?, ?)').run('draft', '{"photo":"in-draft"}');
  expect(await log.read(unusedFiles, [attachment.id, 'in-draft', 'stray'])).toEqual(['stray']);
});
