import { expenseOf, fillOf, jobOf, purchaseOf, tasksIn } from '../entries';
import { RowFault } from '../faults';
import type { RowReader } from '../rowReader';
import { keyOf } from '../words';
import { columnsNamed, hasHeaders, type LogFormat } from './format';

const COMMON = { vehicle: 'carname', model: 'model', odometer: 'odometer', note: 'notes' };

function noteModel(row: RowReader) {
  row.car.model ||= row.name('model');
}

export const fuellyFills: LogFormat = {
  app: 'Fuelly',
  opensWith: hasHeaders('fuelupdate', 'gallons|litres|liters'),
  layouts: [
    {
      holdsFills: true,
      columns: columnsNamed({
        ...COMMON,
        date: 'fuelupdate',
        trip: 'miles|km|kilometers|kilometres',
        quantity: 'gallons|litres|liters',
        unitPrice: 'price',
        missed: 'missedfuelup',
        partial: 'partialfuelup',
        place: 'brand',
      }),
      read(row) {
        noteModel(row);
        return [fillOf(row, row.code('trip') === 0 ? { missedBefore: true } : {})];
      },
    },
  ],
};

export const fuellyServices: LogFormat = {
  app: 'Fuelly',
  opensWith: hasHeaders('servicedate', 'servicetype', 'subservicetypes'),
  layouts: [
    {
      columns: columnsNamed({
        ...COMMON,
        date: 'servicedate',
        kind: 'servicetype',
        title: 'subservicetypes',
        total: 'price',
      }),
      read(row) {
        noteModel(row);
        const kind = keyOf(row.cell('kind'));
        if (kind === 'bought') return [purchaseOf(row)];
        if (kind === 'expense') return [expenseOf(row)];
        if (kind === 'note' || kind === 'sold') throw new RowFault('notKept', row.cell('kind'));
        return [jobOf(row, undefined, { tasks: tasksIn(row).map((task) => task.replace(/_/g, ' ')) })];
      },
    },
  ],
};
