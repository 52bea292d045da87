import type { Columns, Field, Row } from '../model';
import { saysSum } from '../words';

const WHEN = ['date', 'day', 'month', 'year', 'odometer'] as const;
const VISIT = [...WHEN, 'place', 'vehicle', 'currency'] as const;

/**
 * People write a visit's date and odometer once, or merge those cells, and list its items below. Such rows get them
 * from the row above.
 */
export function continueVisits(rows: Row[], columns: Columns) {
  const cellOf = ({ cells }: Row, field: Field) => cells[columns[field] ?? -1] ?? '';
  const isUndated = (row: Row) => WHEN.every((field) => !cellOf(row, field));

  const continued: Row[] = [];
  for (const row of rows) {
    const above = continued.at(-1);
    const isItem = isUndated(row) && cellOf(row, 'title') && !row.cells.some(saysSum);
    if (!isItem || above?.line !== row.line - 1 || isUndated(above)) {
      continued.push(row);
      continue;
    }
    const cells = [...row.cells];
    for (const field of VISIT) {
      const index = columns[field];
      if (index !== undefined) cells[index] ||= cellOf(above, field);
    }
    continued.push({ line: row.line, cells, isContinued: true });
  }
  return continued;
}
