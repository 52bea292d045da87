import { undoImport } from '@/db/commands/importLog';
import { deleteEntry } from '@/db/commands/recentlyDeleted';
import { rowById } from '@/db/rows';

import { contentOf, goesTo, ignoreProgress, importFile, logWith, previewFile } from '../support/importing';
import { aFill, aJob, aVehicle, km, storeRecords } from '../support/records';

const FILE = `Date,Category,Description,Odometer,Litres,Amount (CHF)
02/01/2025,Fuel,,1000,40,80
09/01/2025,Oil,Oil change,1200,,100
10/01/2025,Toll,,,,5
10/01/2025,Toll,,,,5
12/01/2025,Fuel,,1500,35,70
`;
const counts = ({ vehicles, fills, jobs, expenses }) => [vehicles, fills, jobs, expenses].map(({ length }) => length);
const atRate = (into, CHF, choices = {}) => ({ into, choices: { rates: { CHF }, ...choices } });
const edit = (book, kind, id, fields) =>
  book.log.write(async (tx) => tx.put(kind, [{ ...(await rowById(tx.db, kind, id)), ...fields }]));

test('corrected and moved entries are known again', async () => {
  const other = aVehicle({ name: 'Other' });
  const book = await logWith({});
  const { fills, jobs, expenses } = await importFile(FILE, atRate(book, 1.1));
  await storeRecords(book.log, { vehicle: [other] });
  await edit(book, 'job', jobs[0].id, { type: 'repair', odometer: km(1250), note: '', cost: 5, foreign: null });
  await edit(book, 'fill', fills[0].id, { quantity: 41_000, date: '2025-01-01' });
  await edit(book, 'expense', expenses[0].id, { vehicleId: other.id });
  const again = await importFile(FILE, atRate(book, 1.1));
  expect([counts(again), again.receipt.formerValues, again.jobs[0].type]).toEqual([[2, 2, 1, 2], [], 'repair']);
});

test.each([{ distanceUnit: 'mi' }, { dateOrder: 'monthFirst' }])('the answer %j adds nothing', async (answers) => {
  const first = await importFile(FILE);
  const again = await importFile(FILE, { into: first.book, answers, choices: goesTo(first.vehicles[0]) });
  expect(contentOf(again)).toEqual(contentOf(first));
});

test('another currency answer prices the same entries anew, and can be undone', async () => {
  const book = await logWith({});
  await importFile(FILE, atRate(book, 'same'));
  const again = await importFile(FILE, atRate(book, 1.1));
  expect([counts(again), again.total]).toEqual([[1, 2, 1, 2], 28_600]);
  await book.log.write((tx) => undoImport(tx, again.receipt, ignoreProgress));
  expect(await importFile(FILE, { into: book })).toMatchObject({
    total: 26_000,
    draft: { plan: { missingRates: [] } },
  });
});

test('another currency answer prices the purchase anew, unless it was typed since', async () => {
  const file = `car_name,service_date,service_type,sub_service_types,price
Van,2025-01-02,bought,,CHF 9000
Van,2025-01-09,expense,Toll,CHF 5`;
  const book = await logWith({});
  const priceAt = async (rate) => (await importFile(file, atRate(book, rate))).vehicles[0].purchasePrice;
  expect([await priceAt('same'), await priceAt(1.1), await priceAt(2)]).toEqual([900_000, 990_000, 1_800_000]);
  await edit(book, 'vehicle', book.database.prepare('select id from vehicles').pluck().get(), { purchasePrice: 5 });
  expect(await priceAt(3)).toBe(5);
});

test('the rate for a file that has grown prices only its new rows', async () => {
  const book = await logWith({});
  await importFile(FILE, atRate(book, 1.1));
  expect((await importFile(`${FILE}10/01/2025,Toll,,,,5`, atRate(book, 2))).total).toBe(28_600 + 1000);
});

test('entries that release 1 imported without their prices get them', async () => {
  const car = aVehicle();
  const book = await logWith({
    vehicle: [car],
    fill: [aFill(car, { date: '2025-01-02', odometer: km(1000), quantity: 40_000, total: null })],
    job: [
      aJob(car, {
        date: '2025-01-09',
        odometer: km(1200),
        type: 'service',
        cost: null,
        note: '100.00 CHF\nOil change',
      }),
    ],
  });
  const again = await importFile(FILE, atRate(book, 1.1));
  expect([counts(again), again.total]).toEqual([[1, 2, 1, 2], 28_600]);
});

test('a deleted entry comes back once, also if it is put back afterwards', async () => {
  const { book, jobs } = await importFile(FILE);
  const putBack = await book.log.write((tx) => deleteEntry(tx, 'job', jobs[0].id));
  expect((await importFile(FILE, { into: book })).receipt.added).toBe(1);
  await book.log.write(putBack);
  expect(counts(await importFile(FILE, { into: book }))).toEqual([1, 2, 1, 2]);
});

test('a file that names no car asks where it goes, if there is a choice', async () => {
  const bills = 'Date,Description,Cost\n2025-03-14,Insurance,400';
  const { book } = await importFile(FILE);
  expect(await previewFile(bills, book.log)).toMatchObject({
    isSettled: false,
    plan: { cars: [{ isUnplaced: true }] },
  });
  await expect(importFile(bills, { into: book })).rejects.toThrow('invalid');
  const { vehicles } = await importFile(bills, { into: book, choices: goesTo({ id: null, fuel: 'petrol' }) });
  expect(vehicles.map(({ name }) => name)).toEqual(['Imported', 'Imported 2']);
  expect((await importFile(bills, { into: await logWith({ vehicle: [aVehicle()] }) })).vehicles).toHaveLength(1);
});

test('what arrives between the preview and the import is not added again', async () => {
  const car = aVehicle();
  const book = await logWith({ vehicle: [car] });
  const previewed = await previewFile(FILE, book.log, atRate(book, 1.1));
  await storeRecords(book.log, { fill: [aFill(car, { date: '2025-01-02', odometer: km(1000), quantity: 40_000 })] });
  expect(counts(await importFile(FILE, { into: book, previewed }))).toEqual([1, 2, 1, 2]);
});
