import { LIMITS } from '@/domain/records/limits';

import type * as Phone from './storageRisks';

export const storageRisks: typeof Phone.storageRisks = {
  async nearlyFull() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage < LIMITS.attachmentBytes;
  },
  mayBeCleared: async () => !(await navigator.storage.persisted()),
};
