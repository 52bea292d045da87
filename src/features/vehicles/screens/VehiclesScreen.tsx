import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { FloatingPill } from '@/components/buttons';
import { Glyph } from '@/components/Glyph';
import { LabelledFigure } from '@/components/marks';
import { NothingHere } from '@/components/messages';
import { Page } from '@/components/Page';
import { PagedList } from '@/components/PagedList';
import { SearchBox } from '@/components/SearchBox';
import { Tap } from '@/components/Tap';
import { Txt } from '@/components/Txt';
import { type OpenReminder, openReminders } from '@/db/reads/reminders';
import type { VehicleRow } from '@/db/schema';
import { LIMITS } from '@/domain/limits';
import { isPremium } from '@/domain/plan';
import { searchText } from '@/domain/searchText';
import { ReminderTag, reminderTitle } from '@/features/reminders';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';
import { useLog, useVehicles } from '@/store/useLog';

import { FirstVehicle } from '../components/FirstVehicle';
import { valueText, VehicleIdentity } from '../components/VehicleIdentity';
import { addVehicle } from '../vehicleActions';

const MOST_WITHOUT_SEARCH = 5;

function VehicleCard({ vehicle, next }: { vehicle: VehicleRow; next?: OpenReminder }) {
  const format = useFormat();
  const { t } = format;
  return (
    <Tap
      onPress={() => router.navigate({ pathname: '/vehicle/[id]', params: { id: vehicle.id } })}
      className="mx-4 mt-3 rounded-xl bg-surface p-4"
    >
      <View className="flex-row items-center border-b border-line pb-3">
        <VehicleIdentity vehicle={vehicle} detail={vehicle.plate}>
          {next && <ReminderTag state={next.outlook.state} name={reminderTitle(format, next)} />}
        </VehicleIdentity>
        <View className="hidden min-[360px]:flex">
          <Glyph name="chevron-forward" />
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
    </Tap>
  );
}

function FreePlaces() {
  const { t } = useFormat();
  const used = useStored(({ runtime }) => (isPremium(runtime.entitlement, runtime.now) ? null : runtime.vehiclesInUse));
  return (
    used !== null && (
      <Txt size="small" tone="muted" className="shrink pr-3">
        {t('vehicle.freePlaces', { used, limit: LIMITS.freeVehicles })}
      </Txt>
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
    ? vehicles?.filter(({ name, make, model, plate }) =>
        searchText(name, make, model, plate, plate.replace(/\W/g, '')).includes(wanted),
      )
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
            <NothingHere icon="search-outline" title={t('common.noMatches')} text={t('common.noMatchesText')} />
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
