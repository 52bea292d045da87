import { compareText, type Day, daysFrom } from '../measures/calendar';
import type { OdometerFault } from '../records/refusal';
import type { RecordKind } from '../records/schemas';

export type Reading = { date: Day; odometer: number };

/** A reading with the record that holds it. */
export type LoggedReading = Reading & { id: string; kind: RecordKind };

/** The unmarked readings around a day, leaving out the entry being edited. */
export type Neighbours = {
  earlier: Reading | null;
  /** The highest of that day. */
  sameDay: Reading | null;
  later: Reading | null;
  /** The vehicle form's odometer, and the day that the vehicle was added. */
  floor: Reading;
};

type Placement = { isNew: boolean; earlierThatDay: boolean };

export function odometerFault(entry: Reading, around: Neighbours, placement: Placement): OdometerFault | null {
  const { earlier, sameDay, later, floor } = around;
  const isBelow = (reading: Reading | null): reading is Reading =>
    reading !== null && entry.odometer < reading.odometer;
  const [highestBound] = [earlier, entry.date >= floor.date ? floor : null]
    .filter(isBelow)
    .sort((a, b) => b.odometer - a.odometer);
  const mustFollowSameDay = placement.isNew && !later && !placement.earlierThatDay;

  if (mustFollowSameDay && isBelow(sameDay)) return { code: 'odometerLow', reading: sameDay, sameDay: !highestBound };
  if (highestBound) return { code: 'odometerLow', reading: highestBound, sameDay: false };
  if (later && entry.odometer > later.odometer) return { code: 'odometerHigh', reading: later, sameDay: false };
  return null;
}

export function previousReading(date: Day, { earlier, sameDay, later, floor }: Neighbours): Reading | null {
  const candidates = [later ? null : sameDay, earlier, date >= floor.date && floor.odometer > 0 ? floor : null];
  return candidates.reduce((best, next) => (next && (!best || next.odometer > best.odometer) ? next : best));
}

const LIKELY_FIRST_DAY = 2_000_000;
const LIKELY_EACH_DAY = 300_000;

/** How far the entry lies above what was known by its day, if that is more than is likely. */
export function unlikelyJump(entry: Reading, around: Neighbours): number | null {
  const { floor } = around;
  // An entry from before the vehicle was added can't lie far above the odometer that it was added with either.
  const known = [
    previousReading(entry.date, around),
    entry.date < floor.date && floor.odometer > 0 ? floor : null,
  ].find(
    (reading) =>
      reading &&
      entry.odometer - reading.odometer >
        LIKELY_FIRST_DAY + LIKELY_EACH_DAY * Math.max(0, daysFrom(reading.date, entry.date)),
  );
  return known ? entry.odometer - known.odometer : null;
}

export const byReadingOrder = (a: Reading, b: Reading) => compareText(a.date, b.date) || a.odometer - b.odometer;

type Run = { last: LoggedReading; weight: number; before: Run | null };

// On a tie the lower reading stays, since a kept typo that is too high would block every new entry.
const isBetterRun = (a: Run, b: Run | null | undefined) =>
  !b || a.weight > b.weight || (a.weight === b.weight && a.last.odometer < b.last.odometer);

/** The fewest readings whose removal leaves the rest in order, sparing fill-ups where there is a choice. */
export function readingsOutOfOrder(readings: LoggedReading[]): Set<string> {
  const ordered = [...readings].sort((a, b) => byReadingOrder(a, b) || compareText(a.id, b.id));
  const levels = [...new Set(ordered.map((reading) => reading.odometer))].sort((a, b) => a - b);
  const rankOf = new Map(levels.map((odometer, index) => [odometer, index + 1]));

  // The heaviest non-decreasing run, with a Fenwick tree of the best run that ends at or below each level.
  const tree = new Array<Run | undefined>(levels.length + 1);
  const bestUpTo = (rank: number) => {
    let best: Run | null = null;
    for (let node = rank; node > 0; node -= node & -node) {
      const run = tree[node];
      if (run && isBetterRun(run, best)) best = run;
    }
    return best;
  };
  for (const last of ordered) {
    const rank = rankOf.get(last.odometer) ?? 0;
    const before = bestUpTo(rank);
    const weight = (before?.weight ?? 0) + ordered.length + (last.kind === 'fill' ? 2 : 1);
    const run = { last, weight, before };
    for (let node = rank; node < tree.length; node += node & -node) if (isBetterRun(run, tree[node])) tree[node] = run;
  }

  const marked = new Set(ordered.map((reading) => reading.id));
  for (let run = bestUpTo(levels.length); run; run = run.before) marked.delete(run.last.id);
  return marked;
}
