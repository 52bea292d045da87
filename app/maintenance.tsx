import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(
  async () => (await import('@/features/maintenance/screens/JobEditorScreen')).JobEditorScreen,
);
