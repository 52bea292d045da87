export { FillList } from './components/FillList';
