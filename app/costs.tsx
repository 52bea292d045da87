export { CategoryCostsScreen as default } from '@/features/expenses/screens/CategoryCostsScreen';
