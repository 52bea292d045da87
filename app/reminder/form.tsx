export { ReminderEditorScreen as default } from '@/features/reminders/screens/ReminderEditorScreen';
