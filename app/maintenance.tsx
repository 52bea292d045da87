export { JobEditorScreen as default } from '@/features/maintenance/screens/JobEditorScreen';
