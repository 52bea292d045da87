import { sql } from 'kysely';

import { EARTH_RADIUS_METRES, METRES_A_DEGREE, type Position, unitVector } from '@/domain/garages/geo';

/** Larger for a nearer garage. */
export function nearness(centre: Position) {
  const { x, y, z } = unitVector(centre);
  return sql<number>`(x * ${x} + y * ${y} + z * ${z})`;
}

const BANDS_A_DEGREE = 10;

export const bandOf = (lat: number) => Math.floor(lat * BANDS_A_DEGREE);

/** The box around the circle is what lets the index help. Over the date line or a pole it spans all longitudes. */
export function isWithin(metres: number, centre: Position) {
  const north = metres / METRES_A_DEGREE;
  const first = bandOf(centre.lat - north);
  const bands = Array.from({ length: bandOf(centre.lat + north) - first + 1 }, (_, index) => first + index);
  const east = north / Math.cos((Math.min(90, Math.abs(centre.lat) + north) * Math.PI) / 180);
  const [from, to] = Math.abs(centre.lng) + east < 180 ? [centre.lng - east, centre.lng + east] : [-180, 180];
  return sql<boolean>`(band in (${sql.join(bands)}) and lng between ${from} and ${to}
    and ${nearness(centre)} >= ${Math.cos(metres / EARTH_RADIUS_METRES)})`;
}
