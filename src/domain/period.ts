import { type Month, monthsBetween, shiftMonth, yearOf } from './calendar';

export const PERIOD_KINDS = ['month', 'year', 'all'] as const;

/** The month, or the year that it lies in, or everything. */
export type Period = { kind: (typeof PERIOD_KINDS)[number]; month: Month };

export function monthRange({ kind, month }: Period): { from?: Month; to?: Month } {
  if (kind === 'all') return {};
  return kind === 'month' ? { from: month, to: month } : { from: `${yearOf(month)}-01`, to: `${yearOf(month)}-12` };
}

/** Never past the current month. */
export function stepped({ kind, month }: Period, steps: number, current: Month): Period {
  const next = shiftMonth(month, kind === 'year' ? 12 * steps : steps);
  return { kind, month: next > current ? current : next };
}

const MONTHS_AROUND_ONE = 6;
const MOST_MONTHLY_BARS = 12;

/** A single month is charted with those before it. */
export const chartRange = (period: Period) =>
  period.kind === 'month'
    ? { from: shiftMonth(period.month, 1 - MONTHS_AROUND_ONE), to: period.month }
    : monthRange(period);

/** One bar a month, or one a year where the months would not fit. A key is `YYYY-MM` or `YYYY`. */
export function barsOf(period: Period, byMonth: Record<Month, number>, current: Month) {
  const known = [...Object.keys(byMonth), current].sort();
  const { from = known[0] ?? current, to = known[known.length - 1] ?? current } = chartRange(period);
  const months = monthsBetween(from, to);
  const bars = new Map<string, number>();
  for (const month of months) {
    const key = months.length > MOST_MONTHLY_BARS ? month.slice(0, 4) : month;
    bars.set(key, (bars.get(key) ?? 0) + (byMonth[month] ?? 0));
  }
  return [...bars].map(([key, amount]) => ({ key, amount }));
}
