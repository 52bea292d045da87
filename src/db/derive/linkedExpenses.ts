import { expenseOfFill, expenseOfJob, type LinkedExpense } from '@/domain/costs/linkedExpense';
import { searchText } from '@/domain/input/searchText';
import type { Envelope } from '@/domain/records/envelope';
import type { RecordKind, RecordOf } from '@/domain/records/kinds';

import { deleteRows, upsertRows } from '../bulk';
import type { Db } from '../connection';
import { expenses } from '../schema';

const EXPENSE_OF: { [K in RecordKind]?: (record: RecordOf<K>) => LinkedExpense | null } = {
  fill: expenseOfFill,
  job: expenseOfJob,
};

export async function storeLinkedExpenses<K extends RecordKind>(db: Db, kind: K, envelopes: Envelope<K>[]) {
  const expenseOf = EXPENSE_OF[kind];
  if (!expenseOf) return;
  const linked: (LinkedExpense & { search: string })[] = [];
  const costless: string[] = [];
  for (const { id, data } of envelopes) {
    const expense = data && expenseOf({ id, ...data });
    if (expense) linked.push({ ...expense, search: searchText(expense.note, 'note' in data ? data.note : '') });
    else costless.push(id);
  }
  await upsertRows(db, expenses, linked);
  await deleteRows(db, expenses, costless);
}
