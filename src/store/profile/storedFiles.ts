import type { StoredFile } from '@/db/commands/attachments';
import { unusedFiles } from '@/db/reads/attachments';
import { rowById } from '@/db/rows';
import { checkedFileType, storedFileName } from '@/domain/files/fileType';
import { LIMITS } from '@/domain/records/limits';
import { Refusal } from '@/domain/records/refusal';
import type { FileType } from '@/domain/records/vocabulary';
import { fileStorage, removeOutgoing } from '@/lib/files/fileStorage';
import type { PickedFile } from '@/lib/files/pickFile';
import { newId } from '@/lib/runtime/newId';

import { appStore } from '../appStore';
import { connectAccount } from './connectAccount';
import { currentProfile, readLog } from './currentProfile';

/** Puts a file on the device, ready to be attached. */
export async function storeOnDevice({ name, content }: PickedFile, id = newId()): Promise<StoredFile> {
  const shortName = name.slice(-LIMITS.nameLength).replace(/^[\udc00-\udfff]/, '');
  const file = { id, fileType: checkedFileType(content), name: shortName, bytes: content.length };
  currentProfile().newFileIds.add(id);
  await currentProfile().files.write(storedFileName(file), content, file.fileType);
  return file;
}

/** A record that names a file may know only its id. */
export type NamedFile = { id: string; fileType?: FileType };

/** A file that another device attached is downloaded when it is first wanted. */
async function fromStorage<T>(
  { id, fileType }: NamedFile,
  how: (storage: ReturnType<typeof fileStorage>, name: string) => Promise<T | null>,
) {
  const storage = currentProfile().files;
  const file = fileType ? { id, fileType } : await readLog((db) => rowById(db, 'attachment', id));
  if (!file) throw new Refusal({ code: 'fileMissing' });
  let found = await how(storage, storedFileName(file));
  if (!found && appStore.getState().account.signedIn) {
    await (await connectAccount()).download(file).catch((cause: unknown) => {
      throw new Refusal({ code: 'fileMissing' }, { cause });
    });
    found = await how(storage, storedFileName(file));
  }
  if (!found) throw new Refusal({ code: 'fileMissing' });
  return found;
}

export const fileUri = (file: NamedFile) => fromStorage(file, (storage, name) => storage.uri(name));

export const fileContent = (file: NamedFile) => fromStorage(file, (storage, name) => storage.read(name));

const idOf = (name: string) => name.replace(/\.\w+$/, '');

/** Removes the files of deleted records and abandoned forms, and the copy of what was last shared. */
export async function sweepFiles() {
  const { files: storage, newFileIds } = currentProfile();
  const names = await storage.names();
  const unused = new Set(await readLog((db) => unusedFiles(db, names.map(idOf))));
  for (const name of names) if (unused.has(idOf(name)) && !newFileIds.has(idOf(name))) await storage.remove(name);
  await removeOutgoing();
}
