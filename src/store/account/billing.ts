import { storedEntitlement } from '@/db/reads/account';
import { SINGLETON_IDS } from '@/domain/records/ids';
import { localBilling } from '@/lib/account/billing';

import { readLog, writeLog } from '../profile/currentProfile';

/** A store-backed Billing takes this one's place here. */
export const billing = localBilling(
  {
    read: () => readLog(storedEntitlement),
    write: (entitlement) =>
      writeLog((tx) => tx.put('entitlement', [{ ...entitlement, id: SINGLETON_IDS.entitlement }])),
  },
  () => Date.now(),
);
