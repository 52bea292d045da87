import { and, desc, eq, getTableColumns, gt, isNotNull, sql } from 'drizzle-orm';

import { plusMonths } from '@/domain/calendar';
import type { ReminderRecord } from '@/domain/records';
import type { BillType } from '@/domain/vocabulary';

import type { Db } from '../connection';
import { expenses, fills, jobs, series } from '../schema';
import { matchesWords } from './search';
import { type CostScope, inScope } from './totals';

export type ExpenseQuery = CostScope & { limit: number; search?: string };

export const expensePage = (db: Db, { limit, search, ...scope }: ExpenseQuery) =>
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
    .where(and(inScope(expenses, scope), matchesWords(expenses.search, search)))
    .orderBy(desc(expenses.date), sql`expenses.rowid desc`)
    .limit(limit);

export type ExpenseItem = Awaited<ReturnType<typeof expensePage>>[number];

/** The payment that a recurring series has already made for this reminder, if any. */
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
  return paid ?? null;
}
