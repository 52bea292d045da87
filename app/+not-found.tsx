export { UnknownRouteScreen as default } from '@/features/shell/screens/UnknownRouteScreen';
