import type { Day } from '@/domain/measures/calendar';
import type { Neighbours, Reading } from '@/domain/vehicles/odometer';
import { and, desc, eq, type SQL, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { odometerLog, readings, vehicles } from '../schema';

/** For a query over `vehicles`: that vehicle's first or last unmarked reading. */
export function edgeReading(edge: 'first' | 'last', where: SQL = sql`true`) {
  const order = sql.raw(edge === 'first' ? 'asc' : 'desc');
  return sql`(select json_object('date', date, 'odometer', odometer) from (
    select date, odometer from ${odometerLog} where vehicleId = vehicles.id and not marked and ${where}
    order by date ${order}, odometer ${order} limit 1))`.mapWith(
    (value: string): Reading | null => JSON.parse(value) as Reading,
  );
}

type Days = { vehicleId: string; from: Day; to: Day; without?: string };

export async function readingsAround(db: Db, { vehicleId, from, to, without = '' }: Days): Promise<Neighbours | null> {
  const [around] = await db
    .select({
      earlier: edgeReading('last', sql`date < ${from} and id != ${without}`),
      sameDay: edgeReading('last', sql`date = ${to} and id != ${without}`),
      later: edgeReading('first', sql`date > ${to} and id != ${without}`),
      floor: { date: vehicles.addedOn, odometer: vehicles.initialOdometer },
    })
    .from(vehicles)
    .where(eq(vehicles.id, vehicleId));
  return around ?? null;
}

export const markedReadings = (db: Db, { vehicleId }: { vehicleId: string }) =>
  db
    .select()
    .from(odometerLog)
    .where(and(eq(odometerLog.vehicleId, vehicleId), odometerLog.marked));

export const odometerUpdates = (db: Db, { vehicleId, limit }: { vehicleId: string; limit: number }) =>
  db
    .select()
    .from(readings)
    .where(eq(readings.vehicleId, vehicleId))
    .orderBy(desc(readings.date), desc(readings.odometer))
    .limit(limit);

/** The entry that holds this reading. Null if it is the vehicle form's. */
export async function entryWithReading(db: Db, vehicleId: string, { date, odometer }: Reading) {
  const [entry] = await db
    .select()
    .from(odometerLog)
    .where(and(eq(odometerLog.vehicleId, vehicleId), eq(odometerLog.date, date), eq(odometerLog.odometer, odometer)));
  return entry ?? null;
}
