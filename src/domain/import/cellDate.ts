import { type Day, isRealDay, plusDays } from '../measures/calendar';
import { LIMITS } from '../records/limits';
import { wordsOf } from './words';

export type DateOrder = 'dayFirst' | 'monthFirst';

const TIME = String.raw`(?:,?[ T]+\d{1,2}[:.h]\d\d.*)?$`;
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?${TIME}`);
const YEAR_LAST = new RegExp(String.raw`^(\d{1,2})([-/.]) ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\.?${TIME}`);
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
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

/** What this date proves about its file. Nobody writes the month first with dots. */
export function orderShownBy(text: string): DateOrder | null {
  const [, first, mark, second] = YEAR_LAST.exec(text) ?? [];
  if (Number(second) > 12) return 'monthFirst';
  return Number(first) > 12 || mark === '.' ? 'dayFirst' : null;
}

/** `order` is called only for a date that needs it. A time of day is ignored. */
export function readCellDate(cell: string, order: () => DateOrder): Day | null {
  const text = cell.normalize('NFKC');
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return dayFrom(yearFirst[1], yearFirst[2], yearFirst[3]);

  const [, first, , second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) {
    const isDayFirst = Number(first) === Number(second) || order() === 'dayFirst';
    return isDayFirst ? dayFrom(year, second, first) : dayFrom(year, first, second);
  }

  const serial = SERIAL.exec(text);
  if (serial) return plusDays(SPREADSHEET_DAY_ZERO, Number(serial[1]));

  const words = wordsOf(text);
  const dayFirst = DAY_THEN_NAME.exec(words);
  if (dayFirst) return dayFrom(dayFirst[3], monthNumber(dayFirst[2]), dayFirst[1]);
  const nameFirst = NAME_THEN_DAY.exec(words);
  return nameFirst && dayFrom(nameFirst[3], monthNumber(nameFirst[1]), nameFirst[2]);
}

/** Leaves out bare numbers, which are dates only in a column known to hold them. */
export const looksLikeDate = (text: string) =>
  !/^[\d]+([.,]\d+)?$/.test(text) && readCellDate(text, () => orderShownBy(text) ?? 'dayFirst') !== null;
