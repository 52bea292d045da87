import { type OpenReminder, openReminders } from '@/db/reads/reminders';
import { alertsOfReminder, type ReminderAlert } from '@/domain/reminders/alerts';
import type { AlertSource } from '@/features/alerts';
import { type Format, joinDetails } from '@/i18n/format';

import { reminderStatus, reminderTitle } from './reminderText';

// A scheduled text is read on a later day, so it names dates and never counts days.
function bodyOf(format: Format, reminder: OpenReminder, { cause }: ReminderAlert) {
  const { t, day, distance } = format;
  const { dueDate, dueOdometer, vehicle } = reminder;
  const dueOn = dueDate && t('reminder.dueOn', { date: day(dueDate) });
  const dueAt = dueOdometer !== null && t('reminder.dueAt', { reading: distance(dueOdometer, vehicle.distanceUnit) });
  if (cause === 'nudge') return t('alert.nudge', { reading: distance(dueOdometer ?? 0, vehicle.distanceUnit) });
  const { decidedBy, distanceState } = reminder.outlook;
  const isReached = decidedBy === 'distance' && distanceState !== 'upcoming';
  if (cause !== 'due' && cause !== 'overdue' && !isReached) return joinDetails(dueOn, dueAt);
  return joinDetails(reminderStatus(format, { ...reminder, dueDate: null }), dueAt);
}

export const reminderAlerts: AlertSource = async (db, { format, ...clock }) =>
  (await openReminders(db, { today: format.today })).flatMap((reminder) =>
    alertsOfReminder(reminder, clock).map((alert) => ({
      ...alert,
      path: `/reminder/${reminder.id}`,
      words: () => ({
        title: joinDetails(reminderTitle(format, reminder), reminder.vehicle.name),
        body: bodyOf(format, reminder, alert),
      }),
    })),
  );
