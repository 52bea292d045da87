import { useEffect } from 'react';
import { AppState } from 'react-native';

import { tryWrite } from '@/components/actions/tryAction';
import { catchUpSeries } from '@/db/commands/catchUpSeries';
import { forgetOldDeletedEntries } from '@/db/commands/recentlyDeleted';
import { verifiedEntitlement } from '@/lib/account/billing';
import { billing } from '@/store/account/billing';
import { appStore, useStored } from '@/store/appStore';
import { sweepFiles } from '@/store/profile/storedFiles';
import { useVehicles } from '@/store/queries/useVehicles';
import { clockTicked, runtimeChanged } from '@/store/runtime/runtimeSlice';

const TICK_MS = 10_000;

async function verifyEntitlement() {
  const entitlement = await verifiedEntitlement(billing, appStore.getState().runtime.entitlement);
  appStore.dispatch(runtimeChanged({ entitlement }));
}

/** Keeps up with time while the logbook is open: a new day, a lapsed plan, recurring expenses that fall due. */
export function ClockWatcher() {
  const today = useStored((state) => state.runtime.today);
  // Keeps the list cached, so that a form opens without waiting for it.
  useVehicles();

  useEffect(() => void tryWrite((tx) => catchUpSeries(tx).then(() => forgetOldDeletedEntries(tx))), [today]);
  useEffect(() => {
    const tick = () => appStore.dispatch(clockTicked(Date.now()));
    const timer = setInterval(tick, TICK_MS);
    const foreground = AppState.addEventListener('change', tick);
    void verifyEntitlement();
    // What can't be swept now is swept at the next launch.
    sweepFiles().catch(() => undefined);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);
  return null;
}
