import { and, desc, eq, getTableColumns, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { expenses, fills, jobs, series } from '../schema';
import { fileCountOf } from './attachments';
import { matchesWords, type WordQuery } from './search';
import { type CostScope, inScope } from './totals';

/** Lets SQLite take the index that leaves the fill-ups out. */
export const isBesideFills = sql`${expenses.source} <> 'fill'`;

export type ExpenseQuery = CostScope & WordQuery & { limit: number; largestFirst?: boolean };

/** Picked first, so that only these few are joined with their sources. */
const isAmongLargest = (scope: CostScope, limit: number) =>
  sql`expenses.rowid in (select rowid from ${expenses} where ${inScope(expenses, scope)} order by amount desc, rowid desc limit ${limit})`;

export const expensePage = (db: Db, { limit, largestFirst, search, labels, ...scope }: ExpenseQuery) =>
  db
    .select({
      ...getTableColumns(expenses),
      fuel: fills.fuel,
      quantity: fills.quantity,
      jobType: jobs.type,
      work: jobs.work,
      jobId: jobs.id,
      repeat: series.repeat,
      files: fileCountOf(sql`substr(expenses.id, 1, 36)`),
    })
    .from(expenses)
    .leftJoin(fills, eq(fills.id, expenses.id))
    .leftJoin(jobs, eq(jobs.id, sql`substr(${expenses.id}, 1, 36)`))
    .leftJoin(series, eq(series.id, expenses.seriesId))
    .where(
      and(
        largestFirst && !search ? isAmongLargest(scope, limit) : inScope(expenses, scope),
        matchesWords(
          expenses.search,
          { search, labels },
          (topic) =>
            sql`${topic} in (${expenses.category}, ${fills.fuel}, ${jobs.type}, ${series.repeat}, iif(${expenses.amount} < 0, 'refund', null))`,
        ),
      ),
    )
    .orderBy(desc(largestFirst ? expenses.amount : expenses.date), sql`expenses.rowid desc`)
    .limit(limit);

export type ExpenseItem = Awaited<ReturnType<typeof expensePage>>[number];
