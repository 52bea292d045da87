import { compareText, type Day } from '../measures/calendar';
import type { FuelUse } from '../measures/units';
import type { FillRecord } from '../records/schemas';

export type ChainLink = Pick<
  FillRecord,
  'id' | 'date' | 'odometer' | 'quantity' | 'fullTank' | 'missedBefore' | 'excludedDistance'
> & {
  marked: boolean;
};

/**
 * By date and odometer. One without an odometer comes just before the last of its day that has one. At one odometer
 * a partial fill can only come before the full one, and a top-up is the smaller of two.
 */
export function inChainOrder<Link extends ChainLink>(fills: Link[]): Link[] {
  const lastOfDay = new Map<Day, number>();
  for (const { date, odometer } of fills) lastOfDay.set(date, Math.max(odometer ?? 0, lastOfDay.get(date) ?? 0));
  const position = ({ date, odometer }: Link) => odometer ?? (lastOfDay.get(date) ?? 0) - 0.5;
  return [...fills].sort(
    (a, b) =>
      compareText(a.date, b.date) ||
      position(a) - position(b) ||
      Number(a.fullTank) - Number(b.fullTank) ||
      b.quantity - a.quantity ||
      compareText(a.id, b.id),
  );
}

/** A marked odometer counts as none. */
export const hasReading = <Link extends ChainLink>(fill: Link): fill is Link & { odometer: number } =>
  fill.odometer !== null && !fill.marked;

/** Full tank to full tank, for one fuel's fill-ups in chain order. Keyed by the fill-up that shows the figure. */
export function tanksOf(chain: ChainLink[]): Map<string, FuelUse> {
  const tanks = new Map<string, FuelUse>();
  let opening: (ChainLink & { odometer: number }) | null = null;
  let quantity = 0;
  let excluded = 0;

  for (const fill of chain) {
    if (fill.missedBefore) opening = null;
    quantity += fill.quantity;
    excluded += fill.excludedDistance;
    if (!fill.fullTank || !hasReading(fill)) continue;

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
  doubtful: TankGroup[];
  /** Whether the average is taken without the doubtful tanks. */
  omitsDoubtful: boolean;
  medianReach: number;
};

export const isDoubtful = (
  tank: { reach: number; confirmed: boolean },
  { doubtAbove }: Pick<TankSummary, 'doubtAbove'>,
) => doubtAbove !== null && !tank.confirmed && tank.reach > doubtAbove;

export function totalFuelUse(parts: FuelUse[]): FuelUse | null {
  const total = { distance: 0, quantity: 0 };
  for (const { distance, quantity } of parts) {
    total.distance += distance;
    total.quantity += quantity;
  }
  return total.distance > 0 ? total : null;
}

export function summariseTanks(groups: TankGroup[], hasOneFuel: boolean): TankSummary {
  const ordered = [...groups].sort((a, b) => a.reach - b.reach);
  const count = ordered.reduce((sum, group) => sum + group.tanks, 0);
  const median = medianReach(ordered, count);
  const doubtAbove = hasOneFuel && count >= FEWEST_TANKS_TO_DOUBT ? DOUBTFUL_TIMES_MEDIAN * median : null;
  const all = totalFuelUse(ordered);
  const doubtful = ordered.filter((group) => isDoubtful(group, { doubtAbove }));
  const sure = totalFuelUse(ordered.filter((group) => !doubtful.includes(group)));
  // A missed fill-up loses fuel, while a partial one that was logged as full only moves it to the next tank.
  const offMedian = ({ distance, quantity }: FuelUse) => Math.abs(quantity / distance - 100 / median);
  const omitsDoubtful = !!all && !!sure && offMedian(sure) < offMedian(all);
  return { average: omitsDoubtful ? sure : all, doubtAbove, doubtful, omitsDoubtful, medianReach: median };
}

/** The figure that is stored with a fill-up. */
export const tankOf = ({
  tankDistance,
  tankQuantity,
}: {
  tankDistance: number | null;
  tankQuantity: number | null;
}): FuelUse | null => (tankDistance && tankQuantity ? { distance: tankDistance, quantity: tankQuantity } : null);

export const HIGH_CONSUMPTION = { tanks: 3, aboveMedian: 0.15 };

/** Of the latest tanks, newest first, those in a row that used clearly more than the median, if they are enough to say so. */
export function highConsumptionRun<Tank extends FuelUse>(latest: Tank[], { medianReach: median }: TankSummary): Tank[] {
  const end = latest.findIndex((tank) => reachOf(tank) * (1 + HIGH_CONSUMPTION.aboveMedian) >= median);
  const run = end < 0 ? latest : latest.slice(0, end);
  return run.length >= HIGH_CONSUMPTION.tanks ? run : [];
}
