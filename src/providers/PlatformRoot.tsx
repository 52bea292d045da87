import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useStored } from '@/store/appStore';

import { APP_FONTS } from './appFonts';

void preventAutoHideAsync();

export type PlatformRootProps = { children: ReactNode };

export function PlatformRoot({ children }: PlatformRootProps) {
  const [haveArrived, fontError] = useFonts(APP_FONTS);
  const fontsLoaded = haveArrived || !!fontError;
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
