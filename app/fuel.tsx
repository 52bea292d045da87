export { FillScreen as default } from '@/features/fuel/screens/FillScreen';
