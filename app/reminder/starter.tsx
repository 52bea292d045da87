export { StarterRemindersScreen as default } from '@/features/reminders/screens/StarterRemindersScreen';
