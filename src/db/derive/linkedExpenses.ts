import { sql } from 'drizzle-orm';

import type { LinkedExpense } from '@/domain/costs/linkedExpense';
import { searchText } from '@/domain/input/searchText';
import type { Envelope } from '@/domain/records/envelope';
import type { RecordKind } from '@/domain/records/schemas';
import { traitsOf } from '@/domain/records/traits';

import { deleteRows, upsertRows } from '../bulk';
import type { Db } from '../connection';
import { expenses } from '../schema';

export async function storeLinkedExpenses<K extends RecordKind>(db: Db, kind: K, envelopes: Envelope<K>[]) {
  const traits = traitsOf(kind);
  if (!traits.linkedExpenses) return;
  const linked: (LinkedExpense & { search: string })[] = [];
  for (const { id, data } of envelopes) {
    if (!data) continue;
    const search = searchText(...(traits.searchText?.(data) ?? []));
    for (const expense of traits.linkedExpenses({ id, ...data }))
      if (expense.amount) linked.push({ ...expense, search });
  }
  const stored = await db.values<[string]>(sql`select expenses.id
    from json_each(${JSON.stringify(envelopes.map(({ id }) => id))}) as source
    cross join ${expenses} on expenses.id between source.value and source.value || '/~'`);
  const kept = new Set(linked.map(({ id }) => id));
  await upsertRows(db, expenses, linked);
  await deleteRows(
    db,
    expenses,
    stored.flat().filter((id) => !kept.has(id)),
  );
}
