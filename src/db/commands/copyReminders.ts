import { isWorkOfReminder } from '@/domain/maintenance/tires';
import { isSameWork } from '@/domain/maintenance/workPieces';
import type { ReminderRecord } from '@/domain/records/schemas';
import { countedFrom, hasInterval, starterTypes, UNTOUCHED } from '@/domain/reminders/reminderSchedule';

import { visitsOf } from '../reads/jobs';
import { lastDoneAmong } from '../reads/lastWork';
import { openReminders } from '../reads/reminders';
import { rowsById } from '../rows';
import type { Transaction } from '../transaction';
import type { Undo } from './undo';

/**
 * Gives each vehicle those of the reminders that it lacks and has a use for. A copy counts from the last time that
 * this vehicle had the work done, or else from now.
 */
export async function copyReminders(tx: Transaction, reminderIds: string[], vehicleIds: string[]) {
  const originals = (await rowsById(tx.db, 'reminder', reminderIds)).filter(hasInterval);
  const copies: ReminderRecord[] = [];
  for (const vehicle of await rowsById(tx.db, 'vehicle', vehicleIds)) {
    const vehicleId = vehicle.id;
    const open = await openReminders(tx.db, { today: tx.today, vehicleId });
    const visits = await visitsOf(tx.db, vehicleId);
    for (const original of originals) {
      const hasIt = open.some((reminder) => isSameWork(reminder, original));
      if (hasIt || (original.type === 'oil' && !starterTypes(vehicle).includes('oil'))) continue;
      const last = await lastDoneAmong(tx.db, visits, (piece) => isWorkOfReminder(piece, original));
      const done = last ?? { date: tx.today, odometer: vehicle.currentOdometer };
      const copy = { ...original, ...UNTOUCHED, ...countedFrom(done, original), id: tx.newId(), vehicleId };
      copies.push({ ...copy, anniversary: original.anniversary && copy.dueDate });
    }
  }
  await tx.put('reminder', copies);
  const undo: Undo = (later) =>
    later.remove(
      'reminder',
      copies.map(({ id }) => id),
    );
  return { count: copies.length, undo };
}
