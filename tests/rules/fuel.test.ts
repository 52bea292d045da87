import fc from 'fast-check';

import { answerMissedFill, saveFill } from '@/db/commands/fills';
import { fillPage } from '@/db/reads/fills';
import { fuelOverview } from '@/db/reads/fuelOverview';
import { fuelSummaries } from '@/db/reads/fuelSummaries';
import { totalCost } from '@/db/reads/totals';
import { fuelUseByMonth } from '@/db/reads/trends';
import { estimatedFuelUse } from '@/domain/fuel/estimate';
import { startsFull } from '@/domain/fuel/fillHabits';
import { inChainOrder, tankOf } from '@/domain/fuel/tanks';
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
  [
    'a fill-up without an odometer counts as partial',
    [F(10_000), F(0, 20, { odometer: null }), F(10_800, 44)],
    [null, null, 8],
    8,
  ],
  [
    'also when all three are of one day',
    [F(10_000), F(0, 20, { odometer: null }), F(10_800, 44)].map((fill) => ({ ...fill, date: '2025-01-01' })),
    [null, null, 8],
    8,
  ],
  [
    'a partial fill-up that was logged as full only moves fuel',
    [0, 50, 50, 25, 75, 50].map((volume, index) => F(500 * index, volume || 50)),
    [null, 10, 10, 5, 15, 10],
    10,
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

describe('a driver who never fills up', () => {
  const NEVER_FULL = [P(10_000, 12), P(10_200, 11), P(10_390, 13), P(10_600, 20)];

  test('gets an estimate from four readings over 500 km, and rows without a figure', async () => {
    const log = await logged(NEVER_FULL);
    expect([await log.figures(), await log.averages()]).toEqual([[null, null, null, null], [6]]);
    expect(await log.read(fuelSummaries, log.car.id)).toMatchObject([{ isEstimate: true }]);
  });

  test.each([[[P(10_000, 12), P(10_390, 13), P(10_600, 20)]], [[...NEVER_FULL.slice(0, 3), P(10_499, 20)]]])(
    'gets none from less',
    async (entries) => expect(await (await logged(entries)).averages()).toEqual([null]),
  );

  test('has a stretch with a missed fill-up left out', async () => {
    const log = await logged([...NEVER_FULL, { ...P(11_500, 6), missedBefore: true }, P(11_600, 9)]);
    expect(await log.averages()).toEqual([6]);
  });

  test('gets the same estimate from the ends of the chain as from all of it', async () => {
    const entry = fc.record({ days: fc.nat(2), volume: fc.integer({ min: 5, max: 30 }), hasOdometer: fc.boolean() });
    const property = fc.asyncProperty(fc.array(entry, { minLength: 8, maxLength: 25 }), async (entries) => {
      const log = await withOneCar();
      let date = '2025-01-01';
      const fills = entries.map(({ days, volume, hasOdometer }, index) =>
        aFill(log.car, {
          ...P(200 * index, volume),
          date: (date = plusDays(date, days)),
          ...(!hasOdometer && { odometer: null }),
        }),
      );
      await log.store({ fill: fills });
      expect((await log.read(fuelSummaries, log.car.id))[0].average).toEqual(estimatedFuelUse(inChainOrder(fills)));
    });
    await fc.assert(property, { seed: 15, numRuns: 30 });
  });
});

test('"Full tank" starts off after three partial fill-ups in a row, and on again after three full ones', () => {
  const after = (oldestFirst) => startsFull([...oldestFirst].reverse().map((letter) => ({ fullTank: letter === 'F' })));
  expect(['', 'FPP', 'FPPP', 'PPPFF', 'PPPFFF', 'PPFPP'].map(after)).toEqual([true, true, false, false, true, true]);
});

test('three tanks in a row over 15% above the median are pointed out, and two are not', async () => {
  const high = async (...volumes) => {
    const log = await logged([40, 40, 40, 40, 40, ...volumes].map((volume, index) => F(500 * index, volume)));
    return (await log.read(fuelOverview, log.car.id)).fuels[0].highTankIds.length;
  };
  expect([await high(47, 47), await high(47, 45, 47), await high(47, 47, 47)]).toEqual([0, 0, 3]);
});

test("a plug-in hybrid's cost per distance adds both fuels, also when its charges have no odometer", async () => {
  const charge = (more) => F(0, 50, { fuel: 'electricity', total: 1500, ...more });
  const costOf = async (entries) => {
    const log = await logged(entries, { secondFuel: 'electricity' });
    return Math.round((await log.read(fuelOverview, log.car.id)).centsAMetre * km(100));
  };
  const [first, last] = [F(1000, 20, { total: 4000 }), F(2000, 20, { total: 4000 })];
  expect(await costOf([first, charge({ odometer: km(1000) }), charge({ odometer: km(2000) }), last])).toBe(550);
  expect(await costOf([first, charge({ odometer: null }), last])).toBe(550);
});
