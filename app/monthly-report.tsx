import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/statistics/screens/MonthlyReportScreen').then((module) => module.MonthlyReportScreen),
);
