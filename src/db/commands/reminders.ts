import { and, eq, sql } from 'drizzle-orm';

import type { Day } from '@/domain/measures/calendar';
import type { ReminderRecord } from '@/domain/records/schemas';
import { type Completion, newReminder, successorOf, type WorkDone } from '@/domain/reminders/reminderSchedule';
import { previousReading } from '@/domain/vehicles/odometer';

import { isAmong } from '../bulk';
import { readingsAround } from '../reads/readings';
import { existingRow, rowById } from '../rows';
import { reminders } from '../schema';
import type { Transaction } from '../transaction';
import { saveReading } from './fills';

type Work = { id: string; vehicleId: string; date: Day; odometer?: number | null };

/** Work without an odometer counts from the last reading up to its day. */
export async function whereWorkWasDone(tx: Transaction, { vehicleId, date, odometer }: Omit<Work, 'id'>) {
  if (typeof odometer === 'number') return { date, odometer };
  const around = await readingsAround(tx.db, { vehicleId, from: date, to: date });
  const nearest = around && (previousReading(date, { ...around, later: null }) ?? around.later ?? around.floor);
  return { date, odometer: nearest?.odometer ?? 0 };
}

export async function completeReminder(tx: Transaction, id: string, work: Work) {
  // Deleted on another device while the form was open: the work is still worth saving.
  const reminder = await rowById(tx.db, 'reminder', id);
  if (!reminder || reminder.doneOn) return;
  await tx.put('reminder', [{ ...reminder, doneOn: work.date, doneBy: work.id }]);
  const successor = successorOf(reminder, await whereWorkWasDone(tx, work));
  if (successor) await tx.generate('reminder', successor);
}

/** Correcting the date or odometer of the work moves the reminder that counts from it. Call before saving the work. */
export async function followCorrectedWork(tx: Transaction, kind: 'job' | 'expense', work: Work) {
  const before: Work | null = await rowById(tx.db, kind, work.id);
  if (!before || (before.date === work.date && before.odometer === work.odometer)) return;
  const done = await whereWorkWasDone(tx, work);

  for (const reminder of await tx.db
    .select()
    .from(reminders)
    .where(and(eq(reminders.vehicleId, work.vehicleId), sql`doneBy = ${work.id}`))) {
    await tx.put('reminder', [{ ...reminder, doneOn: work.date }]);
    const successor = await rowById(tx.db, 'reminder', reminder.successorId);
    if (!successor || successor.doneOn || successor.lastDoneDate !== before.date) continue;
    const moved = successorOf(
      { ...successor, dueDate: reminder.dueDate, anniversary: successor.anniversary && reminder.anniversary },
      done,
    );
    if (moved) await tx.put('reminder', [{ ...moved, id: successor.id }]);
  }
}

export async function snoozeReminder(tx: Transaction, id: string, snoozedUntil: Day | null) {
  await tx.put('reminder', [{ ...(await existingRow(tx.db, 'reminder', id)), snoozedUntil }]);
}

/** Called when work is deleted. Answers what `completeRemindersAgain` needs if it is put back. */
export async function reopenRemindersDoneBy(tx: Transaction, workIds: string[]): Promise<Completion[]> {
  const done = await tx.db.select().from(reminders).where(isAmong(reminders.doneBy, workIds));
  await tx.put(
    'reminder',
    done.map((reminder) => ({ ...reminder, doneOn: null, doneBy: null })),
  );
  return done.map(({ id, doneBy }) => ({ reminderId: id, workId: doneBy ?? '' }));
}

export async function completeRemindersAgain(tx: Transaction, completions: Completion[]) {
  for (const { reminderId, workId } of completions) {
    const work = (await rowById(tx.db, 'job', workId)) ?? (await rowById(tx.db, 'expense', workId));
    if (work) await completeReminder(tx, reminderId, work);
  }
}

export const saveReminder = (tx: Transaction, reminder: ReminderRecord) => tx.put('reminder', [reminder]);

type StarterReminder = { basics: Omit<Parameters<typeof newReminder>[0], 'id' | 'vehicleId'>; done: WorkDone };

/** `odometer` is today's reading, for a vehicle that had none. */
export async function addStarterReminders(
  tx: Transaction,
  vehicleId: string,
  odometer: number | null,
  chosen: StarterReminder[],
) {
  const owned = () => ({ id: tx.newId(), vehicleId });
  if (odometer) await saveReading(tx, { ...owned(), date: tx.today, odometer });
  await tx.put(
    'reminder',
    chosen.map(({ basics, done }) => newReminder({ ...owned(), ...basics }, done)),
  );
}
