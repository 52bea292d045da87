import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/PayoutEditorScreen').then((module) => module.PayoutEditorScreen),
);
