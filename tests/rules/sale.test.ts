import fc from 'fast-check';

import { correctPurchase, saleEffects, sellVehicle, takeBackSale } from '@/db/commands/sale';
import { undoable } from '@/db/commands/undo';
import { saveVehicle, setArchived } from '@/db/commands/vehicles';
import { scheduledSeries } from '@/db/reads/comingPayments';
import { ownershipCosts } from '@/db/reads/ownership';
import { openReminders } from '@/db/reads/reminders';
import { seriesOf } from '@/db/reads/series';
import { costsByMonth } from '@/db/reads/totals';
import { rowById } from '@/db/rows';
import { plusDays } from '@/domain/measures/calendar';
import { costPerDistance } from '@/domain/measures/units';
import { projectedValues } from '@/domain/vehicles/residualValue';

import { refusalOf, withOneCar } from '../support/oneCar';
import { FINANCED_PURCHASE, threeYearsOfCosts } from '../support/planningRecords';
import { aContract, aFill, aJob, anExpense, aReminder, aSeries, aVehicle, km } from '../support/records';

const today = '2027-05-20';
const SALE = { date: '2027-03-01', price: 1_100_000, odometer: km(100_000) };

async function financedCar(fields = {}) {
  const log = await withOneCar({ today, ...FINANCED_PURCHASE, ...fields });
  await log.store(threeYearsOfCosts(log.car));
  const vehicleId = log.car.id;
  return {
    ...log,
    sell: (sale, opened) => log.run(sellVehicle, vehicleId, { ...SALE, ...sale }, opened),
    ownership: async () => (await log.read(ownershipCosts, { vehicleId, today }))[0],
    state: async () => ({
      vehicle: await log.read(rowById, 'vehicle', vehicleId),
      series: await log.read(seriesOf, vehicleId),
      months: await log.read(costsByMonth, { vehicleId }),
    }),
  };
}

const partsOf = ({ parts }) => Object.fromEntries(parts.map(({ key, amount }) => [key, amount / 100]));

describe('the cost of ownership', () => {
  test('bought for 18,000 with 10,000 borrowed and sold for 11,000 is 16,800: 466.67 a month and 0.28 a km', async () => {
    const log = await financedCar();
    await log.store({ expense: [anExpense(log.car, { date: '2024-02-29', category: 'other' })] });
    await log.sell();
    const cost = await log.ownership();
    expect(partsOf(cost)).toEqual({ loss: 7000, fuel: 5400, insurance: 1920, maintenance: 1680, finance: 800 });
    expect([cost.total, Math.round(cost.monthly), costPerDistance(cost.total, cost.distance, 'km')]).toEqual([
      1_680_000, 46_667, 0.28,
    ]);
  });

  test('of a kept car takes its estimated value, and no finance until the loan is paid back', async () => {
    const cost = await (await financedCar({ purchaseDate: '2025-05-20', purchasePrice: 2_000_000 })).ownership();
    expect(partsOf(cost)).toEqual({ loss: 20_000 - 14_450, insurance: 1280, finance: 0 });
    expect(cost.monthly).toBe(cost.total / 24);
  });

  test('of a lease has no loss in value, and its payments in full', async () => {
    const log = await financedCar({ purchaseDate: null, purchasePrice: null });
    await log.sell({ price: 0 });
    expect(await log.ownership()).toMatchObject({ loss: null, from: '2024-03-01', total: 1_980_000 });
  });

  test('of a car bought today has no figure a month or a km', async () => {
    const log = await withOneCar({ today, ...FINANCED_PURCHASE, purchaseDate: today });
    expect(await log.read(ownershipCosts, { today })).toMatchObject([{ total: 0, monthly: null, distance: 0 }]);
  });

  test('of a used car whose log begins years after its purchase has no distance, and says so of its costs', async () => {
    const log = await financedCar({ year: 2015, purchaseDate: '2020-01-01', purchaseOdometer: null });
    expect(await log.ownership()).toMatchObject({ distance: 0, loggedFrom: '2024-03-01' });
  });

  test('the value is projected at the pace since the purchase', () => {
    const car = { purchaseDate: '2026-05-20', purchasePrice: 2_000_000, purchaseOdometer: 0, year: 2026 };
    const after = (odometer, years) => projectedValues(car, km(odometer), today).values[12 * years].value / 100;
    expect([after(15_000, 1), after(27_500, 1), after(15_000, 3)]).toEqual([14_450, 13_872, expect.closeTo(10_440, 0)]);
  });
});

describe('a sale', () => {
  test('ends the series and the reminders, and frees a place that taking it back needs', async () => {
    const log = await financedCar();
    await log.store({ vehicle: [aVehicle()], reminder: [aReminder(log.car, { date: today, intervalDays: 5 })] });
    await log.sell();
    expect([await log.read(openReminders, { today }), await log.read(scheduledSeries, { withArchived: true })]).toEqual(
      [[], []],
    );

    await log.run(saveVehicle, aVehicle(), { currency: 'EUR' });
    expect(await refusalOf(log.run(takeBackSale, log.car.id))).toEqual({ code: 'premium', need: 'vehicles' });
    expect(await refusalOf(log.sell({ date: '2027-04-10' }))).toBe('saved');
  });

  test('says which recurring expenses it removes, and which entries come after it', async () => {
    const log = await financedCar();
    await log.store({
      fill: [SALE.date, '2027-03-09'].map((date) => aFill(log.car, { date, odometer: km(100_000) })),
      job: [aJob(log.car, { date: '2027-04-02', odometer: null })],
    });
    const effectsOf = (sale) => log.run((tx) => saleEffects(tx, log.car.id, () => sellVehicle(tx, log.car.id, sale)));
    const { removed, later } = await effectsOf(SALE);
    expect(removed.map(({ date }) => date)).toEqual(['2027-03-02', '2027-04-01', '2027-05-01']);
    expect(later).toEqual({ fills: ['2027-03-09'], jobs: ['2027-04-02'] });
    expect((await effectsOf({ ...SALE, price: 1 })).later).toEqual({ fills: [], jobs: [] });
  });

  test.each([
    [{ date: '2027-05-21' }, 'futureDate'],
    [{ date: '2024-02-29' }, 'endBeforeStart'],
    [{ odometer: km(40_500) }, 'odometerLow'],
    [{ date: '2024-03-02', odometer: km(40_500) }, 'odometerLow'],
    [{ date: '2024-03-01' }, 'odometerHigh'],
  ])('with %j is refused, and changes nothing', async (sale, code) => {
    const log = await financedCar();
    const before = await log.state();
    expect(await refusalOf(log.sell(sale))).toMatchObject({ code });
    expect(await log.state()).toEqual(before);
  });

  test('leaves the purchase open to correction, up to the day of the sale', async () => {
    const log = await financedCar();
    await log.sell();
    await log.run(correctPurchase, log.car.id, { purchasePrice: 1_900_000 });
    expect(partsOf(await log.ownership()).loss).toBe(8000);
    const boughtLater = log.run(async (tx) => {
      await correctPurchase(tx, log.car.id, { purchaseDate: '2027-03-02' });
      await sellVehicle(tx, log.car.id, SALE, SALE);
    });
    expect(await refusalOf(boughtLater)).toEqual({ code: 'endBeforeStart' });
  });

  test('is refused while a contract is active', async () => {
    const log = await financedCar();
    await log.store({ contract: [aContract(log.car)] });
    expect(await refusalOf(log.sell())).toEqual({ code: 'activeContract' });
  });

  test('can be recorded for an archived vehicle, and undone', async () => {
    const log = await financedCar();
    await log.run(setArchived, log.car.id, true);
    const archived = await log.state();
    const undo = await log.run((tx) => undoable(tx, () => sellVehicle(tx, log.car.id, SALE)));
    expect((await log.ownership()).total).toBe(1_680_000);
    await log.run(undo);
    expect(await log.state()).toEqual(archived);
  });

  test('keeps what another device corrected while its form was open', async () => {
    const log = await financedCar();
    await log.sell({ date: '2027-04-10' });
    await log.sell({ price: 5 }, SALE);
    expect((await log.ownership()).sale).toEqual({ ...SALE, date: '2027-04-10', price: 5 });
  });

  test('no longer holds once an older app has un-archived the vehicle', async () => {
    const log = await financedCar({ sale: SALE });
    expect((await log.ownership()).sale).toBeNull();
    await log.run(setArchived, log.car.id, true);
    expect((await log.ownership()).sale).toBeNull();
  });

  test('after any corrections equals one typed at once, and taken back leaves no trace', async () => {
    const log = await financedCar();
    await log.store({ series: [aSeries(log.car, { startDate: '2027-02-10', endDate: '2027-04-15' })] });
    const unsold = await log.state();
    const sale = fc.record({ date: fc.nat(200).map((days) => plusDays(today, -days)), price: fc.nat(3) });
    const property = fc.asyncProperty(fc.array(sale, { minLength: 2, maxLength: 4 }), async (sales) => {
      const outcomes = [];
      for (const steps of [sales, sales.slice(-1)]) {
        for (const step of steps) await log.sell(step);
        outcomes.push(await log.state());
        await log.run(takeBackSale, log.car.id);
        expect(await log.state()).toEqual(unsold);
      }
      expect(outcomes[0]).toEqual(outcomes[1]);
    });
    await fc.assert(property, { seed: 17, numRuns: 20 });
  });
});
