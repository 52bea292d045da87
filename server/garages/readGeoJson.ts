import { readFile, stat } from 'node:fs/promises';

import * as z from 'zod';

import type { Position } from '@/domain/garages/geo';

import { describeGarage, GARAGE_KINDS, type Tags } from './osmTags';

const LARGEST_FILE_MB = 400;

export type ExportedGarage = Position & { id: string } & NonNullable<ReturnType<typeof describeGarage>>;

const collectionSchema = z.object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) });

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.custom<Tags>((value) => typeof value === 'object', 'expected an object of tags').nullish(),
  geometry: z.object({ coordinates: z.array(z.unknown()) }).nullable(),
});

function cornersOf(coordinates: unknown): Position[] {
  if (Array.isArray(coordinates) && Array.isArray(coordinates[0])) return coordinates.flatMap(cornersOf);
  const [lng, lat] = Array.isArray(coordinates) ? (coordinates as unknown[]) : [];
  if (typeof lng === 'number' && typeof lat === 'number' && Math.abs(lng) <= 180 && Math.abs(lat) <= 90)
    return [{ lat, lng }];
  throw new Error(`${JSON.stringify(coordinates).slice(0, 60)} is not a longitude and a latitude in degrees`);
}

/** A garage that is mapped as a building stands in the middle of it. */
function middleOf(corners: Position[]): Position {
  const middle = (axis: keyof Position) => {
    const values = corners.map((corner) => corner[axis]).sort((a, b) => a - b);
    return Number((((values[0] ?? 0) + (values.at(-1) ?? 0)) / 2).toFixed(7));
  };
  return { lat: middle('lat'), lng: middle('lng') };
}

const OSM_TYPES: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };

/** Favourites refer to this id, so it is the same whichever tool made the export. */
function osmIdOf(id: unknown, tags: Tags) {
  for (const written of [id, tags['@id'], `${tags['@type']}/${tags['@id']}`]) {
    const [, type, digits] = /^(node|way|relation|[nwra])\/?(\d{1,15})$/.exec(String(written)) ?? [];
    if (!type) continue;
    if (type !== 'a') return `${OSM_TYPES[type] ?? type}/${digits}`;
    // osmium numbers an area twice its way's id, or twice its relation's plus one.
    return `${Number(digits) % 2 ? 'relation' : 'way'}/${Math.floor(Number(digits) / 2)}`;
  }
  return null;
}

function garageIn(feature: unknown): ExportedGarage | null {
  const parsed = featureSchema.safeParse(feature);
  if (!parsed.success)
    throw new Error(parsed.error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; '));
  const { id, properties, geometry } = parsed.data;
  const described = properties && describeGarage(properties);
  if (!described || !geometry) return null;
  const position = middleOf(cornersOf(geometry.coordinates));
  return { ...described, ...position, id: osmIdOf(id, properties) ?? `at/${position.lat},${position.lng}` };
}

function withContext<T>(context: string, work: () => T) {
  try {
    return work();
  } catch (error) {
    throw new Error(`${context}: ${(error as Error).message}`, { cause: error });
  }
}

/** Throws with the cause if any part of the file is unfit. Features that aren't garages are counted and left out. */
export async function readGeoJson(file: string) {
  if ((await stat(file)).size > LARGEST_FILE_MB * 2 ** 20)
    throw new Error(`it is larger than ${LARGEST_FILE_MB} MB; export it in parts and name them all`);
  const bytes = await readFile(file);
  const json: unknown = withContext('it is not JSON in UTF-8', () =>
    JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)),
  );
  const features = collectionSchema.safeParse(json).data?.features;
  if (!features) throw new Error('it is not a GeoJSON FeatureCollection');

  const garages = features.flatMap(
    (feature, index) => withContext(`feature ${index + 1}`, () => garageIn(feature)) ?? [],
  );
  if (garages.length === 0)
    throw new Error(`none of its ${features.length} features has a position and one of ${GARAGE_KINDS.join(', ')}`);
  return { garages, skipped: features.length - garages.length };
}
