import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useStored } from '@/store/appStore';

void preventAutoHideAsync();

export type PlatformRootProps = { fontsLoaded: boolean; children: ReactNode };

export function PlatformRoot({ fontsLoaded, children }: PlatformRootProps) {
  const theme = useStored((state) => state.settings.theme);
  useLayoutEffect(() => colorScheme.set(theme), [theme]);
  useEffect(() => {
    if (fontsLoaded) void hideAsync();
  }, [fontsLoaded]);

  return (
    <GestureHandlerRootView>
      <StatusBar />
      <KeyboardProvider>{fontsLoaded && children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
