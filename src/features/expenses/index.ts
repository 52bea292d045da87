export { CategoryShares } from './components/CategoryShares';
export { ExpenseList } from './components/ExpenseList';
export { ExpenseRow } from './components/ExpenseRow';
