import { compareText, type Day, plusDays } from '../measures/calendar';
import type { ExpenseRecord, SeriesRecord } from '../records/schemas';
import { occurrenceOf, periodInMonthOf } from './recurring';

export type ScheduledSeries = SeriesRecord & { nextDate: Day | null };

/** The occurrences that a series has yet to make, up to and including `lastDay`. */
export function comingPayments(series: ScheduledSeries, lastDay: Day) {
  if (!series.nextDate) return [];
  const end = series.endDate && series.endDate < lastDay ? series.endDate : lastDay;
  const first = periodInMonthOf(series, series.nextDate);
  const payments: ExpenseRecord[] = [];
  for (let next = occurrenceOf(series, first); next.date <= end; next = occurrenceOf(series, first + payments.length))
    payments.push(next);
  return payments;
}

export const LARGE_PAYMENT = { daysAhead: 30, shareOfUsualMonth: 1 / 3 };

/** Each series' next payment, if it is near and large beside what its vehicle costs in a month. Largest first. */
export const largePaymentsAmong = (running: (ScheduledSeries & { usualMonth: number })[], today: Day) =>
  running
    .flatMap((series) =>
      comingPayments(series, plusDays(today, LARGE_PAYMENT.daysAhead))
        .slice(0, 1)
        .filter(({ amount }) => amount > 0 && amount >= series.usualMonth * LARGE_PAYMENT.shareOfUsualMonth),
    )
    .sort((a, b) => b.amount - a.amount || compareText(a.date, b.date));
