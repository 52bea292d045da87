import { ensureString } from 'ensure-string';

import { importLog } from '@/db/commands/importLog';
import { draftImport } from '@/db/reads/importDraft';
import { openPickedFile } from '@/domain/import/openPickedFile';
import { SINGLETON_IDS } from '@/domain/records/ids';

import { openTestLog } from './logbook';
import { storeRecords } from './records';

export const TODAY = '2026-06-15';
export const ignoreProgress = () => undefined;

const SETTINGS = {
  ...{ today: TODAY, now: Date.now(), currency: 'EUR', distanceUnit: 'km', volumeUnit: 'L', gallon: 'usGal' },
  ...{ leadDays: 14, leadDistance: { km: 500, mi: 300 }, vehicleName: 'Imported' },
};

export const goesTo = ({ id, fuel }) => ({ targets: [{ vehicleId: id, archived: false, fuel }] });

/** What the preview shows for a text or bytes. */
export async function previewFile(content, logbook, { answers = {}, choices = {}, sheet = 0 } = {}) {
  const sheets = await openPickedFile(Buffer.from(content), ensureString, TODAY, ignoreProgress);
  const input = {
    opened: sheets[sheet].opened,
    answers,
    choices: { targets: [], rates: {}, ...choices },
    isConfirmed: false,
  };
  return { sheets, ...input, ...(await logbook.read((db) => draftImport(db, input, SETTINGS, ignoreProgress))) };
}

/** Imports a text or bytes as previewed, into a new logbook unless one is given, and returns what is stored afterwards. */
export async function importFile(
  content,
  { into = undefined, previewed = undefined, reportProgress = ignoreProgress, ...options } = {},
) {
  const book = into ?? (await openTestLog({ today: TODAY }));
  const draft = previewed ?? (await previewFile(content, book.log, options));
  const receipt = await book.log.write((tx) => importLog(tx, draft, SETTINGS, reportProgress));
  const all = (table, order = 'date, odometer') =>
    book.database.prepare(`select * from ${table} order by ${order}`).all();
  return {
    ...{ book, receipt, draft, app: draft.opened.format.app, questions: Object.keys(draft.log.questions).sort() },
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

/** A logbook that is kept in euros. */
export async function logWith(records) {
  const book = await openTestLog({ today: TODAY });
  await storeRecords(book.log, { currency: [{ id: SINGLETON_IDS.currency, code: 'EUR' }], ...records });
  return book;
}
