import { router } from 'expo-router';
import { useDeferredValue, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/display/EmptyState';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { fromCents } from '@/domain/measures/units';
import { BudgetMeter, ExpectedCosts } from '@/features/budget';
import { CategoryShares } from '@/features/expenses/deferred';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { Chart } from '../components/Chart';
import { ScopePicker } from '../components/ScopePicker';
import { StatisticsLinks } from '../components/StatisticsLinks';
import { VehicleShares } from '../components/VehicleShares';
import { periodFigures } from '../periodFigures';
import { useScopeChoice } from '../useScopeChoice';

export function StatisticsScreen() {
  const format = useFormat();
  const { t, money, today } = format;
  const chosen = useScopeChoice();
  const { scope, period, vehicle, vehicles } = chosen;
  const figures = useLog(periodFigures, { scope, period, today });
  // The total and the chart are drawn first, and the lists under them a frame later.
  const listed = useDeferredValue(figures, null);

  // A row far down can change the period or the vehicle, whose figures are at the top.
  const area = useRef<ScrollView>(null);
  const subject = `${period.kind} ${vehicle?.id}`;
  const shownSubject = useRef(subject);
  useEffect(() => {
    if (shownSubject.current !== subject) area.current?.scrollTo({ y: 0, animated: false });
    shownSubject.current = subject;
  }, [subject]);

  const points = (figures?.bars ?? []).map(({ key, amount }) => {
    const expected = figures?.forecast?.byMonth[key] ?? 0;
    return {
      key,
      y: key > today && !amount && !expected ? null : fromCents(amount),
      expected: fromCents(expected),
      text: joinDetails(
        (key <= today || amount) && money(amount),
        expected && t('forecast.expected', { amount: format.roundMoney(expected) }),
      ),
      figure: format.number(fromCents(amount)),
      faint: figures?.period.kind === 'month' && key !== figures.period.month,
    };
  });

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
      <ScrollArea ref={area}>
        <ScopePicker chosen={chosen} total={figures?.total}>
          {figures?.period.kind === 'year' && (
            <BudgetMeter spent={figures.total} forecast={figures.forecast} budget={figures.budget} vehicle={vehicle} />
          )}
        </ScopePicker>
        {points.some(({ y, expected }) => y || expected) && (
          <Chart
            key={`${period.kind} ${period.month}`}
            title={t('statistics.costChart')}
            unit={format.currencySymbol()}
            shape="bars"
            points={points}
          />
        )}
        {listed && (
          <>
            {listed.forecast && <ExpectedCosts forecast={listed.forecast} vehicles={vehicle ? [vehicle] : vehicles} />}
            {listed.categories.length === 0 ? (
              <EmptyState
                icon="bar-chart-outline"
                title={t('statistics.emptyTitle')}
                text={t('statistics.emptyText')}
              />
            ) : (
              <>
                <SectionDivider />
                <SectionHeading title={t('statistics.byCategory')} />
                <CategoryShares shares={listed.categories} scope={scope} />
                {vehicles.length > 1 && <VehicleShares shares={listed.byVehicle} chosen={chosen} />}
              </>
            )}
            <SectionDivider />
            <StatisticsLinks chosen={chosen} budget={listed.budget} />
          </>
        )}
      </ScrollArea>
    </Page>
  );
}
