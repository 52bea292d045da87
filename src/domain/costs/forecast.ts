import {
  compareText,
  type Day,
  daysFrom,
  lastDayOf,
  type Month,
  monthOf,
  monthsBetween,
  plusDays,
  plusMonths,
  yearOf,
} from '../measures/calendar';
import type { ReminderRecord } from '../records/schemas';
import { BILL_TYPES, isOneOf } from '../records/vocabulary';
import { type DrivingPace, forecastDay, type Outlook } from '../reminders/reminderOutlook';
import { countedFrom } from '../reminders/reminderSchedule';
import { sumOfAmounts } from './amounts';
import { comingPayments, type ScheduledSeries } from './comingPayments';

export const RUNNING_CATEGORIES = ['fuel', 'parking', 'toll', 'cleaning'] as const;

/** The days of history that a daily rate is taken from. */
export const RATE_DAYS = { least: 30, most: 365 };

/** A vehicle's one-off running costs of the last 365 days, and the day that its log began. */
export type RunningHistory = { vehicleId: string; spent: number; since: Day };

export type PricedReminder = ReminderRecord & { outlook: Outlook; pace: DrivingPace | null; lastCost: number | null };

export const lastDayOfYear = (day: Day): Day => `${yearOf(day)}-12-31`;

const byDate = (a: { date: Day }, b: { date: Day }) => compareText(a.date, b.date);
const earliest = (...days: (Day | null)[]) => days.filter((day) => day !== null).sort()[0];

function runningCost({ vehicleId, spent, since }: RunningHistory, today: Day, daysLeft: number) {
  const days = Math.min(RATE_DAYS.most, daysFrom(since, today) + 1);
  const dailyRate = days < RATE_DAYS.least ? null : Math.max(0, spent) / days;
  return { vehicleId, spent, days, dailyRate, amount: dailyRate === null ? null : Math.round(dailyRate * daysLeft) };
}

/** Overdue work is expected today. Undefined for a distance that no pace turns into a day. */
function firstDueDay({ dueDate, outlook }: PricedReminder, today: Day) {
  const isNear = outlook.distanceState === 'due' || outlook.distanceState === 'overdue';
  const day = earliest(dueDate, outlook.forecast ?? (isNear ? today : null));
  return day && (day < today ? today : day);
}

/** Each time counts from the one before, as if the work were done on its day. */
function dueDays(reminder: PricedReminder, today: Day, lastDay: Day) {
  const { pace } = reminder;
  const days: Day[] = [];
  let date = firstDueDay(reminder, today);
  while (date && date <= lastDay) {
    days.push(date);
    const odometer = pace && pace.latest.odometer + pace.metresADay * daysFrom(pace.latest.date, date);
    const { dueDate, dueOdometer } = countedFrom({ date, odometer }, reminder);
    const next = earliest(dueDate, dueOdometer === null ? null : forecastDay(dueOdometer, pace));
    date = next && (next > date ? next : plusDays(date, 1));
  }
  return days;
}

function plannedWork(reminders: PricedReminder[], running: ScheduledSeries[], today: Day, lastDay: Day) {
  const seriesByTopic: Record<string, ScheduledSeries[]> = {};
  for (const series of running) (seriesByTopic[series.vehicleId + series.category] ??= []).push(series);

  const topics = new Set(reminders.flatMap(({ paperId, vehicleId, type }) => (paperId ? [] : vehicleId + type)));
  // A paper's expiry stands for its bill or inspection, unless that has a reminder of its own.
  const costing = reminders.filter(
    ({ paperId, vehicleId, type }) => !paperId || (type !== 'other' && !topics.has(vehicleId + type)),
  );

  return costing.flatMap((reminder) => {
    const { id: reminderId, vehicleId, type, title, paperId, lastCost: amount } = reminder;
    // A bill that a series pays is among the recurring costs already.
    const isPaidBySeries = (day: Day) =>
      isOneOf(BILL_TYPES, type) &&
      seriesByTopic[vehicleId + type]?.some(
        ({ startDate, endDate }) => startDate <= plusMonths(day, 1) && (!endDate || endDate >= day),
      );
    return dueDays(reminder, today, lastDay)
      .filter((day) => !isPaidBySeries(day))
      .map((date) => ({ reminderId, vehicleId, type, title, paperId, date, amount }));
  });
}

type Facts = { today: Day; series: ScheduledSeries[]; histories: RunningHistory[]; reminders: PricedReminder[] };

/** What is expected after today, up to the year's end. No cost is in two of its three parts. */
export function forecastOf({ today, series, histories, reminders }: Facts) {
  const lastDay = lastDayOfYear(today);
  const daysLeft = daysFrom(today, lastDay);
  const recurring = series.flatMap((each) => comingPayments(each, lastDay)).sort(byDate);
  const running = histories.map((history) => runningCost(history, today, daysLeft));
  const planned = plannedWork(reminders, series, today, lastDay).sort(byDate);

  const runningTotal = sumOfAmounts(running);
  const byMonth: Record<Month, number> = {};
  let spread = 0;
  for (const month of monthsBetween(monthOf(today), monthOf(lastDay))) {
    // Rounding the sum so far, not each month, keeps the months equal to the whole.
    byMonth[month] = Math.round((runningTotal * daysFrom(today, lastDayOf(month))) / (daysLeft || 1)) - spread;
    spread += byMonth[month];
  }
  const dated = [...recurring, ...planned];
  for (const { date, amount } of dated) byMonth[monthOf(date)] = (byMonth[monthOf(date)] ?? 0) + (amount ?? 0);

  return {
    lastDay,
    daysLeft,
    recurring,
    running,
    planned,
    byMonth,
    undatedReminders: reminders.filter((reminder) => !reminder.pace && !firstDueDay(reminder, today)).length,
    total: runningTotal + sumOfAmounts(dated),
  };
}

export type CostForecast = ReturnType<typeof forecastOf>;
