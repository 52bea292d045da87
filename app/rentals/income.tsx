import { lazily } from '@/components/lazily';

export default lazily(() => import('@/features/rentals/screens/IncomeScreen').then((module) => module.IncomeScreen));
