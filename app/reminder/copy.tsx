import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() =>
  import('@/features/reminders/screens/CopyRemindersScreen').then((module) => module.CopyRemindersScreen),
);
