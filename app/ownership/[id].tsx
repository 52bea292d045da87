import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/ownership/screens/OwnershipScreen').then((module) => module.OwnershipScreen),
);
