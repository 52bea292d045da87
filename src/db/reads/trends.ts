import { DOUBTFUL_TIMES_MEDIAN } from '@/domain/fuel/tanks';
import { type Day, type Month, monthOf, plusDays } from '@/domain/measures/calendar';
import type { FuelUse } from '@/domain/measures/units';
import type { Fuel } from '@/domain/records/vocabulary';
import { and, eq, type SQL, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { expenses, fills, fuelMonths, tankGroups, tankMonths, vehicles } from '../schema';
import { isDoubtfulTank } from './fills';
import { fuelSummaries } from './fuelSummaries';
import { edgeReading } from './readings';
import { type CostScope, inMonths, isByDays, isCounted, ofVehiclesIn } from './totals';

export type MonthFuelUse = FuelUse & { month: Month; fuel: Fuel };

const fillMonth = sql<Month>`substr(date, 1, 7)`;

/** Sums by month and fuel, read from that table of sums, or for a scope by days from the fill-ups behind it. */
function sumsByMonthAndFuel(
  db: Db,
  scope: CostScope,
  summed: typeof tankMonths | typeof fuelMonths,
  [quantity, other]: [string, string],
) {
  const [table, month] = isByDays(scope) ? [fills, fillMonth] : [summed, sql<Month>`month`];
  return db
    .select({
      month,
      fuel: table.fuel,
      quantity: sql<number>`sum(${sql.raw(quantity)})`,
      other: sql<number>`sum(${sql.raw(other)})`,
    })
    .from(table)
    .where(and(ofVehiclesIn(table.vehicleId, scope), inMonths('date' in table ? table.date : table.month, scope)))
    .groupBy(month, table.fuel)
    .having(sql`sum(${sql.raw(quantity)}) > 0`);
}

/** As negative amounts, to be added to the months that count them. */
async function doubtfulTanks(db: Db, scope: CostScope): Promise<MonthFuelUse[]> {
  // Only a vehicle with one fuel has any, and its groups lie in the order of their reach.
  const edgeReach = (order: SQL) =>
    sql`(select reach from ${tankGroups} where vehicleId = vehicles.id order by ${tankGroups}.fuel ${order}, reach ${order} limit 1)`;
  const mayHaveSome = await db
    .select({ vehicleId: vehicles.id })
    .from(vehicles)
    .where(
      and(
        ofVehiclesIn(vehicles.id, scope),
        sql`${edgeReach(sql`desc`)} > ${DOUBTFUL_TIMES_MEDIAN} * ${edgeReach(sql`asc`)}`,
      ),
    );

  const tanks: MonthFuelUse[] = [];
  for (const { vehicleId } of mayHaveSome) {
    const [summary] = await fuelSummaries(db, vehicleId);
    if (!summary?.omitsDoubtful) continue;
    const rows = await db
      .select({
        month: fillMonth,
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
  const all = await sumsByMonthAndFuel(
    db,
    scope,
    tankMonths,
    isByDays(scope) ? ['tankQuantity', 'tankDistance'] : ['quantity', 'distance'],
  );
  return [...all.map(({ other: distance, ...row }) => ({ ...row, distance })), ...(await doubtfulTanks(db, scope))];
}

/** What was paid for how much, leaving out fill-ups whose price is unknown. */
export async function fuelBoughtByMonth(db: Db, scope: CostScope) {
  const rows = await sumsByMonthAndFuel(
    db,
    scope,
    fuelMonths,
    isByDays(scope) ? ['iif(total is null, 0, quantity)', 'total'] : ['pricedQuantity', 'cost'],
  );
  return rows.map(({ other: cost, ...row }) => ({ ...row, cost }));
}

/** Those with a fuel that has fill-ups, but no figure from full tank to full tank. */
export const vehiclesWithoutTanks = (db: Db, scope: CostScope) =>
  db
    .select({ id: vehicles.id, name: vehicles.name, distanceUnit: vehicles.distanceUnit })
    .from(vehicles)
    .where(
      and(
        ofVehiclesIn(vehicles.id, scope),
        sql`exists (select fuel from ${fuelMonths} where vehicleId = vehicles.id except select fuel from ${tankMonths} where vehicleId = vehicles.id and distance > 0)`,
      ),
    )
    .orderBy(vehicles.name);

/** Each vehicle's last known reading at the end of each day, or its earliest if there was none yet. */
export async function odometersOn(db: Db, scope: CostScope, days: Day[]) {
  const day = sql<Day>`days.value`;
  const logged = sql`coalesce(${edgeReading('last', sql`date <= ${day}`)} ->> 'odometer', 0)`;
  const atSale = sql`iif(archived and sale ->> 'date' <= ${day}, coalesce(sale ->> 'odometer', 0), 0)`;
  const rows = await db
    .select({
      id: vehicles.id,
      position: sql<number>`days.key`,
      odometer: sql<number>`max(earliestOdometer, ${logged}, ${atSale}, iif(addedOn <= ${day}, initialOdometer, 0))`,
    })
    .from(vehicles)
    .crossJoin(sql`json_each(${JSON.stringify(days)}) as days`)
    .where(ofVehiclesIn(vehicles.id, scope));
  const byDay = days.map(() => new Map<string, number>());
  for (const { id, position, odometer } of rows) byDay[position]?.set(id, odometer);
  return byDay;
}

/** From the last reading before the period to the last one in it. */
export async function distanceDriven(db: Db, scope: CostScope) {
  const { from, to = '9999' } = scope;
  // A month sorts before its own days, so it stands for the eve of its first.
  const eve = from && from !== monthOf(from) ? plusDays(from, -1) : (from ?? '');
  const [before = 0, after = 0] = (await odometersOn(db, scope, [eve, `${to}-99`])).map((odometers) =>
    [...odometers.values()].reduce((sum, odometer) => sum + odometer, 0),
  );
  return after - before;
}

/** For a query over `vehicles`. Without any reading, it is later than every day. */
export const firstReadingDay = () =>
  sql<Day>`min(coalesce(${edgeReading('first')} ->> 'date', '9999'), iif(initialOdometer > 0, addedOn, '9999'))`;

/** Costs from before a vehicle's first reading, which no known distance goes with. */
export async function costsBeforeReadings(db: Db, scope: CostScope) {
  const early = sql`select sum(amount) from ${expenses} where vehicleId = vehicles.id and ${isCounted(expenses)} and date < ${firstReadingDay()} and ${inMonths(sql`+date`, scope)}`;
  const [row] = await db
    .select({ amount: sql<number>`coalesce(sum((${early})), 0)` })
    .from(vehicles)
    .where(ofVehiclesIn(vehicles.id, scope));
  return row?.amount ?? 0;
}
