import Sqlite from 'better-sqlite3';

import { sqliteConnection } from '../../support/logbook';

const databases = new Map();

/** Set `disk.full` to make commits fail. */
export const disk = { full: false };

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new Sqlite(':memory:'));
  const connection = sqliteConnection(databases.get(name));
  return {
    execAsync: (script) =>
      disk.full && script === 'COMMIT'
        ? Promise.reject(new Error('database or disk is full'))
        : connection.exec(script),
    prepareAsync: async (source) => ({
      async executeForRawResultAsync(params) {
        const rows = await connection.query(source, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
    closeAsync: async () => undefined,
  };
}

export const deleteDatabaseAsync = async (name) => void databases.delete(name);
