import { router } from 'expo-router';

import { GlyphButton } from '@/components/buttons';
import { Glyph } from '@/components/Glyph';
import { Meter } from '@/components/marks';
import { NothingHere } from '@/components/messages';
import { Page, ScrollArea } from '@/components/Page';
import { EntryRow } from '@/components/rows';
import { Band, Footnote, SectionHeading } from '@/components/sections';
import type { Db } from '@/db/connection';
import { costsBy, costsByMonth, type CostScope } from '@/db/reads/totals';
import { monthOf } from '@/domain/calendar';
import { barsOf, chartRange, type Period } from '@/domain/period';
import { fromCents } from '@/domain/units';
import { CategoryShares } from '@/features/expenses';
import { joinDetails } from '@/i18n/format';
import { useFormat, useIsAllowed } from '@/store/selectors';
import { useLog } from '@/store/useLog';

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
        <GlyphButton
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
          <NothingHere icon="bar-chart-outline" title={t('statistics.emptyTitle')} text={t('statistics.emptyText')} />
        )}
        {figures && !!total && (
          <>
            <Band />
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
                <Meter share={amount / total} />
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
        <Band />
        <EntryRow
          icon={unlocked ? 'trending-up-outline' : 'lock-closed-outline'}
          title={t('trends.title')}
          detail={joinDetails(t('premium.adds.statistics.text'), !unlocked && t('trends.withPremium'))}
          figure={<Glyph name="chevron-forward" />}
          onPress={() => router.navigate({ pathname: '/trends', params: chosen.params })}
        />
      </ScrollArea>
    </Page>
  );
}
