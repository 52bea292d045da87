import { tireDistances, type TireSwap } from '@/domain/maintenance/tires';
import { piecesOf } from '@/domain/maintenance/workPieces';
import { eq } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { rowById } from '../rows';
import { tireSets } from '../schema';
import { visitsOf } from './jobs';
import { odometerOfWork } from './workDone';

export const tireSetsOf = (db: Db, vehicleId: string) =>
  db
    .select()
    .from(tireSets)
    .where(eq(tireSets.vehicleId, vehicleId))
    .orderBy(tireSets.retired, tireSets.name, tireSets.season, tireSets.id);

/** The set on the car comes first. */
export async function tireOverview(db: Db, vehicleId: string) {
  const sets = await tireSetsOf(db, vehicleId);
  if (sets.length === 0) return [];
  const swaps: TireSwap[] = sets.flatMap(({ id, fittedAt }) =>
    fittedAt === null ? [] : { tireSetId: id, odometer: fittedAt },
  );
  for (const visit of (await visitsOf(db, vehicleId)).reverse())
    for (const { tireSetId } of piecesOf(visit))
      if (tireSetId)
        swaps.push({
          tireSetId,
          odometer: await odometerOfWork(db, visit.marked ? { ...visit, odometer: null } : visit),
        });

  const { distances, fittedId } = tireDistances(swaps, (await rowById(db, 'vehicle', vehicleId))?.currentOdometer ?? 0);
  return sets
    .map((set) => ({ ...set, distance: distances.get(set.id) ?? 0, isFitted: set.id === fittedId }))
    .sort((a, b) => +b.isFitted - +a.isFitted);
}

export type TireSetItem = Awaited<ReturnType<typeof tireOverview>>[number];
