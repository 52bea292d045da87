import { useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/display/EmptyState';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { MonthlyList } from '@/components/lists/MonthlyList';
import { usePaging } from '@/components/lists/PagedList';
import type { Db } from '@/db/connection';
import { expensePage, type ExpenseQuery } from '@/db/reads/expenses';
import { costsByMonth } from '@/db/reads/totals';
import { COST_CATEGORIES, isOneOf } from '@/domain/records/vocabulary';
import { useLog } from '@/store/queries/useLog';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { ExpenseRow } from '../components/ExpenseRow';

const readCosts = async (db: Db, query: ExpenseQuery) => ({
  items: await expensePage(db, query),
  totals: await costsByMonth(db, query),
});

/** The entries of one category, or without one, of all. */
export function CategoryCostsScreen() {
  const { t, dayInYear } = useFormat();
  const { category: named, vehicleId, archived, from, to } = useLocalSearchParams<Record<string, string>>();
  const category = isOneOf(COST_CATEGORIES, named) ? named : null;
  const paging = usePaging();
  const vehicles = useVehicles();
  const page = useLog(readCosts, { category, vehicleId, withArchived: !!archived, from, to, limit: paging.limit });
  if (named && !category) return <MissingPage record={null} />;

  return (
    <Page title={category ? t(`category.${category}`) : t('vehicle.tab.expenses')}>
      <MonthlyList
        items={page?.items}
        totals={page?.totals}
        paging={paging}
        empty={<EmptyState icon="wallet-outline" title={t('statistics.emptyTitle')} text={t('statistics.emptyText')} />}
        row={(expense) => {
          const vehicle = vehicles?.find(({ id }) => id === expense.vehicleId);
          return (
            <ExpenseRow
              expense={expense}
              date={dayInYear(expense.date)}
              vehicleName={vehicleId ? undefined : vehicle?.name}
              readOnly={vehicle?.archived}
            />
          );
        }}
      />
    </Page>
  );
}
