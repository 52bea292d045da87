import type * as Phone from './databaseFiles';

const NAME_BYTES = 512;

/** expo-sqlite has no call that lists its files. It keeps them in a pool of six, each starting with its path. */
export const databaseFiles: typeof Phone.databaseFiles = async () => {
  const files = [];
  try {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const [, handle] of pool as unknown as AsyncIterable<[string, FileSystemFileHandle]>) {
      const file = await handle.getFile();
      const [, name] = /^\/([^\0]+)/.exec(await file.slice(0, NAME_BYTES).text()) ?? [];
      if (name) files.push({ name, size: file.size });
    }
  } catch {
    // There is no pool yet, or the browser allows none, which opening the log will say.
    return [];
  }
  return files;
};
