import { MissingPage } from '@/components/layout/MissingPage';

export function UnknownRouteScreen() {
  return <MissingPage record={null} />;
}
