import { expenseOf, fillOf, jobOf, readingOf, tasksIn } from '../entries';
import { RowFault } from '../faults';
import { columnsNamed, hasHeaders, type LogFormat } from './format';

const RECORD = { fuel: 0, service: 1, expense: 2, odometer: 4 };

export const simplyAuto: LogFormat = {
  app: 'Simply Auto',
  opensWith: hasHeaders('vehicleid', 'qty', 'recordtype', 'day', 'month', 'year'),
  layouts: [
    {
      holdsFills: true,
      columns: columnsNamed({
        vehicle: 'vehicleid',
        day: 'day',
        month: 'month',
        year: 'year',
        odometer: 'odometer',
        quantity: 'qty',
        partial: 'partialtank',
        missed: 'missedfillup',
        total: 'totalcost',
        place: 'fillingstation',
        note: 'notes',
        kind: 'recordtype',
        title: 'recorddesc',
      }),
      read(row) {
        const kind = row.code('kind');
        // Every fill-up is described as "Fuel Record".
        if (kind === RECORD.fuel) return [{ ...fillOf(row), note: row.text(['note']) }];
        if (kind === RECORD.service) return [jobOf(row, undefined, { tasks: tasksIn(row) })];
        if (kind === RECORD.expense) return [expenseOf(row)];
        if (kind === RECORD.odometer) return [readingOf(row)];
        throw new RowFault('notKept', `Record Type ${row.cell('kind')}`);
      },
    },
  ],
};
