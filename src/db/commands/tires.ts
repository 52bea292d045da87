import { isSeasonalSwap, seasonalSwapReminder } from '@/domain/maintenance/tires';
import type { RecordOf } from '@/domain/records/schemas';
import type { Leads } from '@/domain/reminders/reminderSchedule';

import { openReminders } from '../reads/reminders';
import type { Transaction } from '../transaction';
import { putEntry } from './putEntry';

export const saveTireSet = (tx: Transaction, set: RecordOf<'tireSet'>) => putEntry(tx, 'tireSet', set);

export async function addSwapReminder(tx: Transaction, basics: { vehicleId: string; title: string } & Leads) {
  const open = await openReminders(tx.db, { today: tx.today, vehicleId: basics.vehicleId });
  if (!open.some(isSeasonalSwap))
    await tx.put('reminder', [seasonalSwapReminder({ ...basics, id: tx.newId() }, tx.today)]);
}
