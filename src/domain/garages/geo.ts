export type Position = { lat: number; lng: number };
export type Place = Position & { name: string };

export const EARTH_RADIUS_METRES = 6_371_000;
export const METRES_A_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** The point on a sphere of radius 1. The larger the dot product of two of them, the nearer they are. */
export const unitVector = ({ lat, lng }: Position) => ({
  x: Math.cos(radians(lat)) * Math.cos(radians(lng)),
  y: Math.cos(radians(lat)) * Math.sin(radians(lng)),
  z: Math.sin(radians(lat)),
});

export function metresBetween(from: Position, to: Position) {
  const [a, b] = [unitVector(from), unitVector(to)];
  const chord = Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, chord / 2));
}

/** Metres east and north of the centre on a flat drawing, which is good enough for a town. */
export const offsetFrom = (centre: Position, { lat, lng }: Position) => ({
  east: (((lng - centre.lng + 540) % 360) - 180) * METRES_A_DEGREE * Math.cos(radians(centre.lat)),
  north: (lat - centre.lat) * METRES_A_DEGREE,
});
