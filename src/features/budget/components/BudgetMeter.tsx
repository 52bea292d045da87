import { View } from 'react-native';

import { PillChip } from '@/components/controls/PillChip';
import { AppText } from '@/components/display/AppText';
import type { VehicleRow } from '@/db/schema';
import { budgetStanding } from '@/domain/costs/budget';
import type { CostForecast } from '@/domain/costs/forecast';
import { useFormat } from '@/store/selectors';

import { openBudget } from '../openBudget';

type Props = { spent: number; forecast: CostForecast | null; budget: number | null; vehicle?: VehicleRow };

// Stands in for the part of a sentence that is set in colour.
const MARK = '\0';

/** A year's spent and expected costs against its budget. A year that is over has no forecast. */
export function BudgetMeter({ spent, forecast, budget, vehicle }: Props) {
  const { t, money, roundMoney } = useFormat();
  const { year, left, spentShare, expectedShare, budgetShare } = budgetStanding(spent, forecast?.total ?? 0, budget);
  const heading = forecast?.total ? t('budget.headingFor', { amount: roundMoney(year) }) : null;
  const side = (left ?? 0) < 0 ? 'over' : 'under';
  const gap = Math.abs(left ?? 0);
  const [before, after] = t('budget.against', { gap: MARK, budget: roundMoney(budget ?? 0) }).split(MARK);

  return (
    <View className="w-full gap-2">
      {(budget !== null || heading) && (
        <>
          <View aria-hidden className="h-2.5 flex-row overflow-hidden rounded-full bg-surface">
            <View className="bg-accent" style={{ width: `${100 * spentShare}%` }} />
            <View className="bg-accent-soft" style={{ width: `${100 * expectedShare}%` }} />
            {budgetShare < 1 && (
              <View
                className="absolute inset-y-0 right-0 border-l-2 border-accent-tint bg-bad"
                style={{ left: `${100 * budgetShare}%` }}
              />
            )}
          </View>
          <AppText size="caption" tone="muted">
            {budget === null ? (
              heading
            ) : (
              <>
                {heading && `${t('budget.lead', { heading })} `}
                {before}
                <AppText size="caption" weight="heavy" tone={side === 'over' ? 'bad' : 'good'}>
                  {t(`budget.${side}`, { amount: gap < 100 ? money(gap) : roundMoney(gap) })}
                </AppText>
                {after}
              </>
            )}
          </AppText>
          {forecast?.running.some(({ amount }) => amount === null) && (
            <AppText size="caption" tone="muted">
              {t('budget.incomplete')}
            </AppText>
          )}
        </>
      )}
      {budget === null && !vehicle?.archived && (
        <PillChip
          icon="wallet-outline"
          className="self-start"
          label={t('budget.set')}
          onPress={() => openBudget(vehicle?.id)}
        />
      )}
    </View>
  );
}
