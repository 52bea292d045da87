import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(async () => (await import('@/features/reminders/screens/ReminderScreen')).ReminderScreen);
