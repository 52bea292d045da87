import { comingPayments, type ScheduledSeries } from '../costs/comingPayments';
import { type Day, firstDayOf, type Month, monthOf, monthsBetween, plusDays } from '../measures/calendar';
import type { ReminderRecord } from '../records/schemas';
import { byUrgency, type DrivingPace, type Outlook, outlookOf } from '../reminders/reminderOutlook';

/** Both ends included. */
export type DaySpan = { today: Day; lastDay: Day };

const daysWithin = ({ today, lastDay }: DaySpan, days: Day[]) =>
  [...new Set([today, ...days])].filter((day) => day >= today && day <= lastDay).sort();

type Watched = ReminderRecord & { vehicle: { currentOdometer: number }; pace: DrivingPace | null; outlook: Outlook };

// Ranking a whole fleet for each day would be slow, and only the first of these orders can come out on top.
const CONTENDERS = 6;

function contendersAmong<R extends Watched>(ranked: R[]) {
  const dated = ranked.flatMap((reminder) => {
    const { daysLeft } = reminder.outlook;
    return daysLeft === null ? [] : { reminder, untilOverdue: daysLeft, untilDue: daysLeft - reminder.leadDays };
  });
  const soonest = (wait: 'untilDue' | 'untilOverdue') =>
    [...dated]
      .sort((a, b) => a[wait] - b[wait])
      .slice(0, CONTENDERS)
      .map(({ reminder }) => reminder);
  return [...new Set([...ranked.slice(0, CONTENDERS), ...soonest('untilDue'), ...soonest('untilOverdue')])];
}

/** The most urgent reminders today, and on each day that one of them becomes due or overdue. `ranked` is today's order. */
export function remindersAhead<R extends Watched>(ranked: R[], span: DaySpan, count: number) {
  const contenders = contendersAmong(ranked);
  const changes = contenders.flatMap(({ dueDate, leadDays }) =>
    dueDate ? [plusDays(dueDate, -leadDays), plusDays(dueDate, 1)] : [],
  );
  return daysWithin(span, changes).map((from) => ({
    from,
    reminders: contenders
      .map((reminder) => ({
        ...reminder,
        outlook: outlookOf(reminder, { today: from, odometer: reminder.vehicle.currentOdometer, pace: reminder.pace }),
      }))
      .sort(byUrgency)
      .slice(0, count),
  }));
}

/** The running month's total today, on each first of a month, and on each day that a recurring expense falls. */
export function monthTotalsAhead(stored: Record<Month, number>, running: ScheduledSeries[], span: DaySpan) {
  const coming = running.flatMap((series) => comingPayments(series, span.lastDay));
  const added = new Map<Day, number>();
  for (const { date, amount } of coming) added.set(date, (added.get(date) ?? 0) + amount);
  const firsts = monthsBetween(monthOf(span.today), monthOf(span.lastDay)).map(firstDayOf);

  return daysWithin(span, [...firsts, ...added.keys()]).map((from) => {
    const month = monthOf(from);
    let amount = stored[month] ?? 0;
    for (const [day, cents] of added) if (day <= from && day.startsWith(month)) amount += cents;
    return { from, amount };
  });
}
