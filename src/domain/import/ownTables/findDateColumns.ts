import { looksLikeDate, mayBeDate } from '../cellDate';
import { plainNumber } from '../cellNumber';
import type { Columns } from '../model';
import { dateMeaning } from './headerMeanings';
import { type SampleColumn, shareOf } from './sampleColumns';

const PARTS = ['day', 'month', 'year'] as const;

/** A date in one column or in three. Bare numbers are dates only under a header that says so, or as a last guess. */
export function findDateColumns(sample: SampleColumn[]): { columns: Columns; isDoubtful: boolean } {
  const isNamed = ({ header }: SampleColumn) => dateMeaning(header) !== null;
  const readable = sample.filter(({ written }) => shareOf(written, mayBeDate) >= 0.5);
  const dated = readable.filter((column) => isNamed(column) || column.written.some(looksLikeDate));
  const parts = PARTS.flatMap((part) => {
    const column = sample.find((each) => dateMeaning(each.header) === part && !dated.includes(each));
    return column ? [[part, column.index] as const] : [];
  });
  if (parts.length === PARTS.length && !dated.some(isNamed))
    return { columns: Object.fromEntries(parts), isDoubtful: false };

  const [first, ...others] = dated.some(isNamed) ? dated.filter(isNamed) : dated;
  if (!first) {
    // With the column that is meant to hold them, each row says why its date can't be read.
    const guess =
      sample.find((column) => isNamed(column) && plainNumber(column.written[0] ?? '') === null) ?? readable[0];
    return { columns: guess ? { date: guess.index } : {}, isDoubtful: true };
  }
  const withoutTime = (cell = '') => cell.replace(/[ T]\d+:.*/, '');
  const isSameDay = (cell: string, row: number) => withoutTime(cell) === withoutTime(first.cells[row]);
  return { columns: { date: first.index }, isDoubtful: others.some(({ cells }) => !cells.every(isSameDay)) };
}
