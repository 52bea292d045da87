import fc from 'fast-check';

import { markPaid, savePayout } from '@/db/commands/rentalPayments';
import {
  agreeLessor,
  cancelContract,
  confirmContract,
  deleteContract,
  extendContract,
  saveContract,
  saveLessor,
  signContract,
} from '@/db/commands/rentals';
import { settleContract } from '@/db/commands/rentalSettlement';
import { setArchived } from '@/db/commands/vehicles';
import { unfinishedRentals } from '@/db/reads/rentalLists';
import { earlierRenters } from '@/db/reads/rentals';
import { atHour, plusDays } from '@/domain/measures/calendar';
import { SINGLETON_IDS } from '@/domain/records/ids';
import { proposedExtension } from '@/domain/rentals/rates';
import { unpaidInstalments } from '@/domain/rentals/schedule';
import { isSignature, signedContract } from '@/domain/rentals/signatures';
import { stageOf } from '@/domain/rentals/stage';

import { refusalOf } from '../support/oneCar';
import { aContract, aVehicle, km, premium } from '../support/records';
import { aPayout, RATES } from '../support/rentalRecords';
import { aDrawing, rentedOut } from '../support/rentedOut';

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
  expect(await refusalOf(log.run(confirmContract, draft.id))).toMatchObject({ code: 'overlap' });
  expect((await log.read(unfinishedRentals, { today: '2025-06-10' })).filter(({ clashes }) => clashes)).toHaveLength(2);
});

test('instalments add up to the price, with the odd cents on the last', () => {
  const car = aVehicle();
  const plan = (fields) => unpaidInstalments(aContract(car, fields)).map(({ dueDate, amount }) => [dueDate, amount]);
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

test('changing a contract keeps what was paid', async () => {
  const log = await rentedOut();
  await log.pay(20_000);
  await log.edit({ end: '2025-06-07T10:00', price: 26_000 });
  expect(await log.dues()).toMatchObject([
    { amount: 20_000, state: 'paid' },
    { amount: 6000, state: 'late' },
  ]);
  expect(await log.edit({ price: 100 })).toEqual({ code: 'belowPaid' });
});

describe.each(['with payments', 'in release 1'])('weekly, with two weeks paid %s', (how) => {
  async function twoWeeksPaid() {
    const log = await rentedOut(
      { start: '2027-01-04T10:00', end: '2027-03-01T10:00', price: 80_000, schedule: 'weekly' },
      { today: '2027-01-12' },
    );
    if (how === 'with payments') await log.pay(20_000);
    else
      await log.store({
        instalment: (await log.rental()).instalments.slice(0, 2).map((each) => ({ ...each, paidAt: 1 })),
      });
    return {
      ...log,
      unpaid: async () => (await log.dues()).flatMap(({ dueDate, open }) => (open ? [[dueDate, open]] : [])),
    };
  }

  test('changed to monthly, the rest is spread over the months that begin later', async () => {
    const log = await twoWeeksPaid();
    await log.edit({ schedule: 'monthly', end: '2027-05-04T10:00', price: 170_000 });
    expect(await log.unpaid()).toEqual([
      ['2027-02-04', 50_000],
      ['2027-03-04', 50_000],
      ['2027-04-04', 50_000],
    ]);
  });

  test.each([-1, 1])('moved by %d day, six weeks are still to pay', async (days) => {
    const log = await twoWeeksPaid();
    await log.edit({ start: `${plusDays('2027-01-04', days)}T10:00`, end: `${plusDays('2027-03-01', days)}T10:00` });
    expect(await log.unpaid()).toEqual(
      [0, 1, 2, 3, 4, 5].map((week) => [plusDays('2027-01-18', days + 7 * week), 10_000]),
    );
  });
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
  const log = await rentedOut({ ...RATES, allowance: km(500) });
  await log.report('checkout', 1000, { signed: true });
  expect(await log.edit({ allowance: km(100) })).toEqual({ code: 'termsSigned' });
  expect(await log.edit({ tankPrice: 20_000 })).toEqual({ code: 'termsSigned' });
  expect(await log.edit({ end: '2025-06-09T10:00', price: 30_000 })).toBe('saved');
});

test.each([
  ['emile', 1],
  ['ab123', 1],
  ['AB-123 émile', 1],
  ['clio', 1],
  ['zoe', 0],
])('a search for "%s" finds %d', async (search, found) => {
  const log = await rentedOut({ renterName: 'Émile' });
  expect(await log.read(unfinishedRentals, { today: '2025-06-10', search })).toHaveLength(found);
});

test('a contract keeps the lessor and terms that were agreed, also one that release 1 confirmed', async () => {
  const log = await rentedOut();
  const lessor = (name) => ({ id: SINGLETON_IDS.lessor, name, address: '', terms: `Terms of ${name}` });
  const [old, draft] = ['completed', 'draft'].map((state) => aContract(log.car, { state }));
  await log.store({ lessor: [lessor('First')], contract: [old, draft] });
  const confirmed = await log.book({ start: '2025-07-01T10:00', end: '2025-07-02T10:00' });
  for (const name of ['Second', 'Third']) await log.run(saveLessor, lessor(name));
  const termsOf = async (contract) => (await log.rental(contract)).lessor.terms;
  expect(await Promise.all([old, confirmed, draft].map(termsOf))).toEqual([
    'Terms of First',
    'Terms of First',
    'Terms of Third',
  ]);

  await log.run(agreeLessor, confirmed.id);
  expect(await termsOf(confirmed)).toBe('Terms of Third');
  await log.run(signContract, confirmed.id, aDrawing());
  expect(await refusalOf(log.run(agreeLessor, confirmed.id))).toEqual({ code: 'contractClosed' });
});

test('a signature stands through an extension, and not under edited terms', async () => {
  const log = await rentedOut({ ...RATES, allowance: km(800) });
  const signed = async () => signedContract((await log.rental()).contract);
  await log.run(signContract, log.contract.id, aDrawing());
  await log.edit({ price: 25_000 });
  expect(await signed()).toBeNull();
  await log.edit({ price: 20_000 });

  const end = '2025-06-07T10:00';
  const extension = { end, ...proposedExtension(log.contract, end) };
  const undo = await log.run(extendContract, log.contract.id, extension);
  expect((await log.rental()).contract).toMatchObject({ end, price: 40_000, allowance: km(1200) });
  expect(await signed()).toMatchObject({ end: '2025-06-05T10:00', price: 20_000, allowance: km(800) });
  expect(await refusalOf(log.run(extendContract, log.contract.id, extension))).toEqual({ code: 'notExtended' });

  await log.run(undo);
  expect(await log.dues()).toMatchObject([{ amount: 20_000 }]);
  await log.book({ start: '2025-06-06T10:00', end: '2025-06-08T10:00' });
  expect(await refusalOf(log.run(extendContract, log.contract.id, extension))).toMatchObject({ code: 'overlap' });
});

test.each([
  ['2025-06-10', [61_728, 61_729, 119_000]],
  ['2025-05-10', [80_819, 80_819, 80_819]],
])('an extension on %s raises no instalment of a rental that has begun', async (today, amounts) => {
  const log = await rentedOut(
    { schedule: 'monthly', start: '2025-05-20T10:00', end: '2025-07-20T10:00', price: 123_457 },
    { today },
  );
  await log.run(extendContract, log.contract.id, { end: '2025-08-20T10:00', addedPrice: 119_000, addedAllowance: 0 });
  expect((await log.dues()).map(({ dueDate, amount }) => [dueDate, amount])).toEqual(
    ['2025-05-20', '2025-06-20', '2025-07-20'].map((date, index) => [date, amounts[index]]),
  );
});

test('a draft moves to another vehicle with its instalments, and a confirmed contract stays', async () => {
  const log = await rentedOut();
  const van = aVehicle();
  await log.store({ vehicle: [van] });
  expect(await log.edit({ vehicleId: van.id })).toEqual({ code: 'contractClosed' });

  const draft = aContract(log.car, { start: '2025-07-01T10:00', end: '2025-07-15T10:00', schedule: 'weekly' });
  await log.run(saveContract, draft);
  await log.run(saveContract, { ...draft, vehicleId: van.id });
  const { vehicle, instalments } = await log.rental(draft);
  expect([vehicle.id, ...instalments.map(({ vehicleId }) => vehicleId)]).toEqual([van.id, van.id, van.id]);
});

test('taps on the pad are no signature', () => {
  const tap = (x) => [
    { x, y: 50 },
    { x: x + 1, y: 51 },
  ];
  expect(isSignature([tap(10), tap(200)])).toBe(false);
  expect(
    isSignature([
      [
        { x: 10, y: 50 },
        { x: 60, y: 20 },
        { x: 90, y: 60 },
      ],
    ]),
  ).toBe(true);
});

test.each([
  ['2025-05-31T23:59', {}, 'booked'],
  ['2025-05-31T18:00', { checkedOutOn: '2025-05-31' }, 'out'],
  ['2025-06-01T12:00', {}, 'pickUp'],
  ['2025-06-02T00:00', {}, 'out'],
  ['2025-06-05T10:00', {}, 'dueBack'],
  ['2025-06-05T10:01', {}, 'overdue'],
  ['2025-06-09T10:00', { returnedOn: '2025-06-06' }, 'returned'],
  ['2025-06-09T10:00', { state: 'draft' }, 'draft'],
])('on %s, a rental from 1 to 5 June with %j is %s', (now, fields, stage) => {
  expect(stageOf({ ...aContract(aVehicle()), checkedOutOn: null, returnedOn: null, ...fields }, now)).toBe(stage);
});

test('earlier renters are suggested once, with their latest details', async () => {
  const log = await rentedOut({ renterContact: 'new@example.com' });
  await log.book({ start: '2025-01-01T10:00', end: '2025-01-02T10:00', renterContact: 'old@example.com' });
  expect(await log.read(earlierRenters, 'fir')).toMatchObject([{ renterContact: 'new@example.com' }]);
});

describe('after the plan has ended on 3 June', () => {
  const lapse = (log) =>
    log.store({ entitlement: [premium({ plan: 'monthly', expiresAt: atHour('2025-06-03').getTime() })] });

  test('a contract that was out can be returned, paid and completed', async () => {
    const log = await rentedOut({ ...RATES, deposit: 0 });
    await lapse(log);
    await log.report('return', 1500, { signed: true, date: '2025-06-06' });
    await log.pay(20_000);
    await log.run(settleContract, log.contract.id);
    await log.run(markPaid, log.contract.id, log.contract.id);
    expect(await log.totals()).toEqual({ paid: 26_000, late: 0, due: 0 });
  });

  test('nothing else can be changed', async () => {
    const log = await rentedOut();
    const later = await log.book({ start: '2025-06-08T10:00', end: '2025-06-09T10:00' });
    await lapse(log);
    const attempts = [
      log.edit({ price: 100 }),
      ...[
        log.run(extendContract, log.contract.id, { end: '2025-06-06T10:00', addedPrice: 0, addedAllowance: 0 }),
        log.run(cancelContract, log.contract.id),
        log.report('checkout', 1000, { of: later }),
        log.run(savePayout, aPayout(log.car)),
      ].map(refusalOf),
    ];
    expect(await Promise.all(attempts)).toEqual(Array(5).fill({ code: 'premium', need: 'rentals' }));
  });
});
