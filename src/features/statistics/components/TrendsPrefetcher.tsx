import { useEffect } from 'react';

import { trendFigures } from '../trendFigures';
import { usePeriodPrefetch } from '../usePeriodPrefetch';
import type { ChosenScope } from '../useScopeChoice';
import { linePlotCode } from './LazyLinePlot';

/** Has the chart code and the figures of Trends at hand when it opens. A failure shows then. */
export function TrendsPrefetcher({ chosen }: { chosen: ChosenScope }) {
  useEffect(() => void linePlotCode.load().catch(() => undefined), []);
  usePeriodPrefetch(trendFigures, chosen);
  return null;
}
