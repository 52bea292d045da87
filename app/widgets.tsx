import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/widgets/screens/WidgetPreviewScreen').then((module) => module.WidgetPreviewScreen),
);
