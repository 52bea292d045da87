import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/statistics/screens/TrendsScreen').then((module) => module.TrendsScreen),
);
