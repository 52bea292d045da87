import type { AttachmentRecord } from '@/domain/records/schemas';

import type { Transaction } from '../transaction';

/** A file that is on the device, and becomes an attachment when its owner is saved. */
export type StoredFile = Omit<AttachmentRecord, 'vehicleId' | 'ownerId'>;

/** Names only what the user changed, so a file that synced in while the form was open stays. */
export type FileChanges = { added: StoredFile[]; removedIds: string[] };

export const fileChanges = (before: StoredFile[], after: StoredFile[]): FileChanges => ({
  added: after.filter((file) => !before.some(({ id }) => id === file.id)),
  removedIds: before.filter((file) => !after.some(({ id }) => id === file.id)).map(({ id }) => id),
});

export async function changeAttachments(
  tx: Transaction,
  owner: { id: string; vehicleId: string },
  { added, removedIds }: FileChanges,
) {
  await tx.put(
    'attachment',
    added.map((file) => ({ ...file, vehicleId: owner.vehicleId, ownerId: owner.id })),
  );
  if (removedIds.length > 0) await tx.remove('attachment', removedIds);
}
