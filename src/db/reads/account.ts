import type { PlanStatus } from '@/domain/account/plan';
import { SINGLETON_IDS } from '@/domain/records/ids';
import { not } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { rowById } from '../rows';
import { vehicles } from '../schema';

export const storedEntitlement = (db: Db) => rowById(db, 'entitlement', SINGLETON_IDS.entitlement);

export const storedCurrency = async (db: Db) => (await rowById(db, 'currency', SINGLETON_IDS.currency))?.code ?? null;

export async function planStatusOf(db: Db): Promise<PlanStatus> {
  const [entitlement, vehiclesInUse] = await Promise.all([
    storedEntitlement(db),
    db.$count(vehicles, not(vehicles.archived)),
  ]);
  return { entitlement, vehiclesInUse };
}
