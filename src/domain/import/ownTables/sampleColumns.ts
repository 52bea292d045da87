import { isBlank } from '../cellNumber';
import type { Row } from '../model';

const SAMPLE_ROWS = 200;
const MOST_COLUMNS = 100;

/** `cells` has one for each sampled row, and `written` those that aren't empty. */
export type SampleColumn = { index: number; header: string; cells: string[]; written: string[] };

/** Rows from both ends of a table, since people add columns over the years. Empty columns are left out. */
export function sampleColumns(header: string[], rows: Row[]): SampleColumn[] {
  const sample =
    rows.length > SAMPLE_ROWS ? [...rows.slice(0, SAMPLE_ROWS / 2), ...rows.slice(-SAMPLE_ROWS / 2)] : rows;
  return header.slice(0, MOST_COLUMNS).flatMap((name, index) => {
    const cells = sample.map((row) => row.cells[index] ?? '');
    const written = cells.filter((cell) => !isBlank(cell));
    const rare = written.length > 0 ? undefined : rows.find((row) => !isBlank(row.cells[index] ?? ''))?.cells[index];
    return written.length > 0 || rare ? [{ index, header: name, cells, written: rare ? [rare] : written }] : [];
  });
}

export const shareOf = <T>(items: T[], test: (item: T) => unknown) => items.filter(test).length / (items.length || 1);

/** Leaves room for typos and a row of totals. */
export const mostly = <T>(items: T[], test: (item: T) => unknown) => shareOf(items, test) >= 0.6;
