export { JobScreen as default } from '@/features/maintenance/screens/JobScreen';
