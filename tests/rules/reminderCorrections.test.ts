import fc from 'fast-check';

import { saveExpense } from '@/db/commands/expenses';
import { saveJob } from '@/db/commands/jobs';
import { deleteEntry, putBackEntry } from '@/db/commands/recentlyDeleted';
import { completeWithBill, saveReminder } from '@/db/commands/reminders';
import { lastCostsOf } from '@/db/reads/lastCosts';
import { billsFor } from '@/db/reads/reminderBills';
import { roundsAround, roundsOfJob } from '@/db/reads/reminderRounds';
import { doneReminders, openReminders } from '@/db/reads/reminders';
import { totalCost } from '@/db/reads/totals';
import { newPiece, sumOfPieces } from '@/domain/maintenance/workPieces';
import { plusDays } from '@/domain/measures/calendar';
import { derivedId } from '@/domain/records/ids';
import { NO_INTERVAL } from '@/domain/reminders/reminderSchedule';
import { workOffers } from '@/domain/reminders/workOffers';

import { aTireSet, aVisit } from '../support/maintenanceRecords';
import { refusalOf, withOneCar } from '../support/oneCar';
import { aJob, anExpense, aReading, aReminder, aSeries, aVehicle, km } from '../support/records';

const today = '2025-11-28';
const YEARLY = {
  ...NO_INTERVAL,
  intervalMonths: 12,
  intervalDistance: km(10_000),
  leadDays: 14,
  leadDistance: km(500),
};

async function withReminders(...fields) {
  const log = await withOneCar({ initialOdometer: km(1000) });
  const reminders = fields.map((each) =>
    aReminder(log.car, { ...YEARLY, date: '2024-10-01', odometer: km(1000), ...each }),
  );
  await log.store({ reminder: reminders });
  return {
    ...log,
    reminders,
    open: () => log.read(openReminders, { today }),
    history: (query = {}) => log.read(doneReminders, { limit: 99, ...query }),
  };
}

const oilJob = ({ car }, fields = {}) =>
  aJob(car, { type: 'oil', date: '2025-11-20', odometer: km(12_000), ...fields });
const completing = (...reminders) => ({ plans: reminders.map(({ id }) => ({ completes: id })) });
const STARTING = { plans: [{ starts: YEARLY }] };
const FIRST_DUE = { dueDate: '2025-10-01', dueOdometer: km(11_000) };
const NEXT_DUE = { dueDate: '2026-11-20', dueOdometer: km(22_000) };

test('"Next due" with only a date counts the distance from now', async () => {
  const log = await withReminders();
  await log.run(saveReminder, aReminder(log.car, { ...YEARLY, dueDate: '2026-06-01' }));
  await log.store({ reading: [aReading(log.car, { odometer: km(11_001) })] });
  expect(await log.open()).toMatchObject([{ dueDate: '2026-06-01', outlook: { state: 'overdue' } }]);
});

describe('deleting the job behind a Mark done', () => {
  async function done() {
    const log = await withReminders({});
    const job = oilJob(log);
    await log.run(saveJob, job, completing(log.reminders[0]));
    return { log, job };
  }

  test('opens the reminder again, and putting it back completes it', async () => {
    const { log, job } = await done();
    await log.run(deleteEntry, 'job', job.id);
    expect([await log.open(), await log.history()]).toMatchObject([[FIRST_DUE], []]);
    await log.run(putBackEntry, job.id);
    expect([await log.open(), await log.history()]).toMatchObject([[NEXT_DUE], [{ jobId: job.id }]]);
  });

  test('lets other work complete it, and the later of the two then counts', async () => {
    const { log, job } = await done();
    await log.run(deleteEntry, 'job', job.id);
    await log.run(
      saveJob,
      oilJob(log, { date: '2025-11-01', odometer: km(11_500) }),
      completing(...(await log.open())),
    );
    expect(await log.open()).toMatchObject([{ dueDate: '2026-11-01' }]);
    await log.run(putBackEntry, job.id);
    expect(await log.open()).toMatchObject([NEXT_DUE]);
  });

  test('keeps what was typed in the successor', async () => {
    const { log, job } = await done();
    const typed = { title: 'Engine oil', dueDate: '2026-03-01', dueOdometer: km(15_000) };
    await log.run(saveReminder, { ...(await log.open())[0], ...typed });
    await log.run(deleteEntry, 'job', job.id);
    expect([await log.open(), await log.history()]).toMatchObject([[typed], []]);
    await log.run(putBackEntry, job.id);
    expect(await log.open()).toMatchObject([typed]);
  });

  test('leaves no dead row in History when an older app does it', async () => {
    const { log, job } = await done();
    await log.remove('job', job);
    expect(await log.history()).toEqual([]);
  });
});

describe('"Create next reminder"', () => {
  test.each([[[{}]], [[{ ...NO_INTERVAL, dueDate: '2025-12-01' }]], [[]]])(
    'leaves one, however often it is saved, with %j open',
    async (open) => {
      const log = await withReminders(...open);
      const job = oilJob(log);
      for (let time = 0; time < 3; time++) await log.run(saveJob, job, STARTING);
      expect([await log.open(), await log.history()]).toMatchObject([[NEXT_DUE], [{ jobId: job.id }]]);
    },
  );

  test('follows the job, goes with it and comes back with it', async () => {
    const log = await withReminders();
    const job = oilJob(log);
    await log.run(saveJob, { ...job, type: 'brakes' }, STARTING);
    await log.run(
      saveJob,
      { ...job, odometer: km(120_000) },
      { plans: [{ starts: { ...YEARLY, intervalMonths: 1 } }] },
    );
    await log.run(saveJob, job, STARTING);
    await log.run(deleteEntry, 'job', job.id);
    expect(await log.open()).toEqual([]);
    await log.run(putBackEntry, job.id);
    expect(await log.open()).toMatchObject([{ type: 'oil', ...NEXT_DUE }]);
  });
});

test('earlier work without an odometer counts from the reading of its day', async () => {
  const log = await withReminders({});
  await log.store({
    reading: [
      aReading(log.car, { date: '2025-08-20', odometer: km(9000) }),
      aReading(log.car, { date: today, odometer: km(12_000) }),
    ],
  });
  await log.run(saveJob, oilJob(log, { date: '2025-09-01', odometer: null }), completing(log.reminders[0]));
  expect(await log.open()).toMatchObject([{ dueOdometer: km(19_000) }]);
});

describe('bills', () => {
  const BILL = { intervalDistance: null, odometer: null };

  test('tax that was logged first is offered, and counts once', async () => {
    const log = await withReminders({ ...BILL, type: 'tax' });
    await log.run(saveExpense, anExpense(log.car, { category: 'tax', amount: 20_000, date: today }));
    const [bill] = await log.read(billsFor, log.reminders[0], today);
    const undo = await log.run(completeWithBill, log.reminders[0].id, bill);
    expect(await log.history()).toMatchObject([{ amount: 20_000 }]);
    expect(await log.read(billsFor, (await log.open())[0], today)).toEqual([]);
    await log.run(undo);
    expect(await log.open()).toMatchObject([{ dueDate: '2025-10-01' }]);
  });

  test('one payment completes one period of a monthly insurance', async () => {
    const log = await withReminders({ ...BILL, type: 'insurance', intervalMonths: 1, date: '2025-10-25' });
    await log.store({ series: [aSeries(log.car, { startDate: '2025-01-25' })] });
    const [bill] = await log.read(billsFor, log.reminders[0], today);
    await log.run(completeWithBill, log.reminders[0].id, bill);
    for (const { id } of [...log.reminders, ...(await log.open())]) await log.run(completeWithBill, id, bill);
    expect([await log.open(), await log.history()]).toMatchObject([
      [{ dueDate: '2025-12-25' }],
      [{ doneOn: '2025-11-25' }],
    ]);
  });
});

describe('two reminders of one type', () => {
  const SERVICES = ['Timing belt', 'Wipers'].map((title) => ({ type: 'service', title }));
  const offersFor = async (log, ...lines) =>
    workOffers(
      lines.map((line) => ({ ...newPiece({ type: 'service' }), answer: '', ...line })),
      { open: await log.open(), completed: [], vehicleId: log.car.id, date: today },
      today,
    ).map(({ offered, completes }) => [offered.map(({ title }) => title).sort(), completes?.title]);

  test('are both offered, and the user or the title picks', async () => {
    const log = await withReminders(...SERVICES);
    expect(await offersFor(log, {})).toEqual([[['Timing belt', 'Wipers'], undefined]]);
    expect(await offersFor(log, { title: 'wipers' }, { answer: log.reminders[0].id })).toEqual([
      [['Wipers'], 'Wipers'],
      [['Timing belt'], 'Timing belt'],
    ]);
  });

  test('each have their own history and last cost', async () => {
    const log = await withReminders(...SERVICES);
    const pieces = [
      { ...SERVICES[0], cost: 60_000 },
      { ...SERVICES[1], cost: 3000 },
    ];
    await log.run(saveJob, aVisit(log.car, pieces, { cost: 63_000 }), completing(...log.reminders));
    const open = await log.open();
    for (const { title, cost } of pieces) {
      const { id } = open.find((each) => each.title === title);
      const ids = (await log.read(roundsAround, id)).map((round) => round.id);
      expect(await log.history({ ids })).toMatchObject([{ title, amount: cost }]);
      expect((await log.read(lastCostsOf, open)).get(id)).toBe(cost);
    }
  });
});

test("changing the job's type opens the reminder again", async () => {
  const log = await withReminders({});
  const job = oilJob(log);
  await log.run(saveJob, job, completing(log.reminders[0]));
  await log.run(saveJob, { ...job, type: 'tires' });
  await log.run(saveJob, { ...job, type: 'tires' }, completing(...(await log.open())));
  expect([await log.open(), await log.history()]).toMatchObject([[FIRST_DUE], []]);
});

test('a job moves to another vehicle with its cost, unless it is tied to a reminder or a tire set', async () => {
  const log = await withReminders({});
  const [other, tires] = [aVehicle(), aTireSet(log.car)];
  await log.store({ vehicle: [other], tireSet: [tires] });
  const moved = async (job, options = {}) => {
    await log.run(saveJob, job, options);
    return refusalOf(log.run(saveJob, { ...job, vehicleId: other.id }));
  };
  const refused = { code: 'invalid' };
  expect(await moved(oilJob(log), completing(log.reminders[0]))).toEqual(refused);
  expect(await moved(oilJob(log, { type: 'brakes' }), STARTING)).toEqual(refused);
  expect(await moved(aVisit(log.car, [{ type: 'tires', tireSetId: tires.id }], { odometer: null }))).toEqual(refused);
  expect(await moved(oilJob(log, { cost: 4200 }))).toBe('saved');
  expect((await log.read(totalCost, { vehicleId: other.id })).amount).toBe(4200);
});

describe('any run of edits, deletes and put-backs', () => {
  // Oil and the inspection have a reminder from the start; brakes get theirs from "Create next reminder".
  const START = [
    {},
    { type: 'inspection', intervalMonths: 2, intervalDistance: null, odometer: null, anniversary: '2024-12-01' },
  ];
  const piece = fc.record({
    type: fc.constantFrom('oil', 'inspection', 'brakes', 'repair'),
    cost: fc.constantFrom(null, 0, 4000, 9950),
    isLinked: fc.nat(3).map(Boolean),
  });
  const values = fc.record({
    month: fc.nat(8),
    pieces: fc.uniqueArray(piece, { selector: ({ type }) => type, minLength: 1, maxLength: 3 }),
  });
  const steps = fc.array(
    fc.record({
      slot: fc.nat(3),
      act: fc.constantFrom('save', 'save', 'save', 'delete', 'putBack', 'deleteReminder'),
      values,
    }),
    { minLength: 8, maxLength: 24 },
  );
  const idOf = (slot) => derivedId('visit', slot);

  async function save(log, slot, { month, pieces }) {
    const days = 35 * month + slot;
    const [open, own] = [await log.open(), await log.read(roundsOfJob, idOf(slot))];
    const plans = pieces.map(({ type, isLinked }) => {
      if (!isLinked || type === 'repair') return null;
      return type === 'brakes'
        ? { starts: YEARLY }
        : { completes: [...own, ...open].find((each) => each.type === type).id };
    });
    const place = {
      id: idOf(slot),
      date: plusDays('2024-11-15', days),
      odometer: km(2000 + 40 * days),
      cost: sumOfPieces(pieces),
    };
    await log.run(
      saveJob,
      aVisit(
        log.car,
        pieces.map(({ type, cost }) => ({ type, cost })),
        place,
      ),
      { plans },
    );
  }

  const seenIn = async (log) => ({
    open: (await log.open())
      .map((each) => [each.type, each.lastDoneDate, each.dueDate, each.dueOdometer, each.anniversary])
      .sort(),
    history: (await log.history()).map(({ type, doneOn, jobId, amount }) => [type, doneOn, jobId, amount]).sort(),
    costs: log.database.prepare('select id, date, category, amount from expenses order by id').all(),
  });

  test('ends as the final jobs and reminders typed at once would', async () => {
    const property = fc.asyncProperty(steps, async (run) => {
      const [stepwise, atOnce] = [await withReminders(...START), await withReminders(...START)];
      const [typed, deleted] = [new Map(), new Set()];
      const waiting = [];
      const putRemindersBack = async () => {
        for (const id of waiting.splice(0)) await stepwise.run(putBackEntry, id);
      };

      for (const { slot, act, values: entered } of run) {
        if (act === 'deleteReminder') {
          const reminder = (await stepwise.open())[slot];
          if (reminder) await stepwise.run(deleteEntry, 'reminder', reminder.id).then(() => waiting.push(reminder.id));
        } else if (act === 'delete' && typed.has(slot)) {
          await stepwise.run(deleteEntry, 'job', idOf(slot));
          deleted.add(slot);
        } else if (deleted.delete(slot)) await stepwise.run(putBackEntry, idOf(slot));
        else {
          await putRemindersBack();
          await save(stepwise, slot, entered);
          typed.set(slot, entered);
        }
      }
      await putRemindersBack();

      for (const [slot, entered] of [...typed].sort(([a, first], [b, second]) => first.month - second.month || a - b))
        if (!deleted.has(slot)) await save(atOnce, slot, entered);
      expect(await seenIn(stepwise)).toEqual(await seenIn(atOnce));
    });
    await fc.assert(property, { seed: 16, endOnFailure: true, numRuns: Number(process.env.RUNS ?? 30) });
  });
});
