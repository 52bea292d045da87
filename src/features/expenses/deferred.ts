export { CategoryShares } from './components/CategoryShares';
export { ExpenseList } from './components/ExpenseList';
