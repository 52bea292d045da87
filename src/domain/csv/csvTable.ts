import Papa from 'papaparse';

import { fromCents } from '../measures/units';

/** A string is a text. A figure is written with a point, as `toFixed` does, and a spreadsheet can sum it. */
export type CsvCell = string | { figure: string } | null | undefined;

/** Includes texts that begin with the guarding apostrophe, so that the import can always take one off. */
const FORMULA = /^['\s]*[=+\-@]/;
/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

export const centsCell = (cents: number): CsvCell => ({ figure: fromCents(cents).toFixed(2) });

/** Rows with the separator and decimal mark that a spreadsheet in that locale expects. No text runs as a formula. */
export function csvLines(rows: CsvCell[][], locale: string) {
  const decimalMark = new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
  const delimiter = decimalMark === ',' || /-(CH|LI)$/.test(locale) ? ';' : ',';
  const written = (cell: CsvCell) =>
    typeof cell === 'string' ? cell.replace(FORMULA, "'$&") : cell?.figure.replace('.', decimalMark);
  const cells = rows.map((row) => row.map(written));
  return rows.length > 0 ? `${Papa.unparse(cells, { delimiter })}\r\n` : '';
}

/** A whole file, or its start: `csvLines` gives further rows. */
export const csvTable = (rows: CsvCell[][], locale: string) => BYTE_ORDER_MARK + csvLines(rows, locale);
