import { lazily } from '@/components/lazily';

export default lazily(() => import('@/features/rentals/screens/RentalsScreen').then((module) => module.RentalsScreen));
