import { compareText, type Day } from '../measures/calendar';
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

/** Rows of one day follow the direction of the file. */
export function oldestFirst<Dated extends { date: Day; line: number }>(fills: Dated[]) {
  const direction = compareText(fills.at(-1)?.date ?? '', fills[0]?.date ?? '') || 1;
  return [...fills].sort((a, b) => compareText(a.date, b.date) || direction * (a.line - b.line));
}

/** Apps write 0 for no odometer. It is a reading only on the first day, and not if every later day has it too. */
function dropZeroOdometers(fills: FillEntry[]) {
  const firstDay = fills.reduce((first, { date }) => (date < first ? date : first), '9');
  const isKept = fills.some(({ odometer }) => odometer) || fills.every(({ date }) => date === firstDay);
  for (const fill of fills)
    if (fill.odometer === 0 && (fill.trip || !isKept || fill.date > firstDay)) fill.odometer = null;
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

/** Makes each car's fill-ups a chain that gives true figures. */
export function mendChains(entries: Entry[], gaps: Gap[]) {
  const gapsByCar = groupedBy(gaps, (gap) => gap.car);
  const allFills = entries.filter((entry) => entry.kind === 'fill');
  for (const [car, fills] of groupedBy(allFills, (fill) => fill.car)) {
    dropZeroOdometers(fills);
    const gapLines = gapsByCar
      .get(car)
      ?.map(({ line }) => line)
      .sort((a, b) => a - b);
    if (!gapLines) continue;
    for (const chain of groupedBy(fills, (fill) => fill.fuel).values()) restartAfterGaps(chain, gapLines);
  }
}
