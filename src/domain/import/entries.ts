import { missingPumpFigure, pumpFiguresAgree } from '../fuel/pumpFigures';
import { MOST_PIECES } from '../maintenance/maintenanceSchemas';
import { fromCents, quantityUnitOf, toCents } from '../measures/units';
import type { ForeignAmount } from '../records/fields';
import { LIMITS } from '../records/limits';
import type { CostCategory, Fuel, VolumeUnit, WorkType } from '../records/vocabulary';
import { type RemarkReason, RowFault } from './faults';
import type { Car, ExpenseEntry, Field, FillEntry, JobEntry, PurchaseEntry, ReadingEntry, WorkItem } from './model';
import type { RowReader } from './rowReader';
import { categoryIn, cutText, fuelIn, fullTankIn, saysHundredths, saysPartial, workTypeIn } from './words';

const SMALLEST_QUANTITY = 0.001;

function paidAbroad(row: RowReader): ForeignAmount | null {
  const currency = row.cell('paidCurrency').toUpperCase();
  const amount = currency && Math.abs(row.cents('paidAmount') ?? 0);
  if (!amount) return null;
  if (!/^[A-Z]{3}$/.test(currency)) throw new RowFault('badWord', currency);
  return { currency, amount, rate: row.number('rate', LIMITS.amount) || null };
}

export const basicsOf = (row: RowReader) => ({
  line: row.line,
  car: row.car,
  date: row.date(),
  note: row.text(['title', 'note', 'caption']),
  currency: row.currency(),
  paid: paidAbroad(row),
});

/** Money that came back lowers its category. */
const refundOf = (row: RowReader, category: CostCategory, amount: number): ExpenseEntry => ({
  ...basicsOf(row),
  kind: 'expense',
  category,
  amount,
});

/** A figure that an entry can do without costs the row nothing else if it can't be read. */
function unlessUnread(row: RowReader, remark: RemarkReason, read: () => number | null) {
  try {
    return read();
  } catch (fault) {
    if (!(fault instanceof RowFault)) throw fault;
    row.remark(remark, fault.detail);
    return null;
  }
}

const priceOrUnknown = (row: RowReader, field: Field) => unlessUnread(row, 'priceUnread', () => row.price(field));

function isFullTank(row: RowReader) {
  const [full, partial] = [row.cell('full'), row.cell('partial')];
  if (full) return fullTankIn(full) ?? row.flag('full') ?? false;
  if (partial) return fullTankIn(partial) ?? !row.flag('partial');
  if (row.table.isOwn && saysPartial(row.cell('note'))) return false;
  return !row.table.ticksOnly('full');
}

/** What a format knows better than the columns' plain meaning. */
export type FillFacts = Partial<Pick<FillEntry, 'fullTank' | 'missedBefore' | 'workedOut'>> & {
  fuel?: Fuel | 'adBlue' | null;
  volumeUnit?: VolumeUnit | null;
  /** For a row that holds several fuels. */
  block?: '' | 2 | 3;
  /** Most apps write 0 for a price that was left out. */
  zeroIsFree?: boolean;
};

const LOWEST_PRICE_IN_HUNDREDTHS = 20;

/** People note the pump's price in cents or pence too. The total shows that, else the header or the user. */
function unitPriceOf(row: RowReader, price: number, quantity: number | null, total: number | null) {
  if (!row.table.isOwn) return price;
  if (quantity && total) return quantity * price > 10 * total ? price / 100 : price;
  const isInHundredths =
    saysHundredths(row.table.headerOf('unitPrice')) ||
    (price >= LOWEST_PRICE_IN_HUNDREDTHS && row.file.ask('priceUnit', row.cell('unitPrice')) === 'hundredths');
  return isInHundredths ? price / 100 : price;
}

export function fillOf(row: RowReader, facts: FillFacts = {}): FillEntry | ExpenseEntry {
  const { block = '' } = facts;
  const basics = basicsOf(row);
  const stated = row.statedUnit(`quantity${block}`);
  const named = facts.fuel ?? fuelIn(row.cell(`fuel${block}`));
  const fuel = named ?? (stated === 'kWh' ? 'electricity' : stated === 'kg' ? 'cng' : null);
  const total = priceOrUnknown(row, `total${block}`);
  if (total && total < 0 && toCents(total)) return refundOf(row, 'fuel', toCents(total));
  const filled = row.number(`quantity${block}`, LIMITS.quantity);
  const price = Math.abs(priceOrUnknown(row, `unitPrice${block}`) ?? 0);
  const written = {
    quantity: filled,
    total: total === 0 && !facts.zeroIsFree ? null : total,
    unitPrice: price ? unitPriceOf(row, price, filled, total) : null,
  };
  const missing = filled && written.total ? null : missingPumpFigure(written);
  const quantity = missing?.name === 'quantity' ? missing.value : written.quantity;
  const paid = missing?.name === 'total' ? missing.value : written.total;
  if ((paid ?? 0) > LIMITS.amount || (quantity ?? 0) > LIMITS.quantity)
    throw new RowFault('outOfRange', String(missing?.value));
  const amount = paid && toCents(paid);

  if (fuel === 'adBlue') {
    if (!amount) throw new RowFault('noAmount');
    const note = cutText(`AdBlue ${basics.note}`.trim(), LIMITS.noteLength);
    return { ...basics, kind: 'expense', category: 'other', amount, note };
  }
  if (!quantity || quantity < SMALLEST_QUANTITY) throw new RowFault('noQuantity');
  const { unitPrice } = written;
  const atPump = basics.paid ? fromCents(basics.paid.amount) : paid;
  const isLiquid = !fuel || quantityUnitOf(fuel, 'L') === 'L';
  // Spreading into an object of this size would take longer than reading the row.
  const { line, car, date, note, currency } = basics;
  return {
    kind: 'fill',
    line,
    car,
    date,
    note,
    currency,
    paid: basics.paid,
    fuel,
    quantity,
    amount,
    // After a discount the pump's price no longer fits the total, and the form would refuse the two together.
    unitPrice: unitPrice && atPump && pumpFiguresAgree(quantity, atPump, unitPrice) ? unitPrice : null,
    workedOut: facts.workedOut ?? (missing && missing.name !== 'unitPrice' ? missing.name : null),
    odometer: row.metres('odometer'),
    trip: row.code('trip') && !row.code('odometer') ? row.metres('trip') : null,
    volumeUnit: isLiquid ? (facts.volumeUnit ?? row.volumeUnit(`quantity${block}`)) : 'L',
    fullTank: facts.fullTank ?? isFullTank(row),
    missedBefore: facts.missedBefore ?? row.flag('missed') ?? false,
    confirmed: row.flag('confirmed') ?? false,
    excludedDistance: row.metres('excluded') ?? 0,
    station: row.name('place'),
  };
}

/** A list of tasks in one cell. "Brakes, Rear" is one task. */
export const tasksIn = (row: RowReader) =>
  row
    .text(['title'])
    .split(/,(?!\s*(?:front|rear|left|right)\s*(?:,|$))/i)
    .flatMap((task) => task.trim() || []);

export const workItemOf = (title: string, note: string, amount: number | null, type = workTypeIn(title)): WorkItem => {
  const fits = title.length <= LIMITS.nameLength;
  return {
    type: type ?? 'other',
    title: fits ? title : '',
    note: fits ? note : cutText(`${title}\n${note}`.trim(), LIMITS.noteLength),
    amount,
  };
};

/** Several `tasks` become its pieces of work. */
export function jobOf(
  row: RowReader,
  type: WorkType | null = workTypeIn(row.cell('title')),
  facts: { tasks?: string[]; zeroIsFree?: boolean } = {},
): JobEntry | ExpenseEntry {
  const { tasks = [], zeroIsFree } = facts;
  const basics = basicsOf(row);
  const price = priceOrUnknown(row, 'total');
  const amount = price && toCents(price);
  if (amount && amount < 0) return refundOf(row, type === 'repair' ? 'repair' : 'maintenance', amount);
  return {
    ...basics,
    kind: 'job',
    type: type ?? 'other',
    odometer: unlessUnread(row, 'odometerUnread', () => row.metres('odometer')) || null,
    amount: zeroIsFree ? amount : amount || null,
    garage: row.name('place'),
    costSummed: false,
    ...(tasks.length > 1 && tasks.length <= MOST_PIECES
      ? { note: row.text(['note']), items: tasks.map((task) => workItemOf(task, '', null)) }
      : { items: [] }),
  };
}

export function readingOf(row: RowReader): ReadingEntry {
  const [date, odometer] = [row.date(), row.metres('odometer')];
  if (odometer === null) throw new RowFault('noOdometer');
  return { kind: 'reading', line: row.line, car: row.car, date, odometer };
}

export function expenseOf(row: RowReader, category: CostCategory | null = categoryIn(row.cell('title'))): ExpenseEntry {
  const basics = basicsOf(row);
  const amount = row.cents('total');
  if (!amount) throw new RowFault('noAmount');
  return {
    ...basics,
    kind: 'expense',
    category: category ?? 'other',
    amount,
    note: row.text(['title', 'place', 'note', 'caption']),
  };
}

export const purchaseOf = (row: RowReader): PurchaseEntry => ({
  ...basicsOf(row),
  kind: 'purchase',
  odometer: row.metres('odometer') || null,
  amount: Math.abs(row.cents('total') ?? 0) || null,
});

export function carFactsOf(row: RowReader): Partial<Car> {
  const year = row.code('year') ?? 0;
  return {
    make: row.name('make'),
    model: row.name('model'),
    vin: row.name('vin'),
    year:
      Number.isInteger(year) && year >= LIMITS.firstYear && year <= Number(row.file.today.slice(0, 4)) + 1
        ? year
        : null,
  };
}
