import { router } from 'expo-router';

import { tryAction, tryWrite } from '@/components/actions/tryAction';
import { askChoice } from '@/components/overlay/askChoice';
import { showToastMessage } from '@/components/overlay/toast';
import { completeReminder, snoozeReminder } from '@/db/commands/reminders';
import { occurrenceFor } from '@/db/reads/reminderBills';
import { plusDays } from '@/domain/measures/calendar';
import { toMetres } from '@/domain/measures/units';
import type { ReminderRecord } from '@/domain/records/schemas';
import { BILL_TYPES, type DistanceUnit, isOneOf } from '@/domain/records/vocabulary';
import type { Leads } from '@/domain/reminders/reminderSchedule';
import { addEntry, entryMenu } from '@/features/entries';
import { appStore } from '@/store/appStore';
import { readLog, writeLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

import { reminderTitle } from './reminderText';

export function defaultLeads(unit: DistanceUnit): Leads {
  const { leadDays, leadDistance } = appStore.getState().settings;
  return { leadDays, leadDistance: toMetres(leadDistance[unit], unit) };
}

export const openReminder = (id: string) => router.navigate({ pathname: '/reminder/[id]', params: { id } });

/** Nothing changes until the form that this opens is saved. */
export const markDone = (reminder: ReminderRecord) =>
  tryAction(async () => {
    const { id, type } = reminder;
    if (!isOneOf(BILL_TYPES, type)) return addEntry('job', { completes: id });
    const paid = await readLog((db) => occurrenceFor(db, { ...reminder, type }));
    if (!paid) return addEntry('expense', { completes: id });
    await writeLog((tx) => completeReminder(tx, id, paid));
    const { t, money, nearDay, today } = currentFormat();
    showToastMessage(
      t(paid.date > today ? 'reminder.paidBySeriesLater' : 'reminder.paidBySeries', {
        amount: money(paid.amount),
        date: nearDay(paid.date),
      }),
    );
  });

const SNOOZE_DAYS = [1, 3, 7, 14, 30];

export async function snooze({ id, snoozedUntil }: ReminderRecord) {
  const { t, today, nearDay } = currentFormat();
  const later = SNOOZE_DAYS.map((count) => ({
    value: plusDays(today, count),
    label: t('reminder.days', { count }),
    detail: nearDay(plusDays(today, count)),
  }));
  const wake = snoozedUntil && snoozedUntil > today ? [{ value: null, label: t('reminder.endSnooze') }] : [];
  const picked = await askChoice<string | null>(t('reminder.snooze'), [...later, ...wake]);
  if (picked) await tryWrite((tx) => snoozeReminder(tx, id, picked.value));
}

export function reminderMenu(reminder: ReminderRecord) {
  const format = currentFormat();
  return entryMenu(reminderTitle(format, reminder), { kind: 'reminder', id: reminder.id }, [
    { icon: 'alarm-outline', label: format.t('reminder.snooze'), run: () => snooze(reminder) },
  ]);
}
