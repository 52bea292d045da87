import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(
  async () => (await import('@/features/expenses/screens/CategoryCostsScreen')).CategoryCostsScreen,
);
