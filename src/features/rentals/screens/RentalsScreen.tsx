import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SearchBox } from '@/components/controls/SearchBox';
import { Page } from '@/components/layout/Page';
import { PremiumGate } from '@/features/premium';
import { useFormat } from '@/store/selectors';

import { ContractList } from '../components/ContractList';

/** Open to everyone, so that contracts stay readable after a lapse. The write path decides about any change. */
export function ExistingRentalsScreen() {
  const { t } = useFormat();
  const [search, setSearch] = useState<string | null>(null);
  const actions = (
    <>
      <IconButton icon="cash-outline" label={t('rental.income')} onPress={() => router.navigate('/rentals/income')} />
      <IconButton
        icon={search === null ? 'search-outline' : 'close'}
        label={t(search === null ? 'common.search' : 'vehicle.closeSearch')}
        onPress={() => setSearch(search === null ? '' : null)}
      />
    </>
  );
  return (
    <Page title={t('more.rentals')} actions={actions}>
      {search !== null && (
        <View className="flex-row px-4 pt-2">
          <SearchBox autoFocus label={t('rental.search')} value={search} onChange={setSearch} />
        </View>
      )}
      <ContractList search={search} />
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
