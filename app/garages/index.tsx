import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/garages/screens/GarageFinderScreen').then((module) => module.GarageFinderScreen),
);
