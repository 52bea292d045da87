import { type Day, plusMonths } from '../measures/calendar';
import { derivedId } from '../records/ids';
import type { ExpenseRecord, SeriesRecord } from '../records/kinds';

export const periodDate = ({ startDate, repeat }: SeriesRecord, period: number): Day =>
  plusMonths(startDate, repeat === 'yearly' ? 12 * period : period);

const priceIn = ({ prices }: SeriesRecord, period: number) =>
  prices.reduce((current, price) => (price.fromPeriod <= period ? price : current)).amount;

export function occurrenceOf(series: SeriesRecord, period: number): ExpenseRecord {
  const { id: seriesId, vehicleId, category, note } = series;
  const id = derivedId(seriesId, period);
  return {
    id,
    vehicleId,
    category,
    note,
    seriesId,
    period,
    date: periodDate(series, period),
    amount: priceIn(series, period),
  };
}

/** One expense for each period up to today, and the day of the next one, unless the series has ended. */
export function occurrencesOf(series: SeriesRecord, today: Day): { expenses: ExpenseRecord[]; nextDate: Day | null } {
  const expenses: ExpenseRecord[] = [];
  for (;;) {
    const next = occurrenceOf(series, expenses.length);
    if (series.endDate && next.date > series.endDate) return { expenses, nextDate: null };
    if (next.date > today) return { expenses, nextDate: next.date };
    expenses.push(next);
  }
}

export const withPriceFrom = (series: SeriesRecord, fromPeriod: number, amount: number): SeriesRecord => ({
  ...series,
  prices: [...series.prices.filter((price) => price.fromPeriod < fromPeriod), { fromPeriod, amount }],
});

export const endedBy = (series: SeriesRecord, day: Day): SeriesRecord =>
  series.endDate && series.endDate <= day ? series : { ...series, endDate: day };
