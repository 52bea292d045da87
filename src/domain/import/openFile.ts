import type { ReportProgress } from '../files/progress';
import type { Day } from '../measures/calendar';
import { LIMITS } from '../records/limits';
import { FileFault, type RowNotice } from './faults';
import { aCar } from './formats/aCar';
import { drivvo } from './formats/drivvo';
import type { Layout, LogFormat } from './formats/format';
import { fuelio, fuelioLog } from './formats/fuelio';
import { fuellyFills, fuellyServices } from './formats/fuelly';
import { lubeLoggerCosts, lubeLoggerFuel } from './formats/lubeLogger';
import { roadTrip } from './formats/roadTrip';
import { simplyAuto } from './formats/simplyAuto';
import { spritmonitor } from './formats/spritmonitor';
import { turo } from './formats/turo';
import { vehicleLog } from './formats/vehicleLog';
import type { Columns, Row } from './model';
import { findOwnTables, firstHeaderAt, isDataRow, ROWS_ABOVE_HEADER } from './ownTables/findOwnTables';
import { type ColumnMatch, inferColumns } from './ownTables/inferColumns';
import { readOwnRow } from './ownTables/readOwnRow';
import { unfoldCostColumns } from './ownTables/unfoldCostColumns';
import type { Sheet } from './readWorkbook';
import { splitHead, splitRows, withPlainLines } from './splitRows';
import { keyOf } from './words';

const FORMATS = [
  ...[vehicleLog, roadTrip, fuelio, drivvo, aCar],
  ...[fuellyFills, fuellyServices, spritmonitor, lubeLoggerFuel, lubeLoggerCosts, fuelioLog, simplyAuto, turo],
];

const OWN_TABLES: LogFormat = { app: null, opensWith: () => false, fixedWidth: true, itemised: true, layouts: [] };

/** `own` is set for a table that no known app wrote. */
export type Table = { layout: Layout; header: string[]; rows: Row[]; columns: Columns; own?: ColumnMatch };

/** A file cut into tables. `notices` has the rows that belong to none. */
export type OpenedFile = { format: LogFormat; tables: Table[]; notices: RowNotice[] };

const ROWS_ABOVE_SECTION_HEADER = 8;

/** A row of units under the header belongs to it. */
function withUnits(header: string[], rows: Row[]) {
  const units = rows[0]?.cells ?? [];
  if (units.some((cell) => /\d/.test(cell.replace('100', '')) || cell.length > 12)) return { header, rows };
  return {
    header: header.map((name, index) => (units[index] ? `${name} (${units[index]})` : name)),
    rows: rows.slice(1),
  };
}

function tableOf(layout: Layout, header: string[], rows: Row[]): Table {
  const columns = layout.columns(header, rows);
  return { layout, columns, ...(columns.date === undefined ? { header, rows } : withUnits(header, rows)) };
}

function ownTable({ header, rows }: Pick<Table, 'header' | 'rows'>, own: ColumnMatch): Table {
  const { kind, columns } = own;
  const layout: Layout = {
    holdsFills: kind === 'fill',
    columns: () => columns,
    read: (row) => [readOwnRow(row, kind)],
  };
  return { header, rows, own, columns, layout };
}

function inferredTable({ header, rows }: Pick<Table, 'header' | 'rows'>, today: Day) {
  const unfolded = unfoldCostColumns(header, rows, today);
  return unfolded ? ownTable(unfolded, unfolded.match) : ownTable({ header, rows }, inferColumns(header, rows, today));
}

function tablesOf(format: LogFormat, rows: Row[], notices: RowNotice[], today: Day) {
  if (format.sectionName) return sectionTables(format, rows, notices);
  if (format === OWN_TABLES)
    return findOwnTables(rows, notices).map(({ header, rows: body }) => inferredTable(withUnits(header, body), today));
  const at = rows.findIndex(({ cells }) => format.opensWith(cells));
  return format.layouts.map((layout) => tableOf(layout, rows[at]?.cells ?? [], rows.slice(at + 1)));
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

/** Refuses what is no log by its first rows. */
function formatOf(head: Row[]) {
  const format = FORMATS.find(({ opensWith }) => head.some(({ cells }) => opensWith(cells)));
  if (!format) firstHeaderAt(head);
  return format ?? OWN_TABLES;
}

function openRows(format: LogFormat, rows: Row[], notices: RowNotice[], today: Day): OpenedFile {
  const tables = tablesOf(format, rows, notices, today);
  const count = tables.reduce((sum, table) => sum + table.rows.length, notices.length);
  if (count === 0) throw new FileFault('noRows');
  if (count > LIMITS.importRows) throw new FileFault('tooManyRows');
  return { format, tables, notices };
}

export const openSheet = ({ rows }: Sheet, today: Day) =>
  openRows(formatOf(rows.slice(0, ROWS_ABOVE_HEADER)), rows, [], today);

/** Recognises which app wrote a text, and finds its tables. */
export async function openFile(content: string, today: Day, reportProgress: ReportProgress): Promise<OpenedFile> {
  const text = withPlainLines(content);
  if (!text.trim()) throw new FileFault('empty');
  if (text.startsWith('%PDF-') || /\0.*\0.*\0/.test(content.slice(0, 100))) throw new FileFault('notText');
  const { separator, head } = splitHead(text);
  const format = formatOf(head.map((cells) => ({ line: 0, cells })));

  const { rows, broken } = await splitRows(format.mend?.(text) ?? text, separator, reportProgress);
  const notices = broken.map(({ from, to }): RowNotice => ({ line: from, reason: 'brokenQuote', detail: String(to) }));
  return openRows(format, rows, notices, today);
}

/** The user's own match of the columns, for a table that no app is known for. */
export const withColumnMatch = (file: OpenedFile, changed: Table, match: ColumnMatch): OpenedFile => ({
  ...file,
  tables: file.tables.map((table) => (table === changed ? ownTable(table, match) : table)),
});
