import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/papers/screens/PapersScreen').then((module) => module.PapersScreen),
);
