import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { activeHandovers } from '@/db/reads/rentalLists';
import { inStageOrder } from '@/domain/rentals/stage';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { stageText } from '../rentalText';
import { useWallTime } from '../useWallTime';
import { StageTag } from './StageTag';

/** The vehicle's most pressing contract, and its next handover. Nothing while the vehicle is free. */
export function VehicleStageTag({ vehicleId }: { vehicleId: string }) {
  const format = useFormat();
  const own = useLog(activeHandovers, undefined)?.filter((handovers) => handovers.vehicleId === vehicleId);
  const [first] = inStageOrder(own ?? [], useWallTime());
  if (!first) return null;
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
      <StageTag stage={first.stage} />
      <AppText size="caption" tone="muted" className="shrink">
        {stageText(format, first)}
      </AppText>
    </View>
  );
}
