import { lazily } from '@/components/lazily';

export default lazily(() =>
  import('@/features/garages/screens/GarageFinderScreen').then((module) => module.GarageFinderScreen),
);
