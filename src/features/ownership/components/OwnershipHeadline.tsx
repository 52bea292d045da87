import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import type { OwnershipCost } from '@/db/reads/ownership';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { distanceRate, ownedSpan } from '../ownershipText';
import { PartsBar } from './PartsBar';

export function OwnershipHeadline({ cost }: { cost: OwnershipCost }) {
  const format = useFormat();
  const { t } = format;
  const { vehicle, monthly, total, distance } = cost;
  const unit = vehicle.distanceUnit;
  const rate = distanceRate(format, cost);
  return (
    <View className="gap-3 px-4 pb-4 pt-3">
      <View accessible>
        <AppText size="small" tone="muted">
          {joinDetails(vehicle.name, ownedSpan(format, cost))}
        </AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText size="hero" weight="heavy">
            {format.money(monthly ?? total)}
          </AppText>
          <AppText tone="muted">{t(monthly === null ? 'ownership.inFirstMonth' : 'ownership.aMonth')}</AppText>
        </View>
        <AppText size="small" tone="muted">
          {rate
            ? t(`ownership.rate.${unit}`, { rate, distance: format.distance(distance, unit) })
            : t('ownership.noDistance')}
        </AppText>
      </View>
      <PartsBar parts={cost.parts} />
    </View>
  );
}
