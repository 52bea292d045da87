import { sql } from '@/libraries/drizzle';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { edgeReading } from '../reads/readings';
import { vehicles } from '../schema';

export async function settleOdometerRange(db: Db, vehicleIds: string[]) {
  if (vehicleIds.length === 0) return;
  const logged = (edge: 'first' | 'last') => sql`coalesce(${edgeReading(edge)} ->> 'odometer', initialOdometer)`;
  await db
    .update(vehicles)
    .set({
      currentOdometer: sql`max(initialOdometer, ${logged('last')}, iif(archived, coalesce(sale ->> 'odometer', 0), 0))`,
      // A form's odometer that was left empty is stored as 0, and is no reading.
      earliestOdometer: sql`min(coalesce(nullif(initialOdometer, 0), ${logged('first')}), ${logged('first')})`,
    })
    .where(isAmong(vehicles.id, vehicleIds));
}
