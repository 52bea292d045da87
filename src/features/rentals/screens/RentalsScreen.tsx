import { Page } from '@/components/layout/Page';
import { PremiumGate } from '@/features/premium';
import { useFormat } from '@/store/selectors';

import { ContractList } from '../components/ContractList';

/** Open to everyone, so that contracts stay readable after a lapse. The write path refuses any change. */
export function ExistingRentalsScreen() {
  return (
    <Page title={useFormat().t('more.rentals')}>
      <ContractList />
    </Page>
  );
}

export function RentalsScreen() {
  return (
    <PremiumGate need="rentals">
      <ExistingRentalsScreen />
    </PremiumGate>
  );
}
