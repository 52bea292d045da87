import { highConsumptionRun } from '@/domain/fuel/tanks';
import type { Fuel } from '@/domain/records/vocabulary';
import { and, desc, eq, gt, isNotNull, lt, type SQL, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { fills, vehicles } from '../schema';
import { fuelSummaries, type FuelSummary, isOfFuel } from './fuelSummaries';
import { edgeReading } from './readings';

const LATEST_TANKS = 30;

const latestTanks = (db: Db, vehicleId: string, fuel: Fuel) =>
  db
    .select({ id: fills.id, distance: sql<number>`tankDistance`, quantity: sql<number>`tankQuantity` })
    .from(fills)
    .where(and(isOfFuel({ vehicleId, fuel }), fills.fullTank, isNotNull(fills.odometer), isNotNull(fills.reach)))
    .orderBy(desc(fills.date), desc(fills.odometer))
    .limit(LATEST_TANKS);

/** For a fuel without an average, as when charges have no odometer: what it cost between the vehicle's first and last reading. */
async function costBetweenReadings(db: Db, vehicleId: string, { fuel, bought }: FuelSummary) {
  const [{ first, last } = {}] = await db
    .select({ first: edgeReading('first'), last: edgeReading('last') })
    .from(vehicles)
    .where(eq(vehicles.id, vehicleId));
  if (!first || !last || last.odometer <= first.odometer) return null;
  const costWhere = async (where: SQL) =>
    (
      await db
        .select({ cost: sql<number | null>`sum(total)` })
        .from(fills)
        .where(and(isOfFuel({ vehicleId, fuel }), where))
    )[0]?.cost ?? 0;
  const outside = (await costWhere(lt(fills.date, first.date))) + (await costWhere(gt(fills.date, last.date)));
  return (bought.cost - outside) / (last.odometer - first.odometer);
}

/** In cents, for all fuels together: each one's average consumption at its average price. */
async function fuelCostPerMetre(db: Db, vehicleId: string, summaries: FuelSummary[]) {
  if (!summaries.some(({ average }) => average) || summaries.some(({ bought }) => !bought.pricedQuantity)) return null;
  let cents = 0;
  for (const summary of summaries) {
    const { average, bought } = summary;
    cents += average
      ? (average.quantity / average.distance) * (bought.cost / bought.pricedQuantity)
      : ((await costBetweenReadings(db, vehicleId, summary)) ?? 0);
  }
  return cents;
}

/** The head of a vehicle's Fuel tab. */
export async function fuelOverview(db: Db, vehicleId: string) {
  const summaries = await fuelSummaries(db, vehicleId);
  const fuels = [];
  for (const summary of summaries) {
    const latest = summary.average && !summary.isEstimate ? await latestTanks(db, vehicleId, summary.fuel) : [];
    fuels.push({
      ...summary,
      lastTank: latest[0] ?? null,
      highTankIds: highConsumptionRun(latest, summary).map(({ id }) => id),
    });
  }
  return { fuels, centsAMetre: await fuelCostPerMetre(db, vehicleId, summaries) };
}

export type FuelOverview = Awaited<ReturnType<typeof fuelOverview>>;
