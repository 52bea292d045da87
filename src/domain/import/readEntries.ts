import { forEachWithProgress, type ReportProgress } from '../files/progress';
import type { Day } from '../measures/calendar';
import { toCents } from '../measures/units';
import { LIMITS } from '../records/limits';
import { looksLikeDate } from './cellDate';
import { RowFault } from './faults';
import { FileContext, mostVoted, TableContext } from './fileContext';
import { type Gap, mendChains } from './mendChains';
import type { Answers, Entry, ForeignLog, JobEntry } from './model';
import type { OpenedFile } from './openFile';
import { RowReader } from './rowReader';

/** Joins the items of one visit to a garage into one job. */
function joinVisits(entries: Entry[]) {
  let visit: JobEntry | undefined;
  return entries.filter((item) => {
    if (item.kind !== 'job') return true;
    const fields = ['car', 'date', 'odometer', 'garage'] as const;
    const note = [...new Set(`${visit?.note}\n${item.note}`.split('\n'))].join('\n');
    const amount = (visit?.amount ?? 0) + (item.amount ?? 0);
    const fits = note.length <= LIMITS.noteLength && amount <= toCents(LIMITS.amount);
    if (!visit || !fits || fields.some((field) => visit?.[field] !== item[field])) return (visit = item);
    const types = new Set([visit.type, item.type].filter((type) => type !== 'other'));
    Object.assign(visit, {
      note,
      amount: amount || null,
      type: types.size > 1 ? 'service' : ([...types][0] ?? 'other'),
    });
    return false;
  });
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
    .map(({ layout, header, rows, columns }) => ({ layout, table: new TableContext(header, rows, columns) }));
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
        read.push(...layout.read(reader));
      } catch (fault) {
        if (!(fault instanceof RowFault)) throw fault;
        if (layout.holdsFills && mayBeFill(reader)) gaps.push({ line: row.line, car: reader.car });
        file.notices.length = noticesBefore;
        file.notices.push({ line: row.line, reason: fault.reason, detail: fault.detail });
      }
    });
  }
  const entries = mendChains(itemised ? joinVisits(read) : read, gaps, file.notices);
  return {
    entries,
    notices: [...opened.notices, ...file.notices],
    questions: file.questions,
    currency: file.homeCurrency ?? mainCurrency(entries),
  };
}
