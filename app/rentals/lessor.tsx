import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/LessorScreen').then((module) => module.LessorScreen),
);
