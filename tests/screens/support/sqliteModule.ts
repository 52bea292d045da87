import Sqlite from 'better-sqlite3';

import { sqliteConnection } from '../../support/logbook';
import { Directory, File, Paths } from './fileSystemModule';

const databases = new Map();
// The databases are in memory, and an empty file stands for each.
const folder = new Directory(Paths.document, 'SQLite');

/** Set `disk.full` to make commits fail. */
export const disk = { full: false };

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new Sqlite(':memory:'));
  folder.create({ idempotent: true });
  new File(folder, name).write('');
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

export async function deleteDatabaseAsync(name) {
  new File(folder, name).delete();
  databases.delete(name);
}
