import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { prefetchRead } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { periodFigures } from '../periodFigures';
import { useScopeChoice } from '../useScopeChoice';

// The tab in sight, and the screen that it preloads, come first.
const DELAY_MS = 500;

/** Reads the figures that Statistics opens with, so that it is drawn once and whole. */
export function StatisticsPrefetcher() {
  const { today } = useFormat();
  const { scope, period } = useScopeChoice();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => prefetchRead(periodFigures, { scope, period, today }), DELAY_MS);
      return () => clearTimeout(timer);
    }, [scope, period, today]),
  );
  return null;
}
