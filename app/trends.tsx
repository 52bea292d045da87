export { LazyTrendsScreen as default } from '@/features/statistics/screens/LazyTrendsScreen';
