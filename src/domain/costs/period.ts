import { type Month, monthsBetween, shiftMonth, yearOf } from '../measures/calendar';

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

/** One slot a month, or one a year where the months would not fit. A key is `YYYY-MM` or `YYYY`. */
export function chartSlots(period: Period, monthsWithData: Month[], current: Month) {
  const known = [...monthsWithData, current].sort();
  const { from = known[0] ?? current, to = known[known.length - 1] ?? current } = chartRange(period);
  const months = monthsBetween(from, to);
  const slots = new Map<string, Month[]>();
  for (const month of months) {
    const key = months.length > MOST_MONTHLY_BARS ? month.slice(0, 4) : month;
    slots.set(key, [...(slots.get(key) ?? []), month]);
  }
  return [...slots].map(([key, spanned]) => ({ key, months: spanned }));
}

export const barsOf = (period: Period, byMonth: Record<Month, number>, current: Month) =>
  chartSlots(period, Object.keys(byMonth), current).map(({ key, months }) => ({
    key,
    amount: months.reduce((sum, month) => sum + (byMonth[month] ?? 0), 0),
  }));
