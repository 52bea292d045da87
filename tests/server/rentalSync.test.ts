import { saveReport } from '@/db/commands/conditionReports';
import { eraseRenter } from '@/db/commands/eraseRenter';
import { markPaid, savePayment } from '@/db/commands/rentalPayments';
import { cancelContract, confirmContract, saveContract } from '@/db/commands/rentals';
import { settleContract } from '@/db/commands/rentalSettlement';
import { rentalProfit } from '@/db/reads/rentalIncome';
import { rentalById } from '@/db/reads/rentals';
import { isErased } from '@/domain/rentals/contracts';

import { serverForTests } from '../support/accountServer';
import { envelope } from '../support/api';
import { openDevice } from '../support/device';
import { aContract, aReport, aVehicle, km, premium, storeRecords } from '../support/records';
import { aPayment, RATES } from '../support/rentalRecords';
import { NO_FILES } from '../support/rentedOut';

const server = serverForTests();
const car = aVehicle();
const contract = aContract(car, { ...RATES, schedule: 'weekly', end: '2025-06-22T10:00', price: 30_000 });

const run = (device, command, ...args) => device.logbook.write((tx) => command(tx, ...args));
const rentalOn = (device) => device.logbook.read((db) => rentalById(db, contract.id));

let user, phone, tablet, firstWeek;

async function incomeAfterSync() {
  for (const device of [phone, tablet, phone]) await device.sync();
  return Promise.all(
    [phone, tablet].map(async ({ logbook }) => (await logbook.read((db) => rentalProfit(db, {}))).total.income),
  );
}

beforeEach(async () => {
  user = await server.newUser();
  [phone, tablet] = [await openDevice(server, user), await openDevice(server, user)];
  await storeRecords(phone.logbook, { vehicle: [car], entitlement: [premium()] });
  await run(phone, saveContract, contract);
  await run(phone, confirmContract, contract.id);
  await incomeAfterSync();
  [firstWeek] = (await rentalOn(tablet)).instalments;
});

test('Mark paid on two devices is one payment, and payments typed on each both count', async () => {
  for (const device of [phone, tablet]) {
    await run(device, markPaid, contract.id, firstWeek.id);
    await run(device, savePayment, aPayment(contract, { amount: 500 }));
  }
  expect(await incomeAfterSync()).toEqual([11_000, 11_000]);
});

test('settling on two devices charges once', async () => {
  await run(phone, saveReport, aReport(contract, { phase: 'return', date: '2025-06-23', odometer: km(900) }), NO_FILES);
  await incomeAfterSync();
  for (const device of [phone, tablet]) await run(device, settleContract, contract.id);
  expect(await incomeAfterSync()).toEqual([36_000, 36_000]);
});

test('release 1 sees a covered instalment as paid, and marking it paid there too counts once', async () => {
  await run(phone, savePayment, aPayment(contract, { amount: 10_000 }));
  expect((await rentalOn(phone)).instalments.map(({ paidAt }) => paidAt !== null)).toEqual([true, false, false]);

  const { id, vehicleId, contractId, dueDate, amount } = firstWeek;
  const marked = { id, vehicleId, contractId, dueDate, amount, paidAt: 1 };
  await user.push([envelope('instalment', marked, { updatedAt: Date.now() + 1000 })]);
  expect(await incomeAfterSync()).toEqual([10_000, 10_000]);
  expect((await rentalOn(tablet)).instalments[0].paidAt).toBe(1);
});

test('an erasure reaches the other device', async () => {
  await run(phone, cancelContract, contract.id);
  await run(phone, eraseRenter, [contract.id]);
  await incomeAfterSync();
  expect(isErased((await rentalOn(tablet)).contract)).toBe(true);
});
