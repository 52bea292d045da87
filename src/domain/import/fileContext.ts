import type { Day } from '../measures/calendar';
import { LIMITS } from '../records/limits';
import type { DistanceUnit } from '../records/vocabulary';
import { type DateOrder, possibleDateOrders } from './cellDate';
import { asWhole, type DecimalMark, markShownBy, plainNumber } from './cellNumber';
import type { RowNotice } from './faults';
import type { Answers, Car, Columns, Field, ForeignLog, JobEntry, Question, Row } from './model';
import { cutText, flagIn, wordsOf } from './words';

const ENOUGH_EVIDENCE = 200;

/** What most cells show, among the first that show anything. */
export function mostShown<T>(cells: Iterable<string>, shownBy: (cell: string) => T | null): T | null {
  const votes = new Map<T, number>();
  let count = 0;
  for (const cell of cells) {
    const shown = cell ? shownBy(cell) : null;
    if (shown === null) continue;
    votes.set(shown, (votes.get(shown) ?? 0) + 1);
    if (++count === ENOUGH_EVIDENCE) break;
  }
  return mostVoted(votes);
}

export const mostVoted = <T>(votes: Map<T, number>) => [...votes].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;

function once<T>(compute: (field: Field) => T) {
  const known = new Map<Field, T>();
  return (field: Field) => (known.has(field) ? known : known.set(field, compute(field))).get(field) as T;
}

/** What a whole column tells about each of its cells. */
export class TableContext {
  private readonly columns: Map<string, number | undefined>;

  constructor(
    readonly header: string[],
    readonly rows: Row[],
    columns: Columns,
    readonly isOwn = false,
  ) {
    this.columns = new Map(Object.entries(columns));
  }

  readonly markOf = once((field) => mostShown(this.column(field), markShownBy));

  /** True for a column in which only the yeses are written. */
  readonly ticksOnly = once((field) => {
    const flags = new Set(Array.from(this.column(field), flagIn));
    return flags.has(true) && !flags.has(false);
  });

  /** As on a bank statement. Apps write costs as they are. */
  readonly isMostlyNegative = once(
    (field) => this.isOwn && mostShown(this.column(field), (cell) => Math.sign(plainNumber(cell) ?? 0) || null) === -1,
  );

  /** A spreadsheet drops the zero that `050125` starts with, which would leave a day's serial number. */
  private readonly hasSixDigits = once((field) =>
    this.rows.slice(0, ENOUGH_EVIDENCE).some((row) => /^\d{6}$/.test(this.written(row, field))),
  );

  has(field: Field): boolean {
    return this.columns.get(field) !== undefined || (field === 'date' && this.has('day'));
  }

  cellIn(row: Row, field: Field) {
    const cell = this.written(row, field);
    if (field !== 'date') return cell;
    if (this.columns.get('date') !== undefined)
      return cell.length === 5 && this.hasSixDigits(field) ? `0${cell}` : cell;
    const [day, month = '', year = ''] = (['day', 'month', 'year'] as const).map((part) =>
      asWhole(this.written(row, part)),
    );
    return /^\d+$/.test(month) ? `${year.padStart(4, '20')}-${month}-${day}` : `${day} ${month} ${year}`.trim();
  }

  private written({ cells }: Pick<Row, 'cells'>, field: Field) {
    const index = this.columns.get(field);
    return index === undefined ? '' : (cells[index] ?? '');
  }

  headerOf(field: Field) {
    return this.written({ cells: this.header }, field);
  }

  *column(field: Field) {
    if (this.has(field)) for (const row of this.rows) yield this.cellIn(row, field);
  }
}

const blankCar = (): Car => ({
  ...{ name: '', make: '', model: '', year: null, plate: '', vin: '' },
  ...{ distanceUnit: null, fuels: [], volumeUnits: [] },
});

/** What is learnt about a file while its rows are read. */
export class FileContext {
  readonly notices: RowNotice[] = [];
  readonly questions: ForeignLog['questions'] = {};
  dateOrders: DateOrder[];
  readonly decimalMark: DecimalMark | null;
  /** The file's own names for its codes. */
  readonly labels = new Map<number | null, string>();
  /** For a vehicle whose own record names its unit. */
  readonly statedUnits = new Map<Car, DistanceUnit | null>();
  /** The dates that have been read, since many rows share one. */
  readonly days = new Map<string, Day>();
  /** Takes the rows that name no vehicle. */
  car = blankCar();
  homeCurrency: string | null = null;
  /** Takes the pieces of work in the rows below it. */
  job: JobEntry | null = null;
  private readonly cars = new Map<string, Car>();
  private readonly carsBySpelling = new Map<string, Car>();

  constructor(
    tables: TableContext[],
    private readonly answers: Answers,
    readonly today: Day,
  ) {
    function* cells(...fields: Field[]) {
      for (const field of fields) for (const table of tables) yield* table.column(field);
    }
    this.dateOrders = possibleDateOrders(cells('date', 'dueDate', 'start'), today);
    this.decimalMark = mostShown(cells('total', 'quantity', 'unitPrice', 'odometer', 'trip'), markShownBy);
  }

  ask<Q extends Question>(question: Q, example: string) {
    this.questions[question] ??= example;
    return this.answers[question];
  }

  startCar(facts: Partial<Car>) {
    this.car = { ...blankCar(), ...facts };
    this.statedUnits.set(this.car, this.car.distanceUnit);
  }

  /** Letter case and punctuation make no other car. */
  carNamed(name: string, plate: string, vin = '') {
    const spelling = `${name}\n${plate || vin}`;
    const known = this.carsBySpelling.get(spelling);
    if (known) return known;
    const key = `${wordsOf(name)}\n${wordsOf(plate || vin)}`;
    const car = this.cars.get(key) ?? {
      ...blankCar(),
      name,
      plate: cutText(plate.replace(/^'/, ''), LIMITS.plateLength),
    };
    this.cars.set(key, car);
    this.carsBySpelling.set(spelling, car);
    return car;
  }
}
