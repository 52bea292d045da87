import { randomUUID } from 'node:crypto';

import Sqlite from 'better-sqlite3';

import { Logbook } from '@/db/logbook';
import { atHour } from '@/domain/measures/calendar';

export function sqliteConnection(database) {
  const prepared = new Map();
  return {
    exec: async (script) => void database.exec(script),
    async query(source, params) {
      const statement = prepared.get(source) ?? database.prepare(source);
      prepared.set(source, statement);
      if (statement.reader) return statement.raw().all(params);
      statement.run(params);
      return [];
    },
    close: async () => void database.close(),
  };
}

/** A logbook on real SQLite. Set `clock.now` to move its time. */
export async function openTestLog({ today = undefined, file = ':memory:' } = {}) {
  const clock = { now: today ? atHour(today).getTime() : Date.now() };
  const database = new Sqlite(file);
  const log = await Logbook.open(sqliteConnection(database), { now: () => clock.now, newId: randomUUID });
  return { log, clock, database };
}
