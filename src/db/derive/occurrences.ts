import { and, isNotNull, sql } from 'drizzle-orm';

import { occurrencesOf } from '@/domain/costs/recurring';
import { searchText } from '@/domain/input/searchText';
import type { Day } from '@/domain/measures/calendar';

import { isAmong, updateRows, upsertRows } from '../bulk';
import type { Db } from '../connection';
import { rowsById, versionsById } from '../rows';
import { expenses, series, versions } from '../schema';

/** Each device makes a series' expenses for itself. One that has a version was edited or deleted, and is left alone. */
export async function settleOccurrences(db: Db, seriesIds: string[], today: Day) {
  if (seriesIds.length === 0) return;
  const isUnedited = sql`not exists (select 1 from ${versions} where ${versions}.id = ${expenses}.id)`;
  await db.delete(expenses).where(and(isNotNull(expenses.seriesId), isAmong(expenses.seriesId, seriesIds), isUnedited));

  const runs = (await rowsById(db, 'series', seriesIds)).map((row) => ({ id: row.id, ...occurrencesOf(row, today) }));
  const due = runs.flatMap((run) => run.expenses);
  const edited = await versionsById(
    db,
    due.map(({ id }) => id),
  );
  const unedited = due.filter(({ id }) => !edited.has(id));
  await upsertRows(
    db,
    expenses,
    unedited.map((expense) => ({ ...expense, search: searchText(expense.note), source: 'own' })),
  );
  await updateRows(
    db,
    series,
    runs.map(({ id, nextDate }) => ({ id, nextDate })),
  );
}
