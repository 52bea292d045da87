import { desc, isNotNull, ne, or, sql } from 'drizzle-orm';

import { nameKey } from '@/domain/garages/garages';
import type { Place } from '@/domain/garages/geo';

import type { Db } from '../connection';
import { deviceValue } from '../deviceState';
import { favourites, jobs } from '../schema';

export const favouriteGarages = (db: Db) =>
  db
    .select()
    .from(favourites)
    .orderBy(sql`name collate nocase`, favourites.id);

export const lastGaragePlace = deviceValue<Place>('lastGaragePlace');

/** Each favourite with the jobs done there, which picked it or typed its name. A job without a cost isn't averaged. */
export async function favouritesWithCosts(db: Db) {
  const saved = await favouriteGarages(db);
  const groups = await db
    .select({
      garageId: jobs.garageId,
      garage: jobs.garage,
      visits: sql<number>`count(*)`,
      priced: sql<number>`count(${jobs.cost})`,
      total: sql<number>`coalesce(sum(${jobs.cost}), 0)`,
      lastDate: sql<string>`max(${jobs.date})`,
    })
    .from(jobs)
    .where(or(isNotNull(jobs.garageId), ne(jobs.garage, '')))
    .groupBy(jobs.garageId, jobs.garage)
    .orderBy(desc(sql`max(${jobs.date})`));

  return saved.map((favourite) => {
    const key = nameKey(favourite.name);
    const here = groups.filter(({ garageId, garage }) =>
      garageId ? garageId === favourite.id : key !== '' && nameKey(garage) === key,
    );
    const sum = (figure: 'visits' | 'priced' | 'total') => here.reduce((all, group) => all + group[figure], 0);
    const average = sum('priced') > 0 ? Math.round(sum('total') / sum('priced')) : null;
    return { ...favourite, visits: sum('visits'), total: sum('total'), average, lastDate: here[0]?.lastDate ?? null };
  });
}

export type CostedFavourite = Awaited<ReturnType<typeof favouritesWithCosts>>[number];
