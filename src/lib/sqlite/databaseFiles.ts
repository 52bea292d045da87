import { Directory, File, Paths } from 'expo-file-system';

/** The files that SQLite keeps on this device. */
export async function databaseFiles() {
  const folder = new Directory(Paths.document, 'SQLite');
  const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
  return files.map((file) => ({ name: file.name, size: file.size }));
}
