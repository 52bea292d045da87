import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/ProfitScreen').then((module) => module.ProfitScreen),
);
