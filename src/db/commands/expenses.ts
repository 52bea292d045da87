import { and, eq, gte, isNotNull, lte } from 'drizzle-orm';

import { endedBy, occurrenceOf, periodDate, withPriceFrom } from '@/domain/costs/recurring';
import { plusDays } from '@/domain/measures/calendar';
import type { ExpenseRecord, SeriesRecord } from '@/domain/records/kinds';

import { rowById, versionsById } from '../rows';
import { expenses, series } from '../schema';
import type { Removed, Transaction } from '../transaction';
import { checkNotFuture } from './checkReading';
import { placeOnVehicle } from './placeOnVehicle';
import { completeReminder, followCorrectedWork } from './reminders';

type Completion = { completes?: string | null };

export async function saveExpense(tx: Transaction, entered: ExpenseRecord, { completes }: Completion = {}) {
  checkNotFuture(tx, entered.date, (await rowById(tx.db, 'expense', entered.id))?.date);
  const expense = await placeOnVehicle(tx, 'expense', entered);
  await followCorrectedWork(tx, 'expense', expense);
  await tx.put('expense', [expense]);
  if (completes) await completeReminder(tx, completes, expense);
}

/** The series takes the place of the one-off expense that it may have been made from. */
export async function startSeries(
  tx: Transaction,
  started: SeriesRecord,
  { completes, replaces }: Completion & { replaces?: string } = {},
) {
  checkNotFuture(tx, started.startDate);
  if (replaces) await tx.remove('expense', [replaces]);
  await tx.put('series', [started]);
  if (completes) await completeReminder(tx, completes, occurrenceOf(started, 0));
}

/** These no longer follow their series by themselves. */
async function editedOccurrences(tx: Transaction, seriesId: string, fromPeriod: number) {
  const rows = await tx.db
    .select()
    .from(expenses)
    .where(and(isNotNull(expenses.seriesId), eq(expenses.seriesId, seriesId), gte(expenses.period, fromPeriod)));
  const edited = await versionsById(
    tx.db,
    rows.map(({ id }) => id),
  );
  return rows.filter(({ id }) => edited.has(id));
}

export async function changePriceFrom(tx: Transaction, seriesId: string, period: number, amount: number) {
  const current = await rowById(tx.db, 'series', seriesId);
  if (!current) return;
  await tx.put('series', [withPriceFrom(current, period, amount)]);
  await tx.put(
    'expense',
    (await editedOccurrences(tx, seriesId, period)).map((expense) => ({ ...expense, amount })),
  );
}

/** Returns what to put back for an undo. */
export async function changeSeries(tx: Transaction, before: SeriesRecord, after: SeriesRecord): Promise<Removed[]> {
  const pastEnd = (await editedOccurrences(tx, before.id, 0)).filter(
    ({ period }) => after.endDate && periodDate(after, period ?? 0) > after.endDate,
  );
  await tx.put('series', [after]);
  return [
    { kind: 'series', records: [before] },
    await tx.remove(
      'expense',
      pastEnd.map(({ id }) => id),
    ),
  ];
}

/** Deletes this occurrence and the later ones, and makes no more. */
export async function stopSeriesAt(tx: Transaction, seriesId: string, period: number) {
  const current = await rowById(tx.db, 'series', seriesId);
  return current ? changeSeries(tx, current, endedBy(current, plusDays(periodDate(current, period), -1))) : [];
}

/** Makes the occurrences that have fallen due since the app last looked. */
export async function catchUpSeries(tx: Transaction) {
  for (const { id } of await tx.db.select({ id: series.id }).from(series).where(lte(series.nextDate, tx.today))) {
    tx.touched.series.add(id);
    tx.isVisible = true;
  }
}
