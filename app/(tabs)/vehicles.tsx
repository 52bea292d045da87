export { VehiclesScreen as default } from '@/features/vehicles/screens/VehiclesScreen';
