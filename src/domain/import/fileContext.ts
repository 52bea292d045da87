import type { Day } from '../measures/calendar';
import { LIMITS } from '../records/limits';
import { type DateOrder, orderShownBy } from './cellDate';
import { type DecimalMark, markShownBy } from './cellNumber';
import type { RowNotice } from './faults';
import type { Answers, Car, Columns, Field, ForeignLog, Question, Row } from './model';
import { flagIn, wordsOf } from './words';

const ENOUGH_EVIDENCE = 200;

/** What most cells show, among the first that show anything. */
function mostShown<T>(cells: Iterable<string>, shownBy: (cell: string) => T | null): T | null {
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
  constructor(
    readonly header: string[],
    readonly rows: Row[],
    private readonly columns: Columns,
  ) {}

  readonly markOf = once((field) => mostShown(this.column(field), markShownBy));

  /** True for a column in which only the yeses are written. */
  readonly ticksOnly = once((field) => {
    const flags = new Set(Array.from(this.column(field), flagIn));
    return flags.has(true) && !flags.has(false);
  });

  has(field: Field) {
    return this.columns[field] !== undefined;
  }

  cellIn({ cells }: Pick<Row, 'cells'>, field: Field) {
    const index = this.columns[field];
    return index === undefined ? '' : (cells[index] ?? '');
  }

  headerOf(field: Field) {
    return this.cellIn({ cells: this.header }, field);
  }

  *column(field: Field) {
    if (this.has(field)) for (const row of this.rows) yield this.cellIn(row, field);
  }
}

const blankCar = (): Car => ({
  ...{ name: '', make: '', model: '', year: null, plate: '' },
  ...{ distanceUnit: null, fuels: [], volumeUnits: [] },
});

/** What is learnt about a file while its rows are read. */
export class FileContext {
  readonly notices: RowNotice[] = [];
  readonly questions: ForeignLog['questions'] = {};
  readonly dateOrder: DateOrder | null;
  readonly decimalMark: DecimalMark | null;
  /** The file's own names for its codes. */
  readonly labels = new Map<number | null, string>();
  /** Takes the rows that name no vehicle. */
  car = blankCar();
  homeCurrency: string | null = null;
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
    this.dateOrder = mostShown(cells('date', 'dueDate'), orderShownBy);
    this.decimalMark = mostShown(cells('total', 'quantity', 'unitPrice', 'odometer', 'trip'), markShownBy);
  }

  ask<Q extends Question>(question: Q, example: string) {
    this.questions[question] ??= example;
    return this.answers[question];
  }

  startCar(facts: Partial<Car>) {
    this.car = { ...blankCar(), ...facts };
  }

  /** Letter case and punctuation make no other car. */
  carNamed(name: string, plate: string) {
    const spelling = `${name}\n${plate}`;
    const known = this.carsBySpelling.get(spelling);
    if (known) return known;
    const key = `${wordsOf(name)}\n${wordsOf(plate)}`;
    const car = this.cars.get(key) ?? {
      ...blankCar(),
      name,
      plate: plate.replace(/^'/, '').slice(0, LIMITS.plateLength),
    };
    this.cars.set(key, car);
    this.carsBySpelling.set(spelling, car);
    return car;
  }
}
