export { RentalsToday, VehicleRentalTag, ContractList } from './lazyParts';
export { paymentAlerts } from './paymentAlerts';
