import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/IncomeScreen').then((module) => module.IncomeScreen),
);
