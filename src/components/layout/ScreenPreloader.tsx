import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { appStore, useStored } from '@/store/appStore';
import { runtimeChanged } from '@/store/runtime/runtimeSlice';

// The screen that asks is drawn first.
const DELAY_MS = 150;

type Target = Extract<Href, { pathname: string }>;

function Preload({ hrefText }: { hrefText: string }) {
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        const href = JSON.parse(hrefText) as Target;
        router.prefetch(href);
        appStore.dispatch(runtimeChanged({ preloadedPath: href.pathname }));
      }, DELAY_MS);
      return () => {
        clearTimeout(timer);
        appStore.dispatch(runtimeChanged({ preloadedPath: null }));
      };
    }, [hrefText]),
  );
  return null;
}

/**
 * Has the screen that usually comes next drawn out of sight, so that a tap only shows it. A form takes its values
 * when it is drawn, so that starts again after a write and on a new day.
 */
export function ScreenPreloader({ href }: { href: Target }) {
  const moment = useStored(({ runtime }) => `${runtime.revision} ${runtime.today}`);
  return <Preload key={moment} hrefText={JSON.stringify(href)} />;
}
