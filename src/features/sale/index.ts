export { SaleNotice } from './components/SaleNotice';
export { saleActions } from './saleActions';
