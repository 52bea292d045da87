import { saveExpense } from '@/db/commands/expenses';
import { saveJob } from '@/db/commands/jobs';
import { billsFor } from '@/db/reads/reminderBills';
import { doneReminders, openReminders } from '@/db/reads/reminders';
import { toMetres } from '@/domain/measures/units';
import { drivingPaceOf, outlookOf } from '@/domain/reminders/reminderOutlook';
import { starterTypes, successorOf } from '@/domain/reminders/reminderSchedule';

import { withOneCar } from '../support/oneCar';
import { aJob, anExpense, aReading, aReminder, aSeries, aVehicle, km } from '../support/records';

const car = aVehicle();
const today = '2025-11-28';

describe('states', () => {
  const reminder = aReminder(car, {
    date: '2024-02-06',
    odometer: km(6540),
    intervalMonths: 6,
    intervalDistance: km(5000),
  });

  test('the due point is one interval on', () =>
    expect(reminder).toMatchObject({ dueDate: '2024-08-06', dueOdometer: km(11_540) }));

  test.each([
    ['2024-07-22', 11_039, 'upcoming'],
    ['2024-07-23', 7000, 'due'],
    ['2024-08-06', 7000, 'due'],
    ['2024-08-07', 7000, 'overdue'],
    ['2024-03-01', 11_040, 'due'],
    ['2024-03-01', 11_540, 'due'],
    ['2024-03-01', 11_541, 'overdue'],
    ['2024-08-07', 11_500, 'overdue'],
  ])('on %s at %d km it is %s', (day, odometer, state) =>
    expect(outlookOf(reminder, { today: day, odometer: km(odometer), pace: null }).state).toBe(state),
  );

  test('it stays overdue until it is marked done', () => {
    const passed = aReminder(car, { odometer: km(20_000), intervalDistance: km(5000) });
    expect(outlookOf(passed, { today, odometer: km(30_468), pace: null })).toMatchObject({
      state: 'overdue',
      distanceLeft: -km(5468),
      progress: 1,
    });
  });

  test('in miles, the due point itself is due', () => {
    for (let done = 1; done < 50; done++) {
      const inMiles = aReminder(car, { odometer: toMetres(done, 'mi'), intervalDistance: toMetres(5001, 'mi') });
      expect(outlookOf(inMiles, { today, odometer: toMetres(done + 5001, 'mi'), pace: null }).state).toBe('due');
    }
  });
});

describe('the anniversary', () => {
  const yearly = aReminder(car, { date: '2024-11-03', intervalMonths: 12, anniversary: '2025-11-03' });
  const next = (reminder, date) => successorOf(reminder, { date, odometer: 0 });

  test.each([
    ['2025-10-08', '2026-11-03'],
    ['2025-12-03', '2026-11-03'],
    ['2025-10-02', '2026-10-02'],
    ['2025-12-04', '2026-12-04'],
  ])('done on %s, it is next due on %s', (done, due) => expect(next(yearly, done).dueDate).toBe(due));

  test('comes back to the 31st after a short month', () => {
    const february = next(
      aReminder(car, { date: '2024-12-31', intervalMonths: 1, anniversary: '2025-01-31' }),
      '2025-01-30',
    );
    expect([february.dueDate, next(february, '2025-02-27').dueDate]).toEqual(['2025-02-28', '2025-03-31']);
  });

  test('a one-off has no successor', () => expect(next(aReminder(car, { dueDate: today }), today)).toBeNull());
});

describe('marking done', () => {
  async function overdue(fields) {
    const log = await withOneCar();
    const reminder = aReminder(log.car, {
      date: '2024-10-01',
      odometer: km(1000),
      intervalMonths: 12,
      intervalDistance: km(10_000),
      ...fields,
    });
    await log.store({ reminder: [reminder], reading: [aReading(log.car, { odometer: km(9000) })] });
    return { ...log, reminder, open: () => log.read(openReminders, { today }) };
  }

  test('makes exactly one successor, which counts from the job and follows its corrections', async () => {
    const log = await overdue();
    const job = aJob(log.car, { type: 'oil', date: '2025-11-20', odometer: km(12_000) });
    await log.run(saveJob, job, { plans: [{ completes: log.reminder.id }] });
    await log.run(saveJob, aJob(log.car, { type: 'oil', date: today }), { plans: [{ completes: log.reminder.id }] });
    expect(await log.open()).toMatchObject([
      { dueDate: '2026-11-20', dueOdometer: km(22_000), outlook: { state: 'upcoming' } },
    ]);

    await log.run(saveJob, { ...job, date: '2025-11-21', odometer: km(11_000) });
    expect(await log.open()).toMatchObject([{ dueDate: '2026-11-21', dueOdometer: km(21_000) }]);
    expect(await log.read(doneReminders, { limit: 9 })).toMatchObject([{ doneOn: '2025-11-21', jobId: job.id }]);
  });

  test('a job without an odometer counts from the last reading', async () => {
    const log = await overdue();
    await log.run(saveJob, aJob(log.car, { type: 'oil', date: today }), { plans: [{ completes: log.reminder.id }] });
    expect(await log.open()).toMatchObject([{ dueOdometer: km(19_000) }]);
  });

  test('a reminder with a successor is done, even if an older edit of it wins', async () => {
    const log = await overdue({ type: 'tax' });
    await log.run(saveExpense, anExpense(log.car, { date: today }), { completes: [log.reminder.id] });
    await log.store({ reminder: [log.reminder] });
    const [successor, ...others] = await log.open();
    expect([successor.lastDoneDate, others]).toEqual([today, []]);
    await log.remove('reminder', successor);
    expect(await log.open()).toEqual([]);
  });

  test('insurance marked done early is offered the payment that its series is about to make', async () => {
    const log = await overdue({ type: 'insurance', dueDate: '2025-12-05', lastDoneDate: '2024-12-05' });
    await log.store({ series: [aSeries(log.car, { repeat: 'yearly', startDate: '2024-12-05' })] });
    expect(await log.read(billsFor, log.reminder, today)).toMatchObject([{ date: '2025-12-05', amount: 5000 }]);
  });

  test('insurance is offered the payment that its series has made', async () => {
    const log = await overdue({ type: 'insurance' });
    await log.store({ series: [aSeries(log.car, { repeat: 'yearly', startDate: '2024-10-01' })] });
    expect(await log.read(billsFor, log.reminder, today)).toMatchObject([{ date: '2025-10-01' }]);
    expect(
      await log.read(billsFor, { ...log.reminder, lastDoneDate: '2025-10-01', dueDate: '2026-10-01' }, today),
    ).toMatchObject([{ date: '2026-10-01' }]);
    expect(await log.read(billsFor, { ...log.reminder, type: 'tax' }, today)).toEqual([]);
  });
});

describe('the forecast', () => {
  test('needs two readings at least 14 days apart', () => {
    const first = { date: '2025-11-01', odometer: 0 };
    expect([
      drivingPaceOf([first]),
      drivingPaceOf([first, { date: '2025-11-14', odometer: 1300 }]),
      drivingPaceOf([first, { date: '2025-11-15', odometer: 1400 }]).metresADay,
    ]).toEqual([null, null, 100]);
  });

  test('uses the last six months, orders the list and changes no state', async () => {
    const log = await withOneCar();
    const readings = { '2024-01-01': 0, '2025-10-09': 8000, '2025-11-28': 9000 };
    await log.store({
      reading: Object.entries(readings).map(([date, odometer]) => aReading(log.car, { date, odometer: km(odometer) })),
      reminder: [
        aReminder(log.car, { title: 'By date', dueDate: '2026-02-01' }),
        aReminder(log.car, { title: 'By distance', odometer: 0, intervalDistance: km(10_000) }),
      ],
    });
    expect(await log.read(openReminders, { today })).toMatchObject([
      { title: 'By distance', outlook: { forecast: '2026-01-17', state: 'upcoming' } },
      { title: 'By date' },
    ]);
  });
});

test('an electric car is offered no oil change, a plug-in hybrid is', () => {
  expect(starterTypes({ fuel: 'electricity', secondFuel: null })).toEqual(['service', 'tires', 'brakes', 'inspection']);
  expect(starterTypes({ fuel: 'electricity', secondFuel: 'petrol' })).toContain('oil');
});
