import { nameKey } from '@/domain/garages/garages';
import { metresBetween, type Place } from '@/domain/garages/geo';

import type { GarageDb } from '../database';
import { listedCitiesCalled } from './cityList';
import { countryCalled } from './countries';
import { isWithin } from './distance';

const CITY_METRES = 15_000;
const SAME_CITY_METRES = 40_000;
const MOST_COUNTRY_WORDS = 3;

type City = Place & { country?: string; admin1?: string };

async function citiesCalled(db: GarageDb, key: string): Promise<City[]> {
  const listed = (await listedCitiesCalled(key)).map((city) => ({
    ...city,
    lat: Number(city.lat),
    lng: Number(city.lng),
  }));

  // The list says Munich and Rome. The garages' own addresses say München and Roma.
  const addressed = await db
    .selectFrom('garages')
    .select(['city as name', 'lat', 'lng'])
    .where('city_key', '=', key)
    .orderBy('key')
    .limit(2000)
    .execute();
  const central = addressed[Math.floor(addressed.length / 2)];
  return central && listed.every((city) => metresBetween(city, central) > SAME_CITY_METRES)
    ? [...listed, central]
    : listed;
}

/** The list has an American state's letters as `admin1`. A city from a garage's address may lie in any country. */
function liesIn({ country, admin1 = '' }: City, area: string) {
  const code = countryCalled(area);
  return admin1.toLowerCase() === area || (!!code && (country ?? code) === code);
}

/** Reads "Norwich", "Norwich UK" and "Norwich, Norfolk". */
async function citiesMeant(db: GarageDb, text: string) {
  const [first = '', ...areas] = text.split(',').map(nameKey);
  const named = first ? await citiesCalled(db, first) : [];
  const narrowed = named.filter((city) => areas.some((area) => area && liesIn(city, area)));
  if (named.length > 0) return narrowed.length > 0 ? narrowed : named;

  const words = first.split(' ');
  for (let last = 1; last < words.length && last <= MOST_COUNTRY_WORDS; last++) {
    const cities = (await citiesCalled(db, words.slice(0, -last).join(' '))).filter((city) =>
      liesIn(city, words.slice(-last).join(' ')),
    );
    if (cities.length > 0) return cities;
  }
  return [];
}

/** Of several cities with one name: one that has garages, then one in the user's region, then the one with most. */
export async function findCity(db: GarageDb, text: string, region: string | undefined) {
  const cities = await citiesMeant(db, text);
  if (cities.length === 0) return null;

  const counts: Record<string, unknown> = await db
    .selectNoFrom(({ selectFrom, fn }) =>
      cities.map((city, index) =>
        selectFrom('garages').select(fn.countAll().as('count')).where(isWithin(CITY_METRES, city)).as(`city${index}`),
      ),
    )
    .executeTakeFirstOrThrow();

  const [best] = cities
    .map(({ name, lat, lng, country }, index) => {
      const garages = Number(counts[`city${index}`]);
      return { place: { name, lat, lng }, garages, hasGarages: garages > 0, inRegion: !!region && country === region };
    })
    .sort((a, b) => +b.hasGarages - +a.hasGarages || +b.inRegion - +a.inRegion || b.garages - a.garages);
  return best ?? null;
}
