import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/ReportCorrectionScreen').then((module) => module.ReportCorrectionScreen),
);
