/** In the order of `Date.getDay`. */
const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const DAY = `(?:${WEEKDAYS.join('|')}|PH|SH)`;
// A comma also starts a rule, where it follows a time and a day comes next.
const COMMA_BETWEEN_RULES = new RegExp(`(:\\d\\d|off|closed),\\s*(?=${DAY}\\b)`, 'g');
const TERM = new RegExp(`"[^"]*"|24/7|\\b(?:${DAY}|off|closed)\\b|-|,\\s*`, 'g');

export type HoursWords = {
  weekday: (dayOfWeek: number) => string;
  closed: string;
  always: string;
  publicHolidays: string;
  schoolHolidays: string;
};

/** OpenStreetMap's opening_hours notation as one line a rule, in the user's words. What isn't known stays as written. */
export function openingLines(hours: string, words: HoursWords) {
  const fixed: Record<string, string> = {
    off: words.closed,
    closed: words.closed,
    '24/7': words.always,
    PH: words.publicHolidays,
    SH: words.schoolHolidays,
    '-': '–',
  };
  const translate = (term: string) =>
    WEEKDAYS.includes(term) ? words.weekday(WEEKDAYS.indexOf(term)) : term[0] === ',' ? ', ' : (fixed[term] ?? term);
  return hours
    .replace(COMMA_BETWEEN_RULES, '$1;')
    .split(';')
    .map((rule) => rule.trim().replace(TERM, translate))
    .filter(Boolean);
}
