export { PremiumScreen as default } from '@/features/premium/screens/PremiumScreen';
