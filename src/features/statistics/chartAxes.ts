import { type Month, yearOf } from '@/domain/measures/calendar';

const STEPS_AIMED_AT = 4;
const ROUND_STEPS = [1, 2, 2.5, 5, 10];
// A line's axis spans at least this share of its values, so that a small change looks small.
const LEAST_LINE_SPAN = 0.4;
const LEAST_STEP = 0.01;

/** Evenly spaced round ticks, from `low` up to `high`. */
export type ValueAxis = { low: number; high: number; ticks: number[]; decimals: number };

/** Bars grow from zero, down as well as up. */
export function valueAxisOf(values: number[], fromZero: boolean): ValueAxis {
  const spanned = fromZero || values.length === 0 ? [0, ...values] : values;
  const [least, most] = [Math.min(...spanned), Math.max(...spanned)];
  const margin = fromZero ? 0 : Math.max(0, LEAST_LINE_SPAN * Math.abs(most) - (most - least)) / 2;
  const roughStep = Math.max(LEAST_STEP, (most - least + 2 * margin) / STEPS_AIMED_AT || 1);
  const power = Math.floor(Math.log10(roughStep));
  const factor = ROUND_STEPS.find((each) => each * 10 ** power >= roughStep) ?? 10;
  const step = factor * 10 ** power;
  const first = Math.floor((least - margin) / step);
  const last = Math.max(first + 1, Math.ceil((most + margin) / step));
  return {
    low: first * step,
    high: last * step,
    ticks: Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step),
    decimals: String(Number(step.toPrecision(2))).split('.')[1]?.length ?? 0,
  };
}

/** From 0 at the foot of the axis to 100 at its top. */
export const percentUp = ({ low, high }: ValueAxis, value: number) => (100 * (value - low)) / (high - low);

const MOST_NAMES = 6;
const MOST_INITIALS = 18;

type TimeTick = { index: number; key: Month; style: 'short' | 'narrow' | 'year' };

/** Which of a chart's months or years are named under it, and how. */
export function timeTicksOf(keys: string[]): TimeTick[] {
  const all = keys.map((key, index) => ({ key, index }));
  const isYearly = keys[0] === String(yearOf(keys[0] ?? ''));
  if (!isYearly && keys.length <= MOST_INITIALS)
    return all.map((tick) => ({ ...tick, style: keys.length > MOST_NAMES ? 'narrow' : 'short' }));
  const years = all.filter(({ key }) => isYearly || key.endsWith('-01'));
  const every = Math.ceil(years.length / MOST_NAMES);
  return years
    .filter((_, place) => (years.length - 1 - place) % every === 0)
    .map((tick) => ({ ...tick, style: 'year' }));
}

/** The index of the point with a value that is nearest to a touch. `share` is how far across the plot it was. */
export function nearestPoint(points: { y: number | null }[], share: number) {
  const distance = (index: number) => Math.abs(index + 0.5 - share * points.length);
  return points.flatMap(({ y }, index) => (y === null ? [] : index)).sort((a, b) => distance(a) - distance(b))[0];
}
