import { and, between, eq, max, min, ne, sql, type SQLWrapper } from 'drizzle-orm';

import type { Month } from '@/domain/measures/calendar';
import type { CostCategory } from '@/domain/records/vocabulary';

import type { Db } from '../connection';
import { type expenses, type ExpenseSource, monthTotals, vehicles } from '../schema';

/** Without a vehicle it covers all those in use, and the archived ones on request. Months are inclusive. */
export type CostScope = {
  vehicleId?: string | null;
  withArchived?: boolean;
  from?: Month;
  to?: Month;
  category?: CostCategory | null;
  source?: ExpenseSource;
};

export const ofVehiclesIn = (column: SQLWrapper, { vehicleId, withArchived }: CostScope) =>
  vehicleId
    ? eq(column, vehicleId)
    : sql`${column} in (select id from ${vehicles} where ${Number(withArchived ?? false)} or not archived)`;

/** For a column of days or of months. */
export const inMonths = (column: SQLWrapper, { from = '', to = '9999' }: CostScope) =>
  between(column, from, `${to}-99`);

/** Every query that sums or lists expenses needs this, or `inScope`. */
export const isCounted = (table: typeof expenses | typeof monthTotals) => ne(table.source, 'inactive');

export const inScope = (table: typeof expenses | typeof monthTotals, scope: CostScope) =>
  and(
    ofVehiclesIn(table.vehicleId, scope),
    inMonths('date' in table ? table.date : table.month, scope),
    scope.category ? eq(table.category, scope.category) : undefined,
    scope.source ? eq(table.source, scope.source) : isCounted(table),
  );

const covers = (scope: CostScope) => inScope(monthTotals, scope);
const amount = sql<number>`coalesce(sum(${monthTotals.amount}), 0)`;

export async function totalCost(db: Db, scope: CostScope) {
  const [row] = await db
    .select({ amount, firstMonth: min(monthTotals.month), lastMonth: max(monthTotals.month) })
    .from(monthTotals)
    .where(covers(scope));
  return row ?? { amount: 0, firstMonth: null, lastMonth: null };
}

type Grouping = 'month' | 'category' | 'vehicleId';

/** Largest first. */
export async function costsBy<G extends Grouping>(db: Db, grouping: G, scope: CostScope) {
  const column = monthTotals[grouping as Grouping];
  const rows = await db
    .select({ key: column, amount })
    .from(monthTotals)
    .where(covers(scope))
    .groupBy(column)
    .orderBy(sql`2 desc, 1`);
  return rows as { key: (typeof monthTotals.$inferSelect)[G]; amount: number }[];
}

export const costsByMonth = async (db: Db, scope: CostScope): Promise<Record<Month, number>> =>
  Object.fromEntries((await costsBy(db, 'month', scope)).map(({ key, amount }) => [key, amount]));
