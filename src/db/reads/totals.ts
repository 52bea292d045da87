import { type Day, type Month, monthOf } from '@/domain/measures/calendar';
import type { CostCategory } from '@/domain/records/vocabulary';
import { and, between, eq, max, min, ne, sql, type SQLWrapper } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { expenses, type ExpenseSource, monthTotals, vehicles } from '../schema';

/** Without a vehicle it covers all those in use, and the archived ones on request. `from` and `to` are inclusive. */
export type CostScope = {
  vehicleId?: string | null;
  withArchived?: boolean;
  from?: Month | Day;
  to?: Month | Day;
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

/** The sums by month can't answer for such a scope, so its entries are read. */
export const isByDays = ({ from = '', to = '' }: CostScope) => from !== monthOf(from) || to !== monthOf(to);

const costSource = (scope: CostScope) =>
  isByDays(scope)
    ? { table: expenses, month: sql<Month>`substr(date, 1, 7)` }
    : { table: monthTotals, month: sql<Month>`month` };

const amount = sql<number>`coalesce(sum(amount), 0)`;

export async function totalCost(db: Db, scope: CostScope) {
  const { table, month } = costSource(scope);
  const [row] = await db
    .select({ amount, firstMonth: min(month), lastMonth: max(month) })
    .from(table)
    .where(inScope(table, scope));
  return row ?? { amount: 0, firstMonth: null, lastMonth: null };
}

type Grouping = 'month' | 'category' | 'vehicleId';

/** Largest first. */
export async function costsBy<G extends Grouping>(db: Db, grouping: G, scope: CostScope) {
  const { table, month } = costSource(scope);
  const key = { month, category: table.category, vehicleId: table.vehicleId }[grouping as Grouping];
  const rows = await db
    .select({ key, amount })
    .from(table)
    .where(inScope(table, scope))
    .groupBy(key)
    .orderBy(sql`2 desc, 1`);
  return rows as { key: (typeof monthTotals.$inferSelect)[G]; amount: number }[];
}

/** Where refunds cancel every cost the sums by month are empty, though there are entries to open. */
export async function categoryCosts(db: Db, scope: CostScope) {
  const summed = await costsBy(db, 'category', scope);
  if (summed.length > 0) return summed;
  return db
    .select({ key: expenses.category, amount })
    .from(expenses)
    .where(inScope(expenses, scope))
    .groupBy(expenses.category);
}

export const costsByMonth = async (db: Db, scope: CostScope): Promise<Record<Month, number>> =>
  Object.fromEntries((await costsBy(db, 'month', scope)).map(({ key, amount }) => [key, amount]));
