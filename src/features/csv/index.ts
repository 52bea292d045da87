export { exportCsv } from './exportCsv';
