import type { FuelUse } from '../measures/units';
import { type ChainLink, hasReading, totalFuelUse } from './tanks';

export const ESTIMATE_NEEDS = { readings: 4, distance: 500_000 };

/**
 * For a fuel that has no full tank to full tank: all fuel from the first fill-up with a reading up to, not including,
 * the last, over their distance. Stretches with a missed fill-up are left out.
 */
export function estimatedFuelUse(chain: ChainLink[]): FuelUse | null {
  const odometers = chain.filter(hasReading).map(({ odometer }) => odometer);
  if (
    odometers.length < ESTIMATE_NEEDS.readings ||
    (odometers.at(-1) ?? 0) - (odometers[0] ?? 0) < ESTIMATE_NEEDS.distance
  )
    return null;

  const stretches: FuelUse[] = [];
  let open: { from: number; quantity: number } | null = null;
  for (const fill of chain) {
    if (fill.missedBefore) open = null;
    if (open) open.from += fill.excludedDistance;
    if (hasReading(fill)) {
      if (open) stretches.push({ distance: Math.max(0, fill.odometer - open.from), quantity: open.quantity });
      open = { from: fill.odometer, quantity: 0 };
    }
    if (open) open.quantity += fill.quantity;
  }
  return totalFuelUse(stretches);
}
