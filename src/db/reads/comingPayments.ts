import { LARGE_PAYMENT, largePaymentsAmong } from '@/domain/costs/comingPayments';
import { type Day, monthOf, plusDays, shiftMonth } from '@/domain/measures/calendar';
import { and, getTableColumns, isNotNull, lte, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { monthTotals, series } from '../schema';
import { type CostScope, inMonths, isCounted, ofVehiclesIn } from './totals';

/** Those with a payment to come. */
export const scheduledSeries = (db: Db, scope: CostScope) =>
  db
    .select()
    .from(series)
    .where(and(ofVehiclesIn(series.vehicleId, scope), isNotNull(series.nextDate)));

/** Of all vehicles in use. A usual month is the mean of those of the last year that have costs. */
export async function largePaymentsAhead(db: Db, today: Day) {
  const lastYear = inMonths(sql`month`, { from: shiftMonth(monthOf(today), -12) });
  const running = await db
    .select({
      ...getTableColumns(series),
      usualMonth: sql<number>`(select coalesce(sum(amount) / count(distinct month), 0) from ${monthTotals} where vehicleId = series.vehicleId and ${lastYear} and ${isCounted(monthTotals)})`,
    })
    .from(series)
    .where(and(ofVehiclesIn(series.vehicleId, {}), lte(series.nextDate, plusDays(today, LARGE_PAYMENT.daysAhead))));
  return largePaymentsAmong(running, today);
}
