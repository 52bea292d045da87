import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/tires/screens/TireSetEditorScreen').then((module) => module.TireSetEditorScreen),
);
