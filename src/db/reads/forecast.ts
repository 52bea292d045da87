import { and, gt, inArray, isNull, max, not, sql } from 'drizzle-orm';

import { forecastOf, RATE_DAYS, RUNNING_CATEGORIES, type RunningHistory } from '@/domain/costs/forecast';
import { type Day, plusDays } from '@/domain/measures/calendar';
import { BILL_TYPES, isOneOf } from '@/domain/records/vocabulary';

import type { Db } from '../connection';
import { expenses, vehicles } from '../schema';
import { scheduledSeries } from './comingPayments';
import { lastCostsOf } from './lastCosts';
import { openReminders } from './reminders';
import { type CostScope, inScope, isCounted, ofVehiclesIn } from './totals';

/** A log begins when its vehicle was added, or with an earlier running cost, as after an import. */
function runningHistories(db: Db, scope: CostScope, today: Day): Promise<RunningHistory[]> {
  const isRunningCost = and(
    sql`vehicleId = vehicles.id`,
    inArray(expenses.category, RUNNING_CATEGORIES),
    isNull(expenses.seriesId),
    isCounted(expenses),
  );
  const isRecent = gt(expenses.date, plusDays(today, -RATE_DAYS.most));
  return db
    .select({
      vehicleId: vehicles.id,
      spent: sql<number>`(select coalesce(sum(amount), 0) from ${expenses} where ${and(isRunningCost, isRecent)})`,
      since: sql<Day>`min(addedOn, coalesce((select date from ${expenses} where ${isRunningCost} order by date limit 1), addedOn))`,
    })
    .from(vehicles)
    .where(and(ofVehiclesIn(vehicles.id, scope), not(vehicles.archived)))
    .orderBy(vehicles.name);
}

/** Each vehicle's latest insurance and tax bill. A series' payments are left out, since each may be part of a year. */
async function lastBills(db: Db, scope: CostScope) {
  // Beside max(), SQLite takes the other columns from the row that has the maximum.
  const bills = await db
    .select({
      vehicleId: expenses.vehicleId,
      type: expenses.category,
      amount: expenses.amount,
      date: max(expenses.date),
    })
    .from(expenses)
    .where(
      and(
        inScope(expenses, scope),
        inArray(expenses.category, BILL_TYPES),
        isNull(expenses.seriesId),
        gt(expenses.amount, 0),
      ),
    )
    .groupBy(expenses.vehicleId, expenses.category);
  return new Map(bills.map(({ vehicleId, type, amount }) => [vehicleId + type, amount]));
}

/** For one vehicle, or for all in use. Null where there is none in use. */
export async function costForecast(db: Db, { vehicleId, today }: { vehicleId?: string | null; today: Day }) {
  const scope = { vehicleId };
  const histories = await runningHistories(db, scope, today);
  if (histories.length === 0) return null;
  const open = await openReminders(db, { today, vehicleId });
  const bills = open.some(({ type }) => isOneOf(BILL_TYPES, type)) ? await lastBills(db, scope) : null;
  // A paper's reminder is named after the paper, not after the work.
  const work = await lastCostsOf(
    db,
    open.map((reminder) => (reminder.paperId ? { ...reminder, title: '' } : reminder)),
  );
  return forecastOf({
    today,
    histories,
    series: await scheduledSeries(db, scope),
    reminders: open.map((reminder) => ({
      ...reminder,
      lastCost: work.get(reminder.id) ?? bills?.get(reminder.vehicleId + reminder.type) ?? null,
    })),
  });
}
