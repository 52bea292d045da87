import type { LinkedExpense } from '@/domain/costs/linkedExpense';
import type { RecordKind, RecordOf } from '@/domain/records/schemas';
import { traitsOf } from '@/domain/records/traits';
import { sql } from '@/libraries/drizzle';

import { deleteRows, upsertRows } from '../bulk';
import type { Db } from '../connection';
import { expenses } from '../schema';

/** `records` are as they were just stored, and `formerIds` name those that may have had expenses before. */
export async function storeLinkedExpenses<K extends RecordKind>(
  db: Db,
  kind: K,
  records: (RecordOf<K> & { search?: string })[],
  formerIds: string[],
) {
  const { linkedExpenses } = traitsOf(kind);
  if (!linkedExpenses) return;
  const linked: (LinkedExpense & { search: string })[] = [];
  for (const record of records)
    for (const expense of linkedExpenses(record))
      if (expense.amount) linked.push(Object.assign(expense, { search: record.search ?? '' }));
  await upsertRows(db, expenses, linked);
  if (formerIds.length === 0) return;

  const stored = await db.values<[string]>(sql`select expenses.id
    from json_each(${JSON.stringify(formerIds)}) as source
    cross join ${expenses} on expenses.id between source.value and source.value || '/~'`);
  const kept = new Set(linked.map(({ id }) => id));
  await deleteRows(
    db,
    expenses,
    stored.flat().filter((id) => !kept.has(id)),
  );
}
