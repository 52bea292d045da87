import { type AnyGarage, garageOf, nameKey } from '@/domain/garages/garages';
import type { Place } from '@/domain/garages/geo';
import { compareText, type Day } from '@/domain/measures/calendar';
import { and, desc, isNotNull, ne, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { deviceValue } from '../deviceState';
import { favourites, jobs, ownGarages } from '../schema';
import { ofVehiclesIn } from './totals';

export const favouriteGarages = (db: Db) =>
  db
    .select()
    .from(favourites)
    .orderBy(sql`name collate nocase`, favourites.id);

export const lastGaragePlace = deviceValue<Place>('lastGaragePlace');

/** The user's own garages and favourites, starred ones first. `id` is the record's, which a job names. */
export async function savedGarages(db: Db): Promise<{ id: string; starred: boolean; garage: AnyGarage }[]> {
  const own = (await db.select().from(ownGarages)).map((garage) => ({
    id: garage.id,
    starred: garage.starred,
    garage,
  }));
  const found = (await favouriteGarages(db)).map((favourite) => ({
    id: favourite.id,
    starred: true,
    garage: garageOf(favourite),
  }));
  return [...own, ...found].sort(
    (a, b) => +b.starred - +a.starred || compareText(nameKey(a.garage.name), nameKey(b.garage.name)),
  );
}

export type SavedGarage = Awaited<ReturnType<typeof savedGarages>>[number];

/** For a query over jobs: those that can be edited, and name a garage without belonging to a saved one. */
export const hasTypedGarage = and(
  ofVehiclesIn(jobs.vehicleId, {}),
  ne(jobs.garage, ''),
  sql`coalesce(${jobs.garageId}, '') not in (select id from ${favourites} union all select id from ${ownGarages})`,
);

/** The names that were only typed, the latest first. Spellings of one name count together. */
export async function typedGarageNames(db: Db) {
  const spellings = await db
    .select({ name: jobs.garage, visits: sql<number>`count(*)` })
    .from(jobs)
    .where(hasTypedGarage)
    .groupBy(jobs.garage)
    .orderBy(desc(sql`max(${jobs.date})`));
  const names = new Map<string, { name: string; visits: number }>();
  for (const { name, visits } of spellings) {
    const known = names.get(nameKey(name)) ?? { name, visits: 0 };
    names.set(nameKey(name), { ...known, visits: known.visits + visits });
  }
  return [...names.values()];
}

/** What a job's form offers: the saved garages, then the other names used before. */
export async function garageSuggestions(db: Db): Promise<{ id: string | null; name: string }[]> {
  const saved = (await savedGarages(db)).map(({ id, garage }) => ({ id, name: garage.name }));
  const keys = new Set(saved.map(({ name }) => nameKey(name)));
  return [
    ...saved,
    ...(await typedGarageNames(db)).flatMap(({ name }) => (keys.has(nameKey(name)) ? [] : { id: null, name })),
  ];
}

/** Each saved garage with the jobs that belong to it. A job without a cost isn't averaged. */
export async function garagesWithCosts(db: Db) {
  const figures = await db
    .select({
      garageId: jobs.garageId,
      visits: sql<number>`count(*)`,
      total: sql<number>`coalesce(sum(${jobs.cost}), 0)`,
      average: sql<number | null>`round(avg(${jobs.cost}))`,
      lastDate: sql<Day | null>`max(${jobs.date})`,
    })
    .from(jobs)
    .where(isNotNull(jobs.garageId))
    .groupBy(jobs.garageId);
  return (await savedGarages(db)).map(({ id, garage }) => ({
    ...{ phone: '', visits: 0, total: 0, average: null, lastDate: null },
    ...garage,
    ...figures.find(({ garageId }) => garageId === id),
    id,
  }));
}

export type CostedGarage = Awaited<ReturnType<typeof garagesWithCosts>>[number];
