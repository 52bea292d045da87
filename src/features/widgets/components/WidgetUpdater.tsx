import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

import { refreshWidgets } from '../refreshWidgets';

const QUIET_MS = 1500;

/** Rewrites the widgets once changes have paused, and at once on sign-out or when the app is left. */
export function WidgetUpdater() {
  const format = useFormat();
  const revision = useStored((state) => state.runtime.revision);
  const activeVehicleId = useStored((state) => state.settings.activeVehicleId);
  const profileKey = useStored((state) => state.account.profileKey);
  const isReady = useStored(({ runtime }) => runtime.settingsLoaded && (!profileKey || runtime.logStatus === 'open'));

  useEffect(() => {
    if (!isReady) return;
    const timer = setTimeout(refresh, profileKey ? QUIET_MS : 0);
    const leaving = AppState.addEventListener('change', refresh);
    function stop() {
      clearTimeout(timer);
      leaving.remove();
    }
    function refresh() {
      stop();
      // The log itself is safe, and the next change or launch tries again.
      refreshWidgets().catch((error: unknown) => console.warn('The widgets were not updated', error));
    }
    return stop;
  }, [isReady, profileKey, revision, format, activeVehicleId]);
  return null;
}
