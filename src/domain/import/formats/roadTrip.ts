import { expenseOf, fillOf, jobOf, purchaseOf } from '../entries';
import { RowFault } from '../faults';
import { categoryIn, currencyIn, distanceUnitIn, keyOf, workTypeIn } from '../words';
import { columnsNamed, knownSection, type LogFormat, loneCell } from './format';

const COMMON = { date: 'date', odometer: 'odometer', note: 'note', place: 'location', currency: 'currencycode' };
const KNOWN_SECTION = /^(FUEL RECORDS|MAINTENANCE RECORDS|ROAD TRIPS|VEHICLE|TIRE LOG|VALUATIONS)$/;

export const roadTrip: LogFormat = {
  app: 'Road Trip',
  opensWith: (cells) => /^road trip csv/i.test(cells[0] ?? ''),
  sectionName(cells) {
    const name = loneCell(cells);
    if (/^[A-Z][A-Z ]{3,}$/.test(name) || KNOWN_SECTION.test(name.toUpperCase())) return name;
    return knownSection(cells, KNOWN_SECTION);
  },
  layouts: [
    {
      section: /^vehicle$/,
      readFirst: true,
      columns: columnsNamed({ title: 'name', distanceUnit: 'odometer', currency: 'homecurrency' }),
      read(row) {
        row.file.startCar({ name: row.name('title'), distanceUnit: distanceUnitIn(row.cell('distanceUnit')) });
        row.file.homeCurrency = currencyIn(row.cell('currency'));
        return [];
      },
    },
    {
      section: /^fuelrecords$/,
      holdsFills: true,
      columns: columnsNamed({
        ...COMMON,
        trip: 'tripdistance',
        quantity: 'fillamount',
        quantityUnit: 'fillunits',
        unitPrice: 'priceperunit',
        total: 'totalprice',
        partial: 'partialfill',
        missed: 'reset',
        fuel: 'octane',
      }),
      read: (row) => [fillOf(row, { fullTank: !row.cell('partial'), missedBefore: !!row.cell('missed') })],
    },
    {
      section: /^maintenancerecords$/,
      columns: columnsNamed({ ...COMMON, title: 'description', total: 'cost', kind: 'type', type: 'subtype' }),
      read(row) {
        const [title, subtype] = [row.cell('title'), row.cell('type')];
        if (keyOf(row.cell('kind')) === 'expense') return [expenseOf(row, categoryIn(`${subtype} ${title}`))];
        return [jobOf(row, workTypeIn(`${subtype} ${title}`))];
      },
    },
    {
      section: /^valuations$/,
      columns: columnsNamed({ ...COMMON, kind: 'type', total: 'price' }),
      read(row) {
        if (keyOf(row.cell('kind')) !== 'purchase') throw new RowFault('notKept', row.cell('kind'));
        return [purchaseOf(row)];
      },
    },
  ],
};
