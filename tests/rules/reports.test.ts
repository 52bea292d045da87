import fc from 'fast-check';

import { shareAmong } from '@/domain/costs/amounts';
import { periodRange } from '@/domain/costs/period';
import { plusMonths } from '@/domain/measures/calendar';
import { percentUp, valueAxisOf } from '@/features/statistics/chartAxes';
import { monthlyReport } from '@/features/statistics/monthlyReport';
import { trendFigures } from '@/features/statistics/trendFigures';

import { withOneCar } from '../support/oneCar';
import { aFill, anExpense, km, litres } from '../support/records';

const today = '2027-10-20';

test('the monthly report compares with the month before and the same month last year', async () => {
  const log = await withOneCar({ today });
  const paid = (date, category, amount) => anExpense(log.car, { date, category, amount });
  await log.store({
    expense: [
      paid('2026-10-05', 'tax', 30_000),
      paid('2027-09-05', 'repair', 40_000),
      paid('2027-09-06', 'toll', 100),
      paid('2027-10-01', 'parking', 9000),
      paid('2027-10-02', 'insurance', -2000),
    ],
    fill: [
      aFill(log.car, { date: '2027-09-30', odometer: km(1000) }),
      aFill(log.car, { date: '2027-10-01', odometer: km(1500) }),
    ],
  });
  const report = await log.read(monthlyReport, { scope: {}, month: '2027-10', withDriving: true });
  expect(report).toMatchObject({
    total: 14_000,
    comparisons: [
      { month: '2027-09', change: -33_100, moved: [{ change: -40_000 }, { change: 9000 }, { change: -2000 }] },
      {
        month: '2026-10',
        change: -16_000,
        moved: [{ category: 'tax' }, { category: 'parking' }, { category: 'fuel' }],
      },
    ],
    largest: [{ amount: 9000 }, { amount: 7000 }, { amount: -2000 }],
    driving: { distance: km(500), fuels: [{ fuelUse: { distance: km(500), quantity: litres(40) } }] },
  });
});

describe('trends', () => {
  async function threeYears(fields = {}) {
    const log = await withOneCar({ today, purchaseDate: '2024-10-10', purchasePrice: 2_000_000 });
    const fill = Array.from({ length: 37 }, (_, months) =>
      aFill(log.car, {
        date: plusMonths('2024-10-10', months),
        odometer: km(500 * (months + 1)),
        total: months === 5 ? null : 7000,
        ...fields,
      }),
    );
    await log.store({ fill });
    return (period) => log.read(trendFigures, { scope: periodRange(period), period, today });
  }

  test('have a point for each month of a long period, and no price where none is known', async () => {
    const { consumption, prices, value } = await (await threeYears())({ kind: 'all' });
    expect(consumption[0].points.filter(({ fuelUse }) => fuelUse)).toHaveLength(36);
    expect(value.points.filter((point) => point.value)).toHaveLength(37);
    expect(prices[0].points.slice(4, 6).map(({ bought }) => bought?.cost)).toEqual([7000, undefined]);
  });

  test("keep to the days of a period of the user's own", async () => {
    const figures = await (await threeYears())({ kind: 'custom', from: '2026-01-11', to: '2026-03-10' });
    expect(figures).toMatchObject({ total: 14_000, distance: km(1000) });
    expect(figures.consumption[0].points.map(({ fuelUse }) => fuelUse?.distance)).toEqual([
      undefined,
      km(500),
      km(500),
    ]);
    expect(figures.prices[0].points.map(({ bought }) => bought?.cost)).toEqual([undefined, 7000, 7000]);
  });

  test('give the estimate of a fuel that has no full tank', async () => {
    const { consumption, estimates } = await (await threeYears({ fullTank: false }))({ kind: 'all' });
    expect(consumption).toEqual([]);
    expect(estimates.listed).toMatchObject([
      { summary: { isEstimate: true, average: { distance: km(18_000), quantity: litres(1440) } } },
    ]);
  });
});

test('a refund has no share, and takes none from the others', () => {
  const shares = (...amounts) =>
    amounts.map((amount) =>
      shareAmong(
        amounts.map((each) => ({ amount: each })),
        amount,
      ),
    );
  expect([shares(75, 25, -100), shares(-5), shares(0)]).toEqual([[0.75, 0.25, 0], [0], [0]]);
});

describe("a chart's axis", () => {
  test('holds every value between a few ticks that read differently', () => {
    const values = fc.array(
      fc.integer({ min: -1e9, max: 1e9 }).map((cents) => cents / 100),
      { maxLength: 5 },
    );
    const property = fc.property(values, fc.boolean(), (charted, fromZero) => {
      const axis = valueAxisOf(charted, fromZero);
      const labels = new Set(axis.ticks.map((tick) => tick.toFixed(axis.decimals)));
      expect(labels.size).toBe(axis.ticks.length);
      expect(labels.size).toBeLessThanOrEqual(6);
      for (const value of fromZero ? [0, ...charted] : charted)
        expect(Math.abs(percentUp(axis, value) - 50)).toBeLessThan(50.001);
    });
    fc.assert(property, { seed: 17, numRuns: 500 });
  });

  test('keeps a rise of 8% small', () => {
    const axis = valueAxisOf([6.2, 6.7], false);
    expect(percentUp(axis, 6.7) - percentUp(axis, 6.2)).toBeLessThan(20);
  });
});
