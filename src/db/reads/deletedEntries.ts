import { and, desc, eq } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { deletedEntries, vehicles, versions } from '../schema';

/** Newest first. One that another device has brought back is no longer listed. */
export async function recentlyDeleted(db: Db, { limit }: { limit: number }) {
  const rows = await db
    .select({
      id: deletedEntries.id,
      deletedAt: deletedEntries.deletedAt,
      records: deletedEntries.records,
      vehicle: { name: vehicles.name, distanceUnit: vehicles.distanceUnit },
    })
    .from(deletedEntries)
    .innerJoin(versions, and(eq(versions.id, deletedEntries.id), versions.deleted))
    .leftJoin(vehicles, eq(vehicles.id, deletedEntries.vehicleId))
    .orderBy(desc(deletedEntries.deletedAt))
    .limit(limit);
  return rows.flatMap(({ records: [entry, ...others], ...row }) =>
    entry ? { ...row, entry, files: others.filter(({ kind }) => kind === 'attachment').length } : [],
  );
}

export type DeletedItem = Awaited<ReturnType<typeof recentlyDeleted>>[number];

export const deletedOccurrences = async (db: Db, seriesId: string) =>
  (await recentlyDeleted(db, { limit: Number.MAX_SAFE_INTEGER })).flatMap(({ entry }) =>
    entry.kind === 'expense' && entry.record.seriesId === seriesId ? entry.record : [],
  );
