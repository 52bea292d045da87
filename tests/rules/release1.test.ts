import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { saveFill } from '@/db/commands/fills';
import { Logbook } from '@/db/logbook';
import { fuelSummaries } from '@/db/reads/fuelSummaries';
import { openReminders } from '@/db/reads/reminders';
import { totalCost } from '@/db/reads/totals';
import { allVehicles } from '@/db/reads/vehicles';
import { recordTables, versions } from '@/db/schema';
import { recordSchemas } from '@/domain/records/schemas';

import { openTestLog, sqliteConnection } from '../support/logbook';
import { aFill, km } from '../support/records';

// Written by release 1.0.0. It never changes: a later version that can't open it needs a migration.
const STORED = join(__dirname, '../fixtures/release-1/log.sqlite');
const RELEASE_1_KINDS = [
  'vehicle',
  'fill',
  'job',
  'reading',
  'expense',
  'series',
  'reminder',
  'attachment',
  'contract',
  'instalment',
  'report',
  'favourite',
  'currency',
  'lessor',
  'entitlement',
];

test("the first release's database opens whole, with its figures and its outbox, and takes new entries", async () => {
  const { log } = await openTestLog({ today: '2025-06-01', file: readFileSync(STORED) });
  for (const kind of RELEASE_1_KINDS) {
    const rows = await log.read((db) => db.select().from(recordTables[kind]));
    expect([kind, rows.length > 0 && rows.every((row) => recordSchemas[kind].safeParse(row).success)]).toEqual([
      kind,
      true,
    ]);
  }
  const stamps = await log.read((db) => db.select().from(versions));
  expect([
    stamps.filter(({ outbox }) => outbox === 'queued').length,
    stamps.filter(({ deleted }) => deleted).length,
  ]).toEqual([19, 1]);
  expect((await log.read((db) => totalCost(db, {}))).amount).toBe(47_850);
  expect(await log.read((db) => openReminders(db, { today: '2025-06-01' }))).toMatchObject([{ dueDate: '2026-02-01' }]);

  const [car] = await log.read(allVehicles);
  await log.write((tx) => saveFill(tx, aFill(car, { date: '2025-06-01', odometer: km(2000), quantity: 80_000 })));
  expect(await log.read((db) => fuelSummaries(db, car.id))).toMatchObject([
    { average: { distance: km(1500), quantity: 120_000 } },
  ]);
});

test('an upgrade that is cut short leaves the old data whole, and the next one finishes', async () => {
  const database = new Sqlite(readFileSync(STORED));
  const connection = sqliteConnection(database);
  const failing = {
    ...connection,
    exec: (script) => connection.exec(script.replace('PRAGMA user_version =', 'CUT SHORT')),
  };
  await expect(Logbook.open(failing, {})).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(database.serialize().equals(readFileSync(STORED))).toBe(true);

  const log = await Logbook.open(connection, {});
  expect((await log.read((db) => totalCost(db, {}))).amount).toBe(47_850);
});
