import { clsx } from 'clsx';
import { View } from 'react-native';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppText } from '@/components/display/AppText';
import { showExplanation } from '@/components/overlay/showExplanation';
import type { FuelSummary } from '@/db/reads/fuelSummaries';
import type { VehicleRow } from '@/db/schema';
import { useFormat } from '@/store/selectors';

import { averageExplanation } from '../fuelText';

/** Beside the month's total: the vehicle's average, by name if it has two fuels. */
export function HomeAverages({ vehicle, summaries }: { vehicle: VehicleRow; summaries: FuelSummary[] }) {
  const format = useFormat();
  const { t } = format;

  const isWide = summaries.length > 1;
  return (
    <View className={clsx('max-w-full flex-row flex-wrap gap-x-6 pb-0.5', isWide && 'basis-full pt-1.5')}>
      {summaries.map((summary) => {
        const { fuel, average, isEstimate } = summary;
        const label = t(isEstimate ? 'home.estimate' : 'home.average', {
          name: summaries.length > 1 ? t(`fuel.${fuel}`) : vehicle.name,
        });
        const explanation = averageExplanation(format, summary, vehicle.distanceUnit);
        const Box = explanation ? TouchTarget : View;
        return (
          <Box
            key={fuel}
            accessible
            onPress={explanation ? () => showExplanation(label, explanation) : undefined}
            className={clsx('max-w-full justify-end', !isWide && 'items-end')}
          >
            <AppText weight="heavy">{format.economy(average, fuel)}</AppText>
            <AppText size="caption" tone="muted" numberOfLines={1} className="max-w-[13rem]">
              {label}
            </AppText>
          </Box>
        );
      })}
    </View>
  );
}
