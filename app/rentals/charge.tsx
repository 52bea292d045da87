import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/ChargeEditorScreen').then((module) => module.ChargeEditorScreen),
);
