import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { FloatingPill } from '@/components/controls/FloatingPill';
import { SearchBox } from '@/components/controls/SearchBox';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { EmptyState } from '@/components/display/EmptyState';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import { Page } from '@/components/layout/Page';
import { PagedList } from '@/components/lists/PagedList';
import { type OpenReminder, openReminders } from '@/db/reads/reminders';
import type { VehicleRow } from '@/db/schema';
import { isPremium } from '@/domain/account/plan';
import { matchesSearch, searchText } from '@/domain/input/searchText';
import { LIMITS } from '@/domain/records/limits';
import { ReminderTag, reminderTitle } from '@/features/reminders';
import { useStored } from '@/store/appStore';
import { useLog } from '@/store/queries/useLog';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { FirstVehicle } from '../components/FirstVehicle';
import { valueText, VehicleIdentity } from '../components/VehicleIdentity';
import { addVehicle } from '../vehicleActions';

const MOST_WITHOUT_SEARCH = 5;

function VehicleCard({ vehicle, next }: { vehicle: VehicleRow; next?: OpenReminder }) {
  const format = useFormat();
  const { t } = format;
  return (
    <TouchTarget
      onPress={() => router.navigate({ pathname: '/vehicle/[id]', params: { id: vehicle.id } })}
      className="mx-4 mt-3 rounded-xl bg-surface p-4"
    >
      <View className="flex-row items-center border-b border-line pb-3">
        <VehicleIdentity vehicle={vehicle} detail={vehicle.plate}>
          {next && <ReminderTag state={next.outlook.state} name={reminderTitle(format, next)} />}
        </VehicleIdentity>
        <View className="hidden min-[360px]:flex">
          <AppIcon name="chevron-forward" />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2 pt-3">
        <LabelledFigure
          className="basis-24"
          label={t('field.odometer')}
          value={format.distance(vehicle.currentOdometer, vehicle.distanceUnit)}
        />
        <LabelledFigure className="basis-24" label={t('vehicle.estimatedValue')} value={valueText(format, vehicle)} />
      </View>
    </TouchTarget>
  );
}

function FreePlaces() {
  const { t } = useFormat();
  const used = useStored(({ runtime }) => (isPremium(runtime.entitlement, runtime.now) ? null : runtime.vehiclesInUse));
  return (
    used !== null && (
      <AppText size="small" tone="muted" className="shrink pr-3">
        {t('vehicle.freePlaces', { used, limit: LIMITS.freeVehicles })}
      </AppText>
    )
  );
}

export function VehiclesScreen() {
  const { t, today } = useFormat();
  const vehicles = useVehicles();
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
          <VehicleCard vehicle={vehicle} next={reminders?.find(({ vehicleId }) => vehicleId === vehicle.id)} />
        )}
      />
      {!!vehicles?.length && <FloatingPill label={t('vehicle.add')} onPress={addVehicle} />}
    </Page>
  );
}
