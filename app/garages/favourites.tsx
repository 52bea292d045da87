import { lazily } from '@/components/lazily';

export default lazily(() =>
  import('@/features/garages/screens/FavouritesScreen').then((module) => module.FavouritesScreen),
);
