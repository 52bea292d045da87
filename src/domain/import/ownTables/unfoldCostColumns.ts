import type { Day } from '../../measures/calendar';
import { isOneOf } from '../../records/vocabulary';
import { isBlank, plainNumber } from '../cellNumber';
import type { Row } from '../model';
import { quantityUnitIn, subjectOf, withoutBrackets } from '../words';
import { numberMeanings } from './headerMeanings';
import { inferColumns } from './inferColumns';
import { mostly, type SampleColumn, sampleColumns } from './sampleColumns';
import { agree } from './series';

const isFigures = ({ written }: SampleColumn) => mostly(written, (cell) => plainNumber(cell) !== null);

const isSumOf = (costs: SampleColumn[], { cells }: SampleColumn) =>
  agree(
    cells.map((cell) => plainNumber(cell) ?? NaN),
    cells.map((_, row) => costs.reduce((sum, cost) => sum + (plainNumber(cost.cells[row] ?? '') ?? 0), 0)),
  ) && cells.every((cell, row) => !isBlank(cell) || costs.every((cost) => isBlank(cost.cells[row] ?? '')));

/**
 * A table with a column for each kind of cost becomes one with a row for each amount. Null for any other table. Such a
 * column may also hold the odometer at which work was done, so the user has to confirm the amounts.
 */
export function unfoldCostColumns(header: string[], rows: Row[], today: Day) {
  const figures = sampleColumns(header, rows).filter(isFigures);
  const costs = figures.filter(
    (column) => subjectOf([withoutBrackets(column.header).trim()]) && !quantityUnitIn(column.header),
  );
  const sums = figures.filter((column) => !costs.includes(column) && isSumOf(costs, column));
  const folded = new Set([...costs, ...sums].map(({ index }) => index));
  const namesPumpFigure = (column: SampleColumn) =>
    numberMeanings(column.header).some((meaning) => isOneOf(['quantity', 'unitPrice', 'total'], meaning));
  if (costs.length < 2 || figures.some((column) => !folded.has(column.index) && namesPumpFigure(column))) return null;

  const rest = (cells: string[]) => cells.filter((_, index) => !folded.has(index));
  const unfolded = rows.flatMap(({ line, cells }) => {
    const paid = costs
      .map((cost) => [withoutBrackets(cost.header).trim(), cells[cost.index] ?? ''] as const)
      .filter(([, amount]) => !isBlank(amount) && plainNumber(amount) !== 0);
    return (paid.length > 0 ? paid : [['', '']]).map((cost) => ({ line, cells: [...cost, ...rest(cells)] }));
  });
  const match = inferColumns(['Category', 'Cost', ...rest(header)], unfolded, today);
  const names = costs.map((cost) => cost.header).join(', ');
  return {
    header: [names, names, ...rest(header)],
    rows: unfolded,
    match: { ...match, doubts: [...new Set([...match.doubts, 'total' as const])] },
  };
}
