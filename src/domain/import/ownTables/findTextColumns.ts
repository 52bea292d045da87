import { isOneOf } from '../../records/vocabulary';
import type { Columns, MatchableField } from '../model';
import { categoryIn, currencyIn, flagIn, fuelIn, fullTankIn, workTypeIn } from '../words';
import { textMeaning } from './headerMeanings';
import { mostly, type SampleColumn, shareOf } from './sampleColumns';

const FLAG_FIELDS = ['full', 'partial', 'missed'] as const;

export const holdsFlags = ({ written }: SampleColumn) =>
  mostly(written, (cell) => (flagIn(cell) ?? fullTankIn(cell)) !== null);

const saysWhatWasPaidFor = (cell: string) => workTypeIn(cell) ?? categoryIn(cell);

/** What the words in a column prove, else what its header says. */
function meaningOf(column: SampleColumn): MatchableField | null {
  const { header, written } = column;
  const named = textMeaning(header);
  if (isOneOf(FLAG_FIELDS, named)) return holdsFlags(column) ? named : null;
  if (named && named !== 'type') return named;
  if (mostly(written, (cell) => fullTankIn(cell) !== null) && !written.some(saysWhatWasPaidFor)) return 'full';
  if (mostly(written, (cell) => cell.length <= 3 && currencyIn(cell))) return 'currency';
  return named ?? (mostly(written, (cell) => /[a-z]/i.test(cell) && fuelIn(cell)) ? 'fuel' : null);
}

/** The columns of words, among those that hold neither the date nor figures. */
export function findTextColumns(sample: SampleColumn[]) {
  const columns: Columns = {};
  const unused = sample.filter((column) => {
    const meaning = meaningOf(column);
    // Of "Service" and "Description", the second is a note.
    const field = meaning === 'title' && 'title' in columns ? 'note' : meaning;
    return !field || (columns[field] ??= column.index) !== column.index;
  });
  const title = unused.find(({ written }) => shareOf(written, saysWhatWasPaidFor) >= 0.3);
  if (title) columns.title ??= title.index;

  const saysFull = 'full' in columns || 'partial' in columns;
  const hasOpenFlag = unused.some((column) => {
    if (isOneOf(FLAG_FIELDS, textMeaning(column.header))) return true;
    const varies = holdsFlags(column) && new Set(column.cells.map(flagIn)).size > 1;
    return varies && (!saysFull || !/[a-z]{4}/i.test(column.header.replace(/column|field/i, '')));
  });
  return { columns, hasOpenFlag };
}
