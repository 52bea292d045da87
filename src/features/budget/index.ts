export { BudgetMeter } from './components/BudgetMeter';
export { ExpectedCosts } from './components/ExpectedCosts';
export { openBudget } from './openBudget';
