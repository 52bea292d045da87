import { lazily } from '@/components/lazily';

export default lazily(() => import('@/features/rentals/screens/ReportScreen').then((module) => module.ReportScreen));
