import { atHour, type Day, plusDays } from '../measures/calendar';
import type { ReminderRecord } from '../records/schemas';
import { type DrivingPace, forecastDay, type Outlook } from './reminderOutlook';

/** Something to tell the user once. `subject` is the id of what it is about. */
export type PlannedAlert = { subject: string; occasion: string; at: number };

export type ReminderOccasion = 'lead' | 'dueDay' | 'due' | 'overdue' | 'nudge' | 'snooze';
export type ReminderAlert = PlannedAlert & { cause: ReminderOccasion };

/** For a distance that hasn't been reached. If it was before, by a typo, its alert can fire again. */
const NOT_YET = Infinity;

/** In rising importance: of several that are already past, only the last is sent. */
export function alertsOfReminder(
  reminder: ReminderRecord & { outlook: Outlook; pace: DrivingPace | null },
  { hour, now }: { hour: number; now: number },
): ReminderAlert[] {
  const { id, dueDate, dueOdometer, leadDays, leadDistance, snoozedUntil, outlook, pace } = reminder;
  const alerts: ReminderAlert[] = [];
  const add = (cause: ReminderOccasion, detail: Day | number, at: number) =>
    alerts.push({ subject: id, cause, occasion: `${cause}:${detail}`, at });
  const on = (day: Day) => atHour(day, hour).getTime();

  if (dueOdometer !== null && outlook.distanceState !== 'overdue') {
    const nudgeDay = forecastDay(dueOdometer - (outlook.distanceState === 'upcoming' ? leadDistance : 0), pace);
    if (nudgeDay) add('nudge', dueOdometer, on(nudgeDay));
  }
  if (dueDate && leadDays > 0) add('lead', dueDate, on(plusDays(dueDate, -leadDays)));
  if (dueDate) add('dueDay', dueDate, on(dueDate));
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
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED);

  for (const alert of [...past, ...schedule]) ledger[alertKey(alert)] = alert.at;
  const sendNow = [...new Map(past.map((alert) => [alert.subject, alert])).values()];
  const cancel = Object.keys(before).filter((key) => !((ledger[key] ?? Infinity) <= now));
  return { sendNow, schedule, cancel, ledger };
}
