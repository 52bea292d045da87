import { looksLikeDate, mayBeDate } from '../cellDate';
import { plainNumber } from '../cellNumber';
import { FileFault, type RowNotice } from '../faults';
import type { Row } from '../model';
import { dateMeaning, headerScore } from './headerMeanings';
import { medianOf } from './series';

export const ROWS_ABOVE_HEADER = 40;
const MOST_TABLES = 20;

const isFigure = (cell: string) => plainNumber(cell) !== null;

/** A date with something beside it, or figures alone where the date is written as numbers. */
export function isDataRow({ cells }: Row) {
  const written = cells.filter(Boolean);
  return written.length >= 2 && (written.some(looksLikeDate) || written.filter(isFigure).length >= 2);
}

const isHeader = ({ cells }: Row) =>
  !cells.some((cell) => /^\d/.test(cell) || isFigure(cell) || looksLikeDate(cell)) &&
  cells.some(dateMeaning) &&
  headerScore(cells) >= 2;

/** Without a header that names a date, it is the row above the first full row of data; -1 if there is none. */
export function firstHeaderAt(rows: Row[]) {
  const head = rows.slice(0, ROWS_ABOVE_HEADER);
  const widthOf = ({ cells }: Row) => cells.filter(Boolean).length;
  const usualWidth = medianOf(head.filter(isDataRow).map(widthOf));
  const named = head.findIndex(isHeader);
  if (named >= 0) return named;
  const firstData = head.findIndex((row) => isDataRow(row) && widthOf(row) > usualWidth / 2);
  if (firstData < 0 || !head.some(({ cells }) => cells.some(mayBeDate) || headerScore(cells) >= 2))
    throw new FileFault('notALog');
  const scores = head.slice(0, firstData).map((row) => (isDataRow(row) ? 0 : headerScore(row.cells) + widthOf(row)));
  return scores.lastIndexOf(Math.max(2, ...scores));
}

/** A sheet may hold several tables, one below the other, or repeat its header for each year. */
export function findOwnTables(rows: Row[], notices: RowNotice[]) {
  const at = firstHeaderAt(rows);
  const tables = new Map<string, { header: string[]; rows: Row[] }>();
  const tableUnder = (header: string[]) => {
    const key = header.join('\n').trimEnd();
    const table = tables.get(key) ?? { header, rows: [] };
    tables.set(key, table);
    return table;
  };
  let table = tableUnder(rows[at]?.cells ?? []);
  for (const [index, row] of rows.entries()) {
    if (index > at && tables.size < MOST_TABLES && isHeader(row)) table = tableUnder(row.cells);
    else if (index > at) table.rows.push(row);
    else if (index < at && row.cells.some(looksLikeDate) && row.cells.some(isFigure))
      notices.push({ line: row.line, reason: 'aboveHeader', detail: '' });
  }
  return [...tables.values()]
    .filter((each) => each.rows.length > 0)
    .map((each) =>
      each.header.length > 0 ? each : { ...each, header: each.rows.find(isDataRow)?.cells.map(() => '') ?? [] },
    );
}
