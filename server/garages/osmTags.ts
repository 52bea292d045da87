import { GARAGE_SERVICES, type GarageService } from '@/domain/garages/garages';
import { LIMITS } from '@/domain/records/limits';

export type Tags = Record<string, unknown>;

const SERVICE_OF_KIND: Record<string, GarageService> = {
  'shop=car_repair': 'repair',
  'shop=tyres': 'tires',
  'amenity=vehicle_inspection': 'inspection',
};

export const GARAGE_KINDS = Object.keys(SERVICE_OF_KIND);

/** As in `service:vehicle:NAME=yes`, or the older `service=NAME;NAME`. */
const OSM_NAMES: Record<GarageService, string[]> = {
  repair: ['car_repair', 'repairs', 'repair'],
  tires: ['tyres', 'tires', 'tyres_repair'],
  inspection: ['inspection', 'mot'],
  oil: ['oil_change'],
  brakes: ['brakes'],
  bodywork: ['body_repair', 'painting'],
  glass: ['glass'],
  airConditioning: ['air_conditioning'],
  electrical: ['electrical', 'batteries', 'diagnostics'],
};

/** One line, short enough to be saved as a favourite. */
function textOf(tags: Tags, key: string, length: number = LIMITS.nameLength) {
  const value = tags[key];
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  return String(value)
    .normalize()
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, length);
}

const valuesOf = (tags: Tags, key: string) => textOf(tags, key).toLowerCase().split(/ ?; ?/);

/** What the tags say of a garage, or null if they describe something else. */
export function describeGarage(tags: Tags) {
  const ofKind = ['shop', 'amenity'].flatMap((key) =>
    valuesOf(tags, key).flatMap((value) => SERVICE_OF_KIND[`${key}=${value}`] ?? []),
  );
  if (ofKind.length === 0) return null;

  const listed = valuesOf(tags, 'service');
  const isOffered = (name: string) =>
    listed.includes(name) || !['', 'no'].includes(textOf(tags, `service:vehicle:${name}`).toLowerCase());
  const address = (...parts: string[]) =>
    parts
      .map((part) => textOf(tags, `addr:${part}`))
      .join(' ')
      .trim();

  return {
    name: textOf(tags, 'name') || textOf(tags, 'brand') || textOf(tags, 'operator'),
    brand: textOf(tags, 'brand'),
    services: GARAGE_SERVICES.filter((service) => ofKind.includes(service) || OSM_NAMES[service].some(isOffered)),
    hours: textOf(tags, 'opening_hours', LIMITS.noteLength),
    city: address('city'),
    address: [address('housenumber', 'street'), address('postcode', 'city')].filter(Boolean).join(', '),
  };
}
