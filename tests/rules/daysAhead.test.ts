import fc from 'fast-check';

import { catchUpSeries } from '@/db/commands/catchUpSeries';
import { openReminders } from '@/db/reads/reminders';
import { totalCost } from '@/db/reads/totals';
import { widgetFacts } from '@/db/reads/widgets';
import { atHour, monthOf, plusDays } from '@/domain/measures/calendar';
import { monthTotalsAhead, remindersAhead } from '@/domain/widgets/daysAhead';

import { openTestLog } from '../support/logbook';
import { anExpense, aReminder, aSeries, aVehicle, km, storeRecords } from '../support/records';

const today = '2027-01-20';
const span = { today, lastDay: '2028-01-31' };
const dayAfter = (min, max) => fc.integer({ min, max }).map((days) => plusDays(today, days));
const shownOn = (day, timeline) => timeline.findLast(({ from }) => from <= day);

test('the total written ahead for a day is the one that the app shows on that day', async () => {
  const series = fc.record({
    repeat: fc.constantFrom('monthly', 'yearly'),
    startDate: dayAfter(-800, 0),
    endDate: fc.option(dayAfter(0, 300)),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(series, { maxLength: 4 }), dayAfter(0, 40), dayAfter(40, 370), async (all, read, day) => {
      const { log, clock } = await openTestLog({ today });
      const [car, sold] = [aVehicle(), aVehicle({ archived: true })];
      await storeRecords(log, {
        vehicle: [car, sold],
        expense: [anExpense(car, { date: today, amount: 123 }), anExpense(sold, { date: today })],
        series: [...all.map((fields) => aSeries(car, fields)), aSeries(sold)],
      });
      // The widgets may be written before the app has caught up with a new day.
      const { totals, runningSeries } = await log.read((db) => widgetFacts(db, read));
      const timeline = monthTotalsAhead(totals, runningSeries, { ...span, today: read });

      for (const later of [read, day]) {
        clock.now = atHour(later).getTime();
        await log.write(catchUpSeries);
        const { amount } = await log.read((db) => totalCost(db, { from: monthOf(later), to: monthOf(later) }));
        expect(shownOn(later, timeline).amount).toBe(amount);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('the reminders written ahead for a day are the two most urgent on that day', async () => {
  const reminder = fc.record({
    date: dayAfter(-30, 0),
    intervalDays: fc.integer({ min: 20, max: 400 }),
    leadDays: fc.constantFrom(0, 14, 60),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(reminder, { maxLength: 25, size: 'max' }), dayAfter(0, 120), async (all, day) => {
      const { log } = await openTestLog({ today });
      const car = aVehicle({ initialOdometer: km(9800) });
      const byDistance = aReminder(car, { odometer: 0, intervalDistance: km(10_000) });
      await storeRecords(log, {
        vehicle: [car],
        reminder: [byDistance, ...all.map((fields) => aReminder(car, fields))],
      });
      const on = (date) => log.read((db) => openReminders(db, { today: date }));
      const outline = (reminders) => reminders.map(({ dueDate, outlook }) => [dueDate, outlook.state]);

      const timeline = remindersAhead(await on(today), span, 2);
      expect(outline(shownOn(day, timeline).reminders)).toEqual(outline((await on(day)).slice(0, 2)));
    }),
    { seed: 1, numRuns: 40 },
  );
});
