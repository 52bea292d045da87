import { View } from 'react-native';

import { PillChip } from '@/components/controls/PillChip';
import { AppText } from '@/components/display/AppText';
import type { FuelSummary } from '@/db/reads/fuelSummaries';
import type { VehicleRow } from '@/db/schema';
import { monthOf } from '@/domain/measures/calendar';
import { HomeAverages } from '@/features/fuel';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { quickEntries } from '../quickEntries';

export function MonthSummary({ vehicle, total, fuels }: { vehicle: VehicleRow; total: number; fuels: FuelSummary[] }) {
  const format = useFormat();
  const { t } = format;
  const entries = quickEntries(format, vehicle);
  return (
    <View className="gap-1.5 px-4 pb-2 pt-3">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <View accessible className="max-w-full">
          <AppText size="small" tone="muted">
            {joinDetails(format.heading(format.monthName(monthOf(format.today))), t('home.allVehicles'))}
          </AppText>
          <AppText size="hero" weight="heavy">
            {format.money(total)}
          </AppText>
        </View>
        <HomeAverages vehicle={vehicle} summaries={fuels} />
      </View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {entries.map(({ label, run }, index) => (
          <PillChip
            key={label}
            icon="add"
            className={entries.length === 4 ? 'grow basis-2/5' : 'grow'}
            highlighted={index === 0}
            label={label}
            onPress={run}
          />
        ))}
      </View>
    </View>
  );
}
