import { useState } from 'react';
import { View } from 'react-native';

import { FloatingPill } from '@/components/controls/FloatingPill';
import { SearchBox } from '@/components/controls/SearchBox';
import { AppText } from '@/components/display/AppText';
import { EmptyState } from '@/components/display/EmptyState';
import { Page } from '@/components/layout/Page';
import { ScreenPreloader } from '@/components/layout/ScreenPreloader';
import { PagedList } from '@/components/lists/PagedList';
import { openReminders } from '@/db/reads/reminders';
import { isPremium } from '@/domain/account/plan';
import { matchesSearch, searchText } from '@/domain/input/searchText';
import { LIMITS } from '@/domain/records/limits';
import { useStored } from '@/store/appStore';
import { useLog } from '@/store/queries/useLog';
import { useActiveVehicle, useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { addVehicle } from '../addVehicle';
import { FirstVehicle } from '../components/FirstVehicle';
import { VehicleCard } from '../components/VehicleCard';

const MOST_WITHOUT_SEARCH = 5;

function FreePlaces() {
  const { t } = useFormat();
  const used = useStored(({ runtime }) => (isPremium(runtime.entitlement, runtime.now) ? null : runtime.vehiclesInUse));
  return (
    used !== null && (
      <AppText size="small" tone="muted" className="shrink pr-3">
        {t(used < LIMITS.freeVehicles ? 'vehicle.freePlaces' : 'vehicle.freePlanFull', {
          used,
          limit: LIMITS.freeVehicles,
        })}
      </AppText>
    )
  );
}

export function VehiclesScreen() {
  const { t, today } = useFormat();
  const vehicles = useVehicles();
  const active = useActiveVehicle();
  const reminders = useLog(openReminders, { today });
  const [query, setQuery] = useState('');
  const searchable = (vehicles?.length ?? 0) > MOST_WITHOUT_SEARCH;
  const wanted = searchable ? searchText(query) : '';
  const matching = wanted
    ? vehicles?.filter(({ name, make, model, plate }) => matchesSearch(query, name, make, model, plate))
    : vehicles;

  return (
    <Page tab banded title={t('tab.vehicles')} actions={<FreePlaces />}>
      {searchable && (
        <View className="flex-row bg-surface px-4 py-2">
          <SearchBox label={t('vehicle.search')} value={query} onChange={setQuery} />
        </View>
      )}
      <PagedList
        items={matching}
        empty={
          wanted ? (
            <EmptyState icon="search-outline" title={t('common.noMatches')} text={t('common.noMatchesText')} />
          ) : (
            <FirstVehicle />
          )
        }
        row={(vehicle) => (
          <VehicleCard
            compact={searchable}
            vehicle={vehicle}
            next={reminders?.find(({ vehicleId }) => vehicleId === vehicle.id)}
          />
        )}
      />
      {!!vehicles?.length && <FloatingPill label={t('vehicle.add')} onPress={addVehicle} />}
      {active && <ScreenPreloader href={{ pathname: '/vehicle/[id]', params: { id: active.id } }} />}
    </Page>
  );
}
