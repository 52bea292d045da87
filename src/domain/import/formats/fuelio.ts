import { LIMITS } from '../../records/limits';
import {
  BILL_TYPES,
  type CostCategory,
  type Fuel,
  isOneOf,
  type VolumeUnit,
  type WorkType,
} from '../../records/vocabulary';
import { carFactsOf, expenseOf, fillOf, jobOf } from '../entries';
import { RowFault } from '../faults';
import type { Entry, ReminderEntry } from '../model';
import type { RowReader } from '../rowReader';
import { categoryIn, workTypeIn } from '../words';
import { columnsNamed, hasHeaders, hashedSection, type Layout, type LogFormat, loneCell } from './format';

const FUEL_BY_HUNDREDS: (Fuel | null)[] = [null, 'petrol', 'diesel', 'ethanol', 'lpg', 'cng', 'electricity'];
const AD_BLUE_CODES = [216, 217];
const VOLUME_UNITS: VolumeUnit[] = ['L', 'usGal', 'ukGal'];
const WORK_CODES = [1, 2];
/** The categories that come with the app. Their names are translated, and the user's own have higher numbers. */
const CATEGORY_CODES: Record<number, CostCategory> = {
  4: 'tax',
  5: 'parking',
  6: 'other',
  7: 'toll',
  8: 'other',
  9: 'other',
  31: 'insurance',
};
const NO_REMINDER = '2011-01-01';

const fuelOfCode = (code: number | null) => FUEL_BY_HUNDREDS[Math.floor((code ?? 0) / 100)] ?? null;

function reminderOf(row: RowReader, type: ReminderEntry['type']): ReminderEntry | null {
  const day = row.cell('dueDate') ? row.anyDay('dueDate') : NO_REMINDER;
  const [dueDate, dueOdometer] = [day === NO_REMINDER ? null : day, row.metres('dueOdometer') || null];
  if (!dueDate && !dueOdometer) return null;
  return {
    ...{ kind: 'reminder', line: row.line, car: row.car, type, dueDate, dueOdometer },
    title: row.name('title'),
    intervalMonths: Math.round(row.number('repeatMonths', LIMITS.intervalMonths) ?? 0) || null,
    intervalDistance: row.metres('repeatDistance') || null,
    doneOn: row.code('done') === 1 ? (dueDate && dueDate < row.file.today ? dueDate : row.file.today) : null,
  };
}

function readCost(row: RowReader): Entry[] {
  if (row.flag('income')) throw new RowFault('income');
  if (row.flag('template')) throw new RowFault('template');
  const code = row.code('code') ?? 0;
  const label = row.file.labels.get(code) ?? '';
  const category = CATEGORY_CODES[code] ?? (WORK_CODES.includes(code) ? null : categoryIn(label));
  const isWork = !category && (WORK_CODES.includes(code) || workTypeIn(label) !== null);
  const work: WorkType | null = isWork ? (workTypeIn(row.cell('title')) ?? workTypeIn(label) ?? 'service') : null;

  const reminder = reminderOf(row, work ?? (isOneOf(BILL_TYPES, category) ? category : 'other'));
  if (reminder && !row.cents('total')) return [reminder];
  if (reminder && row.anyDay('date') > row.file.today) {
    row.file.notices.push({ line: row.line, reason: 'futureDate', detail: row.cell('date') });
    return [reminder];
  }
  return [work ? jobOf(row, work) : expenseOf(row, category), ...(reminder ? [reminder] : [])];
}

const fillLog: Layout = {
  section: /^log$/,
  holdsFills: true,
  columns: columnsNamed({
    date: 'data|date',
    odometer: 'odo',
    quantity: 'fuel',
    full: 'full',
    total: 'price',
    unitPrice: 'volumeprice',
    place: 'city',
    note: 'notes',
    missed: 'missed',
    tank: 'tanknumber',
    code: 'fueltype',
    excluded: 'excludedistance',
  }),
  read(row) {
    const [tank, code] = [row.code('tank') === 2 ? 1 : 0, row.code('code')];
    const fuel = AD_BLUE_CODES.includes(code ?? 0) ? 'adBlue' : (fuelOfCode(code) ?? row.car.fuels[tank]);
    // Taking a second tank for the first would mix two fuels in one chain.
    if (tank === 1 && !fuel) throw new RowFault('badWord', `FuelType ${row.cell('code')}`);
    return [fillOf(row, { fuel, volumeUnit: row.car.volumeUnits[tank], fullTank: row.code('full') === 1 })];
  },
};

/** Its table of fill-ups, saved without the other sections. */
export const fuelioLog: LogFormat = {
  app: 'Fuelio',
  opensWith: hasHeaders('data|date', 'odo', 'fuel', 'full', 'tanknumber'),
  layouts: [fillLog],
};

export const fuelio: LogFormat = {
  app: 'Fuelio',
  opensWith: (cells) => /^## (vehicle|log)$/i.test(loneCell(cells)),
  sectionName: hashedSection,
  layouts: [
    {
      section: /^vehicle$/,
      columns: columnsNamed({
        title: 'name',
        distanceUnit: 'distunit',
        quantityUnit: 'fuelunit',
        quantityUnit2: 'fuelunittank2',
        fuel: 'tank1type',
        fuel2: 'tank2type',
        tank: 'tankcount',
        ...{ plate: 'plate', make: 'make', model: 'model', year: 'year', vin: 'vin' },
      }),
      read(row) {
        const volumeUnit = VOLUME_UNITS[row.code('quantityUnit') ?? -1] ?? null;
        row.file.startCar({
          ...carFactsOf(row),
          name: row.name('title'),
          plate: row.text(['plate'], LIMITS.plateLength),
          distanceUnit: (['km', 'mi'] as const)[row.code('distanceUnit') ?? -1] ?? null,
          fuels: [fuelOfCode(row.code('fuel')), row.code('tank') === 1 ? null : fuelOfCode(row.code('fuel2'))],
          volumeUnits: [volumeUnit, VOLUME_UNITS[row.code('quantityUnit2') ?? -1] ?? volumeUnit],
        });
        return [];
      },
    },
    fillLog,
    {
      section: /^costcategories$/,
      readFirst: true,
      columns: columnsNamed({ code: 'costtypeid', title: 'name' }),
      read(row) {
        row.file.labels.set(row.code('code'), row.cell('title'));
        return [];
      },
    },
    {
      section: /^costs$/,
      columns: columnsNamed({
        title: 'costtitle',
        date: 'date|data',
        odometer: 'odo',
        code: 'costtypeid',
        note: 'notes',
        total: 'cost',
        done: 'read',
        dueOdometer: 'remindodo',
        dueDate: 'reminddate',
        repeatDistance: 'repeatodo',
        repeatMonths: 'repeatmonths',
        template: 'istemplate',
        income: 'isincome',
      }),
      read: readCost,
    },
  ],
};
