import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { buildServer } from '../../server/app';
import { openServerDb } from '../../server/database';
import { readSettings } from '../../server/settings';
import { apiAt } from './api';

/** Settings for an empty database: on the PostgreSQL at TEST_DATABASE_URL if that is set, else SQLite. */
export async function emptyStorage() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'vehicle-log-'));
  const remove = () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!process.env.TEST_DATABASE_URL) return { storage: { DATA_DIR }, remove };
  const url = new URL(process.env.TEST_DATABASE_URL);
  const admin = new pg.Client({ connectionString: url.href });
  await admin.connect();
  url.pathname = `test_${randomUUID().slice(0, 8)}`;
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return { storage: { DATA_DIR, DATABASE_URL: url.href }, remove };
}

/** The real server in this process, on loopback, and a second connection to its database. */
export async function openTestServer(environment = {}) {
  const { storage, remove } = await emptyStorage();
  const settings = readSettings({ SIGN_INS_A_MINUTE: '100000', ...storage, ...environment });
  const app = await buildServer(settings);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const db = await openServerDb(settings);
  async function close() {
    app.server.closeAllConnections();
    await Promise.all([app.close(), db.destroy()]);
    remove();
  }
  return { ...apiAt(url), app, db, settings, close };
}

/** One server for a file or a `describe` block. */
export function serverForTests(environment = () => ({})) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await openTestServer(await environment())));
  afterAll(() => server.close());
  return server;
}

const USER_TABLES = ['records', 'discarded_records', 'checkpoints', 'clamped_writes', 'files', 'file_contents'];

/** Backs one account up, and returns the function that restores it. */
export async function backUp(db, userId) {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  const rowsOf = (table) => db.selectFrom(table).where('user_id', '=', userId);
  const rows = {};
  for (const table of USER_TABLES) rows[table] = await rowsOf(table).selectAll().execute();
  rows.file_parts = await db
    .selectFrom('file_parts')
    .selectAll()
    .where('content_id', 'in', rowsOf('file_contents').select('id'))
    .execute();
  return async () => {
    await db.updateTable('users').set(user).where('id', '=', userId).execute();
    for (const table of [...USER_TABLES].reverse()) await db.deleteFrom(table).where('user_id', '=', userId).execute();
    for (const [table, values] of Object.entries(rows))
      if (values.length > 0) await db.insertInto(table).values(values).execute();
  };
}

/** Runs `work` with this process's clock moved on. */
export async function later(milliseconds, work) {
  const { now } = Date;
  Date.now = () => now() + milliseconds;
  try {
    return await work();
  } finally {
    Date.now = now;
  }
}

export const problem = (status, code) => ({
  status,
  body: expect.objectContaining({ code, message: expect.any(String) }),
});
