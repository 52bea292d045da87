export { SeriesEditorScreen as default } from '@/features/expenses/screens/SeriesEditorScreen';
