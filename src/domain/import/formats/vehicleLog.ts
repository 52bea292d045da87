import { CSV_CATEGORIES, CSV_FUELS, CSV_HEADERS, CSV_KINDS, CSV_WORK, type CsvWords } from '../../csv/csvWords';
import { expenseOf, fillOf, jobOf } from '../entries';
import { RowFault } from '../faults';
import { columnsNamed } from '../matchColumns';
import type { Entry } from '../model';
import type { RowReader } from '../rowReader';
import { keyOf } from '../words';
import { hasHeaders, type LogFormat } from './format';

const keysOf = (spellings: string) => spellings.split('|').map(keyOf);

function readerOf<Key extends string>(words: CsvWords<Key>) {
  const meanings = new Map(
    (Object.keys(words) as Key[]).flatMap((key) => keysOf(words[key]).map((spelling) => [spelling, key] as const)),
  );
  return (cell: string) => {
    const meaning = meanings.get(keyOf(cell));
    if (!meaning) throw new RowFault('badWord', cell);
    return meaning;
  };
}

const [kindOf, fuelOf, workOf, categoryOf] = [
  readerOf(CSV_KINDS),
  readerOf(CSV_FUELS),
  readerOf(CSV_WORK),
  readerOf(CSV_CATEGORIES),
] as const;

function entryOf(row: RowReader): Entry {
  const [date, kind, type] = [row.date(), kindOf(row.cell('kind')), row.cell('type')];
  if (kind === 'fill') return fillOf(row, { fuel: fuelOf(type), zeroIsFree: true });
  if (kind === 'expense') return expenseOf(row, categoryOf(type));
  const odometer = row.metres('odometer');
  if (kind === 'job') return { ...jobOf(row, workOf(type)), odometer };
  if (odometer === null) throw new RowFault('noOdometer');
  return { kind, line: row.line, car: row.car, date, odometer };
}

const HEADER_KEYS = Object.fromEntries(
  Object.entries(CSV_HEADERS).map(([field, spellings]) => [field, keysOf(spellings).join('|')]),
) as typeof CSV_HEADERS;

/** The app's own CSV, in any of its languages. */
export const vehicleLog: LogFormat = {
  app: 'Vehicle Log',
  opensWith: hasHeaders(HEADER_KEYS.kind, HEADER_KEYS.type, HEADER_KEYS.distanceUnit, HEADER_KEYS.quantityUnit),
  fixedWidth: true,
  layouts: [{ holdsFills: true, columns: columnsNamed(HEADER_KEYS), read: (row) => [entryOf(row)] }],
};
