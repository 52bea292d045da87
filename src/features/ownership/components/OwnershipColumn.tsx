import { View } from 'react-native';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { LabelledFigure } from '@/components/display/LabelledFigure';
import type { OwnershipCost } from '@/db/reads/ownership';
import type { OwnershipPart } from '@/domain/costs/ownership';
import { NO_FIGURE } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { openOwnership } from '../openOwnership';
import { distanceRate, partName } from '../ownershipText';
import { PartsBar } from './PartsBar';

/** Every column has the same lines, so that the vehicles' figures stand level. */
export function OwnershipColumn({ cost, partKeys }: { cost: OwnershipCost; partKeys: OwnershipPart['key'][] }) {
  const format = useFormat();
  const { t, money, roundMoney } = format;
  const { vehicle, monthly, parts } = cost;
  const rate = distanceRate(format, cost);
  return (
    <View role="group" aria-label={vehicle.name} className="w-40 gap-1 rounded-xl border border-line px-3 pb-2">
      <TouchTarget onPress={() => openOwnership(vehicle.id)} className="gap-2 py-2.5">
        <View className="flex-row items-center">
          <View className="flex-1">
            <AppText weight="heavy" numberOfLines={1}>
              {vehicle.name}
            </AppText>
            <AppText size="caption" tone="muted" numberOfLines={1}>
              {vehicle.archived
                ? t(cost.sale ? 'sale.sold' : 'vehicle.archived')
                : vehicle.plate || t(`fuel.${vehicle.fuel}`)}
            </AppText>
          </View>
          <AppIcon name="chevron-forward" />
        </View>
        <PartsBar parts={parts} />
      </TouchTarget>
      <View>
        <LabelledFigure
          className="min-h-12"
          label={t('ownership.perMonth')}
          value={monthly === null ? NO_FIGURE : money(monthly)}
          explanation={monthly === null && t('ownership.noMonth')}
        />
        <LabelledFigure
          className="min-h-12"
          label={t('trends.costPer', { unit: vehicle.distanceUnit })}
          value={rate ?? NO_FIGURE}
          explanation={!rate && t('ownership.noDistance')}
        />
        <LabelledFigure
          className="mb-2 min-h-12 border-b border-line"
          label={t('ownership.inAll')}
          value={roundMoney(cost.total)}
        />
        {partKeys.map((key) => {
          const isUnknown = key === 'loss' && cost.loss === null;
          return (
            <LabelledFigure
              key={key}
              className="min-h-12"
              label={partName(format, key)}
              value={isUnknown ? NO_FIGURE : roundMoney(parts.find((part) => part.key === key)?.amount ?? 0)}
              explanation={isUnknown && t('ownership.noLoss')}
            />
          );
        })}
      </View>
    </View>
  );
}
