import { and, eq, sql } from 'drizzle-orm';

import { DOUBTFUL_TIMES_MEDIAN } from '@/domain/fuel/tanks';
import type { Day, Month } from '@/domain/measures/calendar';
import type { FuelUse } from '@/domain/measures/units';
import type { Fuel } from '@/domain/records/vocabulary';

import type { Db } from '../connection';
import { expenses, fills, tankGroups, tankMonths, vehicles } from '../schema';
import { isDoubtfulTank } from './fills';
import { fuelSummaries } from './fuelSummaries';
import { edgeReading } from './readings';
import { type CostScope, inMonths, isCounted, ofVehiclesIn } from './totals';

export type MonthFuelUse = FuelUse & { month: Month; fuel: Fuel };

/** As negative amounts, to be added to the months that count them. */
async function doubtfulTanks(db: Db, scope: CostScope): Promise<MonthFuelUse[]> {
  const mayHaveSome = await db
    .select({ vehicleId: tankGroups.vehicleId })
    .from(tankGroups)
    .where(ofVehiclesIn(tankGroups.vehicleId, scope))
    .groupBy(tankGroups.vehicleId)
    .having(sql`max(reach) > ${DOUBTFUL_TIMES_MEDIAN} * min(reach)`);

  const tanks: MonthFuelUse[] = [];
  for (const { vehicleId } of mayHaveSome) {
    const [summary] = await fuelSummaries(db, vehicleId);
    if (!summary?.omitsDoubtful) continue;
    const rows = await db
      .select({
        month: sql<Month>`substr(date, 1, 7)`,
        fuel: fills.fuel,
        distance: sql<number>`-tankDistance`,
        quantity: sql<number>`-tankQuantity`,
      })
      .from(fills)
      .where(and(eq(fills.vehicleId, vehicleId), inMonths(fills.date, scope), isDoubtfulTank(summary)));
    tanks.push(...rows);
  }
  return tanks;
}

/** A tank counts in the month that it ended. Rows of one month and fuel add up. */
export async function fuelUseByMonth(db: Db, scope: CostScope): Promise<MonthFuelUse[]> {
  const { month, fuel } = tankMonths;
  const all = await db
    .select({ month, fuel, distance: sql<number>`sum(distance)`, quantity: sql<number>`sum(quantity)` })
    .from(tankMonths)
    .where(and(ofVehiclesIn(tankMonths.vehicleId, scope), inMonths(month, scope)))
    .groupBy(month, fuel);
  return [...all, ...(await doubtfulTanks(db, scope))];
}

/** Each vehicle's last known reading at the end of that day, or its earliest if there was none yet. */
export async function odometersOn(db: Db, scope: CostScope, day: Day): Promise<Record<string, number>> {
  const logged = sql`coalesce(${edgeReading('last', sql`date <= ${day}`)} ->> 'odometer', 0)`;
  const rows = await db
    .select({
      id: vehicles.id,
      odometer: sql<number>`max(earliestOdometer, ${logged}, iif(addedOn <= ${day}, initialOdometer, 0))`,
    })
    .from(vehicles)
    .where(ofVehiclesIn(vehicles.id, scope));
  return Object.fromEntries(rows.map(({ id, odometer }) => [id, odometer]));
}

/** Costs from before a vehicle's first reading, which no known distance goes with. */
export async function costsBeforeReadings(db: Db, scope: CostScope) {
  const firstDay = sql`min(coalesce(${edgeReading('first')} ->> 'date', '9999'), iif(initialOdometer > 0, addedOn, '9999'))`;
  const early = sql`select sum(amount) from ${expenses} where vehicleId = vehicles.id and ${isCounted(expenses)} and date < ${firstDay} and ${inMonths(sql`+date`, scope)}`;
  const [row] = await db
    .select({ amount: sql<number>`coalesce(sum((${early})), 0)` })
    .from(vehicles)
    .where(ofVehiclesIn(vehicles.id, scope));
  return row?.amount ?? 0;
}
