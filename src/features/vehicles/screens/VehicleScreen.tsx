import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ensurePremium } from '@/components/actions/premiumOffer';
import { IconButton } from '@/components/controls/IconButton';
import { SearchBox } from '@/components/controls/SearchBox';
import { TabStrip } from '@/components/controls/TabStrip';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { isOneOf } from '@/domain/records/vocabulary';
import { ExpenseList } from '@/features/expenses/deferred';
import { FillList } from '@/features/fuel/deferred';
import { JobList } from '@/features/maintenance';
import { StarterOffer } from '@/features/reminders';
import { ReminderList } from '@/features/reminders/deferred';
import { ContractList } from '@/features/rentals/deferred';
import { useVehicle } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { VehicleSummary } from '../components/VehicleSummary';
import { editVehicle, vehicleMenu } from '../vehicleActions';

const LISTS = {
  fuel: FillList,
  maintenance: JobList,
  expenses: ExpenseList,
  reminders: ReminderList,
  rentals: ContractList,
};
const TABS = Object.keys(LISTS) as (keyof typeof LISTS)[];

export function VehicleScreen() {
  const { t } = useFormat();
  const params = useLocalSearchParams<{ id: string; tab?: string; added?: string }>();
  const vehicle = useVehicle(params.id);
  const [tab, setTab] = useState(isOneOf(TABS, params.tab) ? params.tab : 'fuel');
  const [search, setSearch] = useState<string | null>(null);
  const [offersStarter, setOffersStarter] = useState(!!params.added);
  if (!vehicle) return <MissingPage record={vehicle} />;

  const List = LISTS[tab];
  const header = (
    <>
      {search === null && <VehicleSummary vehicle={vehicle} />}
      {search === null && offersStarter && (
        <StarterOffer vehicleId={vehicle.id} onDismiss={() => setOffersStarter(false)} />
      )}
      <TabStrip
        label={t('vehicle.records')}
        options={TABS.map((value) => ({ value, label: t(`vehicle.tab.${value}`) }))}
        value={tab}
        onChange={async (next) => (next !== 'rentals' || (await ensurePremium('rentals'))) && setTab(next)}
      />
    </>
  );
  const actions = (
    <>
      {search === null && <IconButton icon="search-outline" label={t('common.search')} onPress={() => setSearch('')} />}
      {!vehicle.archived && (
        <IconButton icon="create-outline" label={t('vehicle.edit')} onPress={() => editVehicle(vehicle.id)} />
      )}
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        label={t('common.optionsFor', { name: vehicle.name })}
        onPress={() => vehicleMenu(vehicle)}
      />
    </>
  );

  return (
    <Page title={vehicle.name} actions={actions}>
      {search !== null && (
        <View className="flex-row pl-4 pr-1 pt-2">
          <SearchBox autoFocus label={t('vehicle.searchRecords')} value={search} onChange={setSearch} />
          <IconButton icon="close" label={t('vehicle.closeSearch')} onPress={() => setSearch(null)} />
        </View>
      )}
      <List vehicle={vehicle} header={header} search={search} />
    </Page>
  );
}
