export { FirstVehicle } from './components/FirstVehicle';
