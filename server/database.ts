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
  /** SQLite rolls back by itself on a full disk, and a second rollback's error would hide that cause. */
  override createDriver() {
    const driver = super.createDriver();
    const rollBack = driver.rollbackTransaction.bind(driver);
    driver.rollbackTransaction = (connection) => rollBack(connection).catch(() => undefined);
    return driver;
  }

  override createAdapter() {
    return new TransactionalAdapter();
  }
}

const BUSY_MS = 5000;

const STATEMENTS_KEPT = 200;

/** Kysely prepares each query afresh, which is slow for one with thousands of parameters. */
function withStatementsKept(database: Sqlite.Database) {
  const kept = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(source: string) {
      if (kept.size > STATEMENTS_KEPT) kept.clear();
      const statement = kept.get(source) ?? database.prepare(source);
      kept.set(source, statement);
      return statement;
    },
  };
}

function sqliteIn(folder: string) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(folder, 'vehicle-log.db'), { timeout: BUSY_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  // A push touches pages all over an index; rarer checkpoints copy each of them fewer times.
  database.pragma('wal_autocheckpoint = 10000');
  // Or each push would copy those pages to a temporary file as well.
  database.pragma('temp_store = MEMORY');
  return new TransactionalSqlite({ database: withStatementsKept(database) });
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

/**
 * SQLite's log still holds the pages of what was deleted; PostgreSQL vacuums by itself. Answers false if a reader is
 * in the way, since waiting for it would hold up the whole process.
 */
export async function emptyWriteLog(db: ServerDb, mode: 'passive' | 'truncate') {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) return true;
  return db.connection().execute(async (connection) => {
    const pragma = (text: string) => sql<{ busy: number }>`pragma ${sql.raw(text)}`.execute(connection);
    await pragma('busy_timeout = 0');
    const { rows } = await pragma(`wal_checkpoint(${mode})`).finally(() => pragma(`busy_timeout = ${BUSY_MS}`));
    return !rows[0]?.busy;
  });
}

export type GarageDb = Pick<ServerDb, 'selectFrom' | 'selectNoFrom'>;
