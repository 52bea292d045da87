import { lazily } from '@/components/lazily';

export default lazily(() => import('@/features/rentals/screens/RentalScreen').then((module) => module.RentalScreen));
