import type { Day } from '../measures/calendar';
import { toMetres } from '../measures/units';
import { LIMITS } from '../records/limits';
import { byReadingOrder } from '../vehicles/odometer';
import { oldestFirst } from './mendChains';
import type { Planned } from './plannedRecords';
import type { Holdings } from './storedRecords';

type Fill = Planned<'fill'>;
/** A new fill-up, with the distance since the one before it if its row has no odometer. */
export type TripRow = { date: Day; line: number; fill: Fill; trip: number | null };

const HIGHEST = toMetres(LIMITS.odometer, 'mi');

/**
 * Gives odometers to fill-ups that were logged by the trip meter. They count on from the vehicle's readings; with none
 * before them they end at the next one, and with none at all they start from 0. Returns those that it counted, and the
 * stored fill-ups before which the distance is unknown.
 */
export function countTrips(rows: TripRow[], { readings, floor }: Holdings) {
  const known = [
    ...readings.filter(({ marked }) => !marked),
    ...(floor?.odometer ? [{ ...floor, id: '', kind: null }] : []),
  ].sort(byReadingOrder);
  const counted: Fill[] = [];
  const afterGap: string[] = [];
  let unanchored: Fill[] = [];
  let lastFill: number | null = null;
  let lastReading: number | null = null;
  let next = 0;

  function anchorAt(odometer: number) {
    const shift = Math.max(0, odometer - (unanchored.at(-1)?.odometer ?? 0));
    for (const fill of unanchored) fill.odometer = (fill.odometer ?? 0) + shift;
    const wasLoose = unanchored.length > 0;
    if (wasLoose) lastFill = null;
    [unanchored, lastReading] = [[], odometer];
    return wasLoose;
  }
  function passReadingsUpTo(day: Day) {
    for (let reading = known[next]; reading && reading.date <= day; reading = known[++next]) {
      if (anchorAt(reading.odometer))
        afterGap.push(
          ...known
            .slice(next)
            .filter(({ kind }) => kind === 'fill')
            .slice(0, 1)
            .map(({ id }) => id),
        );
      if (reading.kind === 'fill') lastFill = reading.odometer;
    }
  }

  const ordered = oldestFirst(rows);
  for (const [index, { fill, trip }] of ordered.entries()) {
    passReadingsUpTo(fill.date);
    const opensLog = lastReading === null && ordered[index + 1]?.trip;
    if (fill.odometer !== null) fill.missedBefore = anchorAt(fill.odometer) || fill.missedBefore;
    else if (trip || opensLog) {
      const reached: number = (lastFill ?? lastReading ?? 0) + (trip ?? 0);
      // A fill-up without a distance, or a reading beyond the trip's end, breaks the chain.
      fill.missedBefore ||= lastReading !== null && (reached < lastReading || (lastFill === null && index > 0));
      fill.odometer = Math.min(HIGHEST, Math.max(reached, lastReading ?? 0));
      if (lastReading === null || unanchored.length > 0) unanchored.push(fill);
      lastReading = fill.odometer;
      counted.push(fill);
    }
    lastFill = fill.odometer;
  }
  passReadingsUpTo('9999');
  return { counted, afterGap };
}
