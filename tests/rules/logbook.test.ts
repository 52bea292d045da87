import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { getTableColumns, getTableName, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { catchUpSeries } from '@/db/commands/catchUpSeries';
import { saveExpense } from '@/db/commands/expenses';
import { saveFill } from '@/db/commands/fills';
import { deleteEntry } from '@/db/commands/recentlyDeleted';
import { deleteVehicle } from '@/db/commands/vehicles';
import { Logbook } from '@/db/logbook';
import { NewerDatabaseError } from '@/db/migrations';
import { firstSchema } from '@/db/migrations/firstSchema';
import { unusedFiles } from '@/db/reads/attachments';
import { totalCost } from '@/db/reads/totals';
import { allVehicles } from '@/db/reads/vehicles';
import { versionsById } from '@/db/rows';
import * as schema from '@/db/schema';
import { recordTables } from '@/db/schema';
import { RECORD_KINDS, recordSchemas } from '@/domain/records/schemas';
import { READING_KINDS } from '@/domain/records/traits';

import { twoCars } from '../support/garage';
import { openTestLog, sqliteConnection } from '../support/logbook';
import { refusalOf, withOneCar } from '../support/oneCar';
import { aFill, anExpense, aVehicle, storeRecords } from '../support/records';

const rowCount = (database, table) => database.prepare(`select count(*) from ${table}`).pluck().get();

test('the migrations make the tables that the code describes, with their types and nullability', async () => {
  const { database } = await openTestLog();
  for (const table of Object.values(schema).filter((each) => is(each, SQLiteTable))) {
    const made = database
      .pragma(`table_info(${getTableName(table)})`)
      .map(({ name, type, notnull, pk }) => [name, type.toLowerCase(), !!(notnull || pk)]);
    const described = Object.entries(getTableColumns(table)).map(([name, column]) => [
      name,
      column.getSQLType(),
      column.notNull,
    ]);
    expect([getTableName(table), made.sort()]).toEqual([getTableName(table), described.sort()]);
  }
});

test.each(RECORD_KINDS)(
  "a %s's columns take null where its schema does, and start from the schema's default",
  async (kind) => {
    const { database } = await openTestLog();
    const first = new Sqlite(':memory:').exec(firstSchema);
    const table = getTableName(recordTables[kind]);
    const released = first.pragma(`table_info(${table})`).map(({ name }) => name);
    for (const { name, notnull, dflt_value } of database.pragma(`table_info(${table})`)) {
      const field = recordSchemas[kind].shape[name];
      if (!field) continue;
      expect([name, !notnull]).toEqual([name, field.safeParse(null).success]);
      if (released.length === 0 || released.includes(name)) continue;
      const stored = database.prepare(`select ${dflt_value}`).pluck().get();
      expect([name, stored === null ? null : recordTables[kind][name].mapFromDriverValue(stored)]).toEqual([
        name,
        field.parse(undefined),
      ]);
    }
  },
);

test('the odometer log has each kind that carries a reading', async () => {
  const { database } = await openTestLog();
  const view = database.prepare("select sql from sqlite_master where name = 'odometerLog'").pluck().get();
  expect(RECORD_KINDS.filter((kind) => view.includes(`'${kind}'`)).sort()).toEqual([...READING_KINDS].sort());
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

test("a deleted vehicle's plate and notes are no longer in the files' bytes", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'vehicle-log-'));
  const { log, database } = await openTestLog({ file: join(folder, 'log.db') });
  database.pragma('journal_mode = WAL');
  const car = aVehicle({ plate: 'GONE-42' });
  const fills = Array.from({ length: 200 }, () => aFill(car, { note: 'GONE too' }));
  await storeRecords(log, { vehicle: [car, aVehicle({ plate: 'KEPT-42' })], fill: fills });
  await log.write((tx) => deleteEntry(tx, 'fill', fills[0].id));
  await log.write((tx) => deleteVehicle(tx, car.id));
  const bytes = readdirSync(folder)
    .map((name) => readFileSync(join(folder, name), 'latin1'))
    .join();
  rmSync(folder, { recursive: true });
  expect([/gone/i.test(bytes), bytes.includes('KEPT-42')]).toEqual([false, true]);
});

test('a read depends on the kinds that it names, and a write reports the kinds that it changed', async () => {
  const log = await withOneCar();
  const changes = [];
  log.log.onChange(({ tags }) => changes.push(tags.sort()));
  await log.run(saveExpense, anExpense(log.car));
  await log.run(saveFill, aFill(log.car));
  await log.run(catchUpSeries);
  expect(changes).toEqual([['expense'], ['expense', 'fill', 'vehicle']]);
  expect((await log.log.readWithTags((db) => totalCost(db, { vehicleId: log.car.id }))).tags).toEqual(['expense']);
});

test('reads that run side by side keep their own tags and failures, and none passes a write', async () => {
  const { log, car } = await withOneCar();
  const total = () => log.readWithTags((db) => totalCost(db, { vehicleId: car.id }));
  const [before, cars, failed, , after] = await Promise.allSettled([
    total(),
    log.readWithTags(allVehicles),
    log.readWithTags(() => Promise.reject(new Error('unreadable'))),
    log.write((tx) => saveExpense(tx, anExpense(car, { amount: 500 }))),
    total(),
  ]);
  expect([before.value.tags, cars.value.tags, failed.reason.message]).toEqual([['expense'], ['vehicle'], 'unreadable']);
  expect([before.value.data.amount, after.value.data.amount]).toEqual([0, 500]);
});
