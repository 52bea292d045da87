import { Asset } from 'expo-asset';
import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useScheme } from '@/components/theme/useScheme';
import { useStored } from '@/store/appStore';

import { APP_FONTS } from './appFonts';
import type { PlatformRootProps } from './PlatformRoot';

// Not through expo-font, which polls for them and restyles the page for each.
for (const [family, file] of Object.entries(APP_FONTS)) {
  const font = new FontFace(family, `url("${Asset.fromModule(file).uri}")`);
  document.fonts.add(font);
  font.load().catch(() => undefined);
}

// After the start, so that filling the offline cache doesn't slow it.
const OFFLINE_WORKER_DELAY_MS = 2000;
// The app works without it, only not across a reload with no connection.
if (!__DEV__)
  setTimeout(() => navigator.serviceWorker?.register('/offline.js').catch(() => undefined), OFFLINE_WORKER_DELAY_MS);

/** A centred phone-width column. Text doesn't wait for the fonts. */
export function PlatformRoot({ children }: PlatformRootProps) {
  const scheme = useScheme();
  const language = useStored((state) => state.settings.language);
  useLayoutEffect(() => colorScheme.set(scheme), [scheme]);
  useLayoutEffect(() => document.documentElement.setAttribute('lang', language), [language]);

  return (
    <View role="main" className="mx-auto w-full max-w-phone flex-1 overflow-hidden bg-surface">
      {children}
    </View>
  );
}
