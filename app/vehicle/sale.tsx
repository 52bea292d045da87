import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/sale/screens/SaleEditorScreen').then((module) => module.SaleEditorScreen),
);
