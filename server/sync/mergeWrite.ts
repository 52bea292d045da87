import { randomUUID } from 'node:crypto';

import { dequal } from 'dequal';

import type { Envelope } from '@/domain/records/envelope';
import { readRecordData } from '@/domain/records/schemas';
import { supersedes, type SyncedEnvelope } from '@/domain/sync/syncProtocol';

/** `inherited` has the stamps of the fields that its write didn't know, and that came from earlier ones. */
export type StoredEnvelope = SyncedEnvelope & { inherited?: Record<string, number> };

function withFieldsOf(winner: StoredEnvelope, loser: StoredEnvelope): StoredEnvelope {
  if (!winner.data || !loser.data) return winner;
  const data: Record<string, unknown> = { ...winner.data };
  const inherited = { ...winner.inherited };
  for (const [name, value] of Object.entries(loser.data)) {
    const stamp = loser.inherited?.[name] ?? loser.updatedAt;
    if (name in data && stamp <= (inherited[name] ?? Infinity)) continue;
    data[name] = value;
    inherited[name] = stamp;
  }
  return Object.keys(inherited).length > 0 ? { ...winner, data: data as Envelope['data'], inherited } : winner;
}

/**
 * What to store after this write, or null if it changes nothing. A field that a write doesn't know keeps its value,
 * also from before a delete (`discarded`).
 */
export function mergeWrite(
  pushed: SyncedEnvelope,
  stored?: StoredEnvelope,
  discarded?: StoredEnvelope,
): StoredEnvelope | null {
  if (!stored) return pushed;
  if (supersedes(pushed, stored)) return withFieldsOf(pushed, discarded ?? stored);
  const merged = withFieldsOf(stored, pushed);
  if (dequal(merged.data, stored.data)) return null;
  const asRead = ({ kind, data }: Envelope) => data && readRecordData(kind, data).data;
  // Devices that hold the stored write take the new values only under another id.
  return dequal(asRead(merged), asRead(stored)) ? null : { ...merged, writeId: randomUUID() };
}
