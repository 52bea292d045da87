import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, sql, SqliteAdapter, SqliteDialect } from 'kysely';
import pg from 'pg';

import { garageMigrations, type GarageTables } from './garages/tables';
import { logFailure } from './problems';
import type { ServerSettings } from './settings';
import { accountMigrations, type AccountTables } from './tables';

export type ServerDb = Kysely<AccountTables & GarageTables>;

/** Kysely runs SQLite's migrations outside a transaction unless told, and one that was cut short would stay half done. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class TransactionalSqlite extends SqliteDialect {
  override createAdapter() {
    return new TransactionalAdapter();
  }
}

function sqliteIn(folder: string) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(folder, 'vehicle-log.db'));
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  // A push touches pages all over an index; rarer checkpoints copy each of them fewer times.
  database.pragma('wal_autocheckpoint = 10000');
  return new TransactionalSqlite({ database });
}

function postgresAt(connectionString: string) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types });
  // Without listeners a dropped connection would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (error) => logFailure('database', error)));
  return new PostgresDialect({ pool });
}

export async function openServerDb({
  DATABASE_URL,
  DATA_DIR,
}: Pick<ServerSettings, 'DATABASE_URL' | 'DATA_DIR'>): Promise<ServerDb> {
  const db: ServerDb = new Kysely({ dialect: DATABASE_URL ? postgresAt(DATABASE_URL) : sqliteIn(DATA_DIR) });
  const { error } = await new Migrator({
    db,
    allowUnorderedMigrations: true,
    provider: { getMigrations: async () => ({ ...accountMigrations, ...garageMigrations }) },
  }).migrateToLatest();
  if (error) throw error;
  return db;
}

/** SQLite's log still holds the pages of what was deleted. PostgreSQL vacuums by itself. */
export async function scrubDeleted(db: ServerDb) {
  if (db.getExecutor().adapter instanceof SqliteAdapter) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

export type GarageDb = Pick<ServerDb, 'selectFrom' | 'selectNoFrom'>;
