import { expenseOf, fillOf, jobOf } from '../entries';
import { categoryIn, keyOf } from '../words';
import { columnsNamed, hasHeaders, type Layout, type LogFormat } from './format';

const columns = columnsNamed({
  date: 'date',
  odometer: 'odometer',
  quantity: 'fuelconsumed',
  total: 'cost',
  full: 'isfilltofull',
  missed: 'missedfuelup',
  title: 'description',
  note: 'notes',
});

/** Only its template and its export, since many tables of people's own have these words too. */
const isCostHeader = (cells: string[]) =>
  /^date,((odometer,)?description,notes,cost(,tags)?|description,cost,notes(,odometer)?,tags)(,extrafield[^,]*)*$/.test(
    cells.map(keyOf).filter(Boolean).join(),
  );

const fileOf = (opensWith: LogFormat['opensWith'], layout: Omit<Layout, 'columns'>): LogFormat => ({
  app: 'LubeLogger',
  opensWith,
  fixedWidth: true,
  layouts: [{ ...layout, columns }],
});

export const lubeLoggerFuel = fileOf(hasHeaders('date', 'odometer', 'fuelconsumed'), {
  holdsFills: true,
  read: (row) => [fillOf(row)],
});

/** Its service and tax files differ only in the odometer. */
export const lubeLoggerCosts = fileOf(isCostHeader, {
  read: (row) => [row.table.has('odometer') ? jobOf(row) : expenseOf(row, categoryIn(row.cell('title')) ?? 'tax')],
});
