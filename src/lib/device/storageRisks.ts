import { Paths } from 'expo-file-system';

const LEAST_FREE_BYTES = 50 * 1024 * 1024;

export const storageRisks = {
  nearlyFull: async () => Paths.availableDiskSpace < LEAST_FREE_BYTES,
  /** A phone never clears an app's documents by itself. */
  mayBeCleared: async () => false,
};
