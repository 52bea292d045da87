import fc from 'fast-check';

import { roundTo } from '@/domain/input/typedNumber';
import { plusDays } from '@/domain/measures/calendar';
import { toCents, toMetres, toThousandths } from '@/domain/measures/units';

import { previewFile, TODAY } from '../support/importing';
import { openTestLog } from '../support/logbook';
import { workbookOf } from '../support/workbook';

/** `use` is for 100 of its distance unit. */
const VEHICLES = [
  { distanceUnit: 'km', unit: 'L', measure: 'Litres', range: 600, use: 7, price: 1.8 },
  { distanceUnit: 'km', unit: 'L', measure: 'Liter', range: 700, use: 6, price: 37 },
  { distanceUnit: 'km', unit: 'L', measure: 'Litri', range: 220, use: 4, price: 1.9 },
  { distanceUnit: 'km', unit: 'L', measure: 'Litros', range: 450, use: 9, price: 6 },
  { distanceUnit: 'mi', unit: 'usGal', measure: 'Gallons', range: 320, use: 3.6, price: 3.4 },
  { distanceUnit: 'km', unit: 'kWh', measure: 'kWh', range: 250, use: 18, price: 0.3 },
];

const HELPFUL = {
  date: ['Date', 'Datum', 'fill_date'],
  odometer: ['Odometer', 'Mileage', 'totalDistance'],
  trip: ['Trip', 'Distance', 'Driven'],
  quantity: ['UNIT', 'Fuel (UNIT)', 'Total UNIT'],
  unitPrice: ['Price per UNIT', 'Price', 'unit_cost'],
  total: ['Total', 'Cost', 'Amount'],
  consumption: ['Consumption', 'Economy', 'Verbrauch'],
  station: ['Station', 'Where', 'Brand'],
};

const share = fc.noBias(fc.integer({ min: -1000, max: 1000 })).map((value) => value / 1000);
const tables = fc.record({
  vehicle: fc.constantFrom(...VEHICLES),
  start: fc.noBias(fc.integer({ min: 3000, max: 250_000 })),
  noise: fc.array(fc.tuple(share, share, share), { minLength: 6, maxLength: 30, size: 'max' }),
  extras: fc.subarray(['unitPrice', 'consumption', 'station']),
  distances: fc.constantFrom(['odometer'], ['trip'], ['odometer', 'trip']),
  places: fc.array(fc.tuple(share, share, fc.nat(2)), { minLength: 8, maxLength: 8 }),
  newestFirst: fc.boolean(),
  savedAs: fc.constantFrom('commas', 'semicolons', 'workbook'),
});

function logOf({ vehicle, start, noise }) {
  let odometer = start;
  return noise.map(([far, thirsty, dear], index) => {
    const trip = Math.round(vehicle.range * (1 + 0.35 * far));
    const quantity = roundTo((trip * vehicle.use * (1 + 0.08 * thirsty)) / 100, 2);
    const unitPrice = roundTo(vehicle.price * (1 + 0.04 * dear), 3);
    return {
      ...{ date: plusDays('2025-01-03', 9 * index), odometer: (odometer += trip), trip, quantity, unitPrice },
      ...{ total: roundTo(quantity * unitPrice, 2), consumption: roundTo((100 * quantity) / trip, 2) },
      station: index % 2 ? 'Harbour' : 'Ring road',
    };
  });
}

function fileOf(table, headers) {
  const { vehicle, extras, distances, places, newestFirst, savedAs } = table;
  const shuffled = (items, by) =>
    items
      .map((item, at) => [item, places[at][by]])
      .sort((a, b) => a[1] - b[1])
      .map(([item]) => item);
  const fields = shuffled(['date', 'quantity', 'total', ...distances, ...extras], 0);
  const helpful = fields.map((field, at) => HELPFUL[field][places[at][2]].replace('UNIT', vehicle.measure));
  const header = { helpful, misleading: shuffled(helpful, 1), meaningless: fields.map((_, at) => `Column ${at + 1}`) }[
    headers
  ];
  const rows = logOf(table).map((fill) =>
    fields.map((field) => (savedAs === 'workbook' && field === 'date' ? new Date(fill.date) : fill[field])),
  );
  if (newestFirst) rows.reverse();
  if (savedAs === 'workbook') return workbookOf({ Fuel: [header, ...rows] });
  const text = [header, ...rows].join('\n');
  return savedAs === 'commas' ? text : text.replace(/,/g, ';').replace(/\./g, ',');
}

test.each([
  ['helpful', 0.95],
  ['misleading', 0],
  ['meaningless', 0.05],
])('a log with shuffled columns under %s headers gives that log, or a question', async (headers, leastUnasked) => {
  const { log } = await openTestLog({ today: TODAY });
  const numRuns = Number(process.env.RUNS ?? 300);
  let unasked = 0;
  const property = fc.asyncProperty(tables, async (table) => {
    const { distanceUnit, unit } = table.vehicle;
    const answers = { distanceUnit, volumeUnit: unit === 'usGal' ? unit : 'L' };
    const { isSettled, plan } = await previewFile(fileOf(table, headers), log, { answers });
    if (!isSettled) return;
    unasked++;
    const uncounted = table.distances.includes('odometer') ? 0 : table.start;
    expect(plan.vehicles.flatMap(({ records }) => records.fill)).toMatchObject(
      logOf(table).map(({ date, odometer, quantity, total }) => ({
        date,
        odometer: expect.closeTo(toMetres(odometer - uncounted, distanceUnit), -2),
        quantity: toThousandths(quantity, unit),
        total: toCents(total),
        ...{ fullTank: true, missedBefore: false },
      })),
    );
  });
  await fc.assert(property, { seed: Number(process.env.SEED ?? 19), numRuns, endOnFailure: true });
  expect(unasked / numRuns).toBeGreaterThanOrEqual(leastUnasked);
});
