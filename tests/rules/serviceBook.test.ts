import fc from 'fast-check';

import { copyReminders } from '@/db/commands/copyReminders';
import { savePaper } from '@/db/commands/papers';
import { deleteEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import { saveReminder } from '@/db/commands/reminders';
import { addSwapReminder } from '@/db/commands/tires';
import { jobPage, lastWorkFound } from '@/db/reads/jobs';
import { papersOf } from '@/db/reads/papers';
import { openReminders } from '@/db/reads/reminders';
import { tireOverview } from '@/db/reads/tires';
import { expensesOfJob } from '@/domain/maintenance/jobExpenses';

import { aPaper, aTireSet, aVisit } from '../support/maintenanceRecords';
import { withOneCar } from '../support/oneCar';
import { aJob, aReading, aReminder, aVehicle, km } from '../support/records';

const today = '2025-11-28';
const LEADS = { leadDays: 14, leadDistance: km(500) };

describe("a visit's cost", () => {
  const car = aVehicle();
  const byCategory = (visit) =>
    Object.fromEntries(expensesOfJob(visit).map(({ category, amount }) => [category, amount]));

  test.each([
    ['the sum', 24_000, 16_000, 40_000, { maintenance: 24_000, repair: 16_000 }],
    ['with tax on top', 24_000, 16_000, 48_000, { maintenance: 28_800, repair: 19_200 }],
    ['a total with only the repair priced', null, 16_000, 40_000, { maintenance: 24_000, repair: 16_000 }],
    ['a total with only the service priced', 24_000, null, 40_000, { maintenance: 24_000, repair: 16_000 }],
    ['a bare total', null, null, 40_000, { maintenance: 40_000 }],
  ])('counts once when it is %s', (_, service, repair, cost, expected) =>
    expect(
      byCategory(
        aVisit(
          car,
          [
            { type: 'service', cost: service },
            { type: 'repair', cost: repair },
          ],
          { cost },
        ),
      ),
    ).toEqual(expected),
  );

  test('is never more or less than its expenses, in either currency', () => {
    const cents = fc.integer({ min: 1, max: 1e7 });
    const piece = fc.record({
      type: fc.constantFrom('oil', 'repair'),
      cost: fc.oneof(cents, fc.constantFrom(null, 0)),
    });
    const property = fc.property(fc.array(piece, { minLength: 1 }), cents, fc.option(cents), (pieces, cost, abroad) => {
      const linked = expensesOfJob(
        aVisit(car, pieces, { cost, foreign: abroad && { currency: 'CHF', amount: abroad, rate: null } }),
      );
      expect(linked.every(({ amount }) => amount > 0)).toBe(true);
      expect(linked.reduce((sum, { amount }) => sum + amount, 0)).toBe(cost);
      expect(linked.reduce((sum, { foreign }) => sum + (foreign?.amount ?? 0), 0)).toBe(abroad ?? 0);
    });
    fc.assert(property, { seed: 16 });
  });

  test("follows an older app's change of the job's type and total", () =>
    expect(byCategory({ ...aVisit(car, [{ type: 'oil', cost: 9000 }]), type: 'repair', cost: 9500 })).toEqual({
      repair: 9500,
    }));
});

test('search says when the brake pads were last done', async () => {
  const log = await withOneCar();
  const pads = aVisit(log.car, [{ type: 'oil' }, { type: 'brakes', title: 'Front pads' }], { date: '2024-03-01' });
  await log.store({
    job: [
      pads,
      aVisit(log.car, [
        { type: 'brakes', title: 'Fluid' },
        { type: 'other', title: 'Pedal pads' },
      ]),
    ],
  });
  const query = { vehicleId: log.car.id, labels: { brakes: 'Brakes' } };
  expect(await log.read(lastWorkFound, { ...query, search: 'brake pads' })).toMatchObject({
    job: { id: pads.id },
    piece: { key: 1 },
  });
  expect(await log.read(jobPage, { ...query, filter: 'brakes', limit: 9 })).toHaveLength(2);
});

test("a tire set's distance is the sum of its times on the car", async () => {
  const log = await withOneCar();
  const [summer, winter] = [aTireSet(log.car, { fittedAt: km(20_000) }), aTireSet(log.car, { name: 'Winter' })];
  const swap = ({ id }, date, odometer) =>
    aVisit(log.car, [{ type: 'tires', tireSetId: id }], { date, odometer: km(odometer) });
  const job = [swap(winter, '2024-11-01', 28_000), swap(summer, '2025-04-01', 33_000)];
  await log.store({
    tireSet: [summer, winter],
    job,
    reading: [aReading(log.car, { date: today, odometer: km(36_500) })],
  });
  const sets = async () =>
    (await log.read(tireOverview, log.car.id)).map(({ name, distance, isFitted }) => [name, distance, isFitted]);
  expect(await sets()).toEqual([
    ['Summer', km(11_500), true],
    ['Winter', km(5000), false],
  ]);

  await log.run(deleteEntry, 'tireSet', winter.id);
  expect(await sets()).toEqual([['Summer', km(11_500), true]]);
  await log.run(putBackEntry, winter.id);
  await log.run(deleteEntry, 'job', job[1].id);
  expect(await sets()).toEqual([
    ['Winter', km(8500), true],
    ['Summer', km(8000), false],
  ]);
});

test('the seasonal reminder is made once', async () => {
  const log = await withOneCar();
  for (const title of ['Swap', 'Swap']) await log.run(addSwapReminder, { ...LEADS, vehicleId: log.car.id, title });
  expect(await log.read(openReminders, { today })).toMatchObject([{ dueDate: '2026-04-15' }]);
});

describe("a paper's expiry", () => {
  async function insured() {
    const log = await withOneCar();
    const save = (paper) => log.run(savePaper, paper, { reminder: LEADS });
    const paper = aPaper(log.car, { expiresOn: '2025-12-02' });
    await save(paper);
    const open = () => log.read(openReminders, { today });
    return { ...log, paper, save, open, dueDates: async () => (await open()).map(({ dueDate }) => dueDate) };
  }

  test('is a reminder that follows the paper, and the other way round', async () => {
    const { paper, ...log } = await insured();
    await log.save({ ...paper, expiresOn: null });
    expect(await log.dueDates()).toEqual([]);
    await log.save({ ...paper, expiresOn: '2025-12-20' });
    await log.run(deleteEntry, 'paper', paper.id);
    expect(await log.dueDates()).toEqual([]);
    await log.run(putBackEntry, paper.id);
    expect(await log.dueDates()).toEqual(['2025-12-20']);
    await log.run(saveReminder, { ...(await log.open())[0], dueDate: '2025-12-24' });
    expect(await log.read(papersOf, log.car.id)).toMatchObject([{ expiresOn: '2025-12-24' }]);
  });

  test('is done by a renewal, which keeps the old paper', async () => {
    const { paper, ...log } = await insured();
    const renewal = aPaper(log.car, { expiresOn: '2026-12-02', renewsId: paper.id });
    await log.save(renewal);
    await log.run(deleteEntry, 'paper', renewal.id);
    expect(await log.dueDates()).toEqual(['2025-12-02']);
    await log.run(putBackEntry, renewal.id);
    expect(await log.dueDates()).toEqual(['2026-12-02']);
    expect(await log.read(papersOf, log.car.id)).toMatchObject([
      { id: renewal.id, isRenewed: false },
      { id: paper.id, isRenewed: true },
    ]);
  });
});

test("copied reminders count from each vehicle's own work, and are never doubled", async () => {
  const log = await withOneCar();
  const [van, electric] = [
    aVehicle({ name: 'Van' }),
    aVehicle({ name: 'Zoe', fuel: 'electricity', initialOdometer: km(7000) }),
  ];
  const reminder = ['oil', 'brakes'].map((type) =>
    aReminder(log.car, { type, odometer: 0, intervalDistance: km(10_000) }),
  );
  await log.store({
    vehicle: [van, electric],
    reminder,
    job: [aJob(van, { type: 'oil', odometer: km(80_000) })],
    reading: [aReading(van, { date: today, odometer: km(85_000) })],
  });
  for (const count of [3, 0])
    expect(
      await log.run(
        copyReminders,
        reminder.map(({ id }) => id),
        [van.id, electric.id],
      ),
    ).toMatchObject({ count });

  const copies = (await log.read(openReminders, { today })).filter(({ vehicleId }) => vehicleId !== log.car.id);
  expect(copies.map(({ vehicle, type, dueOdometer }) => [vehicle.name, type, dueOdometer]).sort()).toEqual([
    ['Van', 'brakes', km(95_000)],
    ['Van', 'oil', km(90_000)],
    ['Zoe', 'brakes', km(17_000)],
  ]);
});
