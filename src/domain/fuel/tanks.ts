import { compareText } from '../measures/calendar';
import type { FuelUse } from '../measures/units';
import type { FillRecord } from '../records/kinds';
import { byReadingOrder } from '../vehicles/odometer';

export type ChainLink = Pick<
  FillRecord,
  'id' | 'date' | 'odometer' | 'quantity' | 'fullTank' | 'missedBefore' | 'excludedDistance'
> & {
  marked: boolean;
};

/** At one odometer a partial fill can only come before the full one, and a top-up is the smaller of two. */
export const byChainOrder = (a: ChainLink, b: ChainLink) =>
  byReadingOrder(a, b) || Number(a.fullTank) - Number(b.fullTank) || b.quantity - a.quantity || compareText(a.id, b.id);

/** Full tank to full tank, for one fuel's fill-ups in chain order. Keyed by the fill-up that shows the figure. */
export function tanksOf(chain: ChainLink[]): Map<string, FuelUse> {
  const tanks = new Map<string, FuelUse>();
  let opening: ChainLink | null = null;
  let quantity = 0;
  let excluded = 0;

  for (const fill of chain) {
    if (fill.missedBefore) opening = null;
    quantity += fill.quantity;
    excluded += fill.excludedDistance;
    if (!fill.fullTank || fill.marked) continue;

    if (opening?.odometer === fill.odometer) {
      const toppedUp = tanks.get(opening.id);
      tanks.delete(opening.id);
      if (toppedUp) tanks.set(fill.id, { distance: toppedUp.distance, quantity: toppedUp.quantity + quantity });
    } else if (opening && fill.odometer - opening.odometer > excluded) {
      tanks.set(fill.id, { distance: fill.odometer - opening.odometer - excluded, quantity });
    }
    opening = fill;
    quantity = excluded = 0;
  }
  return tanks;
}

/** How far a tank went on its fuel, in steps of 10 m a litre. Tanks are counted by it, so no median needs them all. */
export const reachOf = ({ distance, quantity }: FuelUse) => Math.round((distance * 100) / quantity);

/** The tanks of one fuel that share a reach. */
export type TankGroup = FuelUse & { reach: number; confirmed: boolean; tanks: number };

const FEWEST_TANKS_TO_DOUBT = 5;
export const DOUBTFUL_TIMES_MEDIAN = 1.6;

function medianReach(groups: TankGroup[], count: number) {
  const reachAt = (position: number) => {
    let passed = 0;
    return groups.find((group) => (passed += group.tanks) > position)?.reach ?? 0;
  };
  return (reachAt(Math.floor((count - 1) / 2)) + reachAt(Math.floor(count / 2))) / 2;
}

export type TankSummary = {
  average: FuelUse | null;
  /** An unconfirmed tank with a greater reach may hide a missed fill-up. */
  doubtAbove: number | null;
};

export const isDoubtful = (
  tank: { reach: number; confirmed: boolean },
  { doubtAbove }: Pick<TankSummary, 'doubtAbove'>,
) => doubtAbove !== null && !tank.confirmed && tank.reach > doubtAbove;

export function summariseTanks(groups: TankGroup[], hasOneFuel: boolean): TankSummary {
  const ordered = [...groups].sort((a, b) => a.reach - b.reach);
  const count = ordered.reduce((sum, group) => sum + group.tanks, 0);
  const doubtAbove =
    hasOneFuel && count >= FEWEST_TANKS_TO_DOUBT ? DOUBTFUL_TIMES_MEDIAN * medianReach(ordered, count) : null;

  const average = { distance: 0, quantity: 0 };
  for (const group of ordered) {
    if (isDoubtful(group, { doubtAbove })) continue;
    average.distance += group.distance;
    average.quantity += group.quantity;
  }
  return { average: average.distance > 0 ? average : null, doubtAbove };
}

/** The figure that is stored with a fill-up. */
export const tankOf = ({
  tankDistance,
  tankQuantity,
}: {
  tankDistance: number | null;
  tankQuantity: number | null;
}): FuelUse | null => (tankDistance && tankQuantity ? { distance: tankDistance, quantity: tankQuantity } : null);
