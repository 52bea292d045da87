export { RootStack as default } from '@/features/shell/components/RootStack';
