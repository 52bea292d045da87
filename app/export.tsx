import { lazily } from '@/components/lazily';

export default lazily(() => import('@/features/statistics/screens/ExportScreen').then((module) => module.ExportScreen));
