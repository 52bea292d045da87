import { Directory, File, Paths } from 'expo-file-system';

/** One user's files, by name. Paths are never stored, because iOS moves the app's folder at each update. */
export function fileStorage(profileKey: string) {
  const folder = new Directory(Paths.document, 'files', profileKey);
  const existing = (name: string) => [new File(folder, name)].find((file) => file.exists);

  return {
    async write(name: string, content: Uint8Array, _mimeType: string) {
      folder.create({ intermediates: true, idempotent: true });
      // A crash leaves a stray part behind, never half a file under its real name.
      const part = new File(folder, `part-${name}`);
      part.write(content);
      existing(name)?.delete();
      part.move(new File(folder, name));
    },
    read: async (name: string): Promise<Uint8Array | null> => (await existing(name)?.bytes()) ?? null,
    uri: async (name: string) => existing(name)?.uri ?? null,
    names: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
    remove: async (name: string) => existing(name)?.delete(),
    async clear() {
      if (folder.exists) folder.delete();
      await removeOutgoing();
    },
  };
}

/** Pickers and printing leave their results in the cache, where nothing would erase them. */
export function discardCached(uri: string) {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

export const takeCached = (uri: string): Promise<Uint8Array> => new File(uri).bytes().finally(() => discardCached(uri));

export const removeOutgoing = async () => void emptiedOutgoingFolder();

/** Holds the one file that is being shared. */
export function emptiedOutgoingFolder() {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}
