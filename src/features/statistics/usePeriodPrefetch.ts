import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { LogRead } from '@/store/queries/queryCache';
import { prefetchRead } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import type { PeriodQuery } from './periodFigures';
import type { ChosenScope } from './useScopeChoice';

// The screen in sight, and the one that it preloads, come first.
const DELAY_MS = 500;

/** Reads the figures that another screen opens with, so that it is drawn once and whole. */
export function usePeriodPrefetch(read: LogRead<PeriodQuery, unknown>, { scope, period }: ChosenScope) {
  const { today } = useFormat();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => prefetchRead(read, { scope, period, today }), DELAY_MS);
      return () => clearTimeout(timer);
    }, [read, scope, period, today]),
  );
}
