import type { Day } from '@/domain/measures/calendar';
import { lte, or, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { isCounted } from '../reads/totals';
import { expenses, series } from '../schema';
import type { Transaction } from '../transaction';

export function seriesOutOfStep(db: Db, today: Day) {
  const isAhead = sql`exists (select 1 from ${expenses} where vehicleId = series.vehicleId and date > ${today} and +seriesId = series.id and ${isCounted(expenses)})`;
  return db
    .select({ id: series.id })
    .from(series)
    .where(or(lte(series.nextDate, today), isAhead));
}

/** Makes the occurrences that have fallen due, and takes back those that a clock which ran ahead made too early. */
export async function catchUpSeries({ db, today, touched }: Transaction) {
  for (const { id } of await seriesOutOfStep(db, today)) touched.series.add(id);
}
