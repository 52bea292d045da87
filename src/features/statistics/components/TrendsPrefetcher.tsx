import { useEffect } from 'react';

import { LazyTrendsScreen } from '../screens/LazyTrendsScreen';
import { trendFigures } from '../trendFigures';
import { usePeriodPrefetch } from '../usePeriodPrefetch';
import type { ChosenScope } from '../useScopeChoice';
import { LazyLinePlot } from './LazyLinePlot';

/** Has the code and the figures of Trends at hand when it opens. A failure shows then. */
export function TrendsPrefetcher({ chosen }: { chosen: ChosenScope }) {
  useEffect(() => void Promise.allSettled([LazyTrendsScreen.preload(), LazyLinePlot.preload()]), []);
  usePeriodPrefetch(trendFigures, chosen);
  return null;
}
