import { and, between, desc, eq, getTableColumns, gt, isNotNull, sql } from 'drizzle-orm';

import { occurrencesOf } from '@/domain/costs/recurring';
import { plusMonths } from '@/domain/measures/calendar';
import type { ReminderRecord } from '@/domain/records/kinds';
import type { BillType } from '@/domain/records/vocabulary';

import type { Db } from '../connection';
import { expenses, fills, jobs, series } from '../schema';
import { matchesWordsOrTopic } from './search';
import { type CostScope, inScope } from './totals';

export type ExpenseQuery = CostScope & { limit: number; search?: string; topics?: string[] };

export const expensePage = (db: Db, { limit, search, topics, ...scope }: ExpenseQuery) =>
  db
    .select({
      ...getTableColumns(expenses),
      fuel: fills.fuel,
      quantity: fills.quantity,
      jobType: jobs.type,
      repeat: series.repeat,
    })
    .from(expenses)
    .leftJoin(fills, eq(fills.id, expenses.id))
    .leftJoin(jobs, eq(jobs.id, expenses.id))
    .leftJoin(series, eq(series.id, expenses.seriesId))
    .where(and(inScope(expenses, scope), matchesWordsOrTopic(expenses.search, expenses.category, { search, topics })))
    .orderBy(desc(expenses.date), sql`expenses.rowid desc`)
    .limit(limit);

export type ExpenseItem = Awaited<ReturnType<typeof expensePage>>[number];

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
