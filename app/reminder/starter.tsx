export { StarterScreen as default } from '@/features/reminders/screens/StarterScreen';
