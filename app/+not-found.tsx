export { NowhereScreen as default } from '@/features/shell/screens/NowhereScreen';
