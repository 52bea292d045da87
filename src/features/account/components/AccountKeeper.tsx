import { useEffect } from 'react';

import { flash } from '@/providers/toast';
import { useStored } from '@/store/appStore';
import { currentFormat } from '@/store/selectors';
import type { Ending } from '@/sync/engine';

import { loadSync, openSignIn } from '../entrances';

function showEnding(ending: Ending) {
  if (ending === 'sessionOver') openSignIn();
  else flash(currentFormat().t('account.delete.done'));
}

export function AccountKeeper() {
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
