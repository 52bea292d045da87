import { and, eq, sql } from 'drizzle-orm';

import type { Day } from '@/domain/measures/calendar';
import { successorOf } from '@/domain/reminders/reminderSchedule';
import { previousReading } from '@/domain/vehicles/odometer';

import { readingsAround } from '../reads/readings';
import { existingRow, rowById } from '../rows';
import { reminders } from '../schema';
import type { Transaction } from '../transaction';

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
