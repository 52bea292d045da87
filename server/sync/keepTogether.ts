import { randomUUID } from 'node:crypto';

import { readRecordData } from '@/domain/records/schemas';
import { traitsOf } from '@/domain/records/traits';
import { onVehicle } from '@/domain/sync/belonging';
import { isFinalDelete, type SyncedEnvelope } from '@/domain/sync/syncProtocol';

import type { StoredEnvelope } from './mergeWrite';
import type { PushDraft } from './PushDraft';

/** An app that doesn't say what it deleted along with what sends those tombstones together. */
export function withParentsNoted(draft: PushDraft, pushed: SyncedEnvelope[]): SyncedEnvelope[] {
  const deletedAt = new Map(pushed.flatMap(({ id, data, updatedAt }) => (data ? [] : [[id, updatedAt]])));
  return pushed.map((write) =>
    !write.data && write.updatedAt >= (deletedAt.get(draft.parentIdOf(write) ?? '') ?? Infinity)
      ? { withParent: true, ...write }
      : write,
  );
}

function fileIdsOf({ kind, data }: StoredEnvelope) {
  const { fileIds } = traitsOf(kind);
  const withDefaults = fileIds && data && readRecordData(kind, data).data;
  return withDefaults ? fileIds(withDefaults).filter((id) => id !== null) : [];
}

/** The version that puts a record back with the one that it belongs to, if the two have come apart. */
function rejoined(draft: PushDraft, version: StoredEnvelope, isNamed: boolean): StoredEnvelope | null {
  const parent = draft.get(draft.parentIdOf(version));
  if (!parent?.data || (!version.data && isFinalDelete(version))) return null;
  const comesBack = version.data || version.withParent || isNamed || fileIdsOf(parent).includes(version.id);
  const live = version.data ? version : draft.lastLive(version.id);
  if (!comesBack || !live) return null;
  const placed = live.vehicleId && parent.vehicleId ? onVehicle(live, parent.vehicleId) : live;
  if (version.data && placed.vehicleId === version.vehicleId) return null;
  return { ...placed, updatedAt: version.updatedAt + 1, writeId: randomUUID() };
}

/**
 * The last write wins for each record by itself, which can part a record from its files and payments. This brings
 * back what was deleted with a record that stands, and the files that it names, and moves them to its vehicle.
 */
export async function keepTogether(draft: PushDraft) {
  // Once each, since records that name one another as parents would swap vehicles for ever.
  const mended = new Set<string>();
  for (let changed = [...draft.changed.values()]; changed.length > 0;) {
    const named = new Set(changed.flatMap(fileIdsOf));
    const returnedOrMoved = changed.filter(({ id, data, vehicleId }) => {
      const before = draft.before(id)?.envelope;
      return data && before && (!before.data || before.vehicleId !== vehicleId);
    });
    await draft.load([...named]);
    const children = await draft.loadChildren(returnedOrMoved.map(({ id }) => id));
    const reached = [...new Set([...changed.map(({ id }) => id), ...named, ...children])].flatMap(
      (id) => draft.get(id) ?? [],
    );
    await draft.load(reached.map((version) => draft.parentIdOf(version)));

    changed = reached
      .flatMap((version) => rejoined(draft, version, named.has(version.id)) ?? [])
      .filter(({ id }) => !mended.has(id));
    for (const version of changed) {
      draft.changed.set(version.id, version);
      mended.add(version.id);
    }
  }
}
