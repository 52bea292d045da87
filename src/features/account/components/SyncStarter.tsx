import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showToastMessage } from '@/components/overlay/toast';
import { eraseIfAccountDeleted, keepSyncing } from '@/store/account/accountSync';
import { useStored } from '@/store/appStore';
import { currentFormat } from '@/store/selectors';
import type { SyncEndReason } from '@/sync/engine';

import { openSignIn } from '../openSignIn';

function showEnding(ending: SyncEndReason) {
  if (ending === 'sessionOver') openSignIn();
  else showToastMessage(currentFormat().t('account.delete.done'));
}

const checkForDeletion = () => void eraseIfAccountDeleted(showEnding).catch(() => undefined);

export function SyncStarter() {
  // Each tick of the clock starts sync if it isn't running, as after a deletion that failed.
  const tick = useStored(({ account, runtime }) => account.signedIn && runtime.logStatus === 'open' && runtime.now);
  useEffect(() => {
    if (tick) void keepSyncing(showEnding);
  }, [tick]);

  const minuteWithoutSession = useStored(
    ({ account, runtime }) =>
      !!account.holder && !account.signedIn && runtime.logStatus === 'open' && Math.floor(runtime.now / 60_000),
  );
  useEffect(() => {
    if (!minuteWithoutSession) return;
    checkForDeletion();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && checkForDeletion());
    return () => foreground.remove();
  }, [minuteWithoutSession]);
  return null;
}
