import { useEffect } from 'react';
import { AppState } from 'react-native';

import { catchUpSeries } from '@/db/commands/expenses';
import { verifiedEntitlement } from '@/lib/billing';
import { attemptWrite } from '@/providers/attempt';
import { appStore, useStored } from '@/store/appStore';
import { billing } from '@/store/entitlement';
import { sweepFiles } from '@/store/files';
import { clockTicked, runtimeChanged } from '@/store/runtime';
import { useVehicles } from '@/store/useLog';

const TICK_MS = 10_000;

async function verifyEntitlement() {
  const entitlement = await verifiedEntitlement(billing, appStore.getState().runtime.entitlement);
  appStore.dispatch(runtimeChanged({ entitlement }));
}

/** Keeps up with time while the logbook is open: a new day, a lapsed plan, recurring expenses that fall due. */
export function LogKeeper() {
  const today = useStored((state) => state.runtime.today);
  // Keeps the list cached, so that a form opens without waiting for it.
  useVehicles();

  useEffect(() => void attemptWrite(catchUpSeries), [today]);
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
