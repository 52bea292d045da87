import type { StoredFile } from '@/db/commands/attachments';
import { unusedFiles } from '@/db/reads/attachments';
import { checkedFileType, FILE_EXTENSIONS } from '@/domain/files/fileType';
import { LIMITS } from '@/domain/records/limits';
import { Refusal } from '@/domain/records/refusal';
import { fileStorage } from '@/lib/files/fileStorage';
import type { PickedFile } from '@/lib/files/pickFile';
import { newId } from '@/lib/runtime/newId';

import { appStore } from '../appStore';
import { readLog } from './currentProfile';

export type FileRef = Pick<StoredFile, 'id' | 'fileType'>;

export const currentFileStorage = () => fileStorage(appStore.getState().account.profileKey ?? '');

export const storedFileName = ({ id, fileType }: FileRef) => `${id}.${FILE_EXTENSIONS[fileType]}`;

// An open form or an Undo may still need these, though no record refers to them.
const touchedSinceLaunch = new Set<string>();

/** Puts a file on the device, ready to be attached. */
export async function storeOnDevice({ name, content }: PickedFile, id = newId()): Promise<StoredFile> {
  const file = { id, fileType: checkedFileType(content), name: name.slice(-LIMITS.nameLength), bytes: content.length };
  touchedSinceLaunch.add(id);
  await currentFileStorage().write(storedFileName(file), content, file.fileType);
  return file;
}

/** A file that another device attached is downloaded when it is first wanted. */
async function fromStorage<T>(
  file: FileRef,
  how: (storage: ReturnType<typeof fileStorage>, name: string) => Promise<T | null>,
) {
  const storage = currentFileStorage();
  let found = await how(storage, storedFileName(file));
  if (!found && appStore.getState().account.signedIn) {
    await (await import('../account/accountSync')).fetchFile(file).catch((cause: unknown) => {
      throw new Refusal({ code: 'fileMissing' }, { cause });
    });
    found = await how(storage, storedFileName(file));
  }
  if (!found) throw new Refusal({ code: 'fileMissing' });
  return found;
}

export const fileUri = (file: FileRef) => fromStorage(file, (storage, name) => storage.uri(name));

export const fileContent = (file: FileRef) => fromStorage(file, (storage, name) => storage.read(name));

const idOf = (name: string) => name.replace(/\.\w+$/, '');

/** Run at launch: removes the files of deleted records and abandoned forms. */
export async function sweepFiles() {
  const storage = currentFileStorage();
  const names = await storage.names();
  const unused = new Set(await readLog((db) => unusedFiles(db, names.map(idOf))));
  for (const name of names)
    if (unused.has(idOf(name)) && !touchedSinceLaunch.has(idOf(name))) await storage.remove(name);
}
