import { and, desc, eq, gt, not } from 'drizzle-orm';

import { byChainOrder, summariseTanks, type TankSummary } from '@/domain/fuel/tanks';
import type { Fuel } from '@/domain/records/vocabulary';

import type { Db } from '../connection';
import { rowById } from '../rows';
import { fills, tankGroups } from '../schema';
import { distinctNames, matchesWords } from './search';

export type FuelSummary = TankSummary & { fuel: Fuel };

/** One for each fuel that has a figure, the vehicle's main fuel first. */
export async function fuelSummaries(db: Db, vehicleId: string): Promise<FuelSummary[]> {
  const { fuel, reach, confirmed, tanks, distance, quantity } = tankGroups;
  const vehicle = await rowById(db, 'vehicle', vehicleId);
  const groups = await db
    .select({ fuel, reach, confirmed, tanks, distance, quantity })
    .from(tankGroups)
    .where(eq(tankGroups.vehicleId, vehicleId));
  const fuels = [...new Set(groups.map((group) => group.fuel))].sort(
    (a, b) => Number(b === vehicle?.fuel) - Number(a === vehicle?.fuel),
  );
  const hasOneFuel = fuels.length === 1 && !vehicle?.secondFuel;
  return fuels.map((each) => ({
    fuel: each,
    ...summariseTanks(
      groups.filter((group) => group.fuel === each),
      hasOneFuel,
    ),
  }));
}

export type FillFilter = Fuel | 'partial' | 'doubtful';
type FillQuery = { vehicleId: string; limit: number; search?: string; filter?: FillFilter | null };

async function filterCondition(db: Db, { vehicleId, filter }: FillQuery) {
  if (filter === 'partial') return not(fills.fullTank);
  if (filter !== 'doubtful') return filter ? eq(fills.fuel, filter) : undefined;
  const [summary] = await fuelSummaries(db, vehicleId);
  return and(not(fills.confirmed), gt(fills.reach, summary?.doubtAbove ?? Number.MAX_SAFE_INTEGER));
}

const newestFirst = [desc(fills.date), desc(fills.odometer)];

export async function fillPage(db: Db, query: FillQuery) {
  const where = and(
    eq(fills.vehicleId, query.vehicleId),
    matchesWords(fills.search, query.search),
    await filterCondition(db, query),
  );
  const rows = await db
    .select()
    .from(fills)
    .where(where)
    .orderBy(...newestFirst)
    .limit(query.limit);
  return rows.sort((a, b) => byChainOrder(b, a));
}

export async function recentStations(db: Db, vehicleId: string) {
  const recent = await db
    .select({ station: fills.station })
    .from(fills)
    .where(eq(fills.vehicleId, vehicleId))
    .orderBy(...newestFirst)
    .limit(30);
  return distinctNames(
    recent.map((fill) => fill.station),
    4,
  );
}
