import { occurrenceOf, seriesIdOf, withPriceFrom } from '@/domain/costs/recurring';
import type { ExpenseRecord, SeriesRecord } from '@/domain/records/schemas';

import { existingRow, rowById } from '../rows';
import type { Transaction } from '../transaction';
import type { FileChanges } from './attachments';
import { checkNotFuture } from './checkReading';
import { putEntry } from './putEntry';
import { completeReminder, followCorrectedWork, reopenRemindersDoneBy } from './reminders';
import { saveSeries } from './series';

type ExpenseOptions = {
  files?: FileChanges;
  /** The reminders that this bill completes. */
  completes?: string[];
  /** Makes it the first of a series. */
  recurring?: Pick<SeriesRecord, 'repeat' | 'endDate'> | null;
  /** Makes an occurrence's new amount its series' price. */
  changesPrice?: boolean;
  /** The loan that a finance payment pays off. */
  borrowed?: number | null;
};

/** The expense keeps its id and gives the series one, so it stays one entry whatever another device does with it. */
async function startSeries(tx: Transaction, first: ExpenseRecord, recurring: Pick<SeriesRecord, 'repeat' | 'endDate'>) {
  const { vehicleId, category, note, date: startDate, amount } = first;
  const id = seriesIdOf(first.id);
  const prices = [{ fromPeriod: 0, amount }];
  const started: SeriesRecord = {
    id,
    vehicleId,
    category,
    note,
    startDate,
    prices,
    interrupted: null,
    rescheduled: null,
    ...recurring,
  };
  await tx.put('series', [started]);
  await tx.putTombstones('expense', [occurrenceOf(started, 0)]);
  return started;
}

export async function saveExpense(
  tx: Transaction,
  entered: ExpenseRecord,
  { files, completes = [], recurring, changesPrice, borrowed = null }: ExpenseOptions = {},
) {
  const before = await rowById(tx.db, 'expense', entered.id);
  if (!recurring) checkNotFuture(tx, entered.date, before?.date);
  const period = entered.period ?? 0;
  let owner = recurring
    ? await startSeries(tx, entered, recurring)
    : await rowById(tx.db, 'series', entered.seriesId ?? '');
  if (owner && changesPrice) {
    owner = withPriceFrom(owner, period, entered.amount);
    await saveSeries(tx, owner);
  }
  const expense = {
    ...entered,
    ...(owner && { seriesId: owner.id, period, generated: occurrenceOf(owner, period).generated }),
  };
  if (before && before.vehicleId !== expense.vehicleId) await reopenRemindersDoneBy(tx, [expense.id]);
  await followCorrectedWork(tx, 'expense', expense);
  await putEntry(tx, 'expense', expense, files);
  if (borrowed !== null)
    await tx.put('vehicle', [{ ...(await existingRow(tx.db, 'vehicle', expense.vehicleId)), borrowed }]);
  for (const reminderId of completes) await completeReminder(tx, reminderId, expense);
}
