import { and, between, eq, gt, isNotNull } from 'drizzle-orm';

import { occurrencesOf } from '@/domain/costs/recurring';
import { plusMonths } from '@/domain/measures/calendar';
import type { ReminderRecord } from '@/domain/records/schemas';
import type { BillType } from '@/domain/records/vocabulary';

import type { Db } from '../connection';
import { expenses, series } from '../schema';

/** The payment that a recurring series has made for this reminder, or is about to. Entering another would count it twice. */
export async function occurrenceFor(
  db: Db,
  { vehicleId, type, dueDate, lastDoneDate }: ReminderRecord & { type: BillType },
) {
  const [paid] = await db
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.vehicleId, vehicleId),
        eq(expenses.category, type),
        isNotNull(expenses.seriesId),
        gt(expenses.date, lastDoneDate ?? ''),
        gt(expenses.date, dueDate ? plusMonths(dueDate, -1) : ''),
      ),
    )
    .orderBy(expenses.date)
    .limit(1);
  if (paid || !dueDate) return paid ?? null;

  const [running] = await db
    .select()
    .from(series)
    .where(
      and(
        eq(series.vehicleId, vehicleId),
        eq(series.category, type),
        between(series.nextDate, plusMonths(dueDate, -1), plusMonths(dueDate, 1)),
        gt(series.nextDate, lastDoneDate ?? ''),
      ),
    );
  return running?.nextDate ? (occurrencesOf(running, running.nextDate).expenses.pop() ?? null) : null;
}
