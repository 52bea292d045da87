import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { TintBox } from '@/components/display/TintBox';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { stepped } from '@/domain/costs/period';
import { monthOf } from '@/domain/measures/calendar';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { type ChosenScope, periodText } from '../useScopeChoice';

export type PeriodTotalProps = {
  chosen: ChosenScope;
  total: number | undefined;
  /** Names a total that is not the costs, and that the switch for archived vehicles has no say in. */
  label?: string;
  children?: ReactNode;
};

/** What was spent, with a stepper for months and years. Its children stand under the figure. */
export function PeriodTotal({
  chosen: { period, scope, vehicles, vehicle, change },
  total,
  label,
  children,
}: PeriodTotalProps) {
  const format = useFormat();
  const { t } = format;
  const current = monthOf(format.today);
  const hasSteps = period.kind === 'month' || period.kind === 'year';
  const isRunning = hasSteps && (scope.to ?? current) >= current;
  const name = periodText(format, period);
  const step = (steps: number) => change({ period: stepped(period, steps, current) });

  return (
    <>
      <TintBox className="mx-4">
        <View accessible aria-live="polite" className="max-w-full">
          <AppText size="caption" tone="muted">
            {joinDetails(label, isRunning && period.kind === 'year' ? t('statistics.soFar', { period: name }) : name)}
          </AppText>
          <AppText size="hero" weight="heavy">
            {total === undefined ? ' ' : format.money(total)}
          </AppText>
        </View>
        {hasSteps && (
          <View className="-mx-3 flex-row">
            <IconButton
              repeats
              icon="chevron-back"
              size={18}
              label={t('statistics.previous')}
              onPress={() => step(-1)}
            />
            <IconButton
              repeats
              icon="chevron-forward"
              size={18}
              label={t('statistics.next')}
              disabled={isRunning}
              onPress={() => step(1)}
            />
          </View>
        )}
        {children}
      </TintBox>
      {!label && !vehicle && vehicles.some(({ archived }) => archived) && (
        <ToggleRow
          label={t('statistics.withArchived')}
          hint={scope.withArchived ? undefined : t('statistics.archivedLeftOut')}
          value={!!scope.withArchived}
          onChange={(withArchived) => change({ withArchived })}
        />
      )}
    </>
  );
}
