import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { setYearlyBudget } from '@/db/commands/budgets';
import { catchUpSeries } from '@/db/commands/catchUpSeries';
import { budgetsOfVehicle, yearlyBudget } from '@/db/reads/budgets';
import { costForecast } from '@/db/reads/forecast';
import { openReminders } from '@/db/reads/reminders';
import { sumOfAmounts } from '@/domain/costs/amounts';
import { budgetStanding } from '@/domain/costs/budget';
import { periodRange } from '@/domain/costs/period';
import { newPiece } from '@/domain/maintenance/workPieces';
import { atHour, monthOf, plusDays } from '@/domain/measures/calendar';
import { COST_CATEGORIES, REPEAT_PERIODS } from '@/domain/records/vocabulary';
import { periodFigures } from '@/features/statistics/periodFigures';

import { withOneCar } from '../support/oneCar';
import { budgetedYear } from '../support/planningRecords';
import { aFill, aJob, anExpense, aReading, aReminder, aSeries, km } from '../support/records';

const today = '2027-10-01';

async function logWith(recordsOf, fields = {}) {
  const log = await withOneCar({ today, ...fields });
  await log.store(recordsOf(log.car));
  return { ...log, forecast: (query = {}) => log.read(costForecast, { today, ...query }) };
}

const yearOn = (log, day, vehicleId = null) => {
  const period = { kind: 'year', month: monthOf(day) };
  return log.read(periodFigures, { scope: { ...periodRange(period), vehicleId }, period, today: day });
};
const dated = (items) => items.map(({ date, amount }) => [date, amount]);

test('a budget of 4,000 with 2,900 spent expects 150 + 455 + 80, and ends 415 under', async () => {
  const log = await logWith(budgetedYear);
  const { total, forecast, budget, bars } = await yearOn(log, today);
  expect([forecast.recurring, forecast.running, forecast.planned].map(sumOfAmounts)).toEqual([15_000, 45_500, 8000]);
  expect(forecast.byMonth).toEqual({ '2027-10': 20_000, '2027-11': 28_000, '2027-12': 20_500 });
  expect([total, sumOfAmounts(bars)]).toEqual([290_000, 290_000]);
  expect(budgetStanding(total, forecast.total, budget)).toMatchObject({ year: 358_500, left: 41_500 });
});

describe('running costs', () => {
  test.each([
    [29, null],
    [30, 91_000],
    [60, 45_500],
  ])('300 in a log of %d days expects %s', async (days, amount) => {
    const first = plusDays(today, 1 - days);
    const log = await logWith(
      (car) => ({
        fill: [aFill(car, { date: first, total: 30_000 })],
        job: [aJob(car, { date: '2020-01-01', cost: 8000 })],
      }),
      { addedOn: today },
    );
    expect((await log.forecast()).running).toMatchObject([{ days, amount }]);
  });

  test('leave out what recurs, other categories and older costs, and are never negative', async () => {
    const log = await logWith((car) => ({
      series: [aSeries(car, { category: 'parking' })],
      expense: [
        anExpense(car, { date: today, category: 'fines' }),
        anExpense(car, { date: plusDays(today, -365), category: 'toll' }),
        anExpense(car, { date: today, category: 'cleaning', amount: -900 }),
      ],
    }));
    expect((await log.forecast()).running).toMatchObject([{ spent: -900, amount: 0 }]);
  });
});

test('recurring costs follow a later start, a new price and an end', async () => {
  const prices = [
    { fromPeriod: 0, amount: 1000 },
    { fromPeriod: 2, amount: 1200 },
  ];
  const log = await logWith((car) => ({
    series: [
      aSeries(car, { startDate: today, prices }),
      aSeries(car, { startDate: '2027-11-30', repeat: 'quarterly' }),
      aSeries(car, { startDate: '2027-01-20', endDate: '2027-11-19' }),
    ],
  }));
  expect(dated((await log.forecast()).recurring)).toEqual([
    ['2027-10-20', 5000],
    ['2027-11-01', 1000],
    ['2027-11-30', 5000],
    ['2027-12-01', 1200],
  ]);
});

describe('planned work', () => {
  test('falls due each time that the pace reaches it, at its last cost', async () => {
    const log = await logWith((car) => ({
      job: [
        aJob(car, { type: 'oil', date: '2026-01-01', cost: 7000 }),
        aJob(car, { type: 'oil', date: '2027-09-01', odometer: km(10_000), cost: 9000 }),
      ],
      reading: [aReading(car, { date: today, odometer: km(13_000) })],
      reminder: [aReminder(car, { odometer: km(10_000), intervalDistance: km(5000) })],
    }));
    expect(dated((await log.forecast()).planned)).toEqual([
      ['2027-10-21', 9000],
      ['2027-12-10', 9000],
    ]);
  });

  test('is expected today if overdue, listed without a cost if none is known, and not dated without a pace', async () => {
    const log = await logWith((car) => ({
      reminder: [
        aReminder(car, { type: 'inspection', date: '2024-01-01', intervalMonths: 24 }),
        aReminder(car, { odometer: 0, intervalDistance: km(5000) }),
      ],
    }));
    expect(await log.forecast()).toMatchObject({
      planned: [{ date: today, amount: null }],
      undatedReminders: 1,
      total: 0,
    });
  });

  test("counts a paper's expiry once, also beside a reminder of the same work", async () => {
    const log = await logWith(budgetedYear);
    const [own] = await log.read(openReminders, { today });
    const expiry = { title: 'Certificate', dueDate: '2027-11-25', paperId: randomUUID() };
    await log.store({ reminder: ['inspection', 'other'].map((type) => aReminder(log.car, { ...expiry, type })) });
    expect(dated((await log.forecast()).planned)).toEqual([['2027-11-20', 8000]]);
    await log.remove('reminder', own);
    expect(dated((await log.forecast()).planned)).toEqual([['2027-11-25', 8000]]);
  });

  test('takes the cost of a seasonal swap from the last swap, and not that of new tires', async () => {
    const swap = newPiece({ type: 'tires', tireSetId: randomUUID() });
    const log = await logWith((car) => ({
      job: [aJob(car, { type: 'tires', date: '2027-04-10', odometer: km(1000), cost: 3990, work: [swap] })],
      reminder: [
        aReminder(car, { type: 'tires', title: 'Tire swap', date: '2027-04-15', intervalMonths: 6 }),
        aReminder(car, { type: 'tires', date: '2022-11-01', intervalMonths: 60 }),
      ],
    }));
    expect(dated((await log.forecast()).planned)).toEqual([
      ['2027-10-15', 3990],
      ['2027-11-01', null],
    ]);
  });

  test('counts a bill at its last amount, unless a series pays it', async () => {
    const log = await logWith((car) => ({
      expense: [
        anExpense(car, { date: '2026-11-05', amount: 60_000 }),
        anExpense(car, { date: '2027-02-01', amount: -2000 }),
      ],
      reminder: [aReminder(car, { type: 'insurance', date: '2026-11-05', intervalMonths: 12 })],
    }));
    expect(dated((await log.forecast()).planned)).toEqual([['2027-11-05', 60_000]]);
    await log.store({ series: [aSeries(log.car, { startDate: '2027-11-10', repeat: 'yearly' })] });
    expect(await log.forecast()).toMatchObject({ planned: [], total: 5000 });
  });
});

test('an archived vehicle has no forecast', async () => {
  const log = await logWith(budgetedYear, { archived: true });
  expect([await log.forecast(), await log.forecast({ vehicleId: log.car.id })]).toEqual([null, null]);
});

test('on any day, the expected months add up to the whole, and the recurring part is what then gets spent', async () => {
  const day = fc.integer({ min: 0, max: 364 }).map((days) => plusDays('2027-01-01', days));
  const schedule = fc.record({
    startDate: day,
    repeat: fc.constantFrom(...REPEAT_PERIODS),
    category: fc.constantFrom(...COST_CATEGORIES),
  });
  const property = fc.asyncProperty(
    day,
    fc.array(schedule, { maxLength: 4 }),
    fc.integer({ min: 1, max: 999_999 }),
    async (now, schedules, total) => {
      const log = await withOneCar({ today: now });
      await log.store({
        series: schedules.map((each) => aSeries(log.car, each)),
        fill: [aFill(log.car, { date: now, total })],
      });
      const { total: spent, forecast } = await yearOn(log, now);
      expect(Object.values(forecast.byMonth).reduce((a, b) => a + b)).toBe(forecast.total);

      log.clock.now = atHour('2027-12-31').getTime();
      await log.run(catchUpSeries);
      expect(await yearOn(log, '2027-12-31')).toMatchObject({
        total: spent + sumOfAmounts(forecast.recurring),
        forecast: { total: 0 },
      });
    },
  );
  await fc.assert(property, { seed: 17, numRuns: 25 });
});

test("a meter's parts stay inside it, whatever their signs", () => {
  const cents = fc.integer({ min: -1e6, max: 1e6 });
  const property = fc.property(cents, cents, fc.option(fc.integer({ min: 1, max: 1e6 })), (spent, expected, budget) => {
    const { spentShare, expectedShare, budgetShare } = budgetStanding(spent, expected, budget);
    return [spentShare, expectedShare, spentShare + expectedShare, budgetShare].every(
      (share) => share >= 0 && share <= 1 + 1e-9,
    );
  });
  fc.assert(property, { seed: 17, examples: [[0, 0, null]] });
});

test('budgets for all and for one are set, changed, removed and put back apart', async () => {
  const log = await logWith((car) => ({ vehicleBudget: [{ id: randomUUID(), vehicleId: car.id, amount: 100 }] }));
  const budgets = async () => [await log.read(yearlyBudget, null), await log.read(yearlyBudget, log.car.id)];
  await log.run(setYearlyBudget, null, 400_000);
  await log.run(setYearlyBudget, log.car.id, 250_000);
  expect(await log.read(budgetsOfVehicle, log.car.id)).toHaveLength(1);
  for (const [vehicleId, left] of [
    [null, [null, 250_000]],
    [log.car.id, [400_000, null]],
  ]) {
    const undo = await log.run(setYearlyBudget, vehicleId, null);
    expect(await budgets()).toEqual(left);
    await log.run(undo);
    expect(await budgets()).toEqual([400_000, 250_000]);
  }
});
