import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/RentalRatesScreen').then((module) => module.RentalRatesScreen),
);
