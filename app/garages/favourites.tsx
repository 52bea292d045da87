import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/garages/screens/MyGaragesScreen').then((module) => module.MyGaragesScreen),
);
