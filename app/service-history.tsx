import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/maintenance/screens/ServiceHistoryScreen').then((module) => module.ServiceHistoryScreen),
);
