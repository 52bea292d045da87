import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { saveReport } from '@/db/commands/conditionReports';
import { deleteEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import { relabelDistances } from '@/db/commands/relabelEntries';
import { deleteLedgerLine, markPaid, markUnpaid, savePayment, savePayout } from '@/db/commands/rentalPayments';
import { cancelContract, deleteContract } from '@/db/commands/rentals';
import { saveCharge, setKeepsDeposit, settleContract } from '@/db/commands/rentalSettlement';
import { incomeEntries, incomeOverview, profitWithDays, rentalProfit } from '@/db/reads/rentalIncome';
import { unfinishedRentals } from '@/db/reads/rentalLists';
import { atHour } from '@/domain/measures/calendar';
import { toMetres } from '@/domain/measures/units';
import { chargeLines } from '@/domain/rentals/charges';
import { isSettled } from '@/domain/rentals/contracts';
import { receiptsOf, settlementOf, sumOfAmounts, sumOfOpen } from '@/domain/rentals/ledger';
import { fromDistanceRate, priceOfDistance, toDistanceRate } from '@/domain/rentals/rates';

import { openTestLog } from '../support/logbook';
import { refusalOf } from '../support/oneCar';
import { aContract, anExpense, aVehicle, km } from '../support/records';
import { aCharge, anInstalment, aPayment, aPayout, RATES } from '../support/rentalRecords';
import { aDent, NO_FILES, rentedOut } from '../support/rentedOut';

const THREE_WEEKS = { schedule: 'weekly', end: '2025-06-22T10:00', price: 30_000 };

const settlement = async (log) => {
  const rental = await log.rental();
  return settlementOf(rental, chargeLines(rental));
};

/** Price 400, 300 paid, deposit 500; back a day late with 250 extra km, half a tank and a dent at 150. */
async function returnedWithCharges() {
  const log = await rentedOut({ ...RATES, price: 40_000, allowance: km(800) });
  await log.pay(30_000, { date: '2025-05-30' });
  await log.report('checkout', 1000, { signed: true });
  await log.report('return', 2050, { signed: true, date: '2025-06-06', fuelLevel: 50, zones: [aDent()] });
  await log.run(saveCharge, { ...chargeLines(await log.rental())[3], amount: 15_000 });
  return log;
}

test('settling up: 717.50 in all, 417.50 kept and 82.50 given back', async () => {
  const log = await returnedWithCharges();
  expect(chargeLines(await log.rental()).map(({ amount }) => amount)).toEqual([6250, 4500, 6000, 15_000]);
  expect(await log.totals()).toEqual({ paid: 30_000, late: 10_000, due: 0 });
  const undo = await log.run(settleContract, log.contract.id);
  expect(await settlement(log)).toEqual({ total: 71_750, paid: 30_000, kept: 41_750, givenBack: 8250, owed: 0 });
  expect(await log.totals()).toEqual({ paid: 71_750, late: 0, due: 0 });
  expect(await log.read(incomeEntries, {})).toMatchObject([
    { date: '2025-06-10', amount: 41_750 },
    { date: '2025-05-30', amount: 30_000 },
  ]);
  await log.run(undo);
  expect(await log.totals()).toEqual({ paid: 30_000, late: 10_000, due: 0 });
});

test('a deposit that is given back whole leaves the rest to pay', async () => {
  const log = await returnedWithCharges();
  await log.run(setKeepsDeposit, log.contract.id, false);
  await log.run(settleContract, log.contract.id);
  expect(await settlement(log)).toMatchObject({ kept: 0, givenBack: 50_000, owed: 41_750 });
  expect(await log.totals()).toEqual({ paid: 30_000, late: 10_000, due: 31_750 });
});

test('a price that is edited after the return was signed becomes one charge of its own', async () => {
  const log = await returnedWithCharges();
  for (const price of [54_000, 45_000]) await log.edit({ price });
  const rental = await log.rental();
  expect(rental.contract.price).toBe(40_000);
  expect(chargeLines(rental).slice(4)).toMatchObject([{ type: 'priceChange', amount: 5000 }]);
});

test("a rate for each mile stays exact, and follows a correction of the vehicle's unit", async () => {
  expect(priceOfDistance(toDistanceRate(0.125, 'mi'), toMetres(2000, 'mi'))).toBe(25_000);
  const log = await returnedWithCharges();
  await log.run(relabelDistances, log.car.id, 'km', 'mi');
  expect(fromDistanceRate((await log.rental()).contract.distanceRate, 'mi')).toBe(0.25);
  expect((await settlement(log)).total).toBe(71_750);
});

test('income is paid, due or late; drafts, cancelled contracts and deposits are none of these', async () => {
  const log = await rentedOut(THREE_WEEKS);
  await log.enter('2025-01-01T10:00', '2025-01-02T10:00');
  await log.pay(12_000);
  expect((await log.dues()).map(({ open }) => open)).toEqual([0, 8000, 10_000]);
  expect(await log.totals()).toEqual({ paid: 12_000, late: 8000, due: 10_000 });
  expect(await refusalOf(log.pay(100, { date: '2025-06-11' }))).toEqual({ code: 'futureDate' });
  await log.run(cancelContract, log.contract.id);
  expect(await log.totals()).toEqual({ paid: 12_000, late: 0, due: 0 });
});

test('Mark paid twice marks one, and can be undone', async () => {
  const log = await rentedOut(THREE_WEEKS);
  const [{ id }] = await log.dues();
  const undo = await log.run(markPaid, log.contract.id, id);
  await log.run(markPaid, log.contract.id, id);
  expect((await log.totals()).paid).toBe(10_000);
  await log.run(undo);
  expect((await log.totals()).paid).toBe(0);
});

test('an instalment that release 1 marked paid is income on that day, and settles only itself', async () => {
  const log = await rentedOut(THREE_WEEKS);
  const second = (await log.rental()).instalments[1];
  await log.store({ instalment: [{ ...second, paidAt: atHour('2025-05-31', 23).getTime() }] });
  await log.edit({ renterName: 'Corrected' });
  expect((await log.dues()).map(({ state }) => state)).toEqual(['late', 'paid', 'due']);
  expect(await log.read(incomeEntries, {})).toMatchObject([{ date: '2025-05-31', amount: 10_000 }]);
  await log.run(markUnpaid, second.id);
  expect((await log.totals()).paid).toBe(0);
});

test('profit is income less costs for each rented car, with each day rented counted once', async () => {
  const log = await returnedWithCharges();
  await log.run(settleContract, log.contract.id);
  const [sold, own] = [aVehicle({ name: 'Sold', archived: true }), aVehicle({ name: 'Private' })];
  await log.store({
    vehicle: [sold, own],
    contract: [aContract(log.car, { state: 'cancelled', end: '2025-06-09T10:00' })],
    expense: [log.car, sold, own].map((car) => anExpense(car, { date: '2025-06-02', amount: 5000 })),
    payout: [
      aPayout(sold, { date: '2025-06-03', tripStart: '2025-05-30', tripEnd: '2025-06-03' }),
      aPayout(sold, { date: '2025-06-04', gross: -2500, fees: 0, tripStart: '2025-06-02', tripEnd: '2025-06-02' }),
    ],
  });
  const profitIn = (month) => log.read(profitWithDays, { from: month, to: month, today: '2025-06-10' });
  expect(await profitIn('2025-06')).toMatchObject({
    cars: [
      { name: 'Clio', income: 41_750, costs: 5000, profit: 36_750, days: 5 },
      { name: 'Sold', income: 20_000, costs: 5000, profit: 15_000, days: 2 },
    ],
    total: { income: 61_750, costs: 10_000, profit: 51_750, days: 7 },
  });
  expect((await profitIn('2025-06-01')).total).toEqual({ income: 0, costs: 0, profit: 0, days: 2 });
  expect((await profitIn('2025-05')).total).toEqual({ income: 30_000, costs: 0, profit: 30_000, days: 2 });
});

test("the fleet's sums in SQL agree with each contract's own account", async () => {
  const log = await rentedOut();
  await log.run(cancelContract, log.contract.id);
  const amounts = fc.array(fc.integer({ min: -15_000, max: 30_000 }).filter(Boolean), { maxLength: 3 });
  const terms = fc.record({
    state: fc.constantFrom('active', 'completed', 'completed', 'cancelled'),
    settledOn: fc.constantFrom(null, '2025-06-06', '2025-06-06'),
    keepsDeposit: fc.boolean(),
    deposit: fc.nat(30_000),
  });
  const property = fc.asyncProperty(terms, amounts, amounts, fc.boolean(), async (fields, paid, charged, marked) => {
    const car = aVehicle();
    const contract = aContract(car, fields);
    await log.store({
      vehicle: [car],
      contract: [contract],
      instalment: [null, marked ? 1e12 : null].map((paidAt) => anInstalment(contract, { amount: 10_000, paidAt })),
      payment: paid.map((amount) => aPayment(contract, { amount })),
      charge: charged.map((amount) => aCharge(contract, { amount })),
    });
    const rental = await log.rental(contract);
    const income = sumOfAmounts(receiptsOf(rental));
    const { total } = settlementOf(rental, isSettled(rental.contract) ? rental.charges : []);
    const listed = await log.read(unfinishedRentals, { today: '2025-06-10', vehicleId: car.id });
    expect((await log.read(rentalProfit, { vehicleId: car.id })).total.income).toBe(income);
    expect(sumOfOpen(listed[0]?.unpaid ?? [])).toBe(fields.state === 'cancelled' ? 0 : Math.max(0, total - income));
  });
  await fc.assert(property, { seed: 18, numRuns: 80 });
});

test('any run of edits, deletes and put-backs ends as the final values typed at once would', async () => {
  const slot = fc.constantFrom('payment', 'charge', 'payout');
  const step = fc.oneof(
    fc.record({ action: fc.constant('save'), kind: slot, amount: fc.integer({ min: 1, max: 60_000 }) }),
    fc.record({ action: fc.constantFrom('delete', 'putBack'), kind: slot }),
    fc.record({
      action: fc.constant('report'),
      odometer: fc.integer({ min: 1000, max: 3000 }),
      fuelLevel: fc.nat(100),
    }),
    fc.record({ action: fc.constant('deleteContractAndPutBack') }),
  );
  async function settledRental(values) {
    const log = await rentedOut({ ...RATES, allowance: km(800) });
    await log.report('checkout', 1000);
    const back = await log.report('return', values.odometer, { fuelLevel: values.fuelLevel });
    const records = { payment: aPayment(log.contract), charge: aCharge(log.contract), payout: aPayout(log.car) };
    const commands = { payment: savePayment, charge: saveCharge, payout: savePayout };
    const save = (kind, amount) => log.run(commands[kind], { ...records[kind], amount, gross: amount });
    for (const [kind, amount] of Object.entries(values.amounts))
      if (!values.deleted.has(kind)) await save(kind, amount);
    await log.run(settleContract, log.contract.id);
    const outcome = async () => [await settlement(log), await log.totals(), (await log.dues()).map(({ open }) => open)];
    return { ...log, back, records, save, outcome };
  }

  const property = fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 10 }), async (steps) => {
    const values = {
      odometer: 2000,
      fuelLevel: 50,
      amounts: { payment: 100, charge: 200, payout: 300 },
      deleted: new Set(),
    };
    const log = await settledRental(values);
    for (const { action, kind, amount, odometer, fuelLevel } of steps) {
      const record = log.records[kind];
      if (action === 'save' && !values.deleted.has(kind)) {
        await log.save(kind, amount);
        values.amounts[kind] = amount;
      } else if (action === 'delete') {
        await (kind === 'payout' ? log.run(deleteEntry, kind, record.id) : log.run(deleteLedgerLine, kind, record));
        values.deleted.add(kind);
      } else if (action === 'putBack') {
        await log.run(putBackEntry, record.id);
        values.deleted.delete(kind);
      } else if (action === 'report') {
        await log.run(saveReport, { ...log.back, odometer: km(odometer), fuelLevel }, NO_FILES);
        Object.assign(values, { odometer, fuelLevel });
      } else if (action === 'deleteContractAndPutBack') await log.run(await log.run(deleteContract, log.contract.id));
    }
    expect(await log.outcome()).toEqual(await (await settledRental(values)).outcome());
  });
  await fc.assert(property, { seed: 18, numRuns: 10 });
}, 60_000);

test("release 1's database gives the same income", async () => {
  const { log } = await openTestLog({ file: readFileSync(join(__dirname, '../fixtures/release-1/log.sqlite')) });
  const { totals } = await log.read((db) => incomeOverview(db, { today: '2025-06-01', withArchived: false }));
  expect(totals).toEqual({ paid: 9000, late: 0, due: 0 });
});
