import { router } from 'expo-router';

import { tryAction, tryWrite, writeWithUndo } from '@/components/actions/tryAction';
import { askChoice } from '@/components/overlay/askChoice';
import { completeWithBill, snoozeReminder } from '@/db/commands/reminders';
import { billsFor } from '@/db/reads/reminderBills';
import { plusDays } from '@/domain/measures/calendar';
import { toMetres } from '@/domain/measures/units';
import type { ReminderRecord } from '@/domain/records/schemas';
import { BILL_TYPES, type BillType, type DistanceUnit, isOneOf } from '@/domain/records/vocabulary';
import type { Leads } from '@/domain/reminders/reminderSchedule';
import { addEntry, entryMenu, TOPIC_ICONS } from '@/features/entries';
import { appStore } from '@/store/appStore';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

import { reminderTitle } from './reminderText';

export function defaultLeads(unit: DistanceUnit): Leads {
  const { leadDays, leadDistance } = appStore.getState().settings;
  return { leadDays, leadDistance: toMetres(leadDistance[unit], unit) };
}

export const openReminder = (id: string) => router.navigate({ pathname: '/reminder/[id]', params: { id } });

/** Answers with a payment that is logged already, with 'other', or with nothing if the sheet was dismissed. */
async function askWhichBill(reminder: ReminderRecord & { type: BillType }) {
  const { t, money, nearDay, today } = currentFormat();
  const bills = await readLog((db) => billsFor(db, reminder, today));
  if (bills.length === 0) return 'other';
  const picked = await askChoice(t('reminder.whichPayment'), [
    ...bills.map(({ id, amount, date, note }) => ({
      value: id,
      icon: TOPIC_ICONS[reminder.type],
      label: t(date > today ? 'reminder.paymentAhead' : 'reminder.paymentLogged', {
        amount: money(amount),
        date: nearDay(date),
      }),
      detail: note,
    })),
    { value: 'other', icon: 'add', label: t('reminder.otherPayment') },
  ]);
  return picked && (bills.find(({ id }) => id === picked.value) ?? 'other');
}

/** Nothing changes until the user confirms a payment, or saves the form that this opens. */
export const markDone = (reminder: ReminderRecord) =>
  tryAction(async () => {
    const { id, type, vehicleId, paperId } = reminder;
    if (paperId) return router.navigate({ pathname: '/papers/form', params: { vehicleId, renews: paperId } });
    if (!isOneOf(BILL_TYPES, type)) return addEntry('job', { completes: id });

    const bill = await askWhichBill({ ...reminder, type });
    if (bill === 'other') addEntry('expense', { completes: id });
    else if (bill)
      await writeWithUndo(currentFormat().t('reminder.markedDone'), (tx) => completeWithBill(tx, id, bill));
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
