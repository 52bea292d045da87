import { lazyComponent } from '@/components/layout/lazyComponent';

export const LazyLinePlot = lazyComponent(() => import('./LinePlot').then((module) => module.LinePlot));
