import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import type { VehicleRow } from '@/db/schema';
import { joinDetails, NO_FIGURE } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

/** What a garage or an officer asks for, ready to be read out or copied. */
export function VehicleFacts({ vehicle }: { vehicle: VehicleRow }) {
  const { t } = useFormat();
  const { id, name, plate, vin, notes, archived } = vehicle;
  const shown = [
    [t('field.vehicle'), joinDetails(name, plate)],
    [t('vehicle.vin'), vin],
    [t('job.notes'), notes],
  ];
  return (
    <View className="mx-4 my-3 flex-row items-start rounded-xl bg-accent-tint pl-4">
      <View className="flex-1 gap-2 py-3">
        {shown.map(([label, value]) => (
          <View key={label}>
            <AppText size="caption" tone="muted">
              {label}
            </AppText>
            <AppText weight="strong" selectable>
              {value || NO_FIGURE}
            </AppText>
          </View>
        ))}
      </View>
      {!archived && (
        <IconButton
          icon="create-outline"
          tone="accent"
          label={t('vehicle.edit')}
          onPress={() => router.push({ pathname: '/vehicle/form', params: { id } })}
        />
      )}
    </View>
  );
}
