import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

import { databaseFiles } from './databaseFiles';
import { lockStorage } from './storageLock';

type Params = (string | number | null)[];

const fileName = (profileKey: string) => `log-${profileKey}.db`;

// The web has no WAL. One tab has the file to itself there, so SQLite need not check it before each read.
const JOURNAL = Platform.select({
  web: 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE',
  default: 'PRAGMA journal_mode = WAL',
});

let lastTurn: Promise<unknown> = Promise.resolve();

/** In a browser SQLite starts with the first call, and a second one fails until it has. */
function inTurn<T>(call: () => Promise<T>) {
  const turn = lastTurn.then(lockStorage).then(call);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

/** Deleting a database leaves its journal, and a browser has room for only six files. */
async function deleteStrayJournals() {
  const names = (await databaseFiles()).map(({ name }) => name);
  for (const name of names)
    if (!names.includes(name.replace(/-(journal|wal|shm)$/, ''))) await deleteDatabaseAsync(name);
}

/** The keys of the logs on this device, the largest first. */
export const storedProfileKeys = async () =>
  (await databaseFiles()).sort((a, b) => b.size - a.size).flatMap(({ name }) => /^log-(.+)\.db$/.exec(name)?.[1] ?? []);

export async function openSqlite(profileKey: string) {
  const open = () => openDatabaseAsync(fileName(profileKey), { useNewConnection: true });
  const database = await inTurn(() => open().catch(() => deleteStrayJournals().then(open)));
  await database.execAsync(
    `${JOURNAL}; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY;`,
  );
  const prepared = new Map<string, SQLiteStatement>();
  const lastRuns = new Map<string, Promise<unknown>>();
  let roomForJournal: Promise<void> | undefined;

  async function run(source: string, params: Params): Promise<unknown[][]> {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      return await result.getAllAsync();
    } catch (error) {
      // A failed statement repeats its error when it is reset or finalised.
      prepared.delete(source);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    async exec(script: string) {
      // Before the first write, so that the first figures don't wait for it.
      await (roomForJournal ??= inTurn(deleteStrayJournals).catch(() => undefined));
      await database.execAsync(script);
    },

    /** A prepared statement has one cursor, so its runs take turns. */
    query(source: string, params: Params) {
      const rows = Promise.resolve(lastRuns.get(source)).then(() => run(source, params));
      lastRuns.set(
        source,
        rows.then(
          () => undefined,
          () => undefined,
        ),
      );
      return rows;
    },

    async close() {
      await Promise.all(lastRuns.values());
      for (const statement of prepared.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}

export const deleteSqlite = (profileKey: string) =>
  inTurn(async () => {
    // A phone objects to deleting a file that isn't there.
    const names = Platform.OS === 'web' ? null : (await databaseFiles()).map(({ name }) => name);
    for (const name of ['', '-journal', '-wal', '-shm'].map((ending) => fileName(profileKey) + ending))
      if (!names || names.includes(name)) await deleteDatabaseAsync(name);
  });
