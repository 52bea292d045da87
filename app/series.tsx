export { SeriesScreen as default } from '@/features/expenses/screens/SeriesScreen';
