import { asWhole } from '../cellNumber';
import { RowFault } from '../faults';
import type { PayoutEntry } from '../model';
import { RowReader } from '../rowReader';
import { keyOf } from '../words';
import { columnsNamed, hasHeaders, type LogFormat } from './format';

const APP = 'Turo';
/** The listing is named like "Blue Mazda (NY #ABC123)". */
const LISTED_PLATE = /\s*\([^()#]*#([^()]*)\)$/;

function carOf(row: RowReader) {
  const listing = row.name('code');
  const name = row.name('model') || listing.replace(LISTED_PLATE, '');
  const car = row.file.carNamed(name, LISTED_PLATE.exec(listing)?.[1] ?? '', row.cell('vin'));
  car.vin ||= row.name('vin');
  return car;
}

/** The guest is not read. */
function payoutOf(row: RowReader): PayoutEntry {
  const status = keyOf(row.cell('kind'));
  const isCancelled = status.includes('cancel');
  if (!isCancelled && status !== 'completed') throw new RowFault('notEarned', row.cell('kind'));
  const [tripStart, tripEnd] = [row.anyDay('start'), row.anyDay('date')];
  if (tripEnd < tripStart) throw new RowFault('badDate', row.cell('date'));
  const [amount, reference] = [row.cents('total'), asWhole(row.name('title'))];
  if (amount === null) throw new RowFault('noAmount');
  if (!reference) throw new RowFault('badWord', row.table.headerOf('title'));
  return {
    ...{
      kind: 'payout',
      line: row.line,
      car: carOf(row),
      platform: APP,
      reference,
      amount,
      currency: row.currency(),
      note: '',
    },
    // A trip may be cancelled, and paid for, long before it would have ended.
    date: isCancelled && tripEnd > row.file.today ? row.file.today : row.date(),
    ...(isCancelled ? { tripStart: null, tripEnd: null } : { tripStart, tripEnd }),
  };
}

export const turo: LogFormat = {
  app: APP,
  opensWith: hasHeaders('reservationid', 'tripstatus', 'totalearnings'),
  layouts: [
    {
      columns: columnsNamed({
        title: 'reservationid',
        code: 'vehicle',
        model: 'vehiclename',
        vin: 'vin',
        start: 'tripstart',
        date: 'tripend',
        kind: 'tripstatus',
        total: 'totalearnings',
      }),
      read: (row) => [payoutOf(row)],
    },
  ],
};
