import { useEffect } from 'react';

import { deferredCode } from '@/deferred/deferredCode';
import { useStored } from '@/store/appStore';
import { readsRefreshed } from '@/store/queries/useLog';

const RETRY_MS = 5000;

const BackgroundTasks = deferredCode.onceLoaded((code) => code.BackgroundTasks);

const keepLoading = () => void deferredCode.load().catch(() => setTimeout(keepLoading, RETRY_MS));

/** Loads the rest of the app, and starts its tasks, once the first screen has its figures. */
export function DeferredStart() {
  const isOpening = useStored(({ runtime, account }) => account.profileKey !== null && runtime.logStatus === 'opening');
  useEffect(() => {
    if (!isOpening) void readsRefreshed().then(keepLoading);
  }, [isOpening]);
  return <BackgroundTasks />;
}
