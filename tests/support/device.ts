import { randomUUID } from 'node:crypto';

import { AxiosError, getAdapter } from 'axios';
import Sqlite from 'better-sqlite3';

import { createHttpClient } from '@/api/client';
import { signedInRequests } from '@/api/signedIn';
import { joinAccount } from '@/db/commands/joinAccount';
import { Logbook } from '@/db/logbook';
import { filesToUpload, uploadFile } from '@/sync/files';
import { syncRecords } from '@/sync/records';
import { clockReadingOf, settleOnServerClock } from '@/sync/serverClock';

import { PASSWORD } from './api';
import { sqliteConnection } from './logbook';

export const noAnswer = () => new AxiosError('Network Error', 'ERR_NETWORK');

export const answerOf = (status, data = '') =>
  new AxiosError('Refused', 'ERR_BAD_REQUEST', undefined, undefined, { status, data });

/** The app's logbook, client and sync code. `network` stands between it and the server; `skew` is its clock's error. */
export async function openDevice(server, { email }, { skew = 0, newId = randomUUID } = {}) {
  const storage = new Map();
  const device = {
    skew,
    storage,
    tokens: (await server.auth('login', { email, password: PASSWORD })).body,
    database: new Sqlite(':memory:'),
    network: (_request, deliver) => deliver(),
    now: () => Date.now() + device.skew,
    files: {
      held: async (files) => files.filter(({ id }) => storage.has(id)),
      formPart: async ({ id }) => new Blob([storage.get(id)]),
      read: async ({ id }) => storage.get(id) ?? null,
      write: async ({ id }, content) => void storage.set(id, Buffer.from(content)),
    },
    /** Takes a log that was kept on this device only into the account. */
    async signIn() {
      const sentAt = device.now();
      const { serverTime } = (await server.auth('login', { email, password: PASSWORD })).body;
      await device.logbook.write(async (tx) => {
        await joinAccount(tx, { sampleIds: [], replacesCurrency: null, startsOver: false });
        await settleOnServerClock(tx, clockReadingOf(serverTime, sentAt, device.now()));
      }, 'sync');
    },
    sync: () => syncRecords(device),
    async syncWithFiles() {
      await device.sync();
      for (const file of await filesToUpload(device)) await uploadFile(device, file);
    },
    rows: (table) => device.database.prepare(`select * from ${table} order by id`).all(),
    /** Keeps only what is on disk, or starts from a backup of it. */
    async restart(backup = device.database.serialize()) {
      const before = device.database;
      device.database = new Sqlite(backup);
      before.close();
      await launch();
    },
  };

  async function launch() {
    const http = createHttpClient(server.url);
    http.defaults.proxy = false;
    http.defaults.adapter = (request) => device.network(request, () => getAdapter('http')(request));
    const vault = { read: async () => device.tokens, write: async (tokens) => void (device.tokens = tokens) };
    device.request = signedInRequests(http, vault);
    device.logbook = await Logbook.open(sqliteConnection(device.database), { now: device.now, newId });
  }
  await launch();
  return device;
}
