import { View } from 'react-native';

import { PillChip } from '@/components/controls/PillChip';
import { AppText } from '@/components/display/AppText';
import type { FuelSummary } from '@/db/reads/fills';
import type { VehicleRow } from '@/db/schema';
import { monthOf } from '@/domain/measures/calendar';
import { addEntry } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

export const QUICK_KINDS = ['fill', 'expense', 'job'] as const;

export function MonthSummary({ vehicle, total, fuel }: { vehicle: VehicleRow; total: number; fuel?: FuelSummary }) {
  const format = useFormat();
  const { t } = format;
  return (
    <View className="gap-1.5 px-4 pb-2 pt-3">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <View accessible className="max-w-full">
          <AppText size="small" tone="muted">
            {joinDetails(format.monthName(monthOf(format.today)), t('home.allVehicles'))}
          </AppText>
          <AppText size="hero" weight="heavy">
            {format.money(total)}
          </AppText>
        </View>
        {fuel?.average && (
          <View accessible className="max-w-full items-end pb-0.5">
            <AppText weight="heavy">{format.economy(fuel.average, fuel.fuel)}</AppText>
            <AppText size="caption" tone="muted">
              {t('home.average', { name: vehicle.name })}
            </AppText>
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {QUICK_KINDS.map((kind) => (
          <PillChip
            key={kind}
            icon="add"
            className="grow"
            highlighted={kind === 'fill'}
            label={t(`home.quick.${kind}`)}
            onPress={() => addEntry(kind, { vehicleId: vehicle.id })}
          />
        ))}
      </View>
    </View>
  );
}
