import { catchUpSeries } from '@/db/commands/catchUpSeries';
import { saveExpense } from '@/db/commands/expenses';
import { saveFill } from '@/db/commands/fills';
import { saveJob } from '@/db/commands/jobs';
import { deleteEntry } from '@/db/commands/recentlyDeleted';
import { saveSeries, stopSeriesAt } from '@/db/commands/series';
import { undoable } from '@/db/commands/undo';
import { setArchived } from '@/db/commands/vehicles';
import { expensePage } from '@/db/reads/expenses';
import { costsBy, costsByMonth, totalCost } from '@/db/reads/totals';
import { rowById } from '@/db/rows';
import { barsOf } from '@/domain/costs/period';
import { occurrencesOf, withPriceFrom } from '@/domain/costs/recurring';
import { atHour } from '@/domain/measures/calendar';
import { residualValue } from '@/domain/vehicles/residualValue';
import { trendFigures } from '@/features/statistics/trendFigures';

import { withOneCar } from '../support/oneCar';
import { aFill, aJob, anExpense, aSeries, aVehicle, km } from '../support/records';

const listed = async ({ read, car }) => (await read(expensePage, { vehicleId: car.id, limit: 99 })).reverse();
const amounts = async (log) => (await listed(log)).map(({ amount }) => amount);

test('fill-ups and jobs make linked expenses that follow their source', async () => {
  const log = await withOneCar();
  const [fill, repair, warranty] = [aFill(log.car), aJob(log.car, { type: 'repair', cost: 19_000 }), aJob(log.car)];
  await log.store({ fill: [fill], job: [repair, warranty] });
  expect(await log.read(costsBy, 'category', {})).toEqual([
    { key: 'repair', amount: 19_000 },
    { key: 'fuel', amount: 7000 },
  ]);

  await log.run(saveFill, { ...fill, total: 7100, date: '2025-02-01' });
  await log.run(saveJob, { ...repair, type: 'brakes' });
  expect(await log.read(costsByMonth, { category: 'fuel' })).toEqual({ '2025-02': 7100 });
  expect(await log.read(costsByMonth, { category: 'maintenance' })).toEqual({ '2025-01': 19_000 });

  const undo = await log.run(deleteEntry, 'job', repair.id);
  expect(await amounts(log)).toEqual([7100]);
  await log.run(undo);
  expect(await amounts(log)).toEqual([19_000, 7100]);
});

describe('a recurring expense', () => {
  async function started(fields) {
    const log = await withOneCar();
    const series = aSeries(log.car, fields);
    await log.store({ series: [series] });
    const later = (day) => {
      log.clock.now = atHour(day).getTime();
      return log.run(catchUpSeries);
    };
    return { ...log, series, later };
  }

  test('makes one expense for each period up to today, once', async () => {
    const log = await started();
    expect(await listed(log)).toHaveLength(11);
    await log.later('2025-11-30');
    expect(await listed(log)).toHaveLength(11);
    await log.later('2026-01-01');
    expect(await listed(log)).toHaveLength(13);
  });

  test('counts months from its first date, and stops at its end', () => {
    const { expenses, nextDate } = occurrencesOf(
      aSeries(aVehicle(), { startDate: '2025-01-31', endDate: '2025-04-30' }),
      '2025-11-28',
    );
    expect([expenses.map(({ date }) => date), nextDate]).toEqual([
      ['2025-01-31', '2025-02-28', '2025-03-31', '2025-04-30'],
      null,
    ]);
  });

  test('leaves a deleted occurrence deleted, and an edited one edited', async () => {
    const log = await started({ startDate: '2025-09-01' });
    const [first, second] = await listed(log);
    await log.remove('expense', first);
    await log.run(saveExpense, { ...second, amount: 1 });
    await log.later('2025-12-01');
    expect(await amounts(log)).toEqual([1, 5000, 5000]);
  });

  test('takes a new price from one occurrence on', async () => {
    const log = await started({ startDate: '2025-09-01' });
    await log.run(saveExpense, { ...(await listed(log))[2], note: 'Edited' });
    await log.run(saveSeries, withPriceFrom(log.series, 1, 5500));
    await log.later('2025-12-01');
    expect(await amounts(log)).toEqual([5000, 5500, 5500, 5500]);
  });

  test('can be stopped at an occurrence, with an undo', async () => {
    const log = await started({ startDate: '2025-09-01' });
    await log.run(saveExpense, { ...(await listed(log))[2], amount: 1 });
    const undo = await log.run((tx) => undoable(tx, () => stopSeriesAt(tx, log.series.id, 1)));
    expect(await amounts(log)).toEqual([5000]);
    await log.run(undo);
    expect(await amounts(log)).toEqual([5000, 5000, 1]);
  });

  test('ends when its vehicle is archived', async () => {
    const log = await started();
    await log.run(setArchived, log.car.id, true);
    await log.run(setArchived, log.car.id, false);
    await log.later('2026-06-01');
    expect(await listed(log)).toHaveLength(11);
  });
});

test('totals leave archived vehicles out unless asked', async () => {
  const log = await withOneCar();
  const old = aVehicle({ archived: true });
  await log.store({ vehicle: [old], expense: [anExpense(log.car), anExpense(old, { amount: 3000 })] });
  const total = async (scope) => (await log.read(totalCost, scope)).amount;
  expect([
    await total({}),
    await total({ withArchived: true }),
    await total({ vehicleId: old.id }),
    await total({ from: '2025-02' }),
  ]).toEqual([5000, 8000, 3000, 0]);
});

test('bars are months, or years where months would not fit', () => {
  const byMonth = { '2023-12': 1, '2025-01': 2, '2025-03': 4 };
  expect(barsOf({ kind: 'month', month: '2025-03' }, byMonth, '2025-11').map(({ amount }) => amount)).toEqual([
    0, 0, 0, 2, 0, 4,
  ]);
  expect(barsOf({ kind: 'all', month: '2025-03' }, byMonth, '2025-11')).toEqual([
    { key: '2023', amount: 1 },
    { key: '2024', amount: 0 },
    { key: '2025', amount: 6 },
  ]);
});

describe('residual value', () => {
  const boughtNew = {
    purchaseDate: '2023-06-01',
    purchasePrice: 2_000_000,
    purchaseOdometer: null,
    year: 2023,
    earliestOdometer: km(25_000),
  };

  test.each([
    ['bought new, usual distance', boughtNew, 30_000, 1_445_000],
    ['bought new, far driven', boughtNew, 55_000, 1_387_200],
    ['the mileage factor stops at a half', boughtNew, 900_000, 722_500],
    [
      'bought used today',
      { ...boughtNew, year: 2015, purchaseDate: '2025-06-01', purchasePrice: 1_000_000, earliestOdometer: km(120_000) },
      120_000,
      1_000_000,
    ],
    ['never below a tenth', { ...boughtNew, purchaseDate: '1995-06-01' }, 30_000, 200_000],
    ['no price, no estimate', { ...boughtNew, purchasePrice: null }, 30_000, null],
  ])('%s', (_, vehicle, odometer, cents) => expect(residualValue(vehicle, km(odometer), '2025-06-01')).toBe(cents));

  test('an odometer left empty in the vehicle form is not the earliest reading', async () => {
    const log = await withOneCar();
    await log.store({ fill: [aFill(log.car, { odometer: km(120_000) })] });
    expect((await log.read(rowById, 'vehicle', log.car.id)).earliestOdometer).toBe(km(120_000));
  });
});

test("a period's distance runs from the last reading before it", async () => {
  const log = await withOneCar({ purchaseDate: '2024-02-28', purchasePrice: 1_000_000, year: 2024 });
  const entries = { '2025-01-20': 1000, '2025-02-10': 1500, '2025-02-25': 2100, '2025-03-02': 2500 };
  await log.store({
    fill: Object.entries(entries).map(([date, odometer]) => aFill(log.car, { date, odometer: km(odometer) })),
  });
  const figures = await log.read(trendFigures, {
    scope: { from: '2025-02', to: '2025-02' },
    period: { kind: 'month', month: '2025-02' },
    today: '2025-11-28',
  });
  expect(figures).toMatchObject({ cost: 14_000, distance: km(1100) });
  expect(figures.consumption[0].points.at(-1)).toEqual({
    key: '2025-02',
    fuelUse: { distance: km(1100), quantity: 80_000 },
  });
  expect(figures.value.points.at(-1)).toEqual({ key: '2025-02', value: 850_000 });
});

test('cost per distance leaves out costs from before the first reading', async () => {
  const log = await withOneCar({ addedOn: '2025-11-20', initialOdometer: km(1000) });
  await log.store({ series: [aSeries(log.car)], fill: [aFill(log.car, { date: '2025-11-25', odometer: km(1300) })] });
  const figures = await log.read(trendFigures, {
    scope: {},
    period: { kind: 'all', month: '2025-11' },
    today: '2025-11-28',
  });
  expect(figures).toMatchObject({ cost: 7000, leftOut: 55_000, distance: km(300) });
});
