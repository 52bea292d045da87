import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useScheme } from '@/components/theme/useScheme';
import { useStored } from '@/store/appStore';

import type { PlatformRootProps } from './PlatformRoot';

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
