import { followingSeries, occurrencesOf } from '@/domain/costs/recurring';
import { searchText } from '@/domain/input/searchText';
import type { Day } from '@/domain/measures/calendar';
import type { ExpenseRecord } from '@/domain/records/schemas';
import { and, isNotNull, sql } from '@/libraries/drizzle';

import { isAmong, updateRows, upsertRows } from '../bulk';
import type { Db } from '../connection';
import { rowsById, versionsById } from '../rows';
import { expenses, type ExpenseSource, type RowOf, series, versions } from '../schema';

/** Each device makes a series' expenses for itself. One that has a version was edited or deleted. */
export async function settleOccurrences(db: Db, seriesIds: string[], today: Day) {
  if (seriesIds.length === 0) return;
  const ofTheseSeries = and(isNotNull(expenses.seriesId), isAmong(expenses.seriesId, seriesIds));
  const isUnedited = sql`not exists (select 1 from ${versions} where ${versions}.id = ${expenses}.id)`;
  await db.delete(expenses).where(and(ofTheseSeries, isUnedited));
  const edited = await db.select().from(expenses).where(ofTheseSeries);

  const rows: RowOf<'expense'>[] = [];
  const add = (expense: ExpenseRecord, source: ExpenseSource) =>
    rows.push({ ...expense, search: searchText(expense.note), source });
  const runs = (await rowsById(db, 'series', seriesIds)).map((row) => ({ row, ...occurrencesOf(row, today) }));
  const versioned = await versionsById(
    db,
    runs.flatMap((run) => run.expenses.map(({ id }) => id)),
  );
  for (const { row, expenses: due } of runs) {
    const own = edited.filter(({ seriesId }) => seriesId === row.id);
    const editedPeriods = new Set(own.map(({ period }) => period));
    for (const expense of own)
      add(followingSeries(expense, row), (expense.period ?? 0) < due.length ? 'own' : 'inactive');
    for (const expense of due)
      if (!versioned.has(expense.id) && !editedPeriods.has(expense.period)) add(expense, 'own');
  }
  await upsertRows(db, expenses, rows);
  await updateRows(
    db,
    series,
    runs.map(({ row: { id }, nextDate }) => ({ id, nextDate })),
  );
}
