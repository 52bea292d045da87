import fc from 'fast-check';

import { deleteContract, moveContract, reportDraft, saveContract, saveReport, setPaid } from '@/db/commands/rentals';
import { setArchived } from '@/db/commands/vehicles';
import { contractPage, incomeTotals, instalmentsOf } from '@/db/reads/rentals';
import { plusDays } from '@/domain/measures/calendar';
import { rentalDistance, unpaidInstalments } from '@/domain/rentals/contracts';

import { refusalOf, withOneCar } from '../support/oneCar';
import { aContract, aReport, aVehicle, km, premium } from '../support/records';

const NO_FILES = { added: [], removedIds: [] };

async function rentedOut(fields) {
  const log = await withOneCar({ today: '2025-06-10' });
  await log.store({ entitlement: [premium()] });
  const contract = aContract(log.car, fields);
  await log.run(saveContract, contract);
  await log.run(moveContract, contract.id, 'active');
  return {
    ...log,
    contract,
    enter: (start, end) => refusalOf(log.run(saveContract, aContract(log.car, { start, end }))),
  };
}

test('a period must run forwards and not overlap an active contract', async () => {
  const log = await rentedOut();
  expect(await log.enter('2025-06-04T10:00', '2025-06-08T10:00')).toMatchObject({
    code: 'overlap',
    other: { renterName: 'First renter' },
  });
  expect(await log.enter('2025-06-08T10:00', '2025-06-08T10:00')).toEqual({ code: 'endBeforeStart' });
  expect(await log.enter('2025-06-08T10:00', '2036-06-08T10:00')).toEqual({ code: 'contractTooLong' });
  expect(await log.enter('2025-06-05T10:00', '2025-06-08T10:00')).toBe('saved');
});

test('a draft is checked again when it is confirmed, and a clash that arrives by sync is marked', async () => {
  const log = await rentedOut();
  const [draft, synced] = [aContract(log.car, { state: 'draft' }), aContract(log.car)];
  await log.store({ contract: [draft, synced] });
  expect(await refusalOf(log.run(moveContract, draft.id, 'active'))).toMatchObject({ code: 'overlap' });
  expect(
    (await log.read(contractPage, { state: null, search: '', limit: 9 })).filter(({ clashes }) => clashes),
  ).toHaveLength(2);
});

test('instalments add up to the price, with the odd cents on the last', () => {
  const car = aVehicle();
  const plan = (fields) =>
    unpaidInstalments(aContract(car, fields), []).map(({ dueDate, amount }) => [dueDate, amount]);
  expect(plan({ schedule: 'weekly', end: '2025-06-22T10:00', price: 10_000 })).toEqual([
    ['2025-06-01', 3333],
    ['2025-06-08', 3333],
    ['2025-06-15', 3334],
  ]);
  expect(plan({ schedule: 'monthly', start: '2025-01-31T10:00', end: '2025-04-01T10:00' }).map(([day]) => day)).toEqual(
    ['2025-01-31', '2025-02-28', '2025-03-31'],
  );

  const property = fc.property(
    fc.integer({ min: 1, max: 9_999_999 }),
    fc.integer({ min: 1, max: 400 }),
    fc.constantFrom('single', 'weekly', 'monthly'),
    (price, days, schedule) => {
      expect(
        plan({ price, schedule, end: `${plusDays('2025-06-01', days)}T10:00` }).reduce(
          (sum, [, amount]) => sum + amount,
          0,
        ),
      ).toBe(price);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 100 });
});

test('income is paid, due or late; drafts, cancelled contracts and deposits are none of these', async () => {
  const log = await rentedOut({ schedule: 'weekly', end: '2025-06-22T10:00', price: 30_000 });
  const totals = () => log.read(incomeTotals, { today: '2025-06-10', withArchived: false });
  await log.enter('2025-01-01T10:00', '2025-01-02T10:00');
  await log.run(setPaid, (await log.read(instalmentsOf, log.contract.id))[0].id, true);
  expect(await totals()).toEqual({ paid: 10_000, late: 10_000, due: 10_000 });
  await log.run(moveContract, log.contract.id, 'cancelled');
  expect(await totals()).toEqual({ paid: 10_000, late: 0, due: 0 });
});

test('changing a contract keeps what was paid', async () => {
  const log = await rentedOut();
  const payments = async () =>
    (await log.read(instalmentsOf, log.contract.id)).map(({ amount, paidAt }) => [amount, paidAt !== null]);
  await log.run(setPaid, (await log.read(instalmentsOf, log.contract.id))[0].id, true);
  await log.run(saveContract, { ...log.contract, end: '2025-06-07T10:00', price: 26_000 });
  expect(await payments()).toEqual([
    [20_000, true],
    [6000, false],
  ]);
  expect(await refusalOf(log.run(saveContract, { ...log.contract, price: 100 }))).toEqual({ code: 'belowPaid' });
});

test('completing needs a return report, and a signed report is final', async () => {
  const log = await rentedOut();
  const checkout = aReport(log.contract, { odometer: km(1000), signatureId: log.car.id });
  await log.run(saveReport, checkout, NO_FILES);
  expect(await refusalOf(log.run(saveReport, { ...checkout, fuelLevel: 5 }, NO_FILES))).toEqual({
    code: 'reportSigned',
  });
  expect(await refusalOf(log.run(moveContract, log.contract.id, 'completed'))).toEqual({ code: 'returnReportMissing' });

  const back = (odometer) =>
    refusalOf(
      log.run(saveReport, aReport(log.contract, { phase: 'return', odometer: km(odometer) }), NO_FILES, {
        earlierThatDay: true,
      }),
    );
  expect(await back(999)).toMatchObject({ code: 'odometerLow' });
  expect(await back(1500)).toBe('saved');
  expect(await refusalOf(log.run(moveContract, log.contract.id, 'completed'))).toBe('saved');
});

test('extra distance is never negative, and an empty allowance is unlimited', () => {
  const contract = aContract(aVehicle());
  const reports = [
    aReport(contract, { odometer: km(1000) }),
    aReport(contract, { phase: 'return', odometer: km(1650) }),
  ];
  expect(
    [km(500), km(700), null].map((allowance) => rentalDistance({ ...contract, allowance }, reports).extra),
  ).toEqual([km(150), 0, 0]);
});

test("a vehicle with an active contract can't be deleted or archived", async () => {
  const log = await rentedOut();
  const refusals = [
    log.remove('vehicle', log.car),
    log.run(setArchived, log.car.id, true),
    log.run(deleteContract, log.contract.id),
  ].map(refusalOf);
  expect(await Promise.all(refusals)).toEqual(Array(3).fill({ code: 'activeContract' }));
});

test('what a signed report shows of its contract is fixed, but the rental can still be extended', async () => {
  const log = await rentedOut({ renterName: 'Émile', allowance: km(500) });
  await log.run(saveReport, aReport(log.contract, { signatureId: log.car.id }), NO_FILES);
  const change = (fields) => refusalOf(log.run(saveContract, { ...log.contract, ...fields }));
  expect(await change({ allowance: km(100) })).toEqual({ code: 'termsSigned' });
  expect(await change({ end: '2025-06-09T10:00', price: 30_000 })).toBe('saved');
  expect(await log.read(contractPage, { state: null, search: 'emile', limit: 9 })).toHaveLength(1);
});

test("a deleted contract takes its reports' drafts along", async () => {
  const log = await rentedOut();
  const draft = reportDraft(aReport(log.contract));
  await log.run((tx) => draft.write(tx.db, { fuelLevel: '50' }));
  await log.run(moveContract, log.contract.id, 'cancelled');
  await log.run(deleteContract, log.contract.id);
  expect(await log.read(draft.read)).toBeNull();
});
