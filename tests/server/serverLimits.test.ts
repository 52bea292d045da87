import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { resetCodeCommand } from '../../server/accounts/passwords';
import { streamContent, writeContent } from '../../server/files/contents';
import { PART_BYTES } from '../../server/files/parts';
import { healthCheck } from '../../server/health';
import { KEPT_ROWS } from '../../server/keepNewest';
import { storedFile } from '../../server/sync/files';
import { later, problem, serverForTests } from '../support/accountServer';
import { aPhoto, envelope, JPEG, PASSWORD, rewritten } from '../support/api';
import { openDevice } from '../support/device';
import { anExpense, aSeries, aVehicle, premium } from '../support/records';

const server = serverForTests(() => ({ TRUSTED_PROXIES: '127.0.0.1', QUOTA_MB: '3' }));
const onSqlite = serverForTests(() => ({ DATABASE_URL: '' }));
const vehicle = aVehicle({ name: 'Unmistakable' });
const LARGE = Buffer.concat([JPEG, randomBytes(2_000_000)]);
const rowsOf = (table, { id }) => server.db.selectFrom(table).selectAll().where('user_id', '=', id).execute();
afterEach(() => jest.restoreAllMocks());

async function withLargeFile(user) {
  const photo = envelope('attachment', aPhoto(vehicle));
  await user.push([envelope('vehicle', vehicle), photo]);
  expect((await user.upload(photo.id, LARGE)).status).toBe(200);
  return photo;
}

describe('large files', () => {
  it('come back whole, and are read no further than the download has got', async () => {
    const user = await server.newUser();
    const { id } = await withLargeFile(user);
    expect((await user.download(id)).body.equals(LARGE)).toBe(true);
    const unread = streamContent(server.db, await storedFile(server.db, user.id, id));
    await new Promise((resolve) => unread.once('readable', resolve));
    await user.pull();
    expect(unread.readableLength).toBe(PART_BYTES);
    unread.destroy();
  });

  it('are erased with their account, a part at a time', async () => {
    const user = await server.newUser();
    await withLargeFile(user);
    const [{ id }] = await rowsOf('file_contents', user);
    const [erasing, counts] = [user.erase(), new Set()];
    while (!counts.has(0)) {
      counts.add(
        (await server.db.selectFrom('file_parts').select('part').where('content_id', '=', id).execute()).length,
      );
      await pause(1);
    }
    await erasing;
    expect(counts.size).toBeGreaterThan(2);
  });

  it('wait outside the quota when they are deleted, until they would fill another', async () => {
    const user = await server.newUser();
    const discard = (photo) => user.push([rewritten(photo, { data: null })]);
    await discard(await withLargeFile(user));
    const second = await withLargeFile(user);
    expect(await rowsOf('files', user)).toHaveLength(2);
    await later(1000, () => discard(second));
    expect(await rowsOf('files', user)).toMatchObject([{ id: second.id }]);
  });
});

describe('guessing', () => {
  const from = (address, action, body) =>
    server.auth(action, body, { 'x-forwarded-for': address }).then(({ status }) => status);

  it("locks out the stranger's address, and not the owner", async () => {
    const { email } = await server.newUser();
    const [code] = (await resetCodeCommand.run(server.db, [email])).match(/\d{8}/);
    const reset = { email, code, password: PASSWORD };
    for (let guess = 0; guess < 10; guess++) await from(`2001:db8::${guess}`, 'login', { email, password: 'wrong' });
    for (let guess = 0; guess < 5; guess++)
      await from('2001:db8::1', 'reset', { ...reset, code: code.replace(/\d/, (digit) => 9 - digit) });
    expect([await from('2001:db8::ff', 'login', reset), await from('2001:db8::ff', 'reset', reset)]).toEqual([
      429, 429,
    ]);
    expect([await from('192.0.2.1', 'login', reset), await from('192.0.2.2', 'reset', reset)]).toEqual([200, 200]);
  });

  it('is bounded over many addresses, while the owner gets in from their own', async () => {
    const { email } = await server.newUser();
    await Promise.all(
      Array.from({ length: 50 }, (_, host) => from(`192.0.2.${host}`, 'login', { email, password: 'wrong' })),
    );
    expect(await from('127.0.0.1', 'login', { email, password: PASSWORD })).toBe(200);
    expect(await from('192.0.2.99', 'login', { email, password: PASSWORD })).toBe(429);
  });
});

it('bounds what it remembers of pushes, and a device with a forgotten checkpoint catches up', async () => {
  jest.replaceProperty(KEPT_ROWS.checkpoints, 'most', 5);
  jest.replaceProperty(KEPT_ROWS.clamped_writes, 'most', 5);
  const user = await server.newUser();
  const expense = envelope('expense', anExpense(vehicle));
  await user.push([expense]);
  const device = await openDevice(server, user);
  await device.sync();
  for (let amount = 1; amount <= 20; amount++)
    await user.push([rewritten(expense, { updatedAt: 2 * Date.now(), data: { ...expense.data, amount } })]);
  expect([(await rowsOf('checkpoints', user)).length, (await rowsOf('clamped_writes', user)).length]).toEqual([5, 5]);
  await device.sync();
  expect(device.rows('expenses')).toMatchObject([{ amount: 20 }]);
});

it('refuses a series from the year 1000, and a plan that ends beyond the calendar', async () => {
  const user = await server.newUser();
  for (const record of [
    envelope('series', aSeries(vehicle, { startDate: '1000-01-01' })),
    envelope('entitlement', premium({ expiresAt: 9e15 })),
  ])
    expect(await user.push([record])).toEqual(problem(400, 'invalid'));
});

it('answers a push whose records name one another as their owners', async () => {
  const [one, other] = [aPhoto(aVehicle()), aPhoto(aVehicle())];
  const records = [
    { ...one, ownerId: other.id },
    { ...other, ownerId: one.id },
  ].map((file) => envelope('attachment', file));
  expect((await (await server.newUser()).push(records)).status).toBe(200);
});

it('wipes an account that was deleted during a backup once the backup has ended', async () => {
  const { DATA_DIR } = onSqlite.settings;
  const isOnDisk = () =>
    readdirSync(DATA_DIR).some((name) => readFileSync(join(DATA_DIR, name)).includes(vehicle.name));
  const user = await onSqlite.newUser();
  await user.push([envelope('vehicle', vehicle)]);
  const backup = new Sqlite(join(DATA_DIR, 'vehicle-log.db'));
  backup.exec('begin; select count(*) from records');
  expect([(await user.erase()).status, isOnDisk()]).toEqual([200, true]);
  backup.close();
  while (isOnDisk()) await pause(100);
});

describe('health', () => {
  const cramped = serverForTests(() => ({ DATABASE_URL: '', MIN_FREE_MB: '1e12' }));

  it('says when the disk is nearly full', async () => {
    expect((await server.send('GET', '/health')).body).toEqual({ ok: true });
    expect(await cramped.send('GET', '/health')).toEqual(problem(503, 'storageFull'));
  });

  it('says so from a write that found no room until one does', async () => {
    const { db, settings } = onSqlite;
    const health = healthCheck(db, { erase: async () => undefined }, settings);
    await sql`pragma max_page_count = 1`.execute(db);
    await db
      .transaction()
      .execute((tx) => writeContent(tx, LARGE))
      .catch(health.noteFailure);
    await expect(health.check()).rejects.toMatchObject({ code: 'storageFull' });
    await expect(later(20_000, health.check)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    await sql`pragma max_page_count = 1000000`.execute(db);
    expect(await later(40_000, health.check)).toEqual({ ok: true });
  });
});
