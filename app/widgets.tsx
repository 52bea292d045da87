import { lazily } from '@/components/lazily';

export default lazily(() =>
  import('@/features/widgets/screens/WidgetPreviewScreen').then((module) => module.WidgetPreviewScreen),
);
