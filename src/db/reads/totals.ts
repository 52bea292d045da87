import { and, between, eq, max, min, type SQL, sql } from 'drizzle-orm';

import type { Month } from '@/domain/calendar';
import type { CostCategory } from '@/domain/vocabulary';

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

export const inScope = (
  table: typeof expenses | typeof monthTotals,
  { vehicleId, withArchived, category, source }: CostScope,
): SQL | undefined =>
  and(
    vehicleId
      ? eq(table.vehicleId, vehicleId)
      : sql`${table.vehicleId} in (select id from ${vehicles} where ${Number(withArchived ?? false)} or not archived)`,
    category ? eq(table.category, category) : undefined,
    source ? eq(table.source, source) : undefined,
  );

const covers = (scope: CostScope) =>
  and(inScope(monthTotals, scope), between(monthTotals.month, scope.from ?? '', scope.to ?? '9999'));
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
