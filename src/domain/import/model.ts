import type { Day } from '../measures/calendar';
import type { ForeignAmount } from '../records/fields';
import type { DataOf, FillRecord, JobRecord, ReminderRecord, VehicleRecord } from '../records/schemas';
import type { CostCategory, DistanceUnit, Fuel, VolumeUnit, WorkType } from '../records/vocabulary';
import type { DateOrder } from './cellDate';
import type { DecimalMark } from './cellNumber';
import type { RowNotice } from './faults';

/** `line` is where the row starts in the file, counted from 1. */
export type Row = {
  line: number;
  cells: string[];
  /** Its date was taken from the row above. */
  isContinued?: boolean;
};

/** The columns that a user can match in a table of their own. */
export const MATCHABLE_FIELDS = [
  'date',
  'day',
  'month',
  'year',
  'odometer',
  'trip',
  'quantity',
  'total',
  'unitPrice',
  'currency',
  'fuel',
  'full',
  'partial',
  'missed',
  'type',
  'title',
  'place',
  'note',
  'vehicle',
] as const;
export type MatchableField = (typeof MATCHABLE_FIELDS)[number];

export type Field =
  | MatchableField
  | ('kind' | 'caption' | 'code' | 'tank' | 'excluded' | 'confirmed' | 'income' | 'template' | 'done')
  | ('distanceUnit' | 'quantityUnit' | 'plate' | 'make' | 'model' | 'vin' | 'start')
  | ('workedOut' | 'paidAmount' | 'paidCurrency' | 'rate' | 'workCost' | 'workTitle')
  | ('dueDate' | 'dueOdometer' | 'repeatDistance' | 'repeatMonths')
  | `${'fuel' | 'unitPrice' | 'total' | 'quantity' | 'full' | 'quantityUnit'}${2 | 3}`;

export type Columns = Partial<Record<Field, number>>;

/** A vehicle as the file describes it. Its name is empty if the file gives none. */
export type Car = Pick<VehicleRecord, 'name' | 'make' | 'model' | 'year' | 'plate' | 'vin'> & {
  distanceUnit: DistanceUnit | null;
  /** By tank, where the file says. */
  fuels: (Fuel | null)[];
  volumeUnits: (VolumeUnit | null)[];
};

type Origin = { line: number; car: Car };
/** `amount` is in cents of `currency`, which is null if the row names none. */
type Priced = Origin & {
  date: Day;
  note: string;
  amount: number | null;
  currency: string | null;
  /** What that amount was converted from. */
  paid?: ForeignAmount | null;
};

/** Its quantity and unit price are as written, because their unit depends on a fuel that may be the vehicle's. */
export type FillEntry = Priced &
  Pick<FillRecord, 'fullTank' | 'missedBefore' | 'confirmed' | 'excludedDistance' | 'station' | 'workedOut'> & {
    kind: 'fill';
    odometer: number | null;
    trip: number | null;
    fuel: Fuel | null;
    quantity: number;
    unitPrice: number | null;
    volumeUnit: VolumeUnit;
  };
export type WorkItem = { type: WorkType; title: string; note: string; amount: number | null };
/** `items` are its pieces of work. */
export type JobEntry = Priced &
  Pick<JobRecord, 'type' | 'odometer' | 'garage' | 'costSummed'> & { kind: 'job'; items: WorkItem[] };
export type ExpenseEntry = Priced & { kind: 'expense'; category: CostCategory };
export type PurchaseEntry = Priced & { kind: 'purchase'; odometer: number | null };
export type ReadingEntry = Origin & { kind: 'reading'; date: Day; odometer: number };
export type ReminderEntry = Origin & { kind: 'reminder' } & Pick<
    ReminderRecord,
    'type' | 'title' | 'dueDate' | 'dueOdometer' | 'intervalMonths' | 'intervalDistance' | 'doneOn'
  >;

export type PayoutEntry = Priced & { kind: 'payout' } & Pick<
    DataOf<'payout'>,
    'platform' | 'reference' | 'tripStart' | 'tripEnd'
  >;

export type PricedEntry = PayoutEntry | FillEntry | JobEntry | ExpenseEntry | PurchaseEntry;
export type Entry = PricedEntry | ReadingEntry | ReminderEntry;

/** What a file may leave open. */
export type Answers = {
  distanceUnit: DistanceUnit;
  volumeUnit: VolumeUnit;
  gallon: 'usGal' | 'ukGal';
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  /** What an amount with a minus is. */
  minus: 'cost' | 'refund';
  /** What a unit price such as 139.9 is in. */
  priceUnit: 'whole' | 'hundredths';
};
export type Question = keyof Answers;

export type ForeignLog = {
  entries: Entry[];
  notices: RowNotice[];
  /** Each question that came up, with the first value that raised it. */
  questions: Partial<Record<Question, string>>;
  /** Those that its dates allow. */
  dateOrders: DateOrder[];
  /** The currency of most amounts, if the file names any. */
  currency: string | null;
};
