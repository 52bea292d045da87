import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { Refusal } from '@/domain/records/refusal';

import { discardCached, takeCached } from './fileStorage';

export type PickedFile = { name: string; content: Uint8Array };

const LONGEST_SIDE = 2400;

const refuse =
  (code: 'fileType' | 'fileUnreadable') =>
  (cause: unknown): never => {
    throw new Refusal({ code }, { cause });
  };

/** Encoding a photo afresh shrinks it and drops its GPS tags. */
async function reencoded({ uri, width, height, mimeType }: ImagePickerAsset) {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    image.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  // JPEG has no transparency, and would turn it black.
  const format = /png|gif|webp|svg/.test(mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await (await image.renderAsync()).saveAsync({ format, compress: 0.8 });
  return takeCached(saved.uri);
}

export async function pickPhoto(source: 'camera' | 'library'): Promise<PickedFile | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw new Refusal({ code: 'cameraDenied' });
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const photo = (await launch({ mediaTypes: 'images' }).catch(refuse('fileType'))).assets?.[0];
  if (!photo) return null;
  return {
    name: photo.fileName ?? '',
    content: await reencoded(photo)
      .catch(refuse('fileUnreadable'))
      .finally(() => discardCached(photo.uri)),
  };
}

/** Reads nothing of it yet. */
export const chooseDocument = async (type: string | string[]) =>
  (await getDocumentAsync({ type, base64: false })).assets?.[0] ?? null;

/** `checkSize` gets its say before anything is read. */
export async function pickDocument(
  type: string | string[],
  checkSize: (bytes: number) => void,
): Promise<PickedFile | null> {
  const file = await chooseDocument(type);
  if (!file) return null;
  try {
    checkSize(file.size ?? 0);
  } catch (error) {
    discardCached(file.uri);
    throw error;
  }
  return { name: file.name, content: await takeCached(file.uri).catch(refuse('fileUnreadable')) };
}
