import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/RentalScreen').then((module) => module.RentalScreen),
);
