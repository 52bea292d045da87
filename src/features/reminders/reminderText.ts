import type { OpenReminder } from '@/db/reads/reminders';
import { PAPER_TYPES } from '@/domain/maintenance/maintenanceSchemas';
import type { ReminderRecord } from '@/domain/records/schemas';
import { type DistanceUnit, isOneOf } from '@/domain/records/vocabulary';
import type { Interval } from '@/domain/reminders/reminderSchedule';
import { type Format, joinDetails } from '@/i18n/format';

export const reminderTitle = (
  { t }: Format,
  { title, type, paperId }: Pick<ReminderRecord, 'title' | 'type' | 'paperId'>,
) => (paperId && isOneOf(PAPER_TYPES, title) ? t(`papers.types.${title}`) : title || t(`work.${type}`));

type Timed = Pick<OpenReminder, 'dueDate' | 'dueOdometer' | 'outlook'> & { vehicle: { distanceUnit: DistanceUnit } };

/** How near the limit is that comes first: "In 400 km", "4 days ago". */
export function reminderStatus({ t, distance, relativeDay }: Format, { dueDate, outlook, vehicle }: Timed) {
  const left = outlook.distanceLeft;
  if (dueDate && (outlook.decidedBy === 'date' || left === null)) return relativeDay(dueDate);
  if (!left) return t('reminder.dueNow');
  return t(left < 0 ? 'reminder.distanceOver' : 'reminder.distanceLeft', {
    distance: distance(Math.abs(left), vehicle.distanceUnit),
  });
}

const forecastText = ({ t, nearDay }: Format, { outlook }: Timed) =>
  outlook.decidedBy === 'distance' && outlook.forecast && t('reminder.around', { date: nearDay(outlook.forecast) });

export const reminderOutline = (format: Format, reminder: Timed) =>
  joinDetails(reminderStatus(format, reminder), forecastText(format, reminder));

/** The due point itself: "At 30,000 km · around 29 Jan". */
export function duePoint(format: Format, reminder: Timed) {
  const { t, distance, day } = format;
  const { dueDate, dueOdometer, outlook, vehicle } = reminder;
  const byDate =
    dueDate && t(outlook.dateState === 'overdue' ? 'reminder.wasDue' : 'reminder.dueOn', { date: day(dueDate) });
  const byDistance =
    dueOdometer !== null && t('reminder.dueAt', { reading: distance(dueOdometer, vehicle.distanceUnit) });
  return outlook.decidedBy === 'distance'
    ? joinDetails(byDistance, forecastText(format, reminder) || byDate)
    : joinDetails(byDate, byDistance);
}

export function intervalText(
  { t, distance }: Format,
  { intervalDays, intervalMonths, intervalDistance }: Interval,
  unit: DistanceUnit,
) {
  const time = intervalMonths
    ? t('reminder.months', { count: intervalMonths })
    : intervalDays && t('reminder.days', { count: intervalDays });
  const far = intervalDistance && distance(intervalDistance, unit);
  if (time && far) return t('reminder.everyEither', { distance: far, time });
  return time || far ? t('reminder.every', { interval: time || far }) : t('reminder.once');
}

export const snoozeText = ({ t, today, nearDay }: Format, { snoozedUntil }: ReminderRecord) =>
  snoozedUntil && snoozedUntil > today && t('reminder.snoozedUntil', { date: nearDay(snoozedUntil) });
