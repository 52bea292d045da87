import { type Day, isRealDay } from '../measures/calendar';
import { toCents, toMetres } from '../measures/units';
import { LIMITS } from '../records/limits';
import type { DistanceUnit } from '../records/vocabulary';
import { type LoneMark, readTypedNumber, roundTo } from './typedNumber';

export type InputFault = {
  code:
    | 'required'
    | 'notNumber'
    | 'notWhole'
    | 'tooManyDecimals'
    | 'notPositive'
    | 'tooLarge'
    | 'tooSmall'
    | 'tooLong'
    | 'notDate'
    | 'futureDate'
    | 'priceMissing'
    | 'rateMissing'
    | 'figuresDisagree'
    | 'intervalMissing'
    | 'sameFuel'
    | 'nameMissing';
  limit?: number;
};

type Need = { required?: boolean };
type NumberRule = { loneMark: LoneMark; decimals: number; max: number; min?: number; rounds?: boolean };

const AMOUNT: NumberRule = { loneMark: 'thousands', decimals: 2, max: LIMITS.amount };
const DISTANCE: NumberRule = { loneMark: 'thousands', decimals: 1, max: LIMITS.odometer };
const QUANTITY: NumberRule = { loneMark: 'decimal', decimals: 3, max: LIMITS.quantity, rounds: true };
const UNIT_PRICE: NumberRule = { loneMark: 'decimal', decimals: 4, max: LIMITS.quantity };

export const RATE_DECIMALS = 10;
const RATE: NumberRule = { loneMark: 'decimal', decimals: RATE_DECIMALS, max: LIMITS.quantity };

export type TextKey<Values> = {
  [Name in keyof Values & string]: Values[Name] extends string ? Name : never;
}[keyof Values & string];

/** Turns what was typed in a form into values, and collects one fault for each field that it can't accept. */
export class InputReader<Values> {
  readonly faults = new Map<keyof Values & string, InputFault>();

  constructor(
    readonly values: Values,
    private readonly today: Day,
  ) {}

  reject(name: keyof Values & string, fault: InputFault) {
    if (!this.faults.has(name)) this.faults.set(name, fault);
    return null;
  }

  text(name: TextKey<Values>, { required, max = LIMITS.nameLength }: Need & { max?: number } = {}) {
    const text = (this.values[name] as string).trim();
    if (required && !text) this.reject(name, { code: 'required' });
    if (text.length > max) this.reject(name, { code: 'tooLong', limit: max });
    return text;
  }

  note(name: TextKey<Values>) {
    return this.text(name, { max: LIMITS.noteLength });
  }

  day(name: TextKey<Values>, { required, future = false }: Need & { future?: boolean } = {}): Day | null {
    const day = this.text(name, { required });
    if (!day) return null;
    if (!isRealDay(day) || day < String(LIMITS.firstYear)) return this.reject(name, { code: 'notDate' });
    return day > this.today && !future ? this.reject(name, { code: 'futureDate' }) : day;
  }

  cents(name: TextKey<Values>, need: Need & { min?: 0 } = {}) {
    const amount = this.number(name, { ...AMOUNT, ...need });
    return amount === null ? null : toCents(amount);
  }

  /** Zero passes only with `min: 0`, as for an odometer. */
  metres(name: TextKey<Values>, unit: DistanceUnit, need: Need & { min?: 0 } = {}) {
    const distance = this.number(name, { ...DISTANCE, ...need });
    return distance === null ? null : toMetres(distance, unit);
  }

  quantity(name: TextKey<Values>) {
    return this.number(name, QUANTITY);
  }

  unitPrice(name: TextKey<Values>) {
    return this.number(name, UNIT_PRICE);
  }

  rate(name: TextKey<Values>) {
    return this.number(name, RATE);
  }

  whole(name: TextKey<Values>, range: Need & { min?: number; max: number }) {
    return this.number(name, { loneMark: 'thousands', decimals: 0, ...range });
  }

  private number(name: TextKey<Values>, { required, loneMark, decimals, min, max, rounds }: NumberRule & Need) {
    const text = this.text(name, { required });
    if (!text) return null;
    const isNegative = /^[-−]/.test(text);
    const typed = readTypedNumber(isNegative ? text.slice(1) : text, loneMark);
    if (typed === null) return this.reject(name, { code: 'notNumber' });
    const value = rounds ? roundTo(typed, decimals) : typed;
    if (min === undefined && (isNegative || value === 0)) return this.reject(name, { code: 'notPositive' });
    if (min !== undefined && (isNegative || value < min)) return this.reject(name, { code: 'tooSmall', limit: min });
    if (value > max) return this.reject(name, { code: 'tooLarge', limit: max });
    if (roundTo(value, decimals) !== value)
      return this.reject(name, { code: decimals ? 'tooManyDecimals' : 'notWhole', limit: decimals });
    return value;
  }
}
