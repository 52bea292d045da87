export { ReminderHistoryScreen as default } from '@/features/reminders/screens/ReminderHistoryScreen';
