import { LIMITS } from '../../records/limits';
import { isOneOf, VOLUME_UNITS } from '../../records/vocabulary';
import { carFactsOf, expenseOf, fillOf, jobOf, purchaseOf, tasksIn } from '../entries';
import { RowFault } from '../faults';
import type { Entry, Row } from '../model';
import { RowReader } from '../rowReader';
import { distanceUnitIn, keyOf, quantityUnitIn } from '../words';
import { columnsNamed, hasHeaders, knownSection, type Layout, type LogFormat, loneCell } from './format';

const SECTION = /^(metadata|vehicles|[a-z -]+ records)$/i;

const COMMON = {
  vehicle: 'vehicle',
  date: 'date',
  odometer: 'odometerreading',
  distanceUnit: 'distanceunit',
  total: 'totalcost',
  note: 'notes',
};

const eventNames = columnsNamed({
  ...COMMON,
  kind: 'type',
  title: 'subtypes|services|expenses',
  place: 'placename|servicecentername|expensecentername',
});

/** A header that repeats "Place City" is one longer than its rows. */
function eventColumns(header: string[], rows: Row[]) {
  const columns = eventNames(header);
  const { note } = columns;
  const repeats = header.filter((name) => keyOf(name) === 'placecity').length > 1;
  return note && repeats && !rows.some(({ cells }) => cells[note]) ? { ...columns, note: note - 1 } : columns;
}

function readEvent(row: RowReader, kind: string): Entry {
  if (kind === 'service') return jobOf(row, undefined, { tasks: tasksIn(row) });
  if (kind === 'expense') return expenseOf(row);
  if (kind === 'purchased') return purchaseOf(row);
  throw new RowFault('notKept', row.cell('kind'));
}

const events = (section: RegExp, kind?: string): Layout => ({
  section,
  columns: eventColumns,
  read: (row) => [readEvent(row, kind ?? keyOf(row.cell('kind')))],
});

export const aCar: LogFormat = {
  app: 'aCar',
  opensWith: (cells) => /^(fill-up|event) records$/i.test(loneCell(cells)) || hasHeaders('acarversion')(cells),
  sectionName: (cells) => knownSection(cells, SECTION),
  layouts: [
    {
      section: /^metadata$/,
      readFirst: true,
      columns: columnsNamed({ code: 'dateformat' }),
      read(row) {
        const stated = row.file.dateOrders.filter((order) => order[0] === row.cell('code')[0]?.toLowerCase());
        if (stated.length > 0) row.file.dateOrders = stated;
        return [];
      },
    },
    {
      section: /^vehicles$/,
      readFirst: true,
      columns: columnsNamed({
        vehicle: 'name',
        make: 'make',
        model: 'model',
        year: 'year',
        code: 'licenseplate',
        vin: 'vin',
        quantityUnit: 'volumeunit',
        distanceUnit: 'distanceunit',
      }),
      read(row) {
        const unit = quantityUnitIn(row.cell('quantityUnit'));
        Object.assign(row.car, carFactsOf(row), {
          plate: row.text(['code'], LIMITS.plateLength),
          distanceUnit: distanceUnitIn(row.cell('distanceUnit')),
          volumeUnits: isOneOf(VOLUME_UNITS, unit) ? [unit] : [],
        });
        return [];
      },
    },
    {
      section: /^filluprecords$/,
      holdsFills: true,
      columns: columnsNamed({
        ...COMMON,
        quantity: 'volume',
        quantityUnit: 'volumeunit',
        unitPrice: 'priceperunit',
        partial: 'partialfillup',
        missed: 'previouslymissedfillups',
        fuel: 'fuelcategory|fueltype',
        place: 'fuelbrand',
      }),
      read: (row) => [
        fillOf(row, {
          volumeUnit:
            row.statedUnit('quantity') === 'gallons' ? row.car.volumeUnits.find((unit) => unit !== 'L') : null,
        }),
      ],
    },
    events(/^eventrecords$/),
    events(/^servicerecords$/, 'service'),
    events(/^expenserecords$/, 'expense'),
  ],
};
