import { and, desc, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import type { WorkType } from '@/domain/records/vocabulary';

import type { Db } from '../connection';
import { favourites, jobs } from '../schema';
import { fileCountOf } from './attachments';
import { distinctNames, matchesWords, type WordQuery } from './search';
import { type CostScope, inMonths, ofVehiclesIn } from './totals';

type JobQuery = WordQuery & { vehicleId: string; limit: number; filter?: WorkType | null };

export const jobPage = (db: Db, { vehicleId, limit, filter, ...words }: JobQuery) =>
  db
    .select({
      ...getTableColumns(jobs),
      files: fileCountOf(sql`jobs.id`),
    })
    .from(jobs)
    .where(
      and(
        eq(jobs.vehicleId, vehicleId),
        matchesWords(jobs.search, words, (type) => sql`${jobs.type} = ${type}`),
        filter ? eq(jobs.type, filter) : undefined,
      ),
    )
    .orderBy(desc(jobs.date), desc(jobs.odometer))
    .limit(limit);

export async function knownGarages(db: Db) {
  const recent = await db
    .select({ garage: jobs.garage })
    .from(jobs)
    .where(ne(jobs.garage, ''))
    .orderBy(sql`rowid desc`)
    .limit(30);
  return {
    recent: distinctNames(
      recent.map((job) => job.garage),
      4,
    ),
    favourites: await db.select({ id: favourites.id, name: favourites.name }).from(favourites).orderBy(favourites.name),
  };
}

export const jobHistory = (db: Db, scope: CostScope) =>
  db
    .select()
    .from(jobs)
    .where(and(ofVehiclesIn(jobs.vehicleId, scope), inMonths(jobs.date, scope)))
    .orderBy(desc(jobs.date), desc(jobs.odometer));
