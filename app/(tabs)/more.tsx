export { MoreMenuScreen as default } from '@/features/settings/screens/MoreMenuScreen';
