import { type Garage, type GarageQuery, nameWords, NEARBY_METRES } from '@/domain/garages/garages';
import type { Position } from '@/domain/garages/geo';

import type { GarageDb } from '../database';
import { findCity } from './cities';
import { isWithin, nearness } from './distance';
import { serviceWord, unspaced } from './tables';

const MOST_GARAGES = 50;
const WIDENING_METRES = [8000, 40_000, NEARBY_METRES];
/** A word that more garages than this share is too common to look for everywhere. */
const COMMON_WORD_GARAGES = 2000;
const MOST_WORDS = 8;

function garagesOffering(db: GarageDb, service: string | undefined) {
  const all = db.selectFrom('garages').select(['id', 'name', 'lat', 'lng', 'services', 'hours', 'address']);
  return service ? all.where('services', 'like', `% ${service}%`) : all;
}

type Selection = ReturnType<typeof garagesOffering>;

async function firstOf(selection: Selection, centre: Position | null): Promise<Garage[]> {
  const ordered = centre ? selection.orderBy(nearness(centre), 'desc') : selection.orderBy('name');
  const rows = await ordered.orderBy('id').limit(MOST_GARAGES).execute();
  return rows.map((row) => ({ ...row, services: unspaced(row.services) }));
}

async function nearby(selection: Selection, centre: Position) {
  let garages: Garage[] = [];
  for (const metres of WIDENING_METRES) {
    garages = await firstOf(selection.where(isWithin(metres, centre)), centre);
    if (garages.length === MOST_GARAGES) break;
  }
  return garages;
}

const keysWithWord = (db: GarageDb, start: string) =>
  db
    .selectFrom('garage_words')
    .select('garage')
    .where('word', '>=', start)
    .where('word', '<', `${start}\u{10FFFF}`)
    .limit(COMMON_WORD_GARAGES);

async function rarestOf(db: GarageDb, words: string[]) {
  const counted = await Promise.all(
    words.map(async (word) => {
      const { count } = await db
        .selectFrom(keysWithWord(db, word).as('keys'))
        .select(({ fn }) => fn.countAll().as('count'))
        .executeTakeFirstOrThrow();
      return { word, count: Number(count) };
    }),
  );
  return counted.sort((a, b) => a.count - b.count)[0];
}

/** Each typed word must start a word of the garage's name, brand or city. */
async function named(db: GarageDb, selection: Selection, text: string, centre: Position | null) {
  const words = nameWords(text).slice(0, MOST_WORDS);
  const rarest = await rarestOf(db, words);
  if (!rarest) return [];
  const matching = words.reduce((narrowed, word) => narrowed.where('words', 'like', `% ${word}%`), selection);
  const near = centre && rarest.count === COMMON_WORD_GARAGES ? await nearby(matching, centre) : [];
  return near.length > 0 ? near : firstOf(matching.where('key', 'in', keysWithWord(db, rarest.word)), centre);
}

export async function searchGarages(db: GarageDb, { lat, lng, service, q, by, region }: GarageQuery) {
  const centre = lat === undefined || lng === undefined ? null : { lat, lng };
  const selection = garagesOffering(db, service);
  if (!q && centre) return { place: null, garages: await nearby(selection, centre) };
  if (!q) {
    const anywhere = selection.where('key', 'in', keysWithWord(db, serviceWord(service ?? '')));
    return { place: null, garages: await firstOf(anywhere, null) };
  }

  const city = by === 'name' ? null : await findCity(db, q, region);
  const byName = city?.hasGarages ? [] : await named(db, selection, q, centre);
  if (!city || byName.length > 0) return { place: null, garages: byName };
  return { place: city.place, garages: await nearby(selection, city.place) };
}

export const hasGarages = async (db: GarageDb) =>
  (await db.selectFrom('garages').select('key').limit(1).executeTakeFirst()) !== undefined;
