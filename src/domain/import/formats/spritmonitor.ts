import type { Fuel } from '../../records/vocabulary';
import { fillOf } from '../entries';
import { columnsNamed, hasHeaders, type LogFormat } from './format';

const FUEL_CODES: [Fuel | 'adBlue', number[]][] = [
  ['diesel', [1, 2, 3, 4]],
  ['petrol', [6, 7, 8, 9, 16, 18, 20]],
  ['lpg', [12]],
  ['cng', [13, 14]],
  ['ethanol', [15]],
  ['electricity', [19, 24]],
  ['adBlue', [21]],
];
const TANK = { invalid: 0, partial: 2, first: 3 };

const isGerman = hasHeaders('datum', 'kmstand', 'spritmenge', 'tankart');
const isEnglish = hasHeaders('date', 'odometer', 'trip', 'quantity', 'totalprice', 'type');

export const spritmonitor: LogFormat = {
  app: 'Spritmonitor',
  opensWith: (cells) => isGerman(cells) || isEnglish(cells),
  // It writes a quote as \". In a file that a spreadsheet saved again, every such quote is doubled already.
  mend: (text) => text.replace(/\\"/g, /\\"[^"]|\\"";\d/.test(text) ? '""' : '"'),
  layouts: [
    {
      holdsFills: true,
      columns: columnsNamed({
        date: 'datum|date',
        odometer: 'kmstand|odometer',
        trip: 'teilkm|trip',
        quantity: 'spritmenge|quantity',
        total: 'kosten|totalprice',
        currency: 'wahrung|currency',
        kind: 'tankart|type',
        fuel: 'kraftstoff|fuel',
        note: 'bemerkung|note',
        place: 'tankstelle|company|station|gasstation|fuelstation',
      }),
      read(row) {
        const [tank, code] = [row.code('kind'), row.code('fuel')];
        const inKilometres = /km/i.test(row.table.headerOf('odometer'));
        return [
          fillOf(row, {
            fuel: FUEL_CODES.find(([, codes]) => codes.includes(code ?? 0))?.[0],
            volumeUnit: inKilometres ? 'L' : null,
            fullTank: tank !== TANK.partial,
            missedBefore: tank === TANK.invalid || tank === TANK.first,
          }),
        ];
      },
    },
  ],
};
