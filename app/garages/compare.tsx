import { lazily } from '@/components/lazily';

export default lazily(() =>
  import('@/features/garages/screens/ComparisonScreen').then((module) => module.ComparisonScreen),
);
