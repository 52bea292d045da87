export { ReminderScreen as default } from '@/features/reminders/screens/ReminderScreen';
