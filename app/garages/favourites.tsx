import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/garages/screens/FavouritesScreen').then((module) => module.FavouritesScreen),
);
