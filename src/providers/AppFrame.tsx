import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { usePalette } from '@/components/theme/useScheme';
import { appStore, useStored } from '@/store/appStore';

import { FormatProvider } from './FormatProvider';
import { OverlayHost } from './OverlayHost';
import { PlatformRoot } from './PlatformRoot';
import { TapShield } from './TapShield';
import { ToastHost } from './ToastHost';

function Themed({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font });
  const settingsLoaded = useStored((state) => state.runtime.settingsLoaded);
  const { surface } = usePalette();
  if (!settingsLoaded) return null;
  return (
    <PlatformRoot fontsLoaded={fontsLoaded || !!fontError}>
      <ThemeProvider
        value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: surface, card: surface } }}
      >
        <OverlayHost>{children}</OverlayHost>
        <ToastHost />
        <TapShield />
      </ThemeProvider>
    </PlatformRoot>
  );
}

export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <Provider store={appStore}>
      <FormatProvider>
        <Themed>{children}</Themed>
      </FormatProvider>
    </Provider>
  );
}
