import { dequal } from 'dequal';

import { type Day, monthsFrom, plusMonths } from '../measures/calendar';
import { derivedId } from '../records/ids';
import type { RefusalReason } from '../records/refusal';
import type { DataOf, ExpenseRecord, SeriesRecord } from '../records/schemas';
import type { RepeatPeriod } from '../records/vocabulary';

type Schedule = Pick<SeriesRecord, 'startDate' | 'repeat'>;

const MONTHS_A_PERIOD: Record<RepeatPeriod, number> = { monthly: 1, quarterly: 3, halfYearly: 6, yearly: 12 };

export const periodDate = ({ startDate, repeat }: Schedule, period: number): Day =>
  plusMonths(startDate, MONTHS_A_PERIOD[repeat] * period);

/** The period that falls in this day's month. Negative or a fraction if there is none. */
export const periodInMonthOf = ({ startDate, repeat }: Schedule, day: Day) =>
  monthsFrom(startDate, day) / MONTHS_A_PERIOD[repeat];

const priceIn = ({ prices }: SeriesRecord, period: number) =>
  prices.reduce((current, price) => (price.fromPeriod <= period ? price : current)).amount;

const generatedValues = (series: SeriesRecord, period: number) => ({
  category: series.category,
  amount: priceIn(series, period),
  date: periodDate(series, period),
  note: series.note,
});

export const occurrenceId = (seriesId: string, period: number) => derivedId(seriesId, period);

export function occurrenceOf(series: SeriesRecord, period: number): ExpenseRecord {
  const { id: seriesId, vehicleId } = series;
  const generated = generatedValues(series, period);
  return { id: occurrenceId(seriesId, period), vehicleId, seriesId, period, ...generated, generated, foreign: null };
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

const GENERATED_FIELDS = ['category', 'amount', 'date', 'note'] as const;

/** An edited occurrence as its series now has it: what wasn't set by hand follows. */
export function followingSeries(expense: ExpenseRecord, series: SeriesRecord): ExpenseRecord {
  const { generated, period } = expense;
  if (!generated || period === null) return expense;
  const now = generatedValues(series, period);
  const following = Object.fromEntries(
    GENERATED_FIELDS.filter((name) => expense[name] === generated[name] && !(name === 'amount' && expense.foreign)).map(
      (name) => [name, now[name]],
    ),
  );
  return { ...expense, ...following, generated: { ...generated, ...following } };
}

export const isSetByHand = (expense: ExpenseRecord) =>
  expense.foreign !== null || GENERATED_FIELDS.some((name) => expense[name] !== expense.generated?.[name]);

/** The new price holds up to the next change of price. */
export function withPriceFrom(series: SeriesRecord, fromPeriod: number, amount: number): SeriesRecord {
  const others = series.prices.filter((price) => price.fromPeriod !== fromPeriod);
  const isChange = fromPeriod === 0 || priceIn(series, fromPeriod - 1) !== amount;
  return {
    ...series,
    prices: isChange ? [...others, { fromPeriod, amount }].sort((a, b) => a.fromPeriod - b.fromPeriod) : others,
  };
}

type DatedPrice = { from: Day | null; amount: number };

/** Each price starts with the first period in or after its month. */
export function pricesOnSchedule(dated: DatedPrice[], schedule: Schedule): SeriesRecord['prices'] {
  const amounts = new Map(
    dated.map(({ from, amount }) => [from ? Math.max(0, Math.ceil(periodInMonthOf(schedule, from))) : 0, amount]),
  );
  return [...amounts].map(([fromPeriod, amount]) => ({ fromPeriod, amount }));
}

/** Includes those that the last change of schedule merged, unless a price has been typed since. */
export function datedPrices(series: SeriesRecord): DatedPrice[] {
  const kept = series.rescheduled?.prices;
  if (kept && dequal(pricesOnSchedule(kept, series), series.prices)) return kept;
  return series.prices.map(({ fromPeriod, amount }) => ({
    from: fromPeriod ? periodDate(series, fromPeriod) : null,
    amount,
  }));
}

/** Archiving may end a series that had yet to start. */
export const seriesFault = ({ startDate, endDate, interrupted }: DataOf<'series'>): RefusalReason | null =>
  endDate && endDate < startDate && !interrupted ? { code: 'endBeforeStart' } : null;

/** Two devices that make one expense recurring make one series. */
export const seriesIdOf = (expenseId: string) => derivedId(expenseId, 'series');
