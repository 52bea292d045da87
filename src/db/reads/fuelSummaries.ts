import { estimatedFuelUse } from '@/domain/fuel/estimate';
import { inChainOrder, summariseTanks, type TankSummary } from '@/domain/fuel/tanks';
import type { Fuel } from '@/domain/records/vocabulary';
import { and, asc, desc, eq, gte, isNotNull, lte, ne, not, type SQL, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { fills, fuelMonths, tankGroups, vehicles } from '../schema';

export type FuelSummary = TankSummary & {
  fuel: Fuel;
  /** Set when the average is not from full tank to full tank. */
  isEstimate: boolean;
  /** Sums over all its fill-ups. `pricedQuantity` leaves out those whose price is unknown. */
  bought: { quantity: number; pricedQuantity: number; cost: number };
};

type OfFuel = { vehicleId: string; fuel: Fuel };

export const isOfFuel = ({ vehicleId, fuel }: OfFuel) => and(eq(fills.vehicleId, vehicleId), eq(fills.fuel, fuel));

/** Reads only the two ends of a long chain. What lies between them counts as one fill-up without an odometer. */
async function estimateOf(db: Db, ofFuel: OfFuel, boughtQuantity: number) {
  const chainWhere = async (where?: SQL) =>
    inChainOrder(
      await db
        .select()
        .from(fills)
        .where(and(isOfFuel(ofFuel), where)),
    );
  const secondReading = async (order: typeof asc) =>
    (
      await db
        .select({ date: fills.date })
        .from(fills)
        .where(and(isOfFuel(ofFuel), isNotNull(fills.odometer), not(fills.marked)))
        .orderBy(order(fills.date))
        .limit(1)
        .offset(1)
    )[0];

  const [early, late] = [await secondReading(asc), await secondReading(desc)];
  if (!early || !late) return null;
  if (
    early.date >= late.date ||
    (await db.$count(fills, and(isOfFuel(ofFuel), sql`(missedBefore or excludedDistance)`)))
  )
    return estimatedFuelUse(await chainWhere());

  const [head, tail] = [await chainWhere(lte(fills.date, early.date)), await chainWhere(gte(fills.date, late.date))];
  const quantity = [...head, ...tail].reduce((rest, fill) => rest - fill.quantity, boughtQuantity);
  const between = head.slice(-1).map((last) => ({ ...last, odometer: null, quantity, excludedDistance: 0 }));
  return estimatedFuelUse([...head, ...between, ...tail]);
}

/** A long log has thousands, which cross from SQLite much quicker as one value than as rows. */
async function tankGroupsOf(db: Db, vehicleId: string) {
  const rows = await db
    .select({
      fuel: tankGroups.fuel,
      all: sql<string>`json_group_array(json_array(reach, confirmed, tanks, distance, quantity))`,
    })
    .from(tankGroups)
    .where(eq(tankGroups.vehicleId, vehicleId))
    .groupBy(tankGroups.fuel);
  return rows.flatMap(({ fuel, all }) =>
    (JSON.parse(all) as [number, number, number, number, number][]).map(
      ([reach, confirmed, tanks, distance, quantity]) => ({
        fuel,
        reach,
        confirmed: !!confirmed,
        tanks,
        distance,
        quantity,
      }),
    ),
  );
}

/** One for each fuel that has a fill-up, the vehicle's main fuel first. */
export async function fuelSummaries(db: Db, vehicleId: string): Promise<FuelSummary[]> {
  const groupRows = tankGroupsOf(db, vehicleId);
  const fuelRows = db
    .select({
      fuel: fuelMonths.fuel,
      secondFuel: vehicles.secondFuel,
      bought: {
        quantity: sql<number>`sum(quantity)`,
        pricedQuantity: sql<number>`sum(pricedQuantity)`,
        cost: sql<number>`sum(cost)`,
      },
    })
    .from(fuelMonths)
    .innerJoin(vehicles, eq(vehicles.id, fuelMonths.vehicleId))
    .where(eq(fuelMonths.vehicleId, vehicleId))
    .groupBy(fuelMonths.fuel)
    .orderBy(ne(fuelMonths.fuel, vehicles.fuel), fuelMonths.fuel);

  const [groups, fuels] = await Promise.all([groupRows, fuelRows]);
  const summaries: FuelSummary[] = [];
  for (const { fuel: each, secondFuel, bought } of fuels) {
    const summary = summariseTanks(
      groups.filter((group) => group.fuel === each),
      fuels.length === 1 && !secondFuel,
    );
    const estimate = summary.average ? null : await estimateOf(db, { vehicleId, fuel: each }, bought.quantity);
    summaries.push({ ...summary, fuel: each, bought, average: summary.average ?? estimate, isEstimate: !!estimate });
  }
  return summaries;
}
