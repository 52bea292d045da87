import type { RecordInput, RecordKind } from '@/domain/records/schemas';

import { dependentsOf } from '../reads/dependents';
import type { Transaction } from '../transaction';
import { changeAttachments, type FileChanges } from './attachments';

/** Stores an entry with its files. When it has been moved to another vehicle, what belongs to it moves along. */
export async function putEntry<K extends RecordKind>(
  tx: Transaction,
  kind: K,
  entry: RecordInput<K> & { vehicleId: string },
  files?: FileChanges,
) {
  const { id, vehicleId } = entry;
  const before = await tx.replace(kind, entry);
  if (before && before.vehicleId !== vehicleId)
    for (const dependent of await dependentsOf(tx.db, id))
      await tx.put(dependent.kind, [{ ...dependent.record, vehicleId }]);
  if (files) await changeAttachments(tx, entry, files);
}
