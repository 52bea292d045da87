export { ContractList } from './components/ContractList';
export { VehicleStageTag } from './components/VehicleStageTag';
export { paymentAlerts } from './paymentAlerts';
