import { View } from 'react-native';

import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { roundTo } from '@/domain/input/typedNumber';
import { economyOf, type FuelUse } from '@/domain/measures/units';
import type { Fuel } from '@/domain/records/vocabulary';
import { useFormat } from '@/store/selectors';

export function AgainstAverage({ tank, average, fuel }: { tank: FuelUse; average: FuelUse; fuel: Fuel }) {
  const { t, number, economyUnit } = useFormat();
  const gap = roundTo(economyOf(tank, fuel, economyUnit) - economyOf(average, fuel, economyUnit), 1);
  const tone =
    gap === 0 ? 'muted' : tank.distance / tank.quantity > average.distance / average.quantity ? 'good' : 'due';
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {gap !== 0 && <AppIcon name={gap < 0 ? 'arrow-down' : 'arrow-up'} size={16} tone={tone} />}
      <AppText size="small" weight="strong" tone={tone} className="shrink">
        {gap === 0
          ? t('fill.onAverage')
          : t(gap < 0 ? 'fill.belowAverage' : 'fill.aboveAverage', { gap: number(Math.abs(gap), 1) })}
      </AppText>
    </View>
  );
}
