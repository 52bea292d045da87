import { searchText } from '../input/searchText';
import { derivedId } from '../records/ids';
import { LIMITS } from '../records/limits';
import type { RecordOf } from '../records/schemas';
import type { Place, Position } from './geo';

export const GARAGE_SERVICES = [
  'repair',
  'tires',
  'inspection',
  'oil',
  'brakes',
  'bodywork',
  'glass',
  'airConditioning',
  'electrical',
] as const;
export type GarageService = (typeof GARAGE_SERVICES)[number];

export const NEARBY_METRES = 200_000;
export const MOST_COMPARED = 3;

/** `id` is OpenStreetMap's, and `hours` is in its opening_hours notation. Text that it lacks is empty. */
export type Garage = Position & { id: string; name: string; services: string[]; hours: string; address: string };

export type OwnGarage = RecordOf<'ownGarage'>;
export type AnyGarage = Garage | OwnGarage;

export const isOwnGarage = (garage: AnyGarage): garage is OwnGarage => 'phone' in garage;

export const hasPosition = <G extends AnyGarage>(garage: G): garage is G & Position =>
  garage.lat !== null && garage.lng !== null;

/** What a `tel:` link takes. The 0 in "+44 (0)1632" is dialled only without the country code. */
export const dialledNumber = (phone: string) => phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');

export type GarageQuery = Partial<Position> & {
  service?: GarageService;
  q?: string;
  /** Reads `q` as a garage's name even if a city is called that. */
  by?: 'name';
  /** The country whose cities come first. */
  region?: string;
};

export type GarageAnswer = {
  garages: Garage[];
  /** The city that `q` named. */
  place: Place | null;
  /** False until the operator has loaded garages. */
  loaded: boolean;
  attribution: string;
};

export const favouriteIdOf = (garage: Pick<Garage, 'id'>) => derivedId('garage', garage.id);

export function favouriteOf({ id, name, lat, lng, services, hours, address }: Garage): RecordOf<'favourite'> {
  return { id: favouriteIdOf({ id }), providerId: id, name, lat, lng, services, hours, address };
}

export const garageOf = ({ providerId, ...favourite }: RecordOf<'favourite'>): Garage => ({
  ...favourite,
  id: providerId,
});

// Unicode has no decomposition for these.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' };

/** A name's words without case, accents or punctuation: "Kwik-Fit" and "kwik fit" are the same. */
export const nameWords = (name: string) =>
  searchText(name)
    .replace(/[øæœłđðþı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/['‘’.]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

export const nameKey = (name: string) => nameWords(name).join(' ');

/** The maintenance form tells favourites apart by name, so a chain's second branch also gets its street or a number. */
export function distinctName(name: string, address: string, taken: string[]) {
  const keys = new Set(taken.map(nameKey));
  // House numbers may have commas of their own.
  const street = /^.*?[^\d\s,]{2}(?:[^,]|,\d)*/.exec(address)?.[0].slice(0, 60);
  let candidate = name;
  for (let number = street ? 1 : 2; keys.has(nameKey(candidate)); number++) {
    const suffix = ` (${number === 1 ? street : number})`;
    candidate = name.slice(0, LIMITS.nameLength - suffix.length) + suffix;
  }
  return candidate;
}
