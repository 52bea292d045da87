import { dayOf } from '@/domain/measures/calendar';
import { and, eq, isNotNull } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { versionsById } from '../rows';
import { expenses, series } from '../schema';

export const seriesOf = (db: Db, vehicleId: string) =>
  db.select().from(series).where(eq(series.vehicleId, vehicleId)).orderBy(series.startDate, series.id);

/** Those that archiving the vehicle ended. One that doesn't say so is known by its end on the day of that write. */
export async function interruptedSeries(db: Db, vehicleId: string) {
  const archivedOn = dayOf((await versionsById(db, [vehicleId])).get(vehicleId)?.updatedAt ?? 0);
  return (await seriesOf(db, vehicleId)).filter(({ interrupted, endDate }) => interrupted ?? endDate === archivedOn);
}

/** A series' expenses, the inactive ones too. */
export const occurrenceRows = (db: Db, seriesId: string) =>
  db
    .select()
    .from(expenses)
    .where(and(isNotNull(expenses.seriesId), eq(expenses.seriesId, seriesId)))
    .orderBy(expenses.period);
