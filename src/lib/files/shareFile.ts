import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { emptiedOutgoingFolder } from './fileStorage';

export type OutgoingFile = { name: string; mimeType: string; content: Uint8Array | string };

export async function shareFile({ name, mimeType, content }: OutgoingFile) {
  const copy = new File(emptiedOutgoingFolder(), name);
  copy.create();
  copy.write(content);
  await shareAsync(copy.uri, { mimeType });
}
