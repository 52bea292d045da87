import { router } from 'expo-router';

import { AppIcon, type IconName } from '@/components/display/AppIcon';
import { EntryRow } from '@/components/lists/EntryRow';
import { monthOf } from '@/domain/measures/calendar';
import { openBudget } from '@/features/budget';
import { openOwnership } from '@/features/ownership';
import { joinDetails } from '@/i18n/format';
import { useFormat, useIsAllowed } from '@/store/selectors';

import type { ChosenScope } from '../useScopeChoice';
import { TrendsPrefetcher } from './TrendsPrefetcher';

/** The ways on from Statistics. They keep its period and vehicle. */
export function StatisticsLinks({ chosen, budget }: { chosen: ChosenScope; budget: number | null }) {
  const { t, today, money } = useFormat();
  const unlocked = useIsAllowed('statistics');
  const { params, vehicle, vehicles } = chosen;
  const chevron = <AppIcon name="chevron-forward" />;
  const premium = (icon: IconName, text: string) => ({
    icon: unlocked ? icon : ('lock-closed-outline' as const),
    detail: joinDetails(text, !unlocked && t('trends.withPremium')),
  });
  function editBudget() {
    // The running year is where a budget shows.
    chosen.change({ period: { kind: 'year', month: monthOf(today) } });
    openBudget(vehicle?.id);
  }

  return (
    <>
      {unlocked && <TrendsPrefetcher chosen={chosen} />}
      {!vehicle?.archived && (budget !== null || chosen.period.kind !== 'year') && (
        <EntryRow
          icon="wallet-outline"
          title={t(budget === null ? 'budget.set' : 'budget.change')}
          detail={budget === null ? t('budget.pitch') : t('budget.aYear', { amount: money(budget) })}
          figure={chevron}
          onPress={editBudget}
        />
      )}
      <EntryRow
        icon="newspaper-outline"
        title={t('monthlyReport.title')}
        detail={t('monthlyReport.pitch')}
        figure={chevron}
        onPress={() =>
          router.navigate({
            pathname: '/monthly-report',
            params: { month: params.month, vehicleId: params.vehicleId, archived: params.archived },
          })
        }
      />
      <EntryRow
        {...premium('trending-up-outline', t('premium.adds.statistics.text'))}
        title={t('trends.title')}
        figure={chevron}
        onPress={() => router.navigate({ pathname: '/trends', params })}
      />
      <EntryRow
        {...premium('pie-chart-outline', t('ownership.pitch'))}
        title={t('ownership.title')}
        figure={chevron}
        onPress={() => openOwnership(vehicles.length === 1 ? vehicles[0]?.id : vehicle?.id)}
      />
    </>
  );
}
