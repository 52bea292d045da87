import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { emptyStorage } from '../support/accountServer';
import { apiAt, envelope } from '../support/api';
import { anExpense, aVehicle } from '../support/records';
import { startServerProcess } from '../support/serverProcess';

const vehicle = aVehicle();
const batch = (length) => Array.from({ length }, () => envelope('expense', anExpense(vehicle)));

let database;
let processes;
beforeEach(async () => void ([database, processes] = [await emptyStorage(), []]));
afterEach(async () => {
  await Promise.all(processes.map((each) => each.stop()));
  database.remove();
});

async function start() {
  const started = await startServerProcess(database.storage, [
    '--import',
    'tsx',
    join(__dirname, '../../server/cli.ts'),
  ]);
  processes.push(started);
  return { ...started, ...apiAt(started.url) };
}

/** Pulls until it has caught up and nothing more is expected. */
async function follow(user, isOver = () => true) {
  const seen = new Set();
  for (let since = 0, last = false; ; last = isOver()) {
    const { records, cursor, latest } = (await user.pull(since)).body;
    for (const { id } of records) seen.add(id);
    since = cursor;
    if (last && cursor === latest) return seen;
  }
}

it('loses nothing that it acknowledged, and keeps no half of a push, when it is killed', async () => {
  const server = await start();
  const user = await server.newUser();
  const pushes = [];
  async function pushUntilKilled() {
    for (;;) {
      const push = { records: batch(200), status: null };
      pushes.push(push);
      push.status = (await user.push(push.records)).status;
    }
  }
  const pushing = Promise.allSettled([pushUntilKilled(), pushUntilKilled(), pushUntilKilled()]);
  while (pushes.length < 15) await pause(3);
  await server.stop();
  await pushing;

  const seen = await follow((await start()).as(user));
  const kept = pushes.map(({ records, status }) => `${status} ${records.filter(({ id }) => seen.has(id)).length}`);
  expect(kept).toContain('200 200');
  expect(kept.filter((outcome) => !['200 200', 'null 200', 'null 0'].includes(outcome))).toEqual([]);
});

it('skips no change in a pull while two processes push at once', async () => {
  // Two first starts at once are PostgreSQL's to settle; SQLite is one process's.
  const servers = database.storage.DATABASE_URL
    ? await Promise.all([start(), start()])
    : [await start(), await start()];
  const user = await servers[0].newUser();
  const clients = servers.map((server) => server.as(user));
  const pushed = [];
  let over = false;
  const following = clients.map((client) => follow(client, () => over));
  await Promise.all(
    [...clients, ...clients].map(async (client, index) => {
      for (let round = 0; round < 15; round++) {
        const records = batch(index < 2 ? 150 : 1);
        expect((await client.push(records)).status).toBe(200);
        pushed.push(...records.map(({ id }) => id));
      }
    }),
  ).finally(() => (over = true));
  for (const seen of await Promise.all(following)) expect(pushed.filter((id) => !seen.has(id))).toEqual([]);
});
