import { expenseOf, fillOf, jobOf } from '../entries';
import { columnsNamed, matchColumns } from '../matchColumns';
import { categoryIn } from '../words';
import { hasHeaders, type Layout, type LogFormat } from './format';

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

const isCostHeader = (cells: string[]) =>
  hasHeaders('date', 'description', 'notes', 'cost')(cells) && matchColumns(cells, []).quantity === undefined;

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
