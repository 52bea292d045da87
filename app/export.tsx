import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/statistics/screens/ExportScreen').then((module) => module.ExportScreen),
);
