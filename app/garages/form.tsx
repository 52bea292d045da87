import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/garages/screens/GarageEditorScreen').then((module) => module.GarageEditorScreen),
);
