import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/garages/screens/ComparisonScreen').then((module) => module.ComparisonScreen),
);
