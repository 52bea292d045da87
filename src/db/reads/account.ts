import { not } from 'drizzle-orm';

import { SINGLETON_IDS } from '@/domain/ids';
import type { Standing } from '@/domain/plan';

import type { Db } from '../connection';
import { rowById } from '../rows';
import { vehicles } from '../schema';

export const storedEntitlement = (db: Db) => rowById(db, 'entitlement', SINGLETON_IDS.entitlement);

export const storedCurrency = async (db: Db) => (await rowById(db, 'currency', SINGLETON_IDS.currency))?.code ?? null;

export const standingOf = async (db: Db): Promise<Standing> => ({
  entitlement: await storedEntitlement(db),
  vehiclesInUse: await db.$count(vehicles, not(vehicles.archived)),
});
