import { router } from 'expo-router';

import { IconButton } from '@/components/controls/IconButton';
import { AppIcon } from '@/components/display/AppIcon';
import { EmptyState } from '@/components/display/EmptyState';
import { Footnote } from '@/components/display/Footnote';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import type { Db } from '@/db/connection';
import { costsBy, costsByMonth, type CostScope } from '@/db/reads/totals';
import { barsOf, chartRange, type Period } from '@/domain/costs/period';
import { monthOf } from '@/domain/measures/calendar';
import { fromCents } from '@/domain/measures/units';
import { CategoryShares } from '@/features/expenses';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat, useIsAllowed } from '@/store/selectors';

import { Chart } from '../components/Chart';
import { ScopePicker } from '../components/ScopePicker';
import { useScopeChoice } from '../useScopeChoice';

const MOST_VEHICLE_SHARES = 10;

const figuresOf = async (db: Db, { scope, period }: { scope: CostScope; period: Period }) => ({
  period,
  categories: await costsBy(db, 'category', scope),
  byMonth: await costsByMonth(db, { ...scope, ...chartRange(period) }),
  byVehicle: scope.vehicleId ? [] : await costsBy(db, 'vehicleId', scope),
});

export function StatisticsScreen() {
  const format = useFormat();
  const { t, money } = format;
  const chosen = useScopeChoice();
  const { scope, period, vehicles } = chosen;
  const figures = useLog(figuresOf, { scope, period });
  const total = figures?.categories.reduce((sum, { amount }) => sum + amount, 0);
  const bars = figures ? barsOf(figures.period, figures.byMonth, monthOf(format.today)) : [];
  const shares = figures && vehicles.length > 1 ? figures.byVehicle : [];
  const rest = shares.slice(MOST_VEHICLE_SHARES);
  const unlocked = useIsAllowed('statistics');

  return (
    <Page
      tab
      title={t('tab.statistics')}
      actions={
        <IconButton
          icon="share-outline"
          label={t('settings.export')}
          onPress={() => router.navigate({ pathname: '/export', params: chosen.params })}
        />
      }
    >
      <ScrollArea>
        <ScopePicker chosen={chosen} />
        {bars.some(({ amount }) => amount > 0) && (
          <Chart
            title={t('statistics.costChart')}
            shape="bars"
            points={bars.map(({ key, amount }) => ({
              key,
              y: amount,
              text: money(amount),
              figure: format.number(fromCents(amount)),
              strong: period.kind !== 'month' || key === period.month,
            }))}
          />
        )}
        {total === 0 && (
          <EmptyState icon="bar-chart-outline" title={t('statistics.emptyTitle')} text={t('statistics.emptyText')} />
        )}
        {figures && !!total && (
          <>
            <SectionDivider />
            <SectionHeading title={t('statistics.byCategory')} />
            <CategoryShares shares={figures.categories} scope={scope} />
            {shares.length > 0 && <SectionHeading title={t('statistics.byVehicle')} />}
            {shares.slice(0, MOST_VEHICLE_SHARES).map(({ key, amount }) => (
              <EntryRow
                key={key}
                icon="car-sport-outline"
                title={vehicles.find(({ id }) => id === key)?.name ?? ''}
                detail={format.percent(amount / total)}
                figure={money(amount)}
                onPress={() => chosen.change({ vehicleId: key })}
              >
                <ProgressBar share={amount / total} />
              </EntryRow>
            ))}
            {rest.length > 0 && (
              <Footnote>
                {t('statistics.otherVehicles', {
                  count: rest.length,
                  amount: money(rest.reduce((sum, { amount }) => sum + amount, 0)),
                })}
              </Footnote>
            )}
          </>
        )}
        <SectionDivider />
        <EntryRow
          icon={unlocked ? 'trending-up-outline' : 'lock-closed-outline'}
          title={t('trends.title')}
          detail={joinDetails(t('premium.adds.statistics.text'), !unlocked && t('trends.withPremium'))}
          figure={<AppIcon name="chevron-forward" />}
          onPress={() => router.navigate({ pathname: '/trends', params: chosen.params })}
        />
      </ScrollArea>
    </Page>
  );
}
