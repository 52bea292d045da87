export { LostPasswordScreen as default } from '@/features/account/screens/LostPasswordScreen';
