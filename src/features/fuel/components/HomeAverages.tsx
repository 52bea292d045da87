import { View } from 'react-native';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppText } from '@/components/display/AppText';
import { showExplanation } from '@/components/overlay/showExplanation';
import type { FuelSummary } from '@/db/reads/fuelSummaries';
import type { VehicleRow } from '@/db/schema';
import { useFormat } from '@/store/selectors';

import { averageExplanation } from '../fuelText';
import { usePreparedFillForm } from '../usePreparedFillForm';

/** Beside the month's total: the vehicle's average, by name if it has two fuels. */
export function HomeAverages({ vehicle, summaries }: { vehicle: VehicleRow; summaries: FuelSummary[] }) {
  const format = useFormat();
  const { t } = format;
  usePreparedFillForm(vehicle.id);
  return (
    <View className="max-w-full items-end gap-1 pb-0.5">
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
            className="max-w-full items-end justify-end"
          >
            <AppText weight="heavy">{format.economy(average, fuel)}</AppText>
            <AppText size="caption" tone="muted">
              {label}
            </AppText>
          </Box>
        );
      })}
    </View>
  );
}
