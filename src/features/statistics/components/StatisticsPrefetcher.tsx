import { periodFigures } from '../periodFigures';
import { usePeriodPrefetch } from '../usePeriodPrefetch';
import { useScopeChoice } from '../useScopeChoice';

export function StatisticsPrefetcher() {
  usePeriodPrefetch(periodFigures, useScopeChoice());
  return null;
}
