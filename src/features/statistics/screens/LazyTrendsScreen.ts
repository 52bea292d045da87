import { lazyComponent } from '@/components/layout/lazyComponent';

export const LazyTrendsScreen = lazyComponent(() => import('./TrendsScreen').then((module) => module.TrendsScreen));
