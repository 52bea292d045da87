import { lazily } from '@/components/lazily';

export default lazily(() => import('@/features/rentals/screens/LessorScreen').then((module) => module.LessorScreen));
