import { ensureString } from 'ensure-string';

import { importLog } from '@/db/commands/importLog';
import { openFile } from '@/domain/import/openFile';
import { readEntries } from '@/domain/import/readEntries';
import { tableBytesOf } from '@/domain/import/unpack';

import { openTestLog } from './logbook';

export const TODAY = '2026-06-15';
export const ignoreProgress = () => undefined;

const ANSWERS = { distanceUnit: 'km', volumeUnit: 'L', gallon: 'usGal', dateOrder: 'dayFirst', decimalMark: '.' };
const SETTINGS = {
  ...{ today: TODAY, now: Date.now(), currency: 'EUR', distanceUnit: 'km', activeVehicleId: null },
  ...{ leadDays: 14, leadDistance: { km: 500, mi: 300 }, vehicleName: 'Imported' },
};

/** Imports a text or bytes, into a new logbook unless one is given, and returns what is stored afterwards. */
export async function importFile(
  content,
  { into = undefined, answers = {}, choices = {}, reportProgress = ignoreProgress } = {},
) {
  const opened = await openFile(
    typeof content === 'string' ? content : ensureString(tableBytesOf(content)),
    ignoreProgress,
  );
  const read = await readEntries(opened, { ...ANSWERS, ...answers }, TODAY, ignoreProgress);
  const book = into ?? (await openTestLog({ today: TODAY }));
  const receipt = await book.log.write((tx) =>
    importLog(tx, read, { targets: [], keepAmounts: false, ...choices }, SETTINGS, reportProgress),
  );
  const all = (table, order = 'date, odometer') =>
    book.database.prepare(`select * from ${table} order by ${order}`).all();
  return {
    ...{ book, receipt, app: opened.format.app, questions: Object.keys(read.questions).sort() },
    notices: receipt.plan.notices.map(({ line, reason }) => `${line} ${reason}`),
    vehicles: all('vehicles', 'name'),
    fills: all('fills', 'date, odometer, fuel'),
    jobs: all('jobs', 'date, odometer, cost'),
    readings: all('readings'),
    expenses: all("expenses where source = 'own'", 'date, amount, category'),
    reminders: all('reminders', 'title'),
    total: book.database.prepare('select sum(amount) from expenses').pluck().get(),
  };
}

/** What was imported, without the ids that differ each time. */
export const contentOf = (result) =>
  Object.fromEntries(
    ['vehicles', 'fills', 'jobs', 'readings', 'expenses', 'reminders'].map((table) => [
      table,
      result[table].map(({ id, vehicleId, successorId, ...fields }) => fields),
    ]),
  );
