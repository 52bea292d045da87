import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/papers/screens/PaperEditorScreen').then((module) => module.PaperEditorScreen),
);
