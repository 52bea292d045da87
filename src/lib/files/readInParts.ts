import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { ByteSource } from '@/domain/files/byteStreams';

import { discardCached } from './fileStorage';

/** For a picked file that may not fit in memory. */
export async function readInParts<T>({ uri }: DocumentPickerAsset, work: (source: ByteSource) => Promise<T>) {
  const file = new File(uri);
  const handle = file.open();
  async function read(start: number, length: number) {
    handle.offset = start;
    return handle.readBytes(length);
  }
  try {
    return await work({ size: file.size, read });
  } finally {
    handle.close();
    discardCached(uri);
  }
}
