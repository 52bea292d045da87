import { editedRecord } from '@/db/commands/editedRecord';
import { saveExpense } from '@/db/commands/expenses';
import { saveFill } from '@/db/commands/fills';
import { deleteEntry, forgetOldDeletedEntries, putBackEntry } from '@/db/commands/recentlyDeleted';
import { undoable } from '@/db/commands/undo';
import { deleteVehicle, saveVehicle } from '@/db/commands/vehicles';
import { attachmentsOf, unusedFiles } from '@/db/reads/attachments';
import { recentlyDeleted } from '@/db/reads/deletedEntries';
import { fillPage } from '@/db/reads/fills';
import { fuelSummaries } from '@/db/reads/fuelSummaries';
import { totalCost } from '@/db/reads/totals';
import { likelyTypo } from '@/domain/fuel/likelyTypo';
import { toMetres } from '@/domain/measures/units';
import { changedFields } from '@/domain/records/changedFields';

import { aPhoto } from '../support/api';
import { refusalOf, withOneCar } from '../support/oneCar';
import { aFill, anExpense, aReminder, aVehicle, km } from '../support/records';

const DAY = 24 * 3_600_000;
const listed = (log) => log.read(recentlyDeleted, { limit: 9 });

test("an edit changes only its own fields, on top of another device's edit", async () => {
  const log = await withOneCar();
  const opened = aFill(log.car);
  await log.store({ fill: [{ ...opened, station: 'From the tablet' }] });
  const changes = changedFields(opened, { ...opened, note: 'From the phone' });
  expect(await log.read(editedRecord, 'fill', opened, changes)).toMatchObject({
    station: 'From the tablet',
    note: 'From the phone',
  });
});

test('two deleted entries can both be put back after a later save, with their files in order', async () => {
  const log = await withOneCar();
  const [fill, expense] = [aFill(log.car), anExpense(log.car)];
  const added = Array.from({ length: 6 }, () => aPhoto(log.car));
  const fileIds = added.map(({ id }) => id);
  await log.run(saveFill, fill, { files: { added, removedIds: [] } });
  await log.run(saveExpense, expense);
  await log.run(deleteEntry, 'fill', fill.id);
  await log.run(deleteEntry, 'fill', fill.id);
  await log.run(deleteEntry, 'expense', expense.id);
  await log.run(saveExpense, anExpense(log.car, { amount: 1 }));
  expect(await log.read(unusedFiles, fileIds)).toEqual([]);

  for (const { id } of await listed(log)) await log.run(putBackEntry, id);
  expect([(await log.read(totalCost, {})).amount, await listed(log)]).toEqual([12_001, []]);
  expect((await log.read(attachmentsOf, fill.id)).map(({ id }) => id)).toEqual(fileIds);
});

test('a deleted entry waits 30 days, and then goes with its files', async () => {
  const log = await withOneCar();
  const [fill, receipt] = [aFill(log.car), aPhoto(log.car)];
  await log.run(saveFill, fill, { files: { added: [receipt], removedIds: [] } });
  await log.run(deleteEntry, 'fill', fill.id);
  for (const [days, left] of [
    [30, 1],
    [1, 0],
  ]) {
    log.clock.now += days * DAY;
    await log.run(forgetOldDeletedEntries);
    expect(await listed(log)).toHaveLength(left);
  }
  expect(await log.read(unusedFiles, [receipt.id])).toEqual([receipt.id]);
});

test("putting back doesn't undo the edit with which another device brought an entry back", async () => {
  const log = await withOneCar();
  const fill = aFill(log.car);
  await log.run(saveFill, fill);
  const undo = await log.run(deleteEntry, 'fill', fill.id);
  await log.store({ fill: [{ ...fill, total: 7100 }] });
  expect(await listed(log)).toEqual([]);
  await log.run(undo);
  expect((await log.read(totalCost, {})).amount).toBe(7100);
});

test("a moved fill-up keeps its id and its receipt, and meets the other vehicle's readings", async () => {
  const log = await withOneCar();
  const other = aVehicle({ initialOdometer: km(500) });
  await log.store({ vehicle: [other] });
  const fill = aFill(log.car, { odometer: km(100) });
  await log.run(saveFill, fill, { files: { added: [aPhoto(log.car)], removedIds: [] } });
  expect(await refusalOf(log.run(saveFill, { ...fill, vehicleId: other.id }))).toMatchObject({ code: 'odometerLow' });
  await log.run(saveFill, { ...fill, vehicleId: other.id, odometer: km(600) });
  await log.run(deleteVehicle, log.car.id);
  expect(await log.read(fillPage, { vehicleId: other.id, limit: 9 })).toMatchObject([{ id: fill.id, files: 1 }]);
});

test('a vehicle that was meant in miles and diesel keeps its figures, and Undo takes that back', async () => {
  const log = await withOneCar({ initialOdometer: km(1000) });
  await log.store({
    fill: [aFill(log.car, { odometer: km(1000) }), aFill(log.car, { odometer: km(1500) })],
    reminder: [aReminder(log.car, { odometer: km(1000), intervalDistance: km(6000) })],
  });
  const binned = aFill(log.car, { odometer: km(2000) });
  await log.store({ fill: [binned] });
  await log.run(deleteEntry, 'fill', binned.id);
  const contents = () =>
    ['vehicles', 'fills', 'reminders', 'deletedEntries'].map((table) =>
      log.database.prepare(`select * from ${table}`).all(),
    );
  const before = contents();
  const relabel = { distances: true, fuels: [{ from: 'petrol', to: 'diesel' }], volumeUnit: 'L' };
  const undo = await log.run((tx) =>
    undoable(tx, () =>
      saveVehicle(tx, { ...log.car, fuel: 'diesel', distanceUnit: 'mi' }, { currency: 'GBP', relabel }),
    ),
  );

  expect(await log.read(fuelSummaries, log.car.id)).toMatchObject([
    { fuel: 'diesel', average: { distance: toMetres(500, 'mi') } },
  ]);
  expect(contents()).toMatchObject([
    [{ currentOdometer: toMetres(1500, 'mi') }],
    [{}, {}],
    [{ dueOdometer: toMetres(7000, 'mi') }],
    [{ records: expect.stringContaining(`"odometer":${toMetres(2000, 'mi')},"fuel":"diesel"`) }],
  ]);
  await log.run(undo);
  expect(contents()).toEqual(before);
});

test("the write path refuses a purchase odometer above today's, and a reminder with no due point", async () => {
  const log = await withOneCar({ initialOdometer: km(50_000) });
  const bought = (odometer) =>
    refusalOf(log.run(saveVehicle, { ...log.car, purchaseOdometer: km(odometer) }, { currency: 'EUR' }));
  expect([await bought(50_001), await bought(50_000)]).toEqual([{ code: 'purchaseAboveCurrent' }, 'saved']);
  expect(await refusalOf(log.run((tx) => tx.put('reminder', [aReminder(log.car)])))).toEqual({
    code: 'duePointMissing',
  });
});

describe('a missing decimal mark', () => {
  const typo = ([quantity, total, unitPrice], context = {}) => {
    const found = likelyTypo(
      { quantity, total, unitPrice },
      { fuel: 'petrol', unit: 'L', currency: 'GBP', recent: [], ...context },
    );
    return found && `${found.name} ${found.likely}`;
  };

  test.each([
    [[40, null, 142.9], 'unitPrice 1.429'],
    [[null, 57.16, 142.9], 'unitPrice 1.429'],
    [[4012, 57.33, null], 'quantity 40.12'],
    [[401.2, 57.33, null], 'quantity 40.12'],
    [[40.12, 5733, null], 'total 57.33'],
    [[null, 5733, 1.429], 'total 57.33'],
    [[95, 160, null], null],
  ])('in %j gives %s', (figures, likely) => expect(typo(figures)).toBe(likely));

  test('is seen in a first charge in pence', () =>
    expect(typo([30, null, 7.5], { fuel: 'electricity', unit: 'kWh' })).toBe('unitPrice 0.075'));

  test('is not seen in a lorry, a dear currency or a rapid charge', () => {
    expect(typo([600, 900, null], { recent: [{ quantity: 450, total: 700 }] })).toBeNull();
    expect(typo([40, 24_000, null], { currency: 'HUF' })).toBeNull();
    expect(
      typo([40, null, 0.89], { fuel: 'electricity', unit: 'kWh', recent: [{ quantity: 30, total: 2.1 }] }),
    ).toBeNull();
  });
});
