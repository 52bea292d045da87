export { FileScreen as default } from '@/features/files/screens/FileScreen';
