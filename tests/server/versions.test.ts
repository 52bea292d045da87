import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { rowById } from '@/db/rows';
import { startSync } from '@/sync/engine';

import { openServerDb } from '../../server/database';
import { accountMigrations } from '../../server/tables';
import { emptyStorage, openTestServer } from '../support/accountServer';
import { envelope } from '../support/api';
import { openArchive } from '../support/archives';
import { openDevice } from '../support/device';
import { refusalOf } from '../support/oneCar';
import { aFill, aJob, anExpense, aReading, aVehicle, storeRecords } from '../support/records';
import { trialBuild } from '../support/trialBuild';

const current = { openTestServer, openDevice, startSync };
const trial = trialBuild();
const fixture = (name) => join(__dirname, '../fixtures/release-1', name);

const car = aVehicle();
const fill = aFill(car, { pump: 'No. 4' });
const later = { fill: [fill], wash: [aReading(car)], expense: [anExpense(car, { category: 'ferry' })] };

const server = {};
let place, user;

/** Replaces the running server, on the same database. */
async function runServer(build) {
  await server.close?.();
  Object.assign(server, await build.openTestServer(place.storage));
}

/** With `database`, it is that device after an update. `run` is one launch of the app, and answers with its status. */
async function appOf(build, database = undefined) {
  const device = await build.openDevice(server, user);
  if (database) await Object.assign(device, { database }).restart();
  device.edit = (kind, id, changes) =>
    device.logbook.write(async (tx) => tx.put(kind, [{ ...(await rowById(tx.db, kind, id)), ...changes }]));
  device.run = async () => {
    await device.restart();
    const status = {};
    const engine = build.startSync({ ...device, onStatus: (change) => Object.assign(status, change), onEnded() {} });
    await engine.syncNow();
    await engine.stop();
    return status;
  };
  return device;
}

async function accountOn(build) {
  await runServer(build);
  user = await server.newUser();
}

beforeEach(async () => void (place = await emptyStorage()));
afterEach(async () => {
  await server.close?.();
  server.close = undefined;
  place.remove();
});

const IN_STEP = { trouble: null, unsent: 0, failed: 0, needNewerServer: 0, needsNewerApp: false };

async function newerAndOlderApp() {
  await accountOn(trial);
  const [newer, older] = [await appOf(trial), await appOf(current)];
  await storeRecords(newer.logbook, { vehicle: [car], ...later, job: [aJob(car)] });
  await newer.run();
  return { newer, older };
}

it('syncs the rest past an unknown kind or value, asks for an update, and has everything after it', async () => {
  const { newer, older } = await newerAndOlderApp();
  await storeRecords(older.logbook, { reading: [aReading(car)] });
  expect(await older.run()).toMatchObject({ ...IN_STEP, needsNewerApp: true });
  await newer.run();
  expect([older.rows('jobs').length, older.rows('fills').length, newer.rows('readings').length]).toEqual([1, 1, 1]);

  const updated = await appOf(trial, older.database);
  expect(await updated.run()).toMatchObject(IN_STEP);
  for (const table of ['fills', 'washes', 'expenses', 'versions'])
    expect(updated.rows(table)).toEqual(newer.rows(table));
});

it("doesn't let an older app overwrite a version that it can't show", async () => {
  const { newer, older } = await newerAndOlderApp();
  const expense = anExpense(car);
  await storeRecords(newer.logbook, { expense: [expense] });
  for (const app of [newer, older]) await app.run();
  await newer.edit('expense', expense.id, { category: 'ferry' });
  for (const app of [newer, older]) await app.run();
  expect(await refusalOf(older.edit('expense', expense.id, { note: 'Edited' }))).toEqual({ code: 'needsUpdate' });
});

it('stops asking for an update once the newer records are deleted', async () => {
  const { newer, older } = await newerAndOlderApp();
  await older.run();
  for (const [kind, [{ id }]] of Object.entries(later)) await newer.logbook.write((tx) => tx.remove(kind, [id]));
  await newer.run();
  expect(await older.run()).toMatchObject(IN_STEP);
});

describe("an older app's edit keeps the newer field", () => {
  it.each(['older', 'newer'])('when the %s app syncs first', async (first) => {
    const apps = await newerAndOlderApp();
    await apps.older.run();
    await apps.newer.edit('fill', fill.id, { pump: 'No. 5' });
    apps.older.skew = 1000;
    await apps.older.edit('fill', fill.id, { note: 'Edited' });
    for (const name of [first, 'older', 'newer']) await apps[name].run();
    expect(apps.newer.rows('fills')).toMatchObject([{ note: 'Edited', pump: 'No. 5' }]);
  });

  it('when it is updated before that edit has been sent', async () => {
    const { newer, older } = await newerAndOlderApp();
    await older.run();
    await older.edit('fill', fill.id, { note: 'Edited' });
    const updated = await appOf(trial, older.database);
    for (const app of [updated, newer]) {
      expect(await app.run()).toMatchObject(IN_STEP);
      expect(app.rows('fills')).toMatchObject([{ note: 'Edited', pump: 'No. 4' }]);
    }
  });

  it('but a newer app can empty it', async () => {
    const { newer } = await newerAndOlderApp();
    await newer.edit('fill', fill.id, { pump: null });
    await newer.run();
    expect((await user.pull()).body.records.find(({ id }) => id === fill.id).data.pump).toBeNull();
  });
});

it("counts nothing as synced that an older server can't hold, and sends it after the server's update", async () => {
  await accountOn(current);
  const app = await appOf(trial);
  await storeRecords(app.logbook, { vehicle: [car], ...later, fill: [fill, aFill(car, { pump: null })] });
  for (let launch = 0; launch < 2; launch++)
    expect(await app.run()).toMatchObject({ ...IN_STEP, unsent: 3, needNewerServer: 3 });

  await runServer(trial);
  const second = await appOf(trial);
  for (const each of [app, second]) expect(await each.run()).toMatchObject(IN_STEP);
  expect(second.rows('fills').map(({ pump }) => pump)).toContain('No. 4');
  for (const table of ['fills', 'washes', 'expenses', 'versions']) expect(second.rows(table)).toEqual(app.rows(table));
});

it("loads the first release's server data after a field has been added", async () => {
  place.storage.DATABASE_URL = '';
  copyFileSync(fixture('server.sqlite'), join(place.storage.DATA_DIR, 'vehicle-log.db'));
  await runServer(trial);
  user = { email: 'owner@example.com' };
  const app = await appOf(trial);
  expect(await app.run()).toMatchObject(IN_STEP);
  expect([app.rows('versions').length, app.rows('fills').map(({ pump }) => pump)]).toEqual([19, [null, null]]);
});

it("loads the first release's archive after a field has been added", async () => {
  const { records } = await trial.openArchive(readFileSync(fixture('backup.zip')));
  expect(records.fill.map(({ pump }) => pump)).toEqual([null, null]);
});

it.each(Object.keys(later))('refuses an archive whose %s it cannot read whole', async (kind) => {
  await accountOn(trial);
  const newer = await appOf(trial);
  await storeRecords(newer.logbook, { vehicle: [car], [kind]: later[kind] });
  await expect(openArchive(await trial.archiveOf(newer))).rejects.toThrow('archiveTooNew');
});

it("gives the first release's app, once updated, the fields that it dropped, and keeps its unsent edit", async () => {
  await accountOn(current);
  const database = new Sqlite(readFileSync(fixture('log.sqlite')));
  const { id } = database.prepare('select id from vehicles').get();
  const { body } = await user.push([envelope('vehicle', aVehicle({ id, name: 'Before the edit', vin: 'VF1234' }))]);
  database.prepare("insert into deviceState values ('syncPosition', ?)").run(JSON.stringify({ cursor: body.cursor }));

  const app = await appOf(current, database);
  expect(await app.run()).toMatchObject(IN_STEP);
  expect(app.rows('vehicles')).toMatchObject([{ name: 'Clio', vin: 'VF1234' }]);
});

it('leaves the old data whole when a migration of the server is cut short', async () => {
  await accountOn(current);
  await user.push([envelope('vehicle', car)]);
  accountMigrations['accounts-999'] = {
    async up(db) {
      await db.deleteFrom('records').execute();
      throw new Error('Cut short');
    },
  };
  await expect(openServerDb(server.settings)).rejects.toThrow('Cut short');
  delete accountMigrations['accounts-999'];
  expect((await user.pull()).body.records).toHaveLength(1);
});
