import fc from 'fast-check';

import { catchUpSeries } from '@/db/commands/catchUpSeries';
import { saveExpense } from '@/db/commands/expenses';
import { previewWrite } from '@/db/commands/previewWrite';
import { deleteEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import { resumeSeries, saveSeries, seriesEffects, stopSeriesAt } from '@/db/commands/series';
import { undoable } from '@/db/commands/undo';
import { deleteVehicle, setArchived } from '@/db/commands/vehicles';
import { recentlyDeleted } from '@/db/reads/deletedEntries';
import { expensePage } from '@/db/reads/expenses';
import { interruptedSeries } from '@/db/reads/series';
import { costsBy, totalCost } from '@/db/reads/totals';
import { rowById } from '@/db/rows';
import { occurrenceOf } from '@/domain/costs/recurring';
import { atHour } from '@/domain/measures/calendar';

import { aPhoto } from '../support/api';
import { refusalOf, withOneCar } from '../support/oneCar';
import { anExpense, aSeries, aVehicle } from '../support/records';

/** 50 monthly from 1 June and 60 from 1 October, seen on 28 November. */
async function insured() {
  const log = await withOneCar();
  const first = anExpense(log.car, { date: '2025-06-01' });
  await log.run(saveExpense, first, { recurring: { repeat: 'monthly', endDate: null } });
  const rows = async () => (await log.read(expensePage, { limit: 99 })).reverse();
  const { seriesId } = (await rows())[0];
  const inMonth = async (month) => (await rows()).find(({ date }) => Number(date.slice(5, 7)) === month);
  const book = {
    ...log,
    rows,
    inMonth,
    seriesId,
    amounts: async () =>
      (await rows()).map(({ date, amount }) => `${Number(date.slice(5, 7))}:${amount / 100}`).join(' '),
    edit: async (month, changes, options = {}) =>
      log.run(saveExpense, { ...(await inMonth(month)), ...changes }, options),
    change: (changes) =>
      log.run((tx) =>
        undoable(tx, async () => saveSeries(tx, { ...(await rowById(tx.db, 'series', seriesId)), ...changes })),
      ),
    launchOn(day) {
      log.clock.now = atHour(day).getTime();
      return log.run(catchUpSeries);
    },
  };
  await book.edit(10, { amount: 6000 }, { changesPrice: true });
  return book;
}

const AS_ENTERED = '6:50 7:50 8:50 9:50 10:60 11:60';

test('correcting an end that was too early brings every month back, with what was set by hand', async () => {
  const log = await insured();
  await log.edit(11, { amount: 6100 });
  await log.change({ endDate: '2025-09-15' });
  expect([await log.amounts(), (await log.read(totalCost, {})).amount]).toEqual(['6:50 7:50 8:50 9:50', 20_000]);
  await log.change({ endDate: '2026-09-15' });
  expect(await log.amounts()).toBe('6:50 7:50 8:50 9:50 10:60 11:61');
});

test('a corrected price holds up to the next one, and leaves an amount that was set by hand', async () => {
  const log = await insured();
  await log.edit(8, { amount: 4500 });
  await log.edit(9, { note: 'Paid late' });
  await log.edit(6, { amount: 5200 }, { changesPrice: true });
  expect(await log.amounts()).toBe('6:52 7:52 8:45 9:52 10:60 11:60');
});

test("all months follow the series' category", async () => {
  const log = await insured();
  await log.change({ category: 'finance' });
  expect(await log.read(costsBy, 'category', {})).toEqual([{ key: 'finance', amount: 32_000 }]);
});

test("so does a month that doesn't say what its series gave it", async () => {
  const log = await withOneCar();
  const series = aSeries(log.car, { startDate: '2025-10-01' });
  await log.store({ series: [series], expense: [{ ...occurrenceOf(series, 1), amount: 5500, generated: null }] });
  await log.run(saveSeries, { ...series, category: 'tax' });
  expect(await log.read(costsBy, 'category', {})).toEqual([{ key: 'tax', amount: 10_500 }]);
});

test.each([
  [{ startDate: '2025-04-03' }, '4:50 5:50 6:50 8:45 9:50 10:60 11:60'],
  [{ startDate: '2025-09-01' }, '9:50 10:60 11:60'],
  [{ repeat: 'quarterly', startDate: '2025-05-01' }, '5:50 8:45 11:60'],
])('after %o, prices, edits and deletes stay with their months, and Undo takes it back', async (changes, amounts) => {
  const log = await insured();
  const receipt = aPhoto(log.car);
  await log.edit(8, { amount: 4500 }, { files: { added: [receipt], removedIds: [] } });
  await log.run(deleteEntry, 'expense', (await log.inMonth(7)).id);
  const undo = await log.change(changes);
  expect(await log.amounts()).toBe(amounts);
  const august = (await log.inMonth(8)) ?? (await log.read(recentlyDeleted, { limit: 9 })).find(({ files }) => files);
  expect(august.files).toBe(1);

  await log.run(undo);
  expect([await log.amounts(), (await log.inMonth(8)).files]).toEqual(['6:50 8:45 9:50 10:60 11:60', 1]);
  await log.launchOn('2026-03-01');
  expect(await log.amounts()).toBe('6:50 8:45 9:50 10:60 11:60 12:60 1:60 2:60 3:60');
});

test('a series moves to another vehicle whole, and outlives the first one', async () => {
  const log = await insured();
  const other = aVehicle();
  await log.store({ vehicle: [other] });
  await log.run(deleteEntry, 'expense', (await log.inMonth(7)).id);
  await log.change({ vehicleId: other.id });
  await log.run(deleteVehicle, log.car.id);
  await log.launchOn('2025-12-01');
  expect(await log.amounts()).toBe('6:50 8:50 9:50 10:60 11:60 12:60');
});

test('un-archiving can resume a series from today, up to the end that it had', async () => {
  const log = await insured();
  await log.change({ endDate: '2026-03-31' });
  await log.run(setArchived, log.car.id, true);
  await log.launchOn('2026-01-20');
  const ids = (await log.read(interruptedSeries, log.car.id)).map(({ id }) => id);
  await log.run(setArchived, log.car.id, false);
  await log.run(resumeSeries, ids, { withGap: true });
  await log.launchOn('2026-05-20');
  expect(await log.amounts()).toBe(`${AS_ENTERED} 2:60 3:60`);
});

test('the months that a clock a year ahead made go when it is right again', async () => {
  const log = await insured();
  await log.launchOn('2026-11-28');
  expect(await log.rows()).toHaveLength(18);
  await log.launchOn('2025-11-28');
  expect(await log.amounts()).toBe(AS_ENTERED);
});

test('a series may start in the future, but not end before it starts', async () => {
  const log = await withOneCar();
  const start = (endDate) =>
    log.run(saveExpense, anExpense(log.car, { date: '2026-01-15' }), { recurring: { repeat: 'halfYearly', endDate } });
  expect(await refusalOf(start('2026-01-14'))).toEqual({ code: 'endBeforeStart' });
  await start(null);
  expect((await log.read(totalCost, {})).amount).toBe(0);
  log.clock.now = atHour('2026-07-15').getTime();
  await log.run(catchUpSeries);
  expect((await log.read(totalCost, {})).amount).toBe(10_000);
});

test('a preview names what an edit would touch, and changes nothing', async () => {
  const log = await insured();
  const effects = await previewWrite(log.log, (tx) =>
    seriesEffects(tx, log.seriesId, () => stopSeriesAt(tx, log.seriesId, 4)),
  );
  expect([effects, await log.amounts()]).toEqual([
    { added: [], changed: [], removed: ['2025-10-01', '2025-11-01'] },
    AS_ENTERED,
  ]);
});

test('any run of edits, deletes and put-backs of a series ends as the final values typed at once would', async () => {
  const month = fc.integer({ min: 6, max: 11 });
  const step = fc.oneof(
    fc.record({ end: fc.option(month) }),
    fc.record({ start: fc.integer({ min: 3, max: 6 }) }),
    fc.record({ category: fc.constantFrom('tax', 'finance') }),
    fc.record({ vehicle: fc.nat(1) }),
    fc.record({ month, action: fc.constantFrom('price', 'byHand', 'delete', 'putBack') }),
    fc.record({ month, action: fc.constantFrom('price', 'byHand', 'delete', 'putBack') }),
  );
  const day = (number) => `2025-${String(number).padStart(2, '0')}-01`;

  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 16 }), async (steps) => {
    const log = await insured();
    const cars = [log.car, aVehicle()];
    await log.store({ vehicle: [cars[1]] });
    const final = { start: 6, end: null, category: 'insurance', vehicle: 0 };
    const [prices, byHand, deleted] = [{ 0: 5000, 10: 6000 }, {}, new Set()];

    for (const [index, { month: number, action, ...changes }] of steps.entries()) {
      const amount = 7000 + index;
      const row = action && (await log.inMonth(number));
      if (!action) {
        const { start, end, category, vehicle } = Object.assign(final, changes);
        await log.change({ startDate: day(start), endDate: end && day(end), category, vehicleId: cars[vehicle].id });
      } else if (action === 'putBack') {
        const entry = (await log.read(recentlyDeleted, { limit: 99 })).find(
          (each) => each.entry.record.date === day(number),
        );
        if (deleted.delete(number)) await log.run(putBackEntry, entry.id);
      } else if (row && action === 'delete') {
        await log.run(deleteEntry, 'expense', row.id);
        deleted.add(number);
      } else if (row) {
        await log.edit(number, { amount }, { changesPrice: action === 'price' });
        if (action === 'price') prices[number === final.start ? 0 : number] = amount;
        byHand[number] = action === 'byHand' && amount;
      }
      // A price from the first month is the series' own.
      for (const from of Object.keys(prices).filter((each) => each > 0 && each <= final.start)) {
        prices[0] = prices[from];
        delete prices[from];
      }
    }

    const priceIn = (number) => Object.entries(prices).findLast(([from]) => from <= number)[1];
    const months = [3, 4, 5, 6, 7, 8, 9, 10, 11].filter(
      (number) => number >= final.start && number <= (final.end ?? 12) && !deleted.has(number),
    );
    expect(await log.rows()).toMatchObject(
      months.map((number) => ({
        date: day(number),
        amount: byHand[number] || priceIn(number),
        category: final.category,
        vehicleId: cars[final.vehicle].id,
      })),
    );
  });
  await fc.assert(property, { seed: 13, numRuns: Number(process.env.RUNS ?? 40) });
});

test.each([[{ startDate: '2026-06-01' }], [{ repeat: 'yearly' }]])(
  'correcting %o back keeps the prices and a deleted month',
  async (slip) => {
    const log = await insured();
    await log.run(deleteEntry, 'expense', (await log.inMonth(7)).id);
    await log.change(slip);
    await log.change({ startDate: '2025-06-01', repeat: 'monthly' });
    expect(await log.amounts()).toBe('6:50 8:50 9:50 10:60 11:60');
  },
);

test('an amount that is typed with a new period is taken', async () => {
  const log = await insured();
  await log.change({ repeat: 'yearly', prices: [{ fromPeriod: 0, amount: 60_000 }] });
  expect(await log.amounts()).toBe('6:600');
});

test('undoing an earlier start loses no month to come', async () => {
  const log = await insured();
  await log.run(await log.change({ startDate: '2024-06-01' }));
  await log.launchOn('2026-07-01');
  expect(await log.rows()).toHaveLength(14);
});

test("a month that was paid abroad keeps its amount when the series' price changes", async () => {
  const log = await insured();
  await log.edit(7, { foreign: { currency: 'CHF', amount: 4000, rate: 1.25 } });
  await log.edit(6, { amount: 5200 }, { changesPrice: true });
  expect(await log.amounts()).toBe('6:52 7:50 8:52 9:52 10:60 11:60');
});
