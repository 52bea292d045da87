import { Stack } from 'expo-router';

import { AccountKeeper } from '@/features/account';
import { AlertKeeper } from '@/features/alerts';
import { reminderAlerts } from '@/features/reminders';
import { paymentAlerts } from '@/features/rentals';
import { WidgetKeeper } from '@/features/widgets';
import { AppFrame } from '@/providers/AppFrame';
import { useStored } from '@/store/appStore';

import { useReducesMotion } from '../useReducesMotion';
import { LogKeeper } from './LogKeeper';
import { ScreenGuard } from './ScreenGuard';

function Keepers() {
  const isOpen = useStored(({ runtime, account }) => runtime.logStatus === 'open' && account.profileKey !== null);
  return (
    <>
      {isOpen && <LogKeeper />}
      {isOpen && <AlertKeeper sources={[reminderAlerts, paymentAlerts]} />}
      <AccountKeeper />
      <WidgetKeeper />
    </>
  );
}

export function RootStack() {
  const reducesMotion = useReducesMotion();
  return (
    <AppFrame>
      <Stack
        screenOptions={{ headerShown: false, animation: reducesMotion ? 'none' : 'default' }}
        screenLayout={({ route, children }) => <ScreenGuard routeName={route.name}>{children}</ScreenGuard>}
      />
      <Keepers />
    </AppFrame>
  );
}
