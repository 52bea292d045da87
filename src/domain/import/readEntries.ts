import { forEachWithProgress, type ReportProgress } from '../files/progress';
import type { Day } from '../measures/calendar';
import { looksLikeDate } from './cellDate';
import { RowFault } from './faults';
import { FileContext, mostVoted, TableContext } from './fileContext';
import { joinVisits } from './joinVisits';
import { type Gap, mendChains } from './mendChains';
import type { Answers, Entry, ForeignLog } from './model';
import type { OpenedFile } from './openFile';
import { continueVisits } from './ownTables/continueVisits';
import { RowReader, SOME_DOLLAR } from './rowReader';

/** Beside a currency that isn't a dollar, a dollar sign names another one. Else it is the log's own. */
function settleDollars(entries: Entry[]) {
  const priced = entries.filter((entry) => 'currency' in entry);
  const isAbroad = priced.some(({ currency }) => currency && currency !== SOME_DOLLAR && !currency.endsWith('D'));
  for (const entry of priced) if (entry.currency === SOME_DOLLAR) entry.currency = isAbroad ? 'USD' : null;
}

function mainCurrency(entries: Entry[]) {
  const votes = new Map<string | null, number>();
  for (const entry of entries)
    if ('amount' in entry && entry.amount) votes.set(entry.currency, (votes.get(entry.currency) ?? 0) + 1);
  return mostVoted(votes);
}

/** A total or a repeated header is no fill-up, and nor is a row that says that nothing was filled. */
const mayBeFill = (row: RowReader) =>
  (looksLikeDate(row.cell('date')) || !!row.code('odometer')) &&
  row.code('quantity') !== 0 &&
  !(row.table.has('kind') && !row.cell('quantity'));

/** Among fill-ups, a row with only a price is one whose quantity wasn't noted. */
const mayHideFuel = (entry: Entry) => entry.kind === 'expense' && entry.category === 'fuel' && (entry.amount ?? 0) > 0;

/** Reads every row: each becomes entries or a notice. */
export async function readEntries(
  opened: OpenedFile,
  answers: Answers,
  today: Day,
  reportProgress: ReportProgress,
): Promise<ForeignLog> {
  const { fixedWidth, itemised } = opened.format;
  const tables = [...opened.tables]
    .sort((a, b) => Number(b.layout.readFirst ?? false) - Number(a.layout.readFirst ?? false))
    .map(({ layout, header, rows, columns, own }) => ({
      layout,
      table: new TableContext(header, own?.kind === 'job' ? continueVisits(rows, columns) : rows, columns, !!own),
    }));
  const file = new FileContext(
    tables.map(({ table }) => table),
    answers,
    today,
  );
  const read: Entry[] = [];
  const gaps: Gap[] = [];

  for (const { layout, table } of tables) {
    await forEachWithProgress(table.rows, reportProgress, (row) => {
      const reader = new RowReader(row, table, file);
      const noticesBefore = file.notices.length;
      try {
        if (fixedWidth && row.cells.slice(table.header.length).some(Boolean)) throw new RowFault('extraCells');
        const taken = layout.read(reader);
        read.push(...taken);
        if (row.isContinued) reader.remark('sameVisit');
        if (layout.holdsFills && table.isOwn && taken.some(mayHideFuel)) gaps.push({ line: row.line, car: reader.car });
      } catch (fault) {
        if (!(fault instanceof RowFault)) throw fault;
        if (layout.holdsFills && mayBeFill(reader)) gaps.push({ line: row.line, car: reader.car });
        file.notices.length = noticesBefore;
        file.notices.push({ line: row.line, reason: fault.reason, detail: fault.detail });
      }
    });
  }
  const entries = itemised ? joinVisits(read) : read;
  mendChains(entries, gaps);
  settleDollars(entries);
  return {
    entries,
    notices: [...opened.notices, ...file.notices],
    questions: file.questions,
    dateOrders: file.dateOrders,
    currency: file.homeCurrency ?? mainCurrency(entries),
  };
}
