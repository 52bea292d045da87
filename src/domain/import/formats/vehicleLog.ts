import { CSV_CATEGORIES, CSV_FUELS, CSV_HEADERS, CSV_KINDS, CSV_WORK, type CsvWords } from '../../csv/csvWords';
import { MOST_PIECES } from '../../maintenance/maintenanceSchemas';
import type { Day } from '../../measures/calendar';
import { expenseOf, fillOf, jobOf, readingOf, workItemOf } from '../entries';
import { RowFault } from '../faults';
import type { Entry } from '../model';
import type { RowReader } from '../rowReader';
import { keyOf } from '../words';
import { columnsNamed, hasHeaders, type LogFormat } from './format';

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

const workedOutOf = readerOf({ quantity: CSV_HEADERS.quantity, total: CSV_HEADERS.total });

function addPiece(row: RowReader, date: Day) {
  const { job } = row.file;
  if (job?.car !== row.car || job.date !== date || job.items.length >= MOST_PIECES) throw new RowFault('noJob');
  const cost = row.cents('workCost');
  if (cost && cost < 0) throw new RowFault('outOfRange', row.cell('workCost'));
  job.items.push(workItemOf(row.name('workTitle'), row.text(['note']), cost, workOf(row.cell('type'))));
}

function entriesOf(row: RowReader): Entry[] {
  const [date, kind, type] = [row.date(), kindOf(row.cell('kind')), row.cell('type')];
  if (kind === 'piece') {
    addPiece(row, date);
    return [];
  }
  row.file.job = null;
  if (kind === 'reading') return [readingOf(row)];
  if (kind === 'expense') return [expenseOf(row, categoryOf(type))];
  const workedOut = row.cell('workedOut') ? workedOutOf(row.cell('workedOut')) : null;
  if (kind === 'fill') return [fillOf(row, { fuel: fuelOf(type), zeroIsFree: true, workedOut })];
  const job = jobOf(row, workOf(type), { zeroIsFree: true });
  if (job.kind === 'job')
    row.file.job = Object.assign(job, {
      odometer: row.code('odometer') === 0 ? 0 : job.odometer,
      costSummed: workedOut === 'total',
    });
  return [job];
}

const HEADER_KEYS = Object.fromEntries(
  Object.entries(CSV_HEADERS).map(([field, spellings]) => [field, keysOf(spellings).join('|')]),
) as typeof CSV_HEADERS;

/** The app's own CSV, in any of its languages. */
export const vehicleLog: LogFormat = {
  app: 'Vehicle Log',
  opensWith: hasHeaders(HEADER_KEYS.kind, HEADER_KEYS.type, HEADER_KEYS.distanceUnit, HEADER_KEYS.quantityUnit),
  fixedWidth: true,
  layouts: [{ holdsFills: true, columns: columnsNamed(HEADER_KEYS), read: entriesOf }],
};
