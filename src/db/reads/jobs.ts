import { searchText } from '@/domain/input/searchText';
import { piecesOf } from '@/domain/maintenance/workPieces';
import type { WorkType } from '@/domain/records/vocabulary';
import { and, desc, eq, getTableColumns, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { jobs } from '../schema';
import { fileCountOf } from './attachments';
import { matchesWords, type WordQuery } from './search';
import { type CostScope, inMonths, ofVehiclesIn } from './totals';

type JobQuery = WordQuery & { vehicleId: string; limit: number; filter?: WorkType | null };

const hasWorkOfType = (type: string) =>
  sql`(${jobs.type} = ${type} or exists (select 1 from json_each(${jobs.work}) where key > 0 and value ->> 'type' = ${type}))`;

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
        matchesWords(jobs.search, words, hasWorkOfType),
        filter ? hasWorkOfType(filter) : undefined,
      ),
    )
    .orderBy(desc(jobs.date), desc(jobs.odometer))
    .limit(limit);

/** Newest first. */
export const visitsOf = (db: Db, vehicleId: string) =>
  db.select().from(jobs).where(eq(jobs.vehicleId, vehicleId)).orderBy(desc(jobs.date), desc(jobs.odometer));

const RECENT_JOBS = 100;

/** The latest piece of work that a search finds. Its words must not be spread over several pieces. */
export async function lastWorkFound(
  db: Db,
  { search = '', labels = {}, vehicleId }: WordQuery & { vehicleId: string },
) {
  const words = searchText(search).split(/\s+/);
  for (const job of await jobPage(db, { vehicleId, search, labels, limit: RECENT_JOBS })) {
    const piece = piecesOf(job).find(({ type, title, note }) => {
      const text = searchText(labels[type] ?? '', title, note, job.note, job.garage);
      return words.every((word) => text.includes(word));
    });
    if (piece) return { job, piece };
  }
  return null;
}

/** The titles used before, on any vehicle, newest first. */
export async function titledWork(db: Db) {
  const recent = await db
    .select({ type: jobs.type, work: jobs.work })
    .from(jobs)
    .where(sql`${jobs.work} != '[]'`)
    .orderBy(sql`rowid desc`)
    .limit(RECENT_JOBS);
  return recent.flatMap(piecesOf).flatMap(({ type, title }) => (title ? { type, title } : []));
}

export const jobHistory = (db: Db, scope: CostScope) =>
  db
    .select()
    .from(jobs)
    .where(and(ofVehiclesIn(jobs.vehicleId, scope), inMonths(jobs.date, scope)))
    .orderBy(desc(jobs.date), desc(jobs.odometer));
