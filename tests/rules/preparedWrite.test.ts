import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { saveFill } from '@/db/commands/fills';
import { versionsById } from '@/db/rows';
import { fills } from '@/db/schema';

import { openTestLog } from '../support/logbook';
import { aFill, aVehicle, km, storeRecords } from '../support/records';

async function withPreparedFill(options) {
  const opened = await openTestLog(options);
  const car = aVehicle();
  await storeRecords(opened.log, { vehicle: [car] });
  const fill = aFill(car, { odometer: km(500) });
  const [work, changed] = [jest.fn((tx) => saveFill(tx, fill)), jest.fn()];
  opened.log.onChange(changed);
  const commit = opened.log.prepareWrite(work);
  await new Promise(setImmediate);
  return { ...opened, car, fill, work, changed, commit, count: () => opened.log.read((db) => db.$count(fills)) };
}

test('a prepared write reaches the file and the listeners only with its commit, and runs once', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'vehicle-log-'));
  const file = join(folder, 'log.db');
  const { log, fill, work, changed, commit } = await withPreparedFill({ file });
  const other = new Sqlite(file);
  const state = () => [
    other.prepare('select count(*) from fills').pluck().get(),
    changed.mock.calls.length,
    work.mock.calls.length,
  ];
  expect(state()).toEqual([0, 0, 1]);
  expect((await commit()).id).toBe(fill.id);
  expect(state()).toEqual([1, 1, 1]);
  other.close();
  await log.close();
  rmSync(folder, { recursive: true });
});

test('no read sees it, and it is written afresh after one', async () => {
  const { log, count, commit } = await withPreparedFill();
  expect((await log.readWithTags((db) => db.$count(fills))).data).toBe(0);
  await commit();
  expect(await count()).toBe(1);
});

test('it meets the rules again after another write', async () => {
  const { log, car, count, commit } = await withPreparedFill();
  await storeRecords(log, { fill: [aFill(car, { odometer: km(900) })] });
  await expect(commit()).rejects.toMatchObject({ reason: { reading: { odometer: km(900) } } });
  expect(await count()).toBe(1);
});

test('one that has waited long gets the time of its commit', async () => {
  const { log, clock, fill, commit } = await withPreparedFill();
  clock.now += 3_600_000;
  await commit();
  expect((await log.read((db) => versionsById(db, [fill.id]))).get(fill.id).updatedAt).toBe(clock.now);
});
