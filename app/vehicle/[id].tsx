export { VehicleScreen as default } from '@/features/vehicles/screens/VehicleScreen';
