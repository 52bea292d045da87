import type { LoneMark } from '../input/typedNumber';
import { type Day, yearOf } from '../measures/calendar';
import { toCents, toMetres } from '../measures/units';
import { LIMITS } from '../records/limits';
import type { DistanceUnit, VolumeUnit } from '../records/vocabulary';
import { readCellDate } from './cellDate';
import { type DecimalMark, isBlank, readCellNumber, unitBeside } from './cellNumber';
import { type RemarkReason, RowFault } from './faults';
import type { FileContext, TableContext } from './fileContext';
import type { Field, Row } from './model';
import { currencyIn, cutText, distanceUnitIn, flagIn, quantityUnitIn, saysHundredths } from './words';

/** The apostrophe that keeps a spreadsheet from running a text as a formula. */
const FORMULA_GUARD = /^'(?=['\s]*[=+\-@])/;

/** Up to the first combining accent, every text is in normal form. */
const NEEDS_TIDYING = /^'|[\u0300-\uffff]/;

const plainText = (cell: string) =>
  cell && NEEDS_TIDYING.test(cell) ? cell.replace(FORMULA_GUARD, '').normalize('NFC') : cell;

/** Stands for the currency of a bare dollar sign until the whole file has been read. */
export const SOME_DOLLAR = '$';

/** Reads one row's cells by meaning. What can't be read throws a RowFault. */
export class RowReader {
  readonly line: number;

  constructor(
    private readonly row: Row,
    readonly table: TableContext,
    readonly file: FileContext,
  ) {
    this.line = row.line;
  }

  get car() {
    return this.table.has('vehicle') ? this.file.carNamed(this.name('vehicle'), this.cell('plate')) : this.file.car;
  }

  cell(field: Field) {
    return this.table.cellIn(this.row, field);
  }

  remark(reason: RemarkReason, detail = '') {
    this.file.notices.push({ line: this.line, reason, detail });
  }

  /** Several fields become lines of one text. */
  text(fields: Field[], limit: number = LIMITS.noteLength) {
    let parts: string[] | undefined;
    for (const field of fields) {
      const part = plainText(this.cell(field));
      if (part && !parts?.includes(part)) parts = parts ? [...parts, part] : [part];
    }
    const text = parts?.join('\n') ?? '';
    if (text.length <= limit) return text;
    this.remark('shortened', String(limit));
    return cutText(text, limit);
  }

  name(field: Field) {
    return this.text([field], LIMITS.nameLength);
  }

  /** Null for an empty cell. */
  flag(field: Field) {
    const cell = this.cell(field);
    if (isBlank(cell)) return null;
    const flag = flagIn(cell);
    if (flag === null) throw new RowFault('badWord', cell);
    return flag;
  }

  anyDay(field: Field): Day {
    const cell = this.cell(field);
    if (!cell) throw new RowFault('noDate');
    const known = this.file.days.get(cell);
    if (known) return known;
    const day = readCellDate(cell, (isSameEitherWay) => {
      const [first = 'dayFirst', ...others] = this.file.dateOrders;
      return others.some((order) => !isSameEitherWay || order === 'yearFirst')
        ? this.file.ask('dateOrder', cell)
        : first;
    });
    if (!day || yearOf(day) < LIMITS.firstYear) throw new RowFault('badDate', cell);
    this.file.days.set(cell, day);
    return day;
  }

  date() {
    const day = this.anyDay('date');
    if (day > this.file.today) throw new RowFault('futureDate', this.cell('date'));
    return day;
  }

  /** An app's number for something, such as a kind of fuel. */
  code(field: Field) {
    return readCellNumber(this.cell(field), () => 'decimal');
  }

  number(field: Field, highest: number, meaningOf: (mark: DecimalMark) => LoneMark = () => 'decimal', lowest = 0) {
    const cell = this.cell(field);
    if (isBlank(cell)) return null;
    const value = readCellNumber(cell, meaningOf);
    if (value === null) throw new RowFault('badNumber', cell);
    if (value < lowest || value > highest) throw new RowFault('outOfRange', cell);
    return value;
  }

  metres(field: Field) {
    const value = this.number(field, LIMITS.odometer, (mark) =>
      this.table.markOf(field) === mark ? 'decimal' : 'thousands',
    );
    return value && toMetres(value, this.distanceUnit(field));
  }

  /** In whole units of the currency, and negative for a refund. */
  price(field: Field) {
    const meaningOf = (mark: DecimalMark) => {
      const shown = this.table.markOf(field) ?? this.file.decimalMark;
      const decimal = shown ?? (field.startsWith('unitPrice') ? mark : this.file.ask('decimalMark', this.cell(field)));
      return decimal === mark ? 'decimal' : 'thousands';
    };
    const written = this.number(field, LIMITS.amount, meaningOf, -LIMITS.amount);
    const price = written && field === 'total' && saysHundredths(this.table.headerOf(field)) ? written / 100 : written;
    const isReversed =
      price && this.table.isMostlyNegative(field) && this.file.ask('minus', this.cell(field)) === 'cost';
    return isReversed ? -price : price;
  }

  cents(field: Field) {
    const price = this.price(field);
    return price && toCents(price);
  }

  currency() {
    const named = this.cell('currency').toUpperCase();
    if (/^[A-Z]{3}$/.test(named)) return named;
    const { table } = this;
    const beside = named || unitBeside(this.cell('total')) || unitBeside(this.cell('unitPrice'));
    return (
      currencyIn(beside) ??
      (beside.includes('$') ? SOME_DOLLAR : null) ??
      currencyIn(table.headerOf('total')) ??
      currencyIn(table.headerOf('unitPrice')) ??
      this.file.homeCurrency
    );
  }

  /** The nearest word on it wins: the cell, its row, the vehicle, the header, and last the user. */
  private distanceUnit(field: Field): DistanceUnit {
    const { car, table } = this;
    const unit =
      distanceUnitIn(unitBeside(this.cell(field))) ??
      distanceUnitIn(this.cell('distanceUnit')) ??
      this.file.statedUnits.get(car) ??
      distanceUnitIn(table.headerOf('odometer')) ??
      distanceUnitIn(table.headerOf('trip')) ??
      car.distanceUnit ??
      this.file.ask('distanceUnit', this.cell(field));
    car.distanceUnit ??= unit;
    return unit;
  }

  /** What the row or its header says that the fuel is measured in. */
  statedUnit(field: Field) {
    return (
      quantityUnitIn(unitBeside(this.cell(field))) ??
      quantityUnitIn(this.cell('quantityUnit')) ??
      quantityUnitIn(this.table.headerOf(field)) ??
      quantityUnitIn(this.table.headerOf('unitPrice'))
    );
  }

  volumeUnit(field: Field): VolumeUnit {
    const stated = this.statedUnit(field);
    if (stated === 'gallons') return this.file.ask('gallon', this.cell(field));
    return stated === 'kWh' || stated === 'kg' ? 'L' : (stated ?? this.file.ask('volumeUnit', this.cell(field)));
  }
}
