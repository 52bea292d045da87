import { occurrencesOf } from '@/domain/costs/recurring';
import { type Day, daysFrom, plusMonths } from '@/domain/measures/calendar';
import type { ExpenseRecord, ReminderRecord } from '@/domain/records/schemas';
import type { BillType } from '@/domain/records/vocabulary';
import { and, between, eq, gt } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { expenses, series } from '../schema';
import { roundsDoneBy } from './reminderRounds';

const MONTHS_EARLY = 2;
const MOST_BILLS = 4;

/**
 * The payments that may be this reminder's, nearest to its due date first: logged ones that have completed no reminder,
 * and one that a recurring series is about to make. Entering another would count it twice.
 */
export async function billsFor(
  db: Db,
  { vehicleId, type, dueDate, lastDoneDate }: ReminderRecord & { type: BillType },
  today: Day,
) {
  const due = dueDate ?? today;
  const logged = await db
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.vehicleId, vehicleId),
        eq(expenses.category, type),
        eq(expenses.source, 'own'),
        gt(expenses.date, plusMonths(due < today ? due : today, -MONTHS_EARLY)),
      ),
    );
  const running = await db
    .select()
    .from(series)
    .where(
      and(
        eq(series.vehicleId, vehicleId),
        eq(series.category, type),
        between(series.nextDate, plusMonths(due, -1), plusMonths(due, 1)),
      ),
    );
  const bills: ExpenseRecord[] = [
    ...logged,
    ...running.flatMap((each) => occurrencesOf(each, each.nextDate ?? today).expenses.slice(-1)),
  ];

  const used = new Set(
    (
      await roundsDoneBy(
        db,
        bills.map(({ id }) => id),
      )
    ).map(({ doneBy }) => doneBy),
  );
  const daysOff = ({ date }: ExpenseRecord) => Math.abs(daysFrom(date, due));
  return bills
    .filter(({ id, amount }) => amount > 0 && !used.has(id))
    .filter(({ date, seriesId }) => date > (lastDoneDate ?? '') || (date === lastDoneDate && !seriesId))
    .sort((a, b) => daysOff(a) - daysOff(b))
    .slice(0, MOST_BILLS);
}
