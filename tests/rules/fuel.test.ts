import { answerMissedFill, saveFill } from '@/db/commands/fills';
import { fillPage } from '@/db/reads/fills';
import { fuelSummaries } from '@/db/reads/fuelSummaries';
import { totalCost } from '@/db/reads/totals';
import { fuelUseByMonth } from '@/db/reads/trends';
import { tankOf } from '@/domain/fuel/tanks';
import { roundTo } from '@/domain/input/typedNumber';
import { plusDays } from '@/domain/measures/calendar';
import { economyOf } from '@/domain/measures/units';

import { withOneCar } from '../support/oneCar';
import { aFill, aVehicle, km, litres } from '../support/records';

const F = (odometer, volume = 40, more = {}) => ({ odometer: km(odometer), quantity: litres(volume), ...more });
const P = (odometer, volume) => F(odometer, volume, { fullTank: false });
const per100 = (fuelUse) => fuelUse && roundTo(economyOf(fuelUse, 'petrol', 'per100km'), 2);

async function logged(entries, vehicle) {
  const log = await withOneCar(vehicle);
  const fills = entries.map((entry, index) => aFill(log.car, { date: plusDays('2025-01-01', index), ...entry }));
  for (const fill of fills) await log.run(saveFill, fill);
  const page = (query) => log.read(fillPage, { vehicleId: log.car.id, limit: 99, ...query });
  return {
    ...log,
    fills,
    page,
    figures: async () => (await page()).reverse().map((fill) => per100(tankOf(fill))),
    averages: async () => (await log.read(fuelSummaries, log.car.id)).map(({ average }) => per100(average)),
  };
}

test.each([
  [
    'partial fills join the next full tank',
    [F(10_000), P(10_400, 19.67), P(10_700, 12.71), F(11_371, 53.8)],
    [null, null, null, 6.29],
    6.29,
  ],
  ['the average is total fuel over total distance', [F(10_000), F(10_500, 40), F(10_550, 10)], [null, 8, 20], 9.09],
  [
    'a missed fill-up starts a new chain',
    [F(1000), F(1500), F(2500, 40, { missedBefore: true }), F(3000, 30)],
    [null, 8, null, 6],
    7,
  ],
  ['a top-up joins its tank', [F(10_000), F(10_500, 38), F(10_500, 2)], [null, null, 8], 8],
  [
    'a top-up on the same day joins its tank',
    [F(10_000), F(10_500, 38), F(10_500, 2, { date: '2025-01-02' })],
    [null, null, 8],
    8,
  ],
  ['fuel before the first full tank counts for nothing', [P(900, 10), F(1000), F(1500)], [null, null, 8], 8],
])('%s', async (_, entries, figures, average) => {
  const log = await logged(entries);
  expect(await log.figures()).toEqual(figures);
  expect(await log.averages()).toEqual([average]);
});

test('each fuel has its own chain', async () => {
  const lpg = { fuel: 'lpg' };
  const log = await logged([F(40_000), F(40_000, 30, lpg), F(40_300, 27, lpg), F(40_500, 10)], { secondFuel: 'lpg' });
  expect(await log.figures()).toEqual([null, null, 9, 2]);
  expect(await log.averages()).toEqual([2, 9]);
});

test('an edit, a delete or a late entry corrects its neighbours', async () => {
  const log = await logged([F(1000), F(1500), F(2000), F(2500)]);
  await log.run(saveFill, { ...log.fills[1], odometer: km(1400) });
  expect(await log.figures()).toEqual([null, 10, 6.67, 8]);
  await log.remove('fill', log.fills[2]);
  expect(await log.figures()).toEqual([null, 10, 3.64]);
  await log.run(saveFill, aFill(log.car, { date: '2025-01-03', ...P(2000, 48) }));
  expect(await log.figures()).toEqual([null, 10, null, 8]);
});

describe('a tank that went unusually far', () => {
  const entries = [1000, 1500, 2000, 2500, 3000, 4000].map((odometer) => F(odometer));

  test.each([
    [true, 8],
    [false, 6.67],
  ])('stays out of the average until the user says missed: %s', async (missed, average) => {
    const log = await logged(entries);
    expect(await log.averages()).toEqual([8]);
    expect((await log.read(fuelUseByMonth, {})).reduce((sum, { distance }) => sum + distance, 0)).toBe(km(2000));
    expect((await log.page({ filter: 'doubtful' })).map(({ id }) => id)).toEqual([log.fills[5].id]);
    await log.run(answerMissedFill, log.fills[5].id, missed);
    expect(await log.averages()).toEqual([average]);
    expect(await log.page({ filter: 'doubtful' })).toEqual([]);
  });

  test('is not questioned with fewer than five figures, or a second fuel', async () => {
    expect(await (await logged(entries.slice(1))).averages()).toEqual([6.4]);
    expect(await (await logged(entries, { secondFuel: 'electricity' })).averages()).toEqual([6.67]);
  });
});

test('a free or unpriced fill-up counts for consumption and makes no expense', async () => {
  const log = await logged([F(1000, 40, { total: 0 }), F(1500, 40, { total: null })]);
  expect(await log.figures()).toEqual([null, 8]);
  expect((await log.read(totalCost, {})).amount).toBe(0);
});

test('a fill-up moved to another vehicle takes its expense along', async () => {
  const log = await logged([F(1000), F(1500)]);
  const other = aVehicle();
  await log.store({ vehicle: [other] });
  await log.run(saveFill, { ...log.fills[1], vehicleId: other.id });
  expect(await log.figures()).toEqual([null]);
  expect((await log.read(totalCost, { vehicleId: other.id })).amount).toBe(7000);
});

test('search ignores case and accents, and takes every character as text', async () => {
  const log = await logged([F(1000, 40, { station: 'São João' }), F(1500, 40, { note: '50% off' }), F(2000)]);
  const found = async (search) => (await log.page({ search })).length;
  expect([await found('JOAO sao'), await found('%'), await found('_'), await found("' or 1 --")]).toEqual([1, 1, 0, 0]);
});
