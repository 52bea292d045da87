import { eq } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { budget, vehicleBudgets } from '../schema';

/** A restore may give a vehicle's budget another id, so it is found by its vehicle. */
export const budgetsOfVehicle = (db: Db, vehicleId: string) =>
  db.select().from(vehicleBudgets).where(eq(vehicleBudgets.vehicleId, vehicleId)).orderBy(vehicleBudgets.id);

/** The yearly amount for that vehicle, or without one for all vehicles. */
export async function yearlyBudget(db: Db, vehicleId: string | null) {
  const [row] = vehicleId ? await budgetsOfVehicle(db, vehicleId) : await db.select().from(budget);
  return row?.amount ?? null;
}
