import { lazily } from '@/components/lazily';

export default lazily(() => import('@/features/statistics/screens/TrendsScreen').then((module) => module.TrendsScreen));
