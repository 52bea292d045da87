import { InputReader } from '../input/inputReader';
import { type Day, type Month, monthOf, monthsBetween, shiftMonth, yearOf } from '../measures/calendar';

export const PERIOD_KINDS = ['month', 'year', 'all'] as const;

/** Both ends included. */
export type DayRange = { from: Day; to: Day };

/** The month, the year that it lies in, everything, or days of the user's own. */
export type Period = { month: Month } & ({ kind: (typeof PERIOD_KINDS)[number] } | ({ kind: 'custom' } & DayRange));

/** Why these typed days are no period, if they aren't. */
export function dayRangeFault(range: DayRange, today: Day) {
  const input = new InputReader(range, today);
  const [from, to] = [input.day('from', { required: true }), input.day('to', { required: true })];
  const [name, fault] = [...input.faults][0] ?? [];
  if (name && fault) return { name, fault };
  return from && to && to < from ? { name: 'to' as const, fault: 'endBeforeStart' as const } : null;
}

export function periodRange(period: Period): { from?: Month | Day; to?: Month | Day } {
  const { month } = period;
  if (period.kind === 'custom') return { from: period.from, to: period.to };
  if (period.kind === 'all') return {};
  return period.kind === 'month'
    ? { from: month, to: month }
    : { from: `${yearOf(month)}-01`, to: `${yearOf(month)}-12` };
}

/** Never past the current month. */
export function stepped(period: Period, steps: number, current: Month): Period {
  const next = shiftMonth(period.month, period.kind === 'year' ? 12 * steps : steps);
  return { ...period, month: next > current ? current : next };
}

const MONTHS_AROUND_ONE = 6;
const MOST_MONTHLY_BARS = 18;

/** A single month is charted with those before it. */
export const chartRange = (period: Period) =>
  period.kind === 'month'
    ? { from: shiftMonth(period.month, 1 - MONTHS_AROUND_ONE), to: period.month }
    : periodRange(period);

export function chartMonths(period: Period, monthsWithData: Month[], current: Month) {
  const known = [...monthsWithData, current].sort();
  const { from = known[0] ?? current, to = known.at(-1) ?? current } = chartRange(period);
  return monthsBetween(monthOf(from), monthOf(to));
}

/** One bar a month, or one a year where the months would not fit. A key is `YYYY-MM` or `YYYY`. */
export function barsOf(period: Period, byMonth: Record<Month, number>, current: Month) {
  const months = chartMonths(period, Object.keys(byMonth), current);
  const bars = new Map<string, number>();
  for (const month of months) {
    const key = months.length > MOST_MONTHLY_BARS ? month.slice(0, 4) : month;
    bars.set(key, (bars.get(key) ?? 0) + (byMonth[month] ?? 0));
  }
  return [...bars].map(([key, amount]) => ({ key, amount }));
}
