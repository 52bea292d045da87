import { Stack } from 'expo-router';

import { PreloadBoundary } from '@/components/layout/PreloadBoundary';
import { AppFrame } from '@/providers/AppFrame';

import { useReducesMotion } from '../useReducesMotion';
import { DeferredStart } from './DeferredStart';
import { ScreenGuard } from './ScreenGuard';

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
      <DeferredStart />
    </AppFrame>
  );
}
