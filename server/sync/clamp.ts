import type { Envelope } from '@/domain/records/envelope';
import type { SyncedEnvelope } from '@/domain/sync/syncProtocol';

import type { ServerDb } from '../database';
import { keepNewest } from '../keepNewest';

/**
 * Brings stamps from the future back to now, though never behind the version that they replace. The stamp given
 * is remembered: a repeat would otherwise get a newer one, and beat what was written in between.
 */
export async function clampStamps(
  tx: ServerDb,
  userId: string,
  pushed: SyncedEnvelope[],
  stored: Pick<Map<string, Envelope>, 'get'>,
) {
  const remembered = await tx
    .selectFrom('clamped_writes')
    .selectAll()
    .where('user_id', '=', userId)

    .execute();
  const given = new Map(remembered.map(({ write_id, record_id, stamp }) => [write_id + record_id, stamp]));

  const now = Date.now();
  const fresh: typeof remembered = [];
  const clamped = pushed.map((envelope) => {
    const { id, writeId, updatedAt } = envelope;
    const before = given.get(writeId + id);
    const stamp = before ?? Math.min(updatedAt, Math.max(now, (stored.get(id)?.updatedAt ?? 0) + 1));
    if (before === undefined && stamp < updatedAt)
      fresh.push({ user_id: userId, write_id: writeId, record_id: id, stamp });
    return stamp === updatedAt ? envelope : { ...envelope, updatedAt: stamp };
  });
  if (fresh.length > 0) {
    await tx.insertInto('clamped_writes').values(fresh).execute();
    await keepNewest(tx, userId, 'clamped_writes');
  }
  return clamped;
}
