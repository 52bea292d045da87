import { CompiledQuery, type DialectAdapter, type Insertable, sql } from 'kysely';

import type { ServerDb } from '../database';
import type { AccountTables } from '../tables';

type Row = Insertable<AccountTables['records']>;

const compile = (tx: ServerDb, rows: Row[]) =>
  tx
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'id']).doUpdateSet(({ ref }) => ({
        moves: sql`records.moves + case when records.vehicle_id <> excluded.vehicle_id then 1 else 0 end`,
        vehicle_id: ref('excluded.vehicle_id'),
        parent_id: ref('excluded.parent_id'),
        seq: ref('excluded.seq'),
        bytes: ref('excluded.bytes'),
        envelope: ref('excluded.envelope'),
      })),
    )
    .compile();

// By the number of rows. Building the statement afresh would take a seventh of a push's time.
const statements = new WeakMap<DialectAdapter, string[]>();

/** The rows of every call have the same keys, in the same order. */
export async function upsertRecords(tx: ServerDb, rows: Row[]) {
  const { adapter } = tx.getExecutor();
  const known = statements.get(adapter) ?? [];
  statements.set(adapter, known);
  const statement = (known[rows.length] ??= compile(tx, rows).sql);
  await tx.executeQuery(CompiledQuery.raw(statement, rows.flatMap(Object.values)));
}
