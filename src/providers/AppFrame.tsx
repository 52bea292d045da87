import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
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
  const settingsLoaded = useStored((state) => state.runtime.settingsLoaded);
  const { surface } = usePalette();
  if (!settingsLoaded) return null;
  return (
    <PlatformRoot>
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
