import { inChainOrder } from '@/domain/fuel/tanks';
import type { Day } from '@/domain/measures/calendar';
import type { Fuel } from '@/domain/records/vocabulary';
import { and, desc, eq, getTableColumns, isNull, type SQL, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { fills } from '../schema';
import { fileCountOf } from './attachments';
import { fuelSummaries, type FuelSummary, isOfFuel } from './fuelSummaries';
import { matchesWords, type WordQuery } from './search';

/** The fill-ups that `isDoubtful` picked among the vehicle's tank groups. */
export const isDoubtfulTank = (summary?: FuelSummary) =>
  sql`(${fills.reach}, ${fills.confirmed}) in (select value ->> 'reach', value ->> 'confirmed' from json_each(${JSON.stringify(summary?.doubtful ?? [])}))`;

export type FillFilter = Fuel | 'partial' | 'doubtful';
type FillQuery = WordQuery & { vehicleId: string; limit: number; filter?: FillFilter | null };

const SHOWN_WORDS: Record<string, SQL> = {
  partial: sql`(not ${fills.fullTank} or ${fills.odometer} is null)`,
  afterMissed: sql`${fills.missedBefore}`,
  free: sql`${fills.total} = 0`,
  unknown: isNull(fills.total),
};

const newestFirst = [desc(fills.date), desc(fills.odometer)];

export async function fillPage(db: Db, { vehicleId, limit, filter, ...words }: FillQuery) {
  const [summary] = filter === 'doubtful' ? await fuelSummaries(db, vehicleId) : [];
  const shows = (topic: string) =>
    topic === 'doubtful' ? isDoubtfulTank(summary) : (SHOWN_WORDS[topic] ?? sql`${fills.fuel} = ${topic}`);
  const rows = await db
    .select({ ...getTableColumns(fills), files: fileCountOf(sql`fills.id`) })
    .from(fills)
    .where(
      and(eq(fills.vehicleId, vehicleId), matchesWords(fills.search, words, shows), filter ? shows(filter) : undefined),
    )
    .orderBy(...newestFirst)
    .limit(limit);
  return inChainOrder(rows).reverse();
}

export type FillItem = Awaited<ReturnType<typeof fillPage>>[number];

/** Enough for the form to know the vehicle's habits, newest first. */
export const recentFills = (db: Db, vehicleId: string) =>
  db
    .select()
    .from(fills)
    .where(eq(fills.vehicleId, vehicleId))
    .orderBy(desc(fills.date), sql`rowid desc`)
    .limit(40);

export const fillsOn = (db: Db, { vehicleId, date }: { vehicleId: string; date: Day }) =>
  db
    .select()
    .from(fills)
    .where(and(eq(fills.vehicleId, vehicleId), eq(fills.date, date)));

export const fillCount = (db: Db, vehicleId: string, fuel: Fuel) => db.$count(fills, isOfFuel({ vehicleId, fuel }));
