import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';

import { garageMigrations, type GarageTables } from './garages';
import type { ServerSettings } from './settings';

export type ServerDb = Kysely<GarageTables>;

function sqliteIn(folder: string) {
  mkdirSync(folder, { recursive: true });
  const database = new Sqlite(join(folder, 'vehicle-log.db'));
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
}

export async function openServerDb({
  DATABASE_URL,
  DATA_DIR,
}: Pick<ServerSettings, 'DATABASE_URL' | 'DATA_DIR'>): Promise<ServerDb> {
  const dialect = DATABASE_URL
    ? new PostgresDialect({ pool: new pg.Pool({ connectionString: DATABASE_URL }) })
    : sqliteIn(DATA_DIR);
  const db: ServerDb = new Kysely({ dialect });
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => ({ ...garageMigrations }) },
  }).migrateToLatest();
  if (error) throw error;
  return db;
}
