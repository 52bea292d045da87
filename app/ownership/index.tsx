import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/ownership/screens/OwnershipComparisonScreen').then((module) => module.OwnershipComparisonScreen),
);
