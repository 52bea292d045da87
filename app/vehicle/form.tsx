export { VehicleEditorScreen as default } from '@/features/vehicles/screens/VehicleEditorScreen';
