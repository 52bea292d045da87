import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';

/** `YYYY-MM-DD`: the same day in every time zone, and ordered as text. */
export type Day = string;
/** `YYYY-MM` */
export type Month = string;

export const dayOf = (instant: Date | number): Day => formatISO(instant, { representation: 'date' });

/** That day on the device's clock. Noon is the default because no daylight-saving change skips it. */
export const atHour = (day: Day, hour = 12) =>
  new Date(yearOf(day), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), hour);

export const isRealDay = (text: string) =>
  /^[12]\d{3}-\d\d-\d\d$/.test(text) && isExists(yearOf(text), Number(text.slice(5, 7)) - 1, Number(text.slice(8)));

export const plusDays = (day: Day, days: number): Day => dayOf(addDays(atHour(day), days));

/** Clamps to the end of a shorter month. */
export const plusMonths = (day: Day, months: number): Day => dayOf(addMonths(atHour(day), months));

/** The rounding takes out a change to or from daylight saving. */
export const daysFrom = (from: Day, to: Day) =>
  Math.round((atHour(to).getTime() - atHour(from).getTime()) / millisecondsInDay);

export const yearOf = (day: Day | Month) => Number(day.slice(0, 4));

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const firstDayOf = (month: Month): Day => `${month}-01`;

export function shiftMonth(month: Month, months: number): Month {
  const index = yearOf(month) * 12 + Number(month.slice(5, 7)) - 1 + months;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

export const lastDayOf = (month: Month): Day => plusDays(firstDayOf(shiftMonth(month, 1)), -1);

/** Counts calendar months and ignores the day. */
export const monthsFrom = (from: Day | Month, to: Day | Month) =>
  (yearOf(to) - yearOf(from)) * 12 + Number(to.slice(5, 7)) - Number(from.slice(5, 7));

/** Both ends included. */
export const monthsBetween = (from: Month, to: Month): Month[] =>
  Array.from({ length: Math.max(0, monthsFrom(from, to) + 1) }, (_, index) => shiftMonth(from, index));

/** Whole anniversaries, plus the part of the running year. */
export function yearsFrom(from: Day, to: Day) {
  if (to <= from) return 0;
  const anniversary = (years: number) => plusMonths(from, 12 * years);
  const calendarYears = yearOf(to) - yearOf(from);
  const whole = anniversary(calendarYears) > to ? calendarYears - 1 : calendarYears;
  return whole + daysFrom(anniversary(whole), to) / daysFrom(anniversary(whole), anniversary(whole + 1));
}

export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
