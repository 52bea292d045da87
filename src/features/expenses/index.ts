export { ExpenseRow } from './components/ExpenseRow';
