import { missingPumpFigure, pumpFiguresAgree } from '../fuel/pumpFigures';
import { quantityUnitOf, toCents } from '../measures/units';
import { LIMITS } from '../records/limits';
import type { CostCategory, Fuel, VolumeUnit, WorkType } from '../records/vocabulary';
import { RowFault } from './faults';
import type { Car, ExpenseEntry, FillEntry, JobEntry, PurchaseEntry } from './model';
import type { RowReader } from './rowReader';
import { categoryIn, fuelIn, fullTankIn, workTypeIn } from './words';

const SMALLEST_QUANTITY = 0.001;

const basicsOf = (row: RowReader) => ({
  line: row.line,
  car: row.car,
  date: row.date(),
  note: row.text(['title', 'note']),
  currency: row.currency(),
});

/** A price that can't be read costs the row only its price. */
function priceOrUnknown(row: RowReader, field: 'total' | 'unitPrice' | `${'total' | 'unitPrice'}${2 | 3}`) {
  try {
    return row.price(field);
  } catch (fault) {
    if (!(fault instanceof RowFault)) throw fault;
    row.remark('priceUnread', fault.detail);
    return null;
  }
}

function isFullTank(row: RowReader) {
  const [full, partial] = [row.cell('full'), row.cell('partial')];
  if (full) return fullTankIn(full) ?? row.flag('full') ?? false;
  if (partial) return fullTankIn(partial) ?? !row.flag('partial');
  return !row.table.ticksOnly('full');
}

/** What a format knows better than the columns' plain meaning. */
export type FillFacts = Partial<Pick<FillEntry, 'fullTank' | 'missedBefore'>> & {
  fuel?: Fuel | 'adBlue' | null;
  volumeUnit?: VolumeUnit | null;
  /** For a row that holds several fuels. */
  block?: '' | 2 | 3;
  /** Most apps write 0 for a price that was left out. */
  zeroIsFree?: boolean;
};

export function fillOf(row: RowReader, facts: FillFacts = {}): FillEntry | ExpenseEntry {
  const { block = '' } = facts;
  const basics = basicsOf(row);
  const stated = row.statedUnit(`quantity${block}`);
  const named = facts.fuel ?? fuelIn(row.cell(`fuel${block}`));
  const fuel = named ?? (stated === 'kWh' ? 'electricity' : stated === 'kg' ? 'cng' : null);
  const total = priceOrUnknown(row, `total${block}`);
  const written = {
    quantity: row.number(`quantity${block}`, LIMITS.quantity),
    total: total === 0 && !facts.zeroIsFree ? null : total,
    unitPrice: priceOrUnknown(row, `unitPrice${block}`) || null,
  };
  const missing = missingPumpFigure(written);
  const quantity = missing?.name === 'quantity' ? missing.value : written.quantity;
  const paid = missing?.name === 'total' ? missing.value : written.total;
  if ((paid ?? 0) > LIMITS.amount || (quantity ?? 0) > LIMITS.quantity)
    throw new RowFault('outOfRange', String(missing?.value));
  const amount = paid && toCents(paid);

  if (fuel === 'adBlue') {
    if (!amount) throw new RowFault('noAmount');
    const note = `AdBlue ${basics.note}`.trim().slice(0, LIMITS.noteLength);
    return { ...basics, kind: 'expense', category: 'other', amount, note };
  }
  if (!quantity || quantity < SMALLEST_QUANTITY) throw new RowFault('noQuantity');
  const { unitPrice } = written;
  const isLiquid = !fuel || quantityUnitOf(fuel, 'L') === 'L';
  return {
    kind: 'fill',
    ...basics,
    fuel,
    quantity,
    amount,
    // After a discount the pump's price no longer fits the total, and the form would refuse the two together.
    unitPrice: unitPrice && paid && pumpFiguresAgree(quantity, paid, unitPrice) ? unitPrice : null,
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

export const jobOf = (row: RowReader, type: WorkType | null = workTypeIn(row.cell('title'))): JobEntry => ({
  ...basicsOf(row),
  kind: 'job',
  type: type ?? 'other',
  odometer: row.metres('odometer') || null,
  amount: row.cents('total') || null,
  garage: row.name('place'),
});

export function expenseOf(row: RowReader, category: CostCategory | null = categoryIn(row.cell('title'))): ExpenseEntry {
  const basics = basicsOf(row);
  const amount = row.cents('total');
  if (!amount) throw new RowFault('noAmount');
  return {
    ...basics,
    kind: 'expense',
    category: category ?? 'other',
    amount,
    note: row.text(['title', 'place', 'note']),
  };
}

export const purchaseOf = (row: RowReader): PurchaseEntry => ({
  ...basicsOf(row),
  kind: 'purchase',
  odometer: row.metres('odometer') || null,
  amount: row.cents('total') || null,
});

export function carFactsOf(row: RowReader): Partial<Car> {
  const year = row.code('year') ?? 0;
  return {
    make: row.name('make'),
    model: row.name('model'),
    year:
      Number.isInteger(year) && year >= LIMITS.firstYear && year <= Number(row.file.today.slice(0, 4)) + 1
        ? year
        : null,
  };
}
