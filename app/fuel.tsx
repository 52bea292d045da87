export { FillEditorScreen as default } from '@/features/fuel/screens/FillEditorScreen';
