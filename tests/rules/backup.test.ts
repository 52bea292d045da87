import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { saveExpense } from '@/db/commands/expenses';
import { deleteEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import { recordTables } from '@/db/schema';
import { ARCHIVE_VERSION } from '@/domain/backup/archiveFormat';
import { emptyRecords } from '@/domain/backup/contents';
import { seriesIdOf } from '@/domain/costs/recurring';
import { FileFault } from '@/domain/import/faults';
import { plusDays } from '@/domain/measures/calendar';
import { derivedId, SINGLETON_IDS } from '@/domain/records/ids';
import { RECORD_KINDS } from '@/domain/records/schemas';

import { archiveOf, archiveOfContents, openArchive, restoreOn } from '../support/archives';
import { everyRecord, INVOICE } from '../support/everyRecord';
import { TODAY } from '../support/importing';
import { openTestLog } from '../support/logbook';
import { anExpense, aVehicle, storeRecords } from '../support/records';

const RELEASE_1 = readFileSync(join(__dirname, '../fixtures/release-1/backup.zip'));

const emptyLog = () => openTestLog({ today: TODAY });

async function archivedLog() {
  const [book, records] = [await emptyLog(), everyRecord()];
  await storeRecords(book.log, records);
  await book.log.write((tx) => tx.remove('expense', [derivedId(records.series[0].id, 2)]));
  const content = await archiveOf({ logbook: book.log, storage: { get: () => INVOICE } }, TODAY);
  book.clock.now += 1000;
  return { book, records, content };
}

async function restore({ log }, content) {
  const files = new Map();
  return { ...(await restoreOn({ logbook: log, storage: files }, content)), files };
}

/** With all that is derived. */
const tablesOf = ({ log }) =>
  log.read(async (db) => {
    const tables = {};
    for (const kind of RECORD_KINDS)
      tables[kind] = await db.select().from(recordTables[kind]).orderBy(recordTables[kind].id);
    return tables;
  });

const ID = /[0-9a-f]{8}-[0-9a-f-]{27}/g;
const withoutIds = (tables) =>
  RECORD_KINDS.map((kind) => tables[kind].map((row) => JSON.stringify(row).replace(ID, 'id')).sort());

test('an archive restored on an empty device gives the same records and files', async () => {
  const { book, records, content } = await archivedLog();
  const other = await emptyLog();
  const { files } = await restore(other, content);
  expect(await tablesOf(other)).toEqual(await tablesOf(book));
  expect([...files]).toEqual(records.attachment.map(({ id }) => [id, INVOICE]));
  expect(other.database.prepare("select count(*) from versions where outbox is not 'queued'").pluck().get()).toBe(0);
  expect((await restore(other, content)).restored).toBe(0);
});

test('a deleted vehicle comes back under new ids that still fit together, and only once', async () => {
  const { book, records, content } = await archivedLog();
  const before = await tablesOf(book);
  await book.log.write((tx) =>
    tx.remove(
      'vehicle',
      records.vehicle.map(({ id }) => id),
    ),
  );
  const { files } = await restore(book, content);
  const after = await tablesOf(book);

  expect(withoutIds(after)).toEqual(withoutIds(before));
  const idsIn = (tables) => JSON.stringify(tables).match(ID);
  const kept = new Set(idsIn(after).filter((id) => idsIn(before).includes(id)));
  expect(kept).toEqual(
    new Set([
      ...[...records.favourite, ...(records.ownGarage ?? [])].map(({ id }) => id),
      ...Object.values(SINGLETON_IDS),
    ]),
  );
  const [done, next] = [true, false].map((isDone) =>
    after.reminder.find(({ doneOn, paperId }) => !paperId && !!doneOn === isDone),
  );
  expect(done.successorId).toBe(next.id);
  expect(after.job.map(({ id }) => id)).toContain(done.doneBy);
  expect([...files.keys()].sort()).toEqual(after.attachment.map(({ id }) => id));
  expect([...files.keys()]).toContain(after.report.flatMap(({ zones }) => zones)[0].photoId);

  await restore(book, content);
  expect(await tablesOf(book)).toEqual(after);
});

test('a restore brings back a deleted record, and keeps later edits and the currency', async () => {
  const { book, records, content } = await archivedLog();
  const [edited, deleted] = records.fill;
  await book.log.write(async (tx) => {
    await tx.put('fill', [{ ...edited, note: 'later' }]);
    await tx.remove('fill', [deleted.id]);
    await tx.put('currency', [{ id: SINGLETON_IDS.currency, code: 'EUR' }]);
  });
  expect((await restore(book, content)).restored).toBe(1);
  const { fill, currency } = await tablesOf(book);
  expect(fill.map(({ note }) => note).sort()).toEqual(['', 'Zoë', 'later']);
  expect(fill.map(({ id }) => id)).toContain(deleted.id);
  expect(currency[0].code).toBe('EUR');
});

test("the first release's archive restores every kind of record, also past the free places", async () => {
  const book = await emptyLog();
  await storeRecords(book.log, { vehicle: [aVehicle(), aVehicle()] });
  const { files, missingFiles } = await restore(book, RELEASE_1);
  const tables = await tablesOf(book);
  expect(Object.fromEntries(RECORD_KINDS.map((kind) => [kind, tables[kind].length]))).toMatchObject({
    ...{ vehicle: 3, fill: 2, job: 1, reading: 1, expense: 7, series: 1, reminder: 2, attachment: 1 },
    ...{ contract: 1, instalment: 1, report: 1, favourite: 1, currency: 1, lessor: 1, entitlement: 1 },
  });
  expect(tables.expense.reduce((sum, { amount }) => sum + amount, 0)).toBe(47_850);
  expect([[...files.values()], missingFiles]).toEqual([[INVOICE], 0]);
});

test("a newer version's archive, and another zip, are refused by name", async () => {
  const entries = unzipSync(RELEASE_1);
  const manifest = strToU8(
    JSON.stringify({ ...JSON.parse(strFromU8(entries['manifest.json'])), version: ARCHIVE_VERSION + 1 }),
  );
  await expect(openArchive(zipSync({ ...entries, 'manifest.json': manifest }))).rejects.toThrow('archiveTooNew');
  await expect(openArchive(zipSync({ 'a.txt': strToU8('a') }))).rejects.toThrow('notAnArchive');
  await expect(openArchive(RELEASE_1.subarray(0, 2000))).rejects.toThrow('archiveDamaged');
});

test('a damaged archive is refused, or gives the same records', async () => {
  const { records } = await openArchive(RELEASE_1);
  const property = fc.asyncProperty(
    fc.nat(RELEASE_1.length - 1),
    fc.integer({ min: 1, max: 255 }),
    async (at, flip) => {
      const damaged = Uint8Array.from(RELEASE_1, (byte, index) => (index === at ? byte ^ flip : byte));
      const outcome = await openArchive(damaged).catch((error) => error);
      if (!(outcome instanceof FileFault)) expect(outcome.records).toEqual(records);
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 200 });
});

test('an entry that an archive brings back leaves Recently deleted, so it is not put back as well', async () => {
  const { book, records, content } = await archivedLog();
  const before = await tablesOf(book);
  await book.log.write((tx) => deleteEntry(tx, 'fill', records.fill[0].id));
  await restore(book, content);
  await book.log.write((tx) => putBackEntry(tx, records.fill[0].id));
  expect(await tablesOf(book)).toEqual(before);
});

test('a series that was made from a future expense keeps its ties when its vehicle comes back', async () => {
  const [book, car] = [await emptyLog(), aVehicle()];
  await storeRecords(book.log, { vehicle: [car] });
  await book.log.write((tx) =>
    saveExpense(tx, anExpense(car, { date: plusDays(TODAY, 40) }), { recurring: { repeat: 'monthly', endDate: null } }),
  );
  const content = await archiveOf({ logbook: book.log, storage: new Map() }, TODAY);
  await book.log.write((tx) => tx.remove('vehicle', [car.id]));
  await restore(book, content);
  await restore(book, content);
  const { expense, series } = await tablesOf(book);
  expect(series.map(({ id }) => id)).toEqual(expense.map(({ id }) => seriesIdOf(id)));
  const skipped = book.database.prepare("select id from versions where deleted and kind = 'expense'").pluck().all();
  expect(skipped).toEqual([derivedId(series[0].id, 0)]);
});

test('an archive says when its app could not read everything, and takes a text that was cut inside an emoji', async () => {
  const vehicle = [{ ...aVehicle({ plate: 'AB-123-CD-4567\ufffd\ufffd\ufffd' }), updatedAt: 1 }];
  const contents = { records: { ...emptyRecords(), vehicle }, skippedPeriods: [] };
  const archive = await openArchive(await archiveOfContents(contents, null, { unreadRecords: 2 }));
  expect(archive).toMatchObject({ unreadRecords: 2, records: { vehicle: [{ plate: 'AB-123-CD-4567\ufffd' }] } });
  expect((await openArchive(RELEASE_1)).unreadRecords).toBe(0);
});
