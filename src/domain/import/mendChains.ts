import { compareText } from '../measures/calendar';
import { toMetres } from '../measures/units';
import { LIMITS } from '../records/limits';
import type { RowNotice } from './faults';
import type { Car, Entry, FillEntry } from './model';

/** Where a fill-up was left out. */
export type Gap = { line: number; car: Car };

export function groupedBy<T, K>(items: T[], keyOf: (item: T) => K) {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

function oldestFirst(fills: FillEntry[]) {
  const direction = compareText(fills.at(-1)?.date ?? '', fills[0]?.date ?? '') || 1;
  return [...fills].sort((a, b) => compareText(a.date, b.date) || direction * (a.line - b.line));
}

/** Gives odometers to a log that is kept by the trip meter. Returns the fill-ups that still have none. */
function countOnFromTrips(fills: FillEntry[], notices: RowNotice[]) {
  const unplaced = new Set<FillEntry>();
  let last: number | null = null;
  let countsFromNothing = false;
  for (const [index, fill] of fills.entries()) {
    if (fill.odometer) {
      fill.missedBefore ||= countsFromNothing;
      countsFromNothing = false;
    } else if (fill.trip || (index === 0 && fills[1]?.trip)) {
      countsFromNothing ||= last === null;
      fill.odometer = Math.min((last ?? 0) + (fill.trip ?? 0), toMetres(LIMITS.odometer, 'mi'));
      notices.push({ line: fill.line, reason: 'fromTrip', detail: '' });
    } else if (fill.odometer === null || last) {
      unplaced.add(fill);
      continue;
    }
    last = fill.odometer;
  }
  return unplaced;
}

/** Without this, the tank after a gap would seem to have gone twice as far on its fuel. */
function restartAfterGaps(chain: FillEntry[], gapLines: number[]) {
  let next = 0;
  for (const line of gapLines) {
    while ((chain[next]?.line ?? Infinity) < line) next++;
    const [above, below] = [chain[next - 1], chain[next]];
    if (!above || !below) continue;
    const order = compareText(above.date, below.date) || (above.odometer ?? 0) - (below.odometer ?? 0);
    (order > 0 ? above : below).missedBefore = true;
  }
}

/** Makes each car's fill-ups a chain that gives true figures, and drops those that have no place in it. */
export function mendChains(entries: Entry[], gaps: Gap[], notices: RowNotice[]) {
  const dropped = new Set<Entry>();
  const gapsByCar = groupedBy(gaps, (gap) => gap.car);
  const allFills = entries.filter((entry) => entry.kind === 'fill');
  for (const [car, fills] of groupedBy(allFills, (fill) => fill.car)) {
    const unplaced = fills.every((fill) => fill.odometer) ? [] : [...countOnFromTrips(oldestFirst(fills), notices)];
    for (const fill of unplaced) {
      dropped.add(fill);
      notices.push({ line: fill.line, reason: 'noOdometer', detail: '' });
    }
    const gapLines = [...(gapsByCar.get(car) ?? []), ...unplaced].map(({ line }) => line).sort((a, b) => a - b);
    const kept = fills.filter((fill) => !dropped.has(fill));
    for (const chain of groupedBy(kept, (fill) => fill.fuel).values()) restartAfterGaps(chain, gapLines);
  }
  return entries.filter((entry) => !dropped.has(entry));
}
