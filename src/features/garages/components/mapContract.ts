import type { Garage } from '@/domain/garages/garages';
import { metresBetween, type Position } from '@/domain/garages/geo';

export type GarageMapProps = {
  centre: Position;
  garages: Garage[];
  starredIds: Set<string>;
  device: Position | null | undefined;
  onPick: (garage: Garage) => void;
  onSearchArea: (centre: Position) => void;
};

const GARAGES_IN_VIEW = 12;
const REACH_METRES = { least: 1000, most: 30_000 };

/** How far from its centre a map first shows: enough for the nearest few garages. */
export function reachAround(centre: Position, garages: Position[]) {
  const distances = garages.map((garage) => metresBetween(centre, garage)).sort((a, b) => a - b);
  const inReach = distances.filter((metres) => metres <= REACH_METRES.most).slice(0, GARAGES_IN_VIEW);
  return 1.2 * Math.max(REACH_METRES.least, inReach.at(-1) ?? distances[0] ?? 5000);
}
