import type { Columns, Entry, Field, Row } from '../model';
import type { RowReader } from '../rowReader';
import { keyOf } from '../words';

/** One kind of table, and how its rows become entries. */
export type Layout = {
  /** Matches the key of its section's name, in a file that has sections. */
  section?: RegExp;
  columns: (header: string[], rows: Row[]) => Columns;
  read: (row: RowReader) => Entry[];

  /** A row that is left out of such a table is a missed fill-up. */
  holdsFills?: boolean;
  /** It says something that the other sections need. */
  readFirst?: boolean;
};

export type LogFormat = {
  /** Null for a table of the user's own. */
  app: string | null;
  /** Whether this row is the format's header or, with sections, its first line. */
  opensWith: (cells: string[]) => boolean;
  /** The name of the section that this row starts, if it does. */
  sectionName?: (cells: string[]) => string | null;
  /** Turns the app's departures from CSV into CSV. */
  mend?: (text: string) => string;
  /** A row wider than its header has slipped, as with an unquoted decimal comma. */
  fixedWidth?: boolean;
  /** Its jobs are the items of a visit, each in a row. */
  itemised?: boolean;
  layouts: Layout[];
};

/** Each name is a key, or several with `|` between them. */
export const hasHeaders =
  (...names: string[]) =>
  (cells: string[]) => {
    const keys = cells.map(keyOf);
    return names.every((name) => name.split('|').some((spelling) => keys.includes(spelling)));
  };

/** The text of a row that has only a first cell. */
export const loneCell = (cells: string[]) => (cells.some((cell, index) => index > 0 && cell) ? '' : (cells[0] ?? ''));

/** A column that was added in a spreadsheet may put something beside a section's name. */
export function knownSection(cells: string[], names: RegExp) {
  const written = cells.filter(Boolean);
  return (written.length <= 2 && written.find((cell) => names.test(cell))) || null;
}

export const hashedSection = (cells: string[]) => /^#+ ?([^\d:#]+)$/.exec(loneCell(cells))?.[1] ?? null;

/** Finds columns by an app's own names for them, written as keys with `|` between them. */
export const columnsNamed =
  (names: Partial<Record<Field, string>>) =>
  (header: string[]): Columns => {
    const keys = header.map(keyOf);
    const found = Object.entries(names).flatMap(([field, spellings]) => {
      const index = spellings
        .split('|')
        .map((name) => keys.indexOf(name))
        .find((place) => place >= 0);
      return index === undefined ? [] : [[field, index]];
    });
    return Object.fromEntries(found) as Columns;
  };
