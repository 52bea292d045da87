export { ContractList } from './components/ContractList';
export { paymentAlerts } from './paymentAlerts';
