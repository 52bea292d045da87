export { OdometerScreen as default } from '@/features/odometer/screens/OdometerScreen';
