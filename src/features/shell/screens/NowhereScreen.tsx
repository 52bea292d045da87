import { MissingPage } from '@/components/Page';

export function NowhereScreen() {
  return <MissingPage record={null} />;
}
