import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/rentals/screens/RentalEditorScreen').then((module) => module.RentalEditorScreen),
);
