import type { KeptFile } from '@/db/commands/attachments';
import { unusedFiles } from '@/db/reads/attachments';
import { checkedFileType, FILE_EXTENSIONS } from '@/domain/fileType';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { fileShelf } from '@/lib/fileShelf';
import { newId } from '@/lib/newId';
import type { PickedFile } from '@/lib/pickFile';

import { appStore } from './appStore';
import { readLog } from './openLog';

export type FileRef = Pick<KeptFile, 'id' | 'fileType'>;

export const currentShelf = () => fileShelf(appStore.getState().account.profileKey ?? '');

export const shelfName = ({ id, fileType }: FileRef) => `${id}.${FILE_EXTENSIONS[fileType]}`;

// An open form or an Undo may still need these, though no record refers to them.
const touchedSinceLaunch = new Set<string>();

/** Puts a file on the device, ready to be attached. */
export async function keepFile({ name, content }: PickedFile, id = newId()): Promise<KeptFile> {
  const file = { id, fileType: checkedFileType(content), name: name.slice(-LIMITS.nameLength), bytes: content.length };
  touchedSinceLaunch.add(id);
  await currentShelf().write(shelfName(file), content, file.fileType);
  return file;
}

/** A file that another device attached is downloaded when it is first wanted. */
async function fromShelf<T>(
  file: FileRef,
  how: (shelf: ReturnType<typeof fileShelf>, name: string) => Promise<T | null>,
) {
  const shelf = currentShelf();
  let found = await how(shelf, shelfName(file));
  if (!found && appStore.getState().account.signedIn) {
    await (await import('./accountSync')).fetchFile(file).catch((cause: unknown) => {
      throw new Refusal({ code: 'fileMissing' }, { cause });
    });
    found = await how(shelf, shelfName(file));
  }
  if (!found) throw new Refusal({ code: 'fileMissing' });
  return found;
}

export const fileUri = (file: FileRef) => fromShelf(file, (shelf, name) => shelf.uri(name));

export const fileContent = (file: FileRef) => fromShelf(file, (shelf, name) => shelf.read(name));

const idOf = (name: string) => name.replace(/\.\w+$/, '');

/** Run at launch: removes the files of deleted records and abandoned forms. */
export async function sweepFiles() {
  const shelf = currentShelf();
  const names = await shelf.names();
  const unused = new Set(await readLog((db) => unusedFiles(db, names.map(idOf))));
  for (const name of names) if (unused.has(idOf(name)) && !touchedSinceLaunch.has(idOf(name))) await shelf.remove(name);
}
