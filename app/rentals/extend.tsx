import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/ExtendRentalScreen').then((module) => module.ExtendRentalScreen),
);
