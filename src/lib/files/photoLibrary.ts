import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library';

import { Refusal } from '@/domain/records/refusal';

/** Null where there is no photo library. */
export const saveToPhotoLibrary: ((uri: string) => Promise<void>) | null = async (uri) => {
  const writeOnly = true;
  if (!(await requestPermissionsAsync(writeOnly, [])).granted) throw new Refusal({ code: 'libraryDenied' });
  await saveToLibraryAsync(uri);
};
