import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type OutgoingFile = { name: string; mimeType: string; content: Uint8Array | string };

export async function shareFile({ name, mimeType, content }: OutgoingFile) {
  const copy = new File(Paths.cache, name);
  copy.create({ overwrite: true });
  copy.write(content);
  await shareAsync(copy.uri, { mimeType });
}
