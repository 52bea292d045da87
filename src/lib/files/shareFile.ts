import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ByteSink } from '@/domain/files/byteStreams';

import { emptiedOutgoingFolder } from './fileStorage';

type FileLabel = { name: string; mimeType: string };
export type OutgoingFile = FileLabel & { content: Uint8Array | string };

const SHEET_OPENS_MS = 1000;

function showShareSheet({ uri }: File, mimeType: string) {
  const sharing = shareAsync(uri, { mimeType });
  // On iOS it never settles if the user picks Mail and then cancels, so only a failure to open is waited for.
  return Platform.OS === 'ios'
    ? Promise.race([sharing, new Promise<void>((resolve) => setTimeout(resolve, SHEET_OPENS_MS))])
    : sharing;
}

function newOutgoingFile(name: string) {
  const file = new File(emptiedOutgoingFolder(), name);
  file.create();
  return file;
}

export async function shareFile({ name, mimeType, content }: OutgoingFile) {
  const copy = newOutgoingFile(name);
  copy.write(content);
  await showShareSheet(copy, mimeType);
}

/** For a file that may not fit in memory. `fill` writes it, and answers whether to go on and share it. */
export async function shareLargeFile({ name, mimeType }: FileLabel, fill: (sink: ByteSink) => Promise<boolean>) {
  const file = newOutgoingFile(name);
  const handle = file.open();
  let isWanted = false;
  try {
    isWanted = await fill(async (bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
    if (!isWanted) file.delete();
  }
  if (isWanted) await showShareSheet(file, mimeType);
}
