import { sql } from 'kysely';

import { LIMITS } from '@/domain/records/limits';

import type { ServerDb } from '../database';
import { keepNewest } from '../keepNewest';
import type { StoredEnvelope } from './mergeWrite';

// What was deleted waits as long as a device keeps it in Recently deleted.
const KEPT_MS = LIMITS.deletedDays * 24 * 3_600_000;

/** The last live versions of those of these records that are deleted. */
export async function discardedVersions(tx: ServerDb, userId: string, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await tx
    .selectFrom('discarded_records')
    .select('envelope')
    .where('user_id', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return rows.map(({ envelope }) => JSON.parse(envelope) as StoredEnvelope);
}

export async function keepDiscarded(tx: ServerDb, user_id: string, versions: StoredEnvelope[]) {
  if (versions.length === 0) return;
  await tx
    .insertInto('discarded_records')
    .values(
      versions.map((version) => ({
        user_id,
        id: version.id,
        discarded_at: Date.now(),
        envelope: JSON.stringify(version),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await keepNewest(tx, user_id, 'discarded_records');
}

export async function forgetDiscarded(tx: ServerDb, userId: string, ids: string[]) {
  if (ids.length > 0)
    await tx.deleteFrom('discarded_records').where('user_id', '=', userId).where('id', 'in', ids).execute();
}

/** Discarded files take none of the quota, but have only as much room again. Answers whether the oldest had to give way. */
export async function limitDiscardedFiles(tx: ServerDb, userId: string, mostBytes: number) {
  const { numAffectedRows } = await sql`delete from files where user_id = ${userId} and id in (
    select id from (
      select id, sum(bytes) over (order by discarded_at desc, id) as total
      from files where user_id = ${userId} and discarded_at is not null
    ) as waiting where total > ${Math.floor(mostBytes)})`.execute(tx);
  return !!numAffectedRows;
}

export async function purgeDiscarded(db: ServerDb) {
  for (const table of ['files', 'discarded_records'] as const)
    await db
      .deleteFrom(table)
      .where('discarded_at', '<', Date.now() - KEPT_MS)
      .execute();
}
