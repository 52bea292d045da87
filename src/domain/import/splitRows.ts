import Papa from 'papaparse';

import type { ReportProgress } from '../files/progress';
import { LIMITS } from '../records/limits';
import { FileFault } from './faults';
import type { Row } from './model';
import { headerScore } from './ownTables/headerMeanings';

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_CHARACTERS = 30_000;
const HEAD_ROWS = 40;
const CHUNK_CHARACTERS = 200_000;
/** Room for the titles and headers of a file that is just within the limit. */
const SPARE_ROWS = 100;

// Control characters come from terminals and fixed-width exports, and mean nothing in a note.
const CONTROLS = /\x1b\[[\d;]*m|[\x00-\x08\x0b\x0c\x0e-\x1f]/g;

export const withPlainLines = (text: string) => text.replace(/\r\n?/g, '\n').replace(CONTROLS, '');

/** A quote opens a cell only straight after the separator. */
const withoutSpacesBeforeQuotes = (text: string, separator: string) =>
  new RegExp(`[${separator}] +"`).test(text)
    ? text.replace(new RegExp(`"[^"]*"|([${separator}]) +(?=")`, 'g'), (match, kept?: string) => kept ?? match)
    : text;

const trimmed = (cells: string[]) => cells.map((cell) => cell.trim());

/** The separator that gives the most convincing header, and the first rows as it splits them. */
export function splitHead(text: string) {
  const start = text.trimStart().slice(0, HEAD_CHARACTERS);
  const attempts = SEPARATORS.map((separator) => {
    const options = { delimiter: separator, newline: '\n', preview: HEAD_ROWS } as const;
    const head = Papa.parse<string[]>(withoutSpacesBeforeQuotes(start, separator), options).data.map(trimmed);
    const strength = (cells: string[]) => headerScore(cells) * 3 + cells.filter((cell) => /^\D+$/.test(cell)).length;
    const widths = head.map((cells) => cells.length);
    return { separator, head, score: Math.max(0, ...head.map(strength)) + Math.max(0, ...widths) / 1000 };
  });
  return attempts.reduce((best, next) => (next.score > best.score ? next : best));
}

const linesIn = (cells: string[]) =>
  cells.reduce((count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count), 1);

/** `broken` are the line ranges that a stray quote has run together. Empty rows are skipped. */
export function splitRows(text: string, separator: string, reportProgress: ReportProgress) {
  const rows: Row[] = [];
  const broken: { from: number; to: number }[] = [];
  let line = 1;

  function take({ data, errors }: Papa.ParseResult<string[]>) {
    const faults = new Map(errors.map(({ row, code }) => [row, code]));
    for (const [index, written] of data.entries()) {
      const [cells, lines] = [trimmed(written), linesIn(written)];
      if (faults.get(index) === 'MissingQuotes') throw new FileFault('openQuote', String(line));
      if (faults.has(index) && lines > 1) broken.push({ from: line, to: line + lines - 1 });
      else if (cells.some(Boolean)) rows.push({ line, cells });
      line += lines;
    }
    if (rows.length > LIMITS.importRows + SPARE_ROWS) throw new FileFault('tooManyRows');
  }

  return new Promise<{ rows: Row[]; broken: typeof broken }>((resolve, reject) => {
    Papa.parse<string[]>(withoutSpacesBeforeQuotes(text, separator), {
      delimiter: separator,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        Promise.resolve()
          .then(() => take(results))
          .then(() => reportProgress(results.meta.cursor / text.length))
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve({ rows, broken }),
    });
  });
}
