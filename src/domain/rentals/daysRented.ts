import { compareText, type Day, daysFrom, plusDays } from '../measures/calendar';

export type RentedSpan = { from: Day; to: Day };

/**
 * One vehicle's days from `first` to `last`. The day of a return doesn't count, unless the car left on it too, and no
 * day counts twice.
 */
export function daysRented(spans: RentedSpan[], first: Day, last: Day) {
  const limit = plusDays(last, 1);
  let [days, countedUntil] = [0, first];
  for (const span of [...spans].sort((a, b) => compareText(a.from, b.from))) {
    const end = span.to > span.from ? span.to : plusDays(span.from, 1);
    const [from, until] = [span.from > countedUntil ? span.from : countedUntil, end < limit ? end : limit];
    if (until <= from) continue;
    days += daysFrom(from, until);
    countedUntil = until;
  }
  return days;
}
