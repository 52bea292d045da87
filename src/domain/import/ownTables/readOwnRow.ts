import { LIMITS } from '../../records/limits';
import { isBlank } from '../cellNumber';
import { expenseOf, fillOf, jobOf, readingOf } from '../entries';
import type { Entry, ExpenseEntry, Field, JobEntry } from '../model';
import { RowReader } from '../rowReader';
import { cutText, saysRefund, subjectOf, workTypeIn } from '../words';
import type { TableKind } from './inferColumns';

/** A type that the log has no word for is kept in the note. */
function withType<Cost extends JobEntry | ExpenseEntry>(row: RowReader, cost: Cost): Cost {
  const type = row.text(['type']);
  return !type || subjectOf([type])
    ? cost
    : { ...cost, note: cutText(`${type}\n${cost.note}`.trim(), LIMITS.noteLength) };
}

function costOf(row: RowReader, kind: TableKind, texts: string[]): Entry {
  const subject = subjectOf(texts);
  const type = subject?.kind === 'job' ? subject.type : null;
  const isWork = subject ? type !== null : kind === 'job';
  const isRefund = texts.some(saysRefund) && (row.cents('total') ?? 0) > 0;
  if (isWork && !isRefund)
    return withType(
      row,
      jobOf(row, type === 'service' ? (workTypeIn(row.cell('title')) ?? type) : type, { zeroIsFree: true }),
    );

  const ofWork = type === 'repair' ? 'repair' : 'maintenance';
  const expense = withType(
    row,
    expenseOf(row, isWork ? ofWork : subject?.kind === 'expense' ? subject.category : subject && 'fuel'),
  );
  if (!isRefund) return expense;
  row.remark('refund');
  return { ...expense, amount: -(expense.amount ?? 0) };
}

/** Many keep fuel and other costs in one table, so a row's own words come before the table's kind. */
export function readOwnRow(row: RowReader, kind: TableKind): Entry {
  if (kind === 'reading') return readingOf(row);
  const [type, title] = [row.cell('type'), row.cell('title')];
  const texts = type || title ? [type, title] : [row.cell('note')];
  const isCost = (words: string[]) => (subjectOf(words)?.kind ?? 'fill') !== 'fill';
  const lacks = (field: Field) => isBlank(row.cell(field)) || row.code(field) === 0;

  if (kind === 'fill' && !(lacks('quantity') && lacks('unitPrice')) && !isCost([type]))
    return fillOf(row, { zeroIsFree: true });
  if (lacks('total') && !type && !title && !isCost(texts) && !lacks('odometer')) return readingOf(row);
  if (kind !== 'fill' || type || title || isCost(texts)) return costOf(row, kind, texts);
  if (lacks('total')) return fillOf(row);
  const expense = expenseOf(row, 'fuel');
  row.remark('onlyPrice');
  return expense;
}
