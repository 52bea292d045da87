import { sql } from '@/libraries/drizzle';

import { versionsById } from '../rows';
import { deletedEntries, versions } from '../schema';
import type { Transaction } from '../transaction';
import { forgetDeletedEntry } from './recentlyDeleted';
import { completeRemindersAgain, followRenewals } from './reminders';

/**
 * Takes out of Recently deleted what a later edit or an archive has brought back, with all that went with it. The
 * server does that too, but not for a file that never reached it.
 */
export async function completeReturnedEntries(tx: Transaction) {
  const isBack = sql`exists (select 1 from ${versions} where ${versions}.id = ${deletedEntries}.id and not deleted)`;
  for (const entry of await tx.db.select().from(deletedEntries).where(isBack)) {
    const stamps = await versionsById(
      tx.db,
      entry.records.map(({ record }) => record.id),
    );
    const vehicleId = stamps.get(entry.id)?.vehicleId;
    for (const { kind, record } of entry.records)
      if (stamps.get(record.id)?.withParent) await tx.put(kind, [{ ...record, ...(vehicleId && { vehicleId }) }]);
    await tx.settle();
    if (vehicleId === entry.vehicleId) await completeRemindersAgain(tx, entry.completions);
    await followRenewals(tx, entry.id);
    await forgetDeletedEntry(tx, entry.id);
  }
}
