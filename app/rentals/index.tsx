import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/RentalsScreen').then((module) => module.RentalsScreen),
);
