import { Stack } from 'expo-router';
import { useDeferredValue } from 'react';

import { PreloadBoundary } from '@/components/layout/PreloadBoundary';
import { SyncStarter } from '@/features/account';
import { AlertScheduler } from '@/features/alerts';
import { reminderAlerts } from '@/features/reminders';
import { paymentAlerts } from '@/features/rentals';
import { WidgetUpdater } from '@/features/widgets';
import { AppFrame } from '@/providers/AppFrame';
import { useStored } from '@/store/appStore';

import { useReducesMotion } from '../useReducesMotion';
import { ClockWatcher } from './ClockWatcher';
import { ScreenGuard } from './ScreenGuard';

function BackgroundTasks() {
  const hasLog = useStored(({ runtime, account }) => runtime.logStatus === 'open' && account.profileKey !== null);
  // They start after the first screen has been drawn.
  const isOpen = useDeferredValue(hasLog) && hasLog;
  return (
    <>
      {isOpen && <ClockWatcher />}
      {isOpen && <AlertScheduler sources={[reminderAlerts, paymentAlerts]} />}
      <SyncStarter />
      <WidgetUpdater />
    </>
  );
}

export function RootStack() {
  const reducesMotion = useReducesMotion();
  return (
    <AppFrame>
      <Stack
        screenOptions={{ headerShown: false, animation: reducesMotion ? 'none' : 'default' }}
        screenLayout={({ route, children }) => (
          <PreloadBoundary route={route}>
            <ScreenGuard routeName={route.name}>{children}</ScreenGuard>
          </PreloadBoundary>
        )}
      />
      <BackgroundTasks />
    </AppFrame>
  );
}
