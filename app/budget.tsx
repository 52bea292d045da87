import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/budget/screens/BudgetEditorScreen').then((module) => module.BudgetEditorScreen),
);
