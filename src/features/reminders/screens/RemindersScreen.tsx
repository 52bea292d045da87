import { useState } from 'react';
import { View } from 'react-native';

import { FilterChip } from '@/components/controls/FilterChip';
import { Page } from '@/components/layout/Page';
import { joinDetails } from '@/i18n/format';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { ReminderList } from '../components/ReminderList';

export function RemindersScreen() {
  const { t } = useFormat();
  const inUse = useVehicles()?.filter(({ archived }) => !archived) ?? [];
  const [chosenId, setChosenId] = useState<string | null>(null);
  const vehicle = inUse.find(({ id }) => id === chosenId);
  const options = inUse.map(({ id, name, plate }) => ({ value: id, label: joinDetails(name, plate) }));
  const filter = inUse.length > 1 && (
    <View className="max-w-full pr-3">
      <FilterChip
        label={t('field.vehicle')}
        allLabel={t('vehicle.all')}
        options={options}
        value={vehicle?.id ?? null}
        onChange={setChosenId}
      />
    </View>
  );

  return (
    <Page tab title={t('tab.reminders')} actions={filter}>
      <ReminderList vehicle={vehicle} />
    </Page>
  );
}
