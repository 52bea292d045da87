import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/SettleUpScreen').then((module) => module.SettleUpScreen),
);
