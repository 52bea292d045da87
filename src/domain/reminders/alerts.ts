import { atHour, type Day, dayOf, daysFrom, plusDays } from '../measures/calendar';
import type { ReminderRecord } from '../records/schemas';
import { type DrivingPace, forecastDay, type Outlook } from './reminderOutlook';

/** Something to tell the user once. `subject` is the id of what it is about. */
export type PlannedAlert = {
  subject: string;
  occasion: string;
  at: number;
  /** Scheduled only where there is room after the others. */
  isSpare?: boolean;
};

export type ReminderOccasion = 'lead' | 'dueDay' | 'due' | 'overdue' | 'nudge' | 'snooze';
export type ReminderAlert = PlannedAlert & { cause: ReminderOccasion };

/** For a distance that hasn't been reached. If it was before, by a typo, its alert can fire again. */
const NOT_YET = Infinity;

const WEEKS_AHEAD = 4;

/**
 * Android drops an alarm that passed while the phone was off, so what is overdue is said again each week. These are
 * the latest such day and the next few.
 */
function repeatDays(dueDate: Day, today: Day) {
  const first = Math.max(1, Math.floor((daysFrom(dueDate, today) - 1) / 7));
  return Array.from({ length: WEEKS_AHEAD }, (_, index) => plusDays(dueDate, 7 * (first + index)));
}

/** In rising importance: of several that are already past, only the last is sent. */
export function alertsOfReminder(
  reminder: ReminderRecord & { outlook: Outlook; pace: DrivingPace | null },
  { hour, now }: { hour: number; now: number },
): ReminderAlert[] {
  const { id, dueDate, dueOdometer, leadDays, leadDistance, snoozedUntil, outlook, pace } = reminder;
  const alerts: ReminderAlert[] = [];
  const add = (cause: ReminderOccasion, detail: Day | number, at: number, isSpare = false) =>
    alerts.push({ subject: id, cause, occasion: `${cause}:${detail}`, at, isSpare });
  const on = (day: Day) => atHour(day, hour).getTime();

  if (dueOdometer !== null && outlook.distanceState !== 'overdue') {
    const nudgeDay = forecastDay(dueOdometer - (outlook.distanceState === 'upcoming' ? leadDistance : 0), pace);
    if (nudgeDay) add('nudge', dueOdometer, on(nudgeDay));
  }
  if (dueDate && leadDays > 0) add('lead', dueDate, on(plusDays(dueDate, -leadDays)));
  if (dueDate) {
    const today = dayOf(now);
    add('dueDay', dueDate, on(dueDate));
    for (const day of repeatDays(dueDate, today)) add('dueDay', `${dueDate}:${day}`, on(day), daysFrom(today, day) > 7);
  }
  if (dueOdometer !== null) {
    add('due', dueOdometer, outlook.distanceState === 'upcoming' ? NOT_YET : now);
    add('overdue', dueOdometer, outlook.distanceState === 'overdue' ? now : NOT_YET);
  }
  if (!snoozedUntil) return alerts;

  // The alert at the end of a snooze stands in for those that it held back.
  const wakesAt = on(snoozedUntil);
  add('snooze', snoozedUntil, wakesAt);
  return alerts.filter((alert) => alert.at > wakesAt || alert.cause === 'snooze');
}

export const alertKey = ({ subject, occasion }: PlannedAlert) => `${subject}/${occasion}`;

/** When each alert was, or will be, shown on this device. */
export type AlertLedger = Record<string, number>;

// iOS keeps 64 scheduled notifications.
const MOST_SCHEDULED = 60;

/** Splits the wanted alerts into what to send at once and what to schedule, and never repeats one that was shown. */
export function arrangeAlerts<A extends PlannedAlert>(wanted: A[], before: AlertLedger, now: number) {
  const subjects = new Set(wanted.map((alert) => alert.subject));
  const ledger: AlertLedger = Object.fromEntries(
    Object.entries(before).filter(([key, at]) => at <= now && subjects.has(key.slice(0, key.indexOf('/')))),
  );
  for (const alert of wanted) if (alert.at === NOT_YET) delete ledger[alertKey(alert)];
  const unshown = wanted.filter((alert) => alert.at !== NOT_YET && !(alertKey(alert) in ledger));
  const past = unshown.filter((alert) => alert.at <= now);
  const schedule = unshown
    .filter((alert) => alert.at > now)
    .sort((a, b) => Number(!!a.isSpare) - Number(!!b.isSpare) || a.at - b.at)
    .slice(0, MOST_SCHEDULED);

  for (const alert of [...past, ...schedule]) ledger[alertKey(alert)] = alert.at;
  const sendNow = [...new Map(past.map((alert) => [alert.subject, alert])).values()];
  // One whose time a new time zone has put in the past is sent now, and must not come again.
  const cancel = Object.entries(before).flatMap(([key, at]) => (at > now || ledger[key] !== at ? key : []));
  return { sendNow, schedule, cancel, ledger };
}
