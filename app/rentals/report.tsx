import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/ConditionReportScreen').then((module) => module.ConditionReportScreen),
);
