export { ExpenseEditorScreen as default } from '@/features/expenses/screens/ExpenseEditorScreen';
