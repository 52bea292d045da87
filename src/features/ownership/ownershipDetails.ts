import type { Db } from '@/db/connection';
import { fuelSummaries } from '@/db/reads/fuelSummaries';
import { ownershipCosts, paymentCounts } from '@/db/reads/ownership';
import type { Day } from '@/domain/measures/calendar';

/** One vehicle's cost of ownership, with what describes its parts. Null if the vehicle doesn't exist. */
export async function ownershipDetails(db: Db, query: { vehicleId: string; today: Day }) {
  const [cost] = await ownershipCosts(db, query);
  if (!cost) return null;
  return {
    ...cost,
    fuels: await fuelSummaries(db, query.vehicleId),
    counts: await paymentCounts(db, query.vehicleId, cost.from),
  };
}

export type OwnershipDetails = NonNullable<Awaited<ReturnType<typeof ownershipDetails>>>;
