import { Image } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';

import { useStored } from '@/store/appStore';
import { fileUri, type NamedFile } from '@/store/profile/storedFiles';

/** Undefined while it is looked up or fetched; null if it can't be had. */
export function useFileUri({ id, fileType }: NamedFile) {
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  // Another device may still have been uploading it, so each sync tries a missing file again.
  const retry = useStored((state) => found?.uri === null && state.sync.syncedAt);
  useEffect(() => {
    void fileUri({ id, fileType })
      .catch(() => null)
      .then((uri) => setFound({ id, uri }));
  }, [id, fileType, retry]);
  return found?.id === id ? found.uri : undefined;
}

type Props = { file: NamedFile; label?: string; fit?: 'cover' | 'contain'; standIn?: ReactNode };

/** Fills its parent. */
export function StoredImage({ file, label = '', fit = 'cover', standIn }: Props) {
  const uri = useFileUri(file);
  return uri ? (
    <Image source={{ uri }} accessibilityLabel={label} contentFit={fit} style={{ width: '100%', height: '100%' }} />
  ) : (
    standIn
  );
}
