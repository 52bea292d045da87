import { forecastOf, RATE_DAYS, RUNNING_CATEGORIES, type RunningHistory } from '@/domain/costs/forecast';
import { type Day, lastDayOf, monthOf, plusDays } from '@/domain/measures/calendar';
import { BILL_TYPES, isOneOf } from '@/domain/records/vocabulary';
import { and, eq, gt, inArray, isNull, lte, max, not, type SQL, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { expenses, monthTotals, vehicles } from '../schema';
import { scheduledSeries } from './comingPayments';
import { isBesideFills } from './expenses';
import { lastCostsOf } from './lastCosts';
import { openReminders } from './reminders';
import { type CostScope, inScope, isCounted, ofVehiclesIn } from './totals';

/** A log begins when its vehicle was added, or with an earlier running cost, as after an import. */
function runningHistories(db: Db, scope: CostScope, today: Day): Promise<RunningHistory[]> {
  const isRunningCost = and(
    inArray(expenses.category, RUNNING_CATEGORIES),
    isNull(expenses.seriesId),
    isCounted(expenses),
  );
  const eve = plusDays(today, -RATE_DAYS.most);
  const sumOf = (table: typeof expenses | typeof monthTotals, ...conditions: (SQL | undefined)[]) =>
    sql`(select coalesce(sum(amount), 0) from ${table} where vehicleId = vehicles.id and ${and(...conditions)})`;
  const parts = [
    sumOf(expenses, isBesideFills, isRunningCost, gt(expenses.date, eve)),
    sumOf(expenses, eq(expenses.source, 'fill'), gt(expenses.date, eve), lte(expenses.date, lastDayOf(monthOf(eve)))),
    sumOf(monthTotals, eq(monthTotals.source, 'fill'), gt(monthTotals.month, monthOf(eve))),
  ];
  const firstCostOn = sql`(select date from ${expenses} where vehicleId = vehicles.id and ${isRunningCost} order by date limit 1)`;
  return db
    .select({
      vehicleId: vehicles.id,
      spent: sql<number>`${sql.join(parts, sql` + `)}`,
      since: sql<Day>`iif(addedOn <= ${eve}, addedOn, min(addedOn, coalesce(${firstCostOn}, addedOn)))`,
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
        isBesideFills,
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
