export { RentalsToday } from './components/RentalsToday';
