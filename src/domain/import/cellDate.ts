import { type Day, dayOf, isRealDay, monthsFrom, plusDays, yearOf } from '../measures/calendar';
import { LIMITS } from '../records/limits';
import { wordsOf } from './words';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const TIME = String.raw`(?:,?[ T]+\d{1,2}[:.h]\d\d.*)?$`;
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?${TIME}`);
const YEAR_LAST = new RegExp(String.raw`^(\d{1,2})([-/.]) ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\.?${TIME}`);
const COMPACT = /^(19\d\d|20\d\d)(0\d|1[0-2])(\d\d)$/;
const COMPACT_IN_ANY_ORDER = /^(\d\d?)()(\d\d)(\d\d|\d{4})$/;
const UNIX_TIME = /^(1\d{9})(\d{3})?$/;
const WEEKDAY = /^[^\d\s]{2,}\s+(?=\d+[-/.]\d+[-/.]\d)/;
const SERIAL = /^(\d{5})(?:[.,]\d+)?$/;
const DAY_THEN_NAME = /^(?:[a-z]+ )?(\d{1,2})(?:st|nd|rd|th|er)? (?:de )?([a-z]{3,}) (?:de )?(\d{4}|\d\d)\b/;
const NAME_THEN_DAY = /^(?:[a-z]+ )?([a-z]{3,}) (\d{1,2})(?:st|nd|rd|th)? (\d{4}|\d\d)\b/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const MONTH_NAMES = [
  /^(jan|gen|ene)/,
  /^fe[bv]/,
  /^(mar|mrz|mrt|maa)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[ei][cz]/,
];

function dayFrom(year = '', month = '', day = ''): Day | null {
  const century = year.length > 2 ? '' : Number(year) < LIMITS.firstYear % 100 ? '20' : '19';
  const text = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isRealDay(text) ? text : null;
}

const monthNumber = (name = '') => String(MONTH_NAMES.findIndex((pattern) => pattern.test(name)) + 1);

/** Three numbers whose order has to be found out, with the mark between them. */
function unorderedParts(text: string) {
  if (YEAR_FIRST.test(text) || COMPACT.test(text) || SERIAL.test(text)) return null;
  return YEAR_LAST.exec(text) ?? COMPACT_IN_ANY_ORDER.exec(text);
}

const plainDate = (cell: string) => cell.normalize('NFKC').replace(WEEKDAY, '');

const ENOUGH_DATES = 400;

/** The orders in which most of a file's dates can be read. More than one is a question. */
export function possibleDateOrders(cells: Iterable<string>, today: Day): DateOrder[] {
  const dates = new Map<string, string | undefined>();
  for (const cell of cells) {
    if (!dates.has(cell)) dates.set(cell, unorderedParts(plainDate(cell))?.[2]);
    if (dates.size === ENOUGH_DATES) break;
  }
  const unordered = [...dates].filter(([, mark]) => mark !== undefined);
  const readings = DATE_ORDERS.map((order) => {
    const days = unordered
      .flatMap(([cell]) => readCellDate(cell, () => order) ?? [])
      .filter((day) => yearOf(day) <= yearOf(today) + 1);
    const length = days.reduce((sum, day, index) => sum + Math.abs(monthsFrom(days[index - 1] ?? day, day)), 0);
    return { order, count: days.length, length };
  });
  const best = readings.filter(({ count }) => readings.every((other) => other.count <= count));
  const mark = unordered[0]?.[1];
  return best
    .filter(({ order, length }, place) => {
      if (place === 0 || mark === '') return true;
      // Nobody writes the month first with dots, and few a short year: only if the log then jumps less in time.
      return order === 'monthFirst' ? mark !== '.' : length < (best[0]?.length ?? 0);
    })
    .map(({ order }) => order);
}

/** `order` is called only for a date that needs it. A time of day is ignored. */
export function readCellDate(cell: string, order: (isSameEitherWay: boolean) => DateOrder): Day | null {
  const text = plainDate(cell);
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return dayFrom(yearFirst[1], yearFirst[2], yearFirst[3]);

  const [, first = '', , second, last] = unorderedParts(text) ?? [];
  if (last) {
    const chosen = order(Number(first) === Number(second));
    if (chosen === 'yearFirst') return dayFrom(first, second, last);
    return chosen === 'dayFirst' ? dayFrom(last, second, first) : dayFrom(last, first, second);
  }

  const seconds = UNIX_TIME.exec(text)?.[1];
  if (seconds) return dayOf(1000 * Number(seconds));
  const serial = SERIAL.exec(text);
  if (serial) return plusDays(SPREADSHEET_DAY_ZERO, Number(serial[1]));

  const words = wordsOf(text);
  const dayFirst = DAY_THEN_NAME.exec(words);
  if (dayFirst) return dayFrom(dayFirst[3], monthNumber(dayFirst[2]), dayFirst[1]);
  const nameFirst = NAME_THEN_DAY.exec(words);
  return nameFirst && dayFrom(nameFirst[3], monthNumber(nameFirst[1]), nameFirst[2]);
}

export const mayBeDate = (text: string) => DATE_ORDERS.some((order) => readCellDate(text, () => order));

/** Leaves out bare numbers, which are dates only in a column known to hold them. */
export const looksLikeDate = (text: string) => /\d/.test(text) && !/^\d+([.,]\d+)?$/.test(text) && mayBeDate(text);
