import { useEffect } from 'react';

import { showToastMessage } from '@/components/overlay/toast';
import { useStored } from '@/store/appStore';
import { currentFormat } from '@/store/selectors';
import type { SyncEndReason } from '@/sync/engine';

import { loadSync, openSignIn } from '../lazyAccount';

function showEnding(ending: SyncEndReason) {
  if (ending === 'sessionOver') openSignIn();
  else showToastMessage(currentFormat().t('account.delete.done'));
}

export function SyncStarter() {
  // Each tick of the clock starts sync if it isn't running, as after a deletion that failed.
  const tick = useStored(({ account, runtime }) => account.signedIn && runtime.logStatus === 'open' && runtime.now);
  useEffect(() => {
    if (tick)
      void loadSync().then(
        ({ keepSyncing }) => keepSyncing(showEnding),
        () => undefined,
      );
  }, [tick]);
  return null;
}
