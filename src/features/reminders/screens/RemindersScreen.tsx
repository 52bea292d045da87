import { useState } from 'react';
import { View } from 'react-native';

import { ChipChoice } from '@/components/controls/ChipChoice';
import { FilterChip } from '@/components/controls/FilterChip';
import { Page } from '@/components/layout/Page';
import { joinDetails } from '@/i18n/format';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { ReminderList } from '../components/ReminderList';

const MOST_AS_CHIPS = 4;

export function RemindersScreen() {
  const { t } = useFormat();
  const inUse = useVehicles()?.filter(({ archived }) => !archived) ?? [];
  const [chosenId, setChosenId] = useState<string | null>(null);
  const vehicle = inUse.find(({ id }) => id === chosenId);
  const choice = { label: t('field.vehicle'), value: vehicle?.id ?? null, onChange: setChosenId };
  const options = inUse.map(({ id, name, plate }) => ({
    value: id,
    label: joinDetails(name, inUse.some((other) => other.id !== id && other.name === name) && plate),
  }));

  const filter = (
    <View className="flex-row bg-surface px-4 py-1.5">
      {inUse.length > MOST_AS_CHIPS ? (
        <FilterChip {...choice} allLabel={t('vehicle.all')} options={options} />
      ) : (
        <ChipChoice<string | null> {...choice} options={[{ value: null, label: t('common.all') }, ...options]} />
      )}
    </View>
  );
  return (
    <Page tab title={t('tab.reminders')}>
      <ReminderList vehicle={vehicle} header={inUse.length > 1 ? filter : undefined} />
    </Page>
  );
}
