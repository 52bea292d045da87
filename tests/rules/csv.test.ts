import fc from 'fast-check';
import Papa from 'papaparse';

import { csvContent } from '@/db/reads/csvContent';
import { totalCost } from '@/db/reads/totals';
import { CSV_LANGUAGES } from '@/domain/csv/csvWords';
import { writeCsv } from '@/domain/csv/writeCsv';
import { newPiece } from '@/domain/maintenance/workPieces';
import { toCents } from '@/domain/measures/units';
import { COST_CATEGORIES, FUELS, JOB_TYPES, VOLUME_UNITS } from '@/domain/records/vocabulary';
import { LANGUAGES, localeOf } from '@/i18n/languages';

import { ignoreProgress, importFile, TODAY } from '../support/importing';
import { openTestLog } from '../support/logbook';
import { aFill, aJob, anExpense, aReading, aVehicle, km, storeRecords } from '../support/records';

const NOTES = ['=1+1', '+33 6', '-5 off', '@home', "'=x", "'quoted", 'a;b, "c"\nd', 'Zoë 🚗', '=A1\nsecond'];
const clio = aVehicle({ name: '=Clio' });
const twin = aVehicle({ name: '=Clio', distanceUnit: 'mi' });
const RECORDS = {
  vehicle: [clio, twin],
  fill: [
    ...FUELS.map((fuel, index) =>
      aFill(clio, { fuel, odometer: km(1000 + index), quantity: 41_237, note: NOTES[index] }),
    ),
    aFill(twin, { odometer: 12_345, total: 0, fullTank: false, station: '-Q8' }),
    aFill(twin, { date: '2025-02-01', odometer: 1_987_345, total: null, missedBefore: true, excludedDistance: 5000 }),
    aFill(twin, { date: '2025-03-01', odometer: km(3000), total: 7036, unitPrice: 1_759_000, confirmed: true }),
    aFill(clio, {
      odometer: null,
      fullTank: false,
      quantity: 20_000,
      total: 3600,
      unitPrice: 1_800_000,
      workedOut: 'quantity',
    }),
    aFill(clio, {
      odometer: null,
      fuel: 'electricity',
      quantity: 40_000,
      total: 1867,
      unitPrice: 500_000,
      workedOut: 'total',
      foreign: { currency: 'EUR', amount: 2000, rate: 0.9335 },
    }),
  ],
  job: [
    ...JOB_TYPES.map((type, index) =>
      aJob(clio, { type, cost: index * 100_050 || null, garage: 'Müller', note: NOTES[index + 2] }),
    ),
    aJob(twin, { cost: 0, note: 'Warranty' }),
    aJob(twin, {
      type: 'oil',
      cost: 33_750,
      costSummed: true,
      foreign: { currency: 'GBP', amount: 30_000, rate: 1.125 },
      work: [
        newPiece({ type: 'oil', title: '=5W-30', cost: 10_000 }),
        newPiece({ key: 1, type: 'repair', note: 'Left\nside', cost: 20_000 }),
        newPiece({ key: 2, type: 'other', cost: 0 }),
        newPiece({ key: 3, type: 'tires' }),
      ],
    }),
  ],
  expense: [
    ...COST_CATEGORIES.map((category, index) =>
      anExpense(twin, { category, amount: 123_400 + index, note: NOTES[index % NOTES.length] }),
    ),
    anExpense(twin, { category: 'insurance', amount: -4550 }),
    anExpense(twin, { category: 'toll', amount: -812, foreign: { currency: 'HUF', amount: 330_000, rate: null } }),
  ],
  reading: [aReading(clio, { date: '2025-04-01', odometer: 12_345_678 })],
};

async function exported(records, { language = 'en', volumeUnit = 'L', scope = {} } = {}) {
  const book = await openTestLog({ today: TODAY });
  await storeRecords(book.log, records);
  const style = { language, locale: localeOf(language, []), currency: 'CHF', volumeUnit };
  return { book, text: await writeCsv(await book.log.read((db) => csvContent(db, scope)), style, ignoreProgress) };
}

const comparable = (rows) => rows.map(({ id, vehicleId, ...fields }) => JSON.stringify(fields)).sort();
const tablesOf = ({ database }) =>
  ['fills', 'jobs', 'expenses', 'readings'].map((table) =>
    comparable(database.prepare(`select * from ${table}`).all()),
  );

test('the CSV is written in every language of the app', () => expect(CSV_LANGUAGES).toEqual(LANGUAGES));

test.each(LANGUAGES)('the CSV reads back the same in %s, and adds nothing to its own log', async (language) => {
  const { book, text } = await exported(RECORDS, {
    language,
    volumeUnit: VOLUME_UNITS[LANGUAGES.indexOf(language) % 3],
  });
  const result = await importFile(Buffer.from(text));
  expect([result.app, result.questions, result.notices]).toEqual(['Vehicle Log', [], []]);
  expect(tablesOf(result.book)).toEqual(tablesOf(book));
  expect(result.vehicles.map(({ name }) => name)).toEqual(['=Clio', '=Clio (2)']);
  expect((await importFile(Buffer.from(text), { into: book })).receipt.added).toBe(0);
});

test('any quantity and odometer reads back as stored', async () => {
  const figures = fc.record({
    odometer: fc.integer({ min: 1, max: 9e9 }),
    quantity: fc.integer({ min: 100, max: 9e6 }),
    total: fc.nat(1e9),
  });
  const property = fc.asyncProperty(
    figures,
    fc.constantFrom(clio, twin),
    fc.constantFrom(...VOLUME_UNITS),
    fc.constantFrom('en', 'de'),
    async (fill, vehicle, volumeUnit, language) => {
      const { text } = await exported({ vehicle: [vehicle], fill: [aFill(vehicle, fill)] }, { language, volumeUnit });
      expect((await importFile(Buffer.from(text))).fills).toMatchObject([fill]);
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 40 });
});

test("a spreadsheet gets its locale's marks, the units and currency, and no formula", async () => {
  const { text } = await exported(RECORDS, { language: 'de' });
  expect(text).toMatch(/^\ufeffDatum;Fahrzeug;.*\r\n/);
  expect(text).toContain('Tankung;Benzin;70,00;CHF;1000;km;41,237;L;');
  const cells = Papa.parse(text, { delimiter: ';' }).data.flat();
  expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual(['-45,50', '-8,12', '-3300,00']);
});

test("the Amount column sums to the app's total", async () => {
  const { book, text } = await exported(RECORDS);
  const amounts = Papa.parse(text, { header: true }).data.map(({ Amount }) => toCents(Number(Amount ?? 0)));
  expect(amounts.reduce((sum, amount) => sum + amount)).toBe((await book.log.read((db) => totalCost(db, {}))).amount);
});

test("release 1's columns keep their places, and its files still import", async () => {
  const header =
    'Date,Vehicle,Plate,Entry,Type,Amount,Currency,Odometer,Distance unit,Quantity,Quantity unit,Unit price,Full tank,Missed one before,Long range confirmed,Distance left out,Place,Note';
  expect((await exported(RECORDS)).text).toContain(`\ufeff${header},`);
  const rows = [
    '2025-01-10,Clio,,Fill-up,Petrol,70.00,EUR,1000,km,40,L,,Yes,No,,,,',
    '2025-01-11,Clio,,Maintenance,Brakes,90.00,EUR,,,,,,,,,,,',
  ];
  expect(await importFile([header, ...rows].join('\r\n'))).toMatchObject({
    app: 'Vehicle Log',
    fills: [{ quantity: 40_000 }],
    jobs: [{ type: 'brakes' }],
    total: 16_000,
  });
});

test('the CSV keeps to the chosen vehicles and months', async () => {
  const records = { ...RECORDS, vehicle: [{ ...clio, archived: true }, twin] };
  const days = async (scope) => (await exported(records, { scope })).text.match(/^2025-\d\d/gm);
  expect(await days({ from: '2025-02' })).toEqual(['2025-02', '2025-03']);
  expect(await days({ from: '2025-03', withArchived: true })).toEqual(['2025-03', '2025-04']);
  expect(await days({ vehicleId: twin.id, from: '2025-02', to: '2025-02' })).toEqual(['2025-02']);
});
