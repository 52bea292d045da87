import type { Day } from '../../measures/calendar';
import { isOneOf } from '../../records/vocabulary';
import { possibleDateOrders, readCellDate } from '../cellDate';
import { type DecimalMark, markShownBy, plainNumber, readCellNumber, unitBeside } from '../cellNumber';
import { mostShown, TableContext } from '../fileContext';
import { groupedBy, oldestFirst } from '../mendChains';
import { type Columns, MATCHABLE_FIELDS, type MatchableField, type Row } from '../model';
import { distanceUnitIn, flagIn, quantityUnitIn, subjectOf, wordsOf } from '../words';
import { findDateColumns } from './findDateColumns';
import { findNumberColumns } from './findNumberColumns';
import { findTextColumns } from './findTextColumns';
import { dateMeaning, FIGURE_FIELDS, numberMeanings, textMeaning } from './headerMeanings';
import { type SampleColumn, sampleColumns, shareOf } from './sampleColumns';
import { differences } from './series';
import type { NumberColumn } from './weighColumns';

export const TABLE_KINDS = ['fill', 'job', 'expense', 'reading'] as const;
/** What a row of the table is, unless its own words say otherwise. */
export type TableKind = (typeof TABLE_KINDS)[number];

/** `doubts` are the fields that the headers and values leave open. */
export type ColumnMatch = { kind: TableKind; columns: Columns; doubts: MatchableField[] };

function holdsNumbers(column: SampleColumn) {
  const { header, written } = column;
  if (shareOf(written, (cell) => plainNumber(cell) !== null) < 0.5) return false;
  if (textMeaning(header) === 'vehicle' || /type|grade/i.test(header)) return false;
  const isNamed = numberMeanings(header).some((meaning) => isOneOf(FIGURE_FIELDS, meaning)) && !textMeaning(header);
  return isNamed || !written.every((cell) => flagIn(cell) !== null);
}

/** Each vehicle's sampled rows, oldest first. Rows without a date, such as totals, are left out. */
function histories(sample: SampleColumn[], columns: Columns, today: Day) {
  const rows = (sample[0]?.cells ?? []).map((_, line): Row => ({ line, cells: [] }));
  for (const { index, cells } of sample) for (const row of rows) row.cells[index] = cells[row.line] ?? '';
  const table = new TableContext([], rows, columns);
  const [order = 'dayFirst'] = possibleDateOrders(table.column('date'), today);
  const all = rows.map((row) => ({
    line: row.line,
    date: readCellDate(table.cellIn(row, 'date'), () => order) ?? '',
    vehicle: wordsOf(table.cellIn(row, 'vehicle')),
  }));
  const dated = table.has('date') ? all.filter(({ date }) => date) : all;
  return [...groupedBy(dated, ({ vehicle }) => vehicle).values()].map(oldestFirst);
}

function numberColumn(
  { index, header, cells, written }: SampleColumn,
  rows: ReturnType<typeof histories>,
  fileMark: DecimalMark | null,
): NumberColumn {
  const ownMark = mostShown(written, markShownBy);
  const figure = (line: number, isDecimal: (mark: DecimalMark) => boolean) =>
    Math.abs(readCellNumber(cells[line] ?? '', (mark) => (isDecimal(mark) ? 'decimal' : 'thousands')) || NaN);
  const series = (isDecimal: (mark: DecimalMark) => boolean) =>
    rows.flatMap((history) => [NaN, ...history.map(({ line }) => figure(line, isDecimal))]);
  const isOwnMark = (mark: DecimalMark) => mark === ownMark;
  const unitWords = `${header} ${unitBeside(written[0] ?? '')}`;
  return {
    index,
    meanings:
      [header, unitWords].map(numberMeanings).find((meanings) => meanings.length > 0) ??
      (dateMeaning(header) ? ['other'] : []),
    distanceUnit: distanceUnitIn(unitWords),
    quantityUnit: quantityUnitIn(unitWords),
    distances: series(isOwnMark),
    quantities: series(() => true),
    prices: series((mark) => mark === (ownMark ?? fileMark ?? mark)),
    steps: rows.flatMap((history) => {
      const byDay = new Map(
        history.flatMap(({ line, date }) =>
          figure(line, isOwnMark) ? [[date || line, figure(line, isOwnMark)] as const] : [],
        ),
      );
      return differences([...byDay.values()]).slice(1);
    }),
  };
}

/** Fields whose header stands above another kind of value, as when the header has slipped by a column. */
function misplacedHeaders(sample: SampleColumn[], figures: SampleColumn[], columns: Columns) {
  return sample.flatMap((column): MatchableField[] => {
    const { index, header } = column;
    if (figures.includes(column)) return dateMeaning(header) === 'date' ? ['date'] : [];
    const [field] = numberMeanings(header);
    if (!isOneOf(FIGURE_FIELDS, field) || dateMeaning(header) || /unit\W*$/i.test(header)) return [];
    return index === columns.date || !textMeaning(header) ? [field] : [];
  });
}

/** Works out what a table of the user's own holds, and where. */
export function inferColumns(header: string[], rows: Row[], today: Day): ColumnMatch {
  const sample = sampleColumns(header, rows);
  const dates = findDateColumns(sample);
  const rest = sample.filter(({ index }) => !Object.values(dates.columns).includes(index));
  const figures = rest.filter(holdsNumbers);
  const words = rest.filter((column) => !figures.includes(column));
  const texts = findTextColumns(words);

  const { type, title, note } = texts.columns;
  const describing = words.filter(({ index }) => index === type || index === (title ?? type ?? note));
  const subjects = (describing[0]?.cells ?? []).map((_, row) =>
    subjectOf(describing.map(({ cells }) => cells[row] ?? '')),
  );
  const share = (kind: TableKind) => shareOf(subjects, (subject) => subject?.kind === kind);
  // A list of parts has quantities and unit prices too.
  const mayBeFuel =
    share('job') + share('expense') < 0.5 ||
    share('fill') > 0 ||
    figures.some((column) => quantityUnitIn(column.header));

  const ordered = histories(sample, { ...dates.columns, ...texts.columns }, today);
  const fileMark = mostShown(
    figures.flatMap(({ written }) => written),
    markShownBy,
  );
  const numbers = findNumberColumns(
    figures.map((column) => numberColumn(column, ordered, fileMark)),
    mayBeFuel,
  );
  const columns = { ...dates.columns, ...texts.columns, ...numbers.columns };

  const isHeadedWork = subjectOf(describing.map((column) => column.header))?.kind === 'job';
  const isWork =
    share('job') > share('expense') || (share('job') === share('expense') && ('odometer' in columns || isHeadedWork));
  const isFuel = 'quantity' in columns || 'unitPrice' in columns;
  const isCost = 'total' in columns || share('job') >= 0.3 || isHeadedWork;
  const kind = isFuel ? 'fill' : !isCost ? 'reading' : isWork ? 'job' : 'expense';

  const doubts = new Set<MatchableField>(numbers.doubts);
  if (dates.isDoubtful) doubts.add('date');
  if (isFuel && texts.hasOpenFlag) doubts.add('full');
  // Amounts beside readings, and no word on what they bought.
  if (kind === 'job' && describing.length === 0) doubts.add('title');
  for (const field of misplacedHeaders(sample, figures, columns)) doubts.add(field);

  return {
    kind,
    columns: { ...unitColumns(words), ...columns },
    doubts: MATCHABLE_FIELDS.filter((field) => doubts.has(field)),
  };
}

/** Columns that hold nothing but a unit for each row. */
function unitColumns(words: SampleColumn[]): Columns {
  const holding = (unitIn: (cell: string) => unknown) =>
    words.find(({ written }) => written.every((cell) => /^\D{1,10}$/.test(cell) && unitIn(cell)))?.index;
  return { distanceUnit: holding(distanceUnitIn), quantityUnit: holding(quantityUnitIn) };
}

/** What a table of that kind can't do without. */
export function missingFields({ kind, columns }: Pick<ColumnMatch, 'kind' | 'columns'>): MatchableField[] {
  const has = (...fields: MatchableField[]) => fields.every((field) => columns[field] !== undefined);
  const needs: Record<TableKind, [MatchableField, boolean]> = {
    fill: ['quantity', has('quantity') || has('total')],
    job: ['title', has('title') || has('type') || has('note') || has('total')],
    expense: ['total', has('total')],
    reading: ['odometer', has('odometer')],
  };
  const [field, isMet] = needs[kind];
  return [...(has('date') || has('day', 'month', 'year') ? [] : ['date' as const]), ...(isMet ? [] : [field])];
}
