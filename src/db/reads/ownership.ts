import { ownershipOf } from '@/domain/costs/ownership';
import type { Day } from '@/domain/measures/calendar';
import type { CostCategory } from '@/domain/records/vocabulary';
import { and, count, eq, gt, lt, ne, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { expenses, monthTotals, vehicles } from '../schema';
import { isBesideFills } from './expenses';
import { type CostScope, inScope, isCounted, ofVehiclesIn } from './totals';
import { firstReadingDay } from './trends';

/** All sums by month, less the few entries from before the purchase. */
async function costsSincePurchase(db: Db, scope: CostScope) {
  const all = await db
    .select({ vehicleId: monthTotals.vehicleId, key: monthTotals.category, amount: sql<number>`sum(amount)` })
    .from(monthTotals)
    .where(inScope(monthTotals, scope))
    .groupBy(monthTotals.vehicleId, monthTotals.category);
  const early = await db
    .select({ vehicleId: vehicles.id, key: expenses.category, amount: sql<number>`-sum(amount)` })
    .from(vehicles)
    .crossJoin(expenses)
    .where(
      and(
        ofVehiclesIn(vehicles.id, scope),
        eq(expenses.vehicleId, vehicles.id),
        lt(expenses.date, vehicles.purchaseDate),
        isCounted(expenses),
      ),
    )
    .groupBy(vehicles.id, expenses.category);

  const costs: Record<string, Map<CostCategory, number>> = {};
  for (const { vehicleId, key, amount } of [...all, ...early]) {
    const own = (costs[vehicleId] ??= new Map<CostCategory, number>());
    own.set(key, (own.get(key) ?? 0) + amount);
  }
  return (vehicleId: string) =>
    [...(costs[vehicleId] ?? [])].flatMap(([key, amount]) => (amount ? { key, amount } : []));
}

/** For one vehicle, or for all of them with the archived and sold ones last. */
export async function ownershipCosts(db: Db, { vehicleId, today }: { vehicleId?: string; today: Day }) {
  const scope = { vehicleId, withArchived: true };
  const owned = await db
    .select({
      vehicle: vehicles,
      firstReadingOn: firstReadingDay(),
      firstCostOn: sql<Day | null>`(select min(date) from ${expenses} where vehicleId = vehicles.id and ${isCounted(expenses)})`,
    })
    .from(vehicles)
    .where(ofVehiclesIn(vehicles.id, scope))
    .orderBy(vehicles.archived, sql`name collate nocase`);
  const costsOf = await costsSincePurchase(db, scope);
  return owned.map(({ vehicle, ...logged }) => ({
    vehicle,
    ...ownershipOf(vehicle, { ...logged, costs: costsOf(vehicle.id) }, today),
  }));
}

export type OwnershipCost = Awaited<ReturnType<typeof ownershipCosts>>[number];

/** How often something was paid since that day, in each category but fuel. */
export const paymentCounts = (db: Db, vehicleId: string, from: Day) =>
  db
    .select({ category: expenses.category, payments: count(), visits: sql<number>`sum(source = 'job')` })
    .from(expenses)
    .where(
      and(inScope(expenses, { vehicleId, from }), isBesideFills, ne(expenses.category, 'fuel'), gt(expenses.amount, 0)),
    )
    .groupBy(expenses.category);
