import type { ReportProgress } from '../files/progress';
import { LIMITS } from '../records/limits';
import { looksLikeDate } from './cellDate';
import { plainNumber } from './cellNumber';
import { fillOf } from './entries';
import { FileFault, type RowNotice } from './faults';
import { drivvo } from './formats/drivvo';
import type { Layout, LogFormat } from './formats/format';
import { fuelio } from './formats/fuelio';
import { fuellyFills, fuellyServices } from './formats/fuelly';
import { lubeLoggerCosts, lubeLoggerFuel } from './formats/lubeLogger';
import { roadTrip } from './formats/roadTrip';
import { spritmonitor } from './formats/spritmonitor';
import { vehicleLog } from './formats/vehicleLog';
import { headerScore, matchColumns } from './matchColumns';
import type { Columns, Row } from './model';
import { splitHead, splitRows, withPlainLines } from './splitRows';
import { keyOf } from './words';

const FORMATS = [
  ...[vehicleLog, roadTrip, fuelio, drivvo],
  ...[fuellyFills, fuellyServices, spritmonitor, lubeLoggerFuel, lubeLoggerCosts],
];

const ANY_TABLE: LogFormat = {
  app: null,
  opensWith: () => false,
  fixedWidth: true,
  layouts: [{ holdsFills: true, columns: matchColumns, read: (row) => [fillOf(row, { zeroIsFree: true })] }],
};

export type Table = { layout: Layout; header: string[]; rows: Row[]; columns: Columns };

/** A file cut into tables. `notices` has the rows that belong to none. */
export type OpenedFile = { format: LogFormat; tables: Table[]; notices: RowNotice[] };

const ROWS_ABOVE_HEADER = 40;
const ROWS_ABOVE_SECTION_HEADER = 8;

/** A row of units under the header belongs to it. */
function tableOf(layout: Layout, header: string[], rows: Row[]): Table {
  const columns = layout.columns(header, rows);
  const units = rows[0]?.cells ?? [];
  if (columns.date === undefined || units.some((cell) => /\d/.test(cell.replace('100', '')) || cell.length > 12))
    return { layout, header, rows, columns };
  const named = header.map((name, index) => (units[index] ? `${name} (${units[index]})` : name));
  return { layout, header: named, rows: rows.slice(1), columns };
}

const isDataRow = ({ cells }: Row) =>
  cells.some(looksLikeDate) && cells.filter((cell) => plainNumber(cell) !== null).length >= 2;

/** In a table of the user's own: the best header above the data. It is empty if the data starts at once. */
function anyTable(rows: Row[]) {
  const head = rows.slice(0, ROWS_ABOVE_HEADER);
  const firstData = head.findIndex(isDataRow);
  const scores = head.slice(0, firstData < 0 ? undefined : firstData).map(({ cells }) => headerScore(cells));
  const best = Math.max(0, ...scores);
  if (best < (firstData < 0 ? 3 : 0)) throw new FileFault('notALog');
  const at = best > 0 ? scores.indexOf(best) : firstData - 1;
  return { header: rows[at]?.cells ?? head[0]?.cells.map(() => '') ?? [], body: rows.slice(at + 1) };
}

function singleTable(format: LogFormat, rows: Row[]) {
  const at = rows.slice(0, ROWS_ABOVE_HEADER).findIndex(({ cells }) => format.opensWith(cells));
  const { header, body } = at < 0 ? anyTable(rows) : { header: rows[at]?.cells ?? [], body: rows.slice(at + 1) };
  return format.layouts.map((layout) => tableOf(layout, header, body));
}

/** A title may stand above a section's header, which is the row that names the most columns. */
function sectionTable(layout: Layout, rows: Row[]) {
  const head = rows.slice(0, ROWS_ABOVE_SECTION_HEADER);
  const firstData = head.findIndex(isDataRow);
  const scores = head.slice(0, firstData > 0 ? firstData : undefined).map(({ cells }) => {
    const named = Object.values(layout.columns(cells, [])).filter((index) => cells[index]);
    return 100 * named.length + new Set(cells.filter((cell) => /^\D/.test(cell))).size;
  });
  const at = scores.indexOf(Math.max(...scores));
  return tableOf(layout, rows[at]?.cells ?? [], rows.slice(at + 1));
}

function sectionTables(format: LogFormat, rows: Row[], notices: RowNotice[]) {
  const sections: { name: string; rows: Row[] }[] = [];
  for (const row of rows) {
    const name = format.sectionName?.(row.cells);
    if (name) sections.push({ name, rows: [] });
    else sections.at(-1)?.rows.push(row);
  }
  return sections.flatMap(({ name, rows: body }) => {
    const layout = format.layouts.find(({ section }) => section?.test(keyOf(name)));
    if (layout) return [sectionTable(layout, body)];
    for (const { line } of body.slice(1)) notices.push({ line, reason: 'notKept', detail: name });
    return [];
  });
}

/** Recognises which app wrote a text, and finds its tables. */
export async function openFile(content: string, reportProgress: ReportProgress): Promise<OpenedFile> {
  const text = withPlainLines(content);
  if (!text.trim()) throw new FileFault('empty');
  if (text.startsWith('%PDF-') || /\0.*\0.*\0/.test(content.slice(0, 100))) throw new FileFault('notText');
  const { separator, head } = splitHead(text);
  const format = FORMATS.find(({ opensWith }) => head.some((cells) => opensWith(cells))) ?? ANY_TABLE;
  if (format === ANY_TABLE) anyTable(head.map((cells) => ({ line: 0, cells })));

  const { rows, broken } = await splitRows(format.mend?.(text) ?? text, separator, reportProgress);
  const notices = broken.map(({ from, to }): RowNotice => ({ line: from, reason: 'brokenQuote', detail: String(to) }));
  const tables = format.sectionName ? sectionTables(format, rows, notices) : singleTable(format, rows);
  const count = tables.reduce((sum, table) => sum + table.rows.length, notices.length);
  if (count === 0) throw new FileFault('noRows');
  if (count > LIMITS.importRows) throw new FileFault('tooManyRows');
  return { format, tables, notices };
}

/** The user's own match of the columns, for a table that no app is known for. */
export const withColumns = (file: OpenedFile, columns: Columns): OpenedFile => ({
  ...file,
  tables: file.tables.map((table) => ({ ...table, columns })),
});
