import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

import { lockStorage } from './storageLock';

const fileName = (profileKey: string) => `log-${profileKey}.db`;

// The web has no WAL. One tab has the file to itself there, so SQLite need not check it before each read.
const JOURNAL = Platform.select({
  web: 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE',
  default: 'PRAGMA journal_mode = WAL',
});

export async function openSqlite(profileKey: string) {
  await lockStorage();
  const database = await openDatabaseAsync(fileName(profileKey), { useNewConnection: true });
  await database.execAsync(
    `${JOURNAL}; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY;`,
  );
  const prepared = new Map<string, SQLiteStatement>();

  return {
    exec: (script: string) => database.execAsync(script),

    async query(source: string, params: (string | number | null)[]): Promise<unknown[][]> {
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
    },

    async close() {
      for (const statement of prepared.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}

export const deleteSqlite = (profileKey: string) => deleteDatabaseAsync(fileName(profileKey));
