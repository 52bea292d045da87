import { setTimeout as pause } from 'node:timers/promises';

import { SessionOver } from '@/api/signedIn';
import { pinCurrency } from '@/db/commands/vehicles';
import { outboxCounts } from '@/db/outbox';
import { recordTables } from '@/db/schema';
import { RECORD_KINDS, recordSchemas } from '@/domain/records/schemas';
import { startSync } from '@/sync/engine';
import { downloadFile } from '@/sync/files';
import { RepeatingTask } from '@/sync/RepeatingTask';
import { NOT_SYNCED } from '@/sync/status';

import { backUp, later, serverForTests } from '../support/accountServer';
import { aPhoto, JPEG } from '../support/api';
import { answerOf, noAnswer, openDevice } from '../support/device';
import { everyRecord } from '../support/everyRecord';
import { aPaper } from '../support/maintenanceRecords';
import { anExpense, aVehicle, premium, storeRecords } from '../support/records';

const HOUR = 3_600_000;
const server = serverForTests();
const vehicle = aVehicle();
const expenses = (length, fields = {}) => Array.from({ length }, () => anExpense(vehicle, fields));
const backlog = (device) => device.logbook.read(outboxCounts);
const failing = (path, error) => (request, deliver) => (request.url === path ? Promise.reject(error) : deliver());
const working = (_, deliver) => deliver();

let user, phone, tablet, engine;
beforeEach(async () => {
  user = await server.newUser();
  [phone, tablet] = [await openDevice(server, user), await openDevice(server, user)];
  await storeRecords(phone.logbook, { vehicle: [vehicle] });
});
afterEach(() => engine?.stop());

function startEngine(device) {
  const seen = { ...NOT_SYNCED, endings: [] };
  engine = startSync({
    ...device,
    onStatus: (change) => Object.assign(seen, change),
    onEnded: (ending) => seen.endings.push(ending),
  });
  return seen;
}

it('carries every kind of record to another device: rentals, favourites and the plan too', async () => {
  await storeRecords(phone.logbook, everyRecord());
  await phone.sync();
  await tablet.sync();
  for (const kind of RECORD_KINDS) {
    const recordsOn = async ({ logbook }) => {
      const rows = await logbook.read((db) => db.select().from(recordTables[kind]).orderBy(recordTables[kind].id));
      return rows.map((row) => [row.id, recordSchemas[kind].parse(row)]);
    };
    expect(await recordsOn(tablet)).not.toEqual([]);
    expect(await recordsOn(tablet)).toEqual(await recordsOn(phone));
  }
});

it('moves many and long records in pages, shows progress, and does not pull back its own', async () => {
  await storeRecords(phone.logbook, { expense: [...expenses(400, { note: '€'.repeat(5000) }), ...expenses(700)] });
  await phone.sync();
  const [pulled, shares] = [[], []];
  phone.network = (_, deliver) => deliver().then((answer) => (pulled.push(...JSON.parse(answer.data).records), answer));
  await phone.sync();
  tablet.onProgress = (share) => shares.push(share);
  await tablet.sync();
  expect(pulled).toEqual([]);
  expect(shares[0]).toBeGreaterThan(0);
  expect(tablet.rows('expenses')).toEqual(phone.rows('expenses'));
});

it("keeps the account's currency and the longer entitlement at sign-in", async () => {
  await phone.logbook.write((tx) => pinCurrency(tx, 'EUR'));
  await storeRecords(phone.logbook, { entitlement: [premium()] });
  await phone.sync();
  await tablet.logbook.write((tx) => pinCurrency(tx, 'USD'));
  tablet.database.exec("update versions set writeId = 'ffffffff-ffff-4fff-8fff-ffffffffffff'");
  await storeRecords(tablet.logbook, { entitlement: [premium({ plan: 'monthly', expiresAt: Date.now() + HOUR })] });
  await tablet.sync();
  await phone.sync();
  for (const device of [phone, tablet])
    expect([device.rows('currency')[0].code, device.rows('entitlement')[0].plan]).toEqual(['EUR', 'lifetime']);
});

it.each([408, 429, 500, 503, null])('keeps the outbox queued after %s', async (status) => {
  phone.network = failing('/sync/push', status ? answerOf(status) : noAnswer());
  await expect(phone.sync()).rejects.toThrow();
  expect(await backlog(phone)).toEqual({ queued: 1, refused: 0, needNewerServer: 0 });
});

it('marks only the refused record as failed, keeps it, and sends it on Retry', async () => {
  await storeRecords(phone.logbook, { expense: expenses(3) });
  const { id } = phone.rows('expenses')[0];
  phone.database.prepare("update expenses set category = 'unknown' where id = ?").run(id);
  const status = startEngine(phone);
  await engine.syncNow();
  expect(status).toMatchObject({ failed: 1, unsent: 1, trouble: null });
  expect((await user.pull()).body.records).toHaveLength(3);
  phone.database.exec("update expenses set category = 'tax'");
  await engine.retryFailed();
  expect(status).toMatchObject({ failed: 0, unsent: 0 });
  expect((await user.pull()).body.records).toHaveLength(4);
});

it('sends smaller pushes through a proxy with a lower limit', async () => {
  await storeRecords(phone.logbook, { expense: expenses(40) });
  phone.network = (request, deliver) => (request.data?.length > 4000 ? Promise.reject(answerOf(413)) : deliver());
  await phone.sync();
  expect((await user.pull()).body.records).toHaveLength(41);
});

it('refreshes once for all waiting requests, and is signed out only by a refusal', async () => {
  const pull = () => phone.request({ url: '/sync/pull' });
  await later(HOUR, async () => {
    for (const trouble of [noAnswer(), answerOf(403), answerOf(502)]) {
      phone.network = failing('/auth/refresh', trouble);
      await expect(pull()).rejects.not.toBeInstanceOf(SessionOver);
    }
    const paths = [];
    phone.network = (request, deliver) => paths.push(request.url) && deliver();
    await Promise.all([pull(), pull(), pull()]);
    expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });
  await server.auth('logout', phone.tokens);
  const status = startEngine(phone);
  await engine.syncNow();
  expect(new Set(status.endings)).toEqual(new Set(['sessionOver']));
  expect(await backlog(phone)).toEqual({ queued: 1, refused: 0, needNewerServer: 0 });
});

it("hears of a deleted account only on the server's word", async () => {
  phone.network = failing('/sync/pull', answerOf(410, '<html>Gone</html>'));
  const status = startEngine(phone);
  await engine.syncNow();
  expect(status).toMatchObject({ endings: [], trouble: 'server' });
  phone.network = working;
  await user.erase();
  await engine.syncNow();
  expect(status.endings).toContain('accountDeleted');
});

it('syncs after a write, retries a failed upload, and refills a restored server', async () => {
  const photo = aPhoto(vehicle);
  const restore = await backUp(server.db, user.id);
  phone.network = failing('/attachments', noAnswer());
  const status = startEngine(phone);
  await engine.syncNow();
  phone.storage.set(photo.id, JPEG);
  await phone.logbook.write((tx) => tx.put('attachment', [photo]));
  while (status.failed === 0) await pause(20);
  expect(status.failedFileIds).toEqual([photo.id]);
  phone.network = working;
  while (status.unsent > 0) await pause(20);

  await restore();
  // The sequence is past the phone's cursor again before the phone looks.
  await storeRecords(tablet.logbook, { expense: expenses(10) });
  await tablet.sync();
  await engine.syncNow();
  await tablet.sync();
  await downloadFile(tablet, photo);
  expect(tablet.storage.get(photo.id)).toEqual(JPEG);
  expect(phone.rows('expenses')).toHaveLength(10);
  expect(tablet.rows('versions')).toEqual(phone.rows('versions'));
});

it("downloads a paper's file by itself once it has been uploaded, and no other file", async () => {
  const paper = aPaper(vehicle);
  const attachment = [{ ...aPhoto(vehicle), ownerId: paper.id }, aPhoto(vehicle)];
  await storeRecords(phone.logbook, { paper: [paper], attachment });
  for (const { id } of attachment) phone.storage.set(id, JPEG);
  await phone.sync();
  const status = startEngine(tablet);
  await engine.syncNow();
  expect(status).toMatchObject({ failed: 0, trouble: null });
  await phone.syncWithFiles();
  await engine.syncNow();
  expect([...tablet.storage]).toEqual([[attachment[0].id, JPEG]]);
});

it('backs off up to five minutes while a task fails, and then returns to its timer', async () => {
  jest.useFakeTimers({ now: 0 });
  const runs = [];
  const repeater = new RepeatingTask(async () => {
    if (runs.push(Date.now()) <= 10) throw noAnswer();
  }, 60_000);
  await repeater.now();
  repeater.unlessBackingOff();
  await jest.advanceTimersByTimeAsync(HOUR);
  await repeater.stop();
  jest.useRealTimers();
  [2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 60].forEach((seconds, index) => {
    const gap = (runs[index + 1] - runs[index]) / 1000;
    expect(gap).toBeGreaterThanOrEqual(seconds * 0.74);
    expect(gap).toBeLessThanOrEqual(seconds);
  });
});
