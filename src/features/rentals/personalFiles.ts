import type { StoredFile } from '@/db/commands/attachments';
import { removeOutgoing } from '@/lib/files/fileStorage';
import { currentProfile } from '@/store/profile/currentProfile';
import { sweepFiles } from '@/store/profile/storedFiles';

const madeSinceLaunch = new Set<string>();

/** For a signature or a PDF. The sweep spares new files until the next launch, which is too late for an erasure. */
export const notePersonalFile = ({ id }: StoredFile) => void madeSinceLaunch.add(id);

/** Removes those that nothing refers to any more, and the copy that was last shared. */
export async function removePersonalFiles() {
  for (const id of madeSinceLaunch) currentProfile().newFileIds.delete(id);
  await sweepFiles();
  await removeOutgoing();
}
