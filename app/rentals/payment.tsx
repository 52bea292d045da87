import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/PaymentEditorScreen').then((module) => module.PaymentEditorScreen),
);
