import { View } from 'react-native';

import { LabelledFigure } from '@/components/display/LabelledFigure';
import type { Db } from '@/db/connection';
import { type ExpenseItem, expensePage } from '@/db/reads/expenses';
import { costsBy, totalCost } from '@/db/reads/totals';
import type { VehicleRow } from '@/db/schema';
import { monthsFrom } from '@/domain/measures/calendar';
import { type CostCategory, JOB_TYPES } from '@/domain/records/vocabulary';
import { RecordList, type RecordListProps, withSubtotals } from '@/features/entries/deferred';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { categoryChoices } from '../categoryChoices';
import { repeatChoices } from '../repeatChoices';
import { CategoryShares } from './CategoryShares';
import { ExpenseRow } from './ExpenseRow';
import { RunningSeries } from './RunningSeries';

const readExpenses = withSubtotals<ExpenseItem, CostCategory>((db, { filter, ...query }) =>
  expensePage(db, { ...query, category: filter }),
);

const overviewOf = async (db: Db, vehicleId: string) => ({
  ...(await totalCost(db, { vehicleId })),
  shares: await costsBy(db, 'category', { vehicleId }),
});

function CostOverview({ vehicle }: { vehicle: VehicleRow }) {
  const { t, money, today } = useFormat();
  const overview = useLog(overviewOf, vehicle.id);
  if (!overview?.firstMonth || !overview.lastMonth) return null;
  // An archived vehicle has stopped costing anything, so its average stops too.
  const months = Math.max(1, monthsFrom(overview.firstMonth, vehicle.archived ? overview.lastMonth : today) + 1);
  return (
    <>
      <View className="flex-row flex-wrap gap-x-4 px-4 pb-1 pt-3">
        <LabelledFigure label={t('statistics.total')} value={money(overview.amount)} />
        <LabelledFigure label={t('statistics.monthlyAverage')} value={money(overview.amount / months)} />
      </View>
      <CategoryShares shares={overview.shares} scope={{ vehicleId: vehicle.id }} />
    </>
  );
}

export function ExpenseList(props: RecordListProps) {
  const format = useFormat();
  const { vehicle } = props;
  return (
    <RecordList
      {...props}
      kind="expense"
      icon="wallet-outline"
      read={readExpenses}
      filters={categoryChoices(format)}
      moreLabels={{
        electricity: format.t('home.quick.charge'),
        refund: format.t('expense.refund'),
        ...Object.fromEntries(JOB_TYPES.map((type) => [type, format.t(`work.${type}`)])),
        ...Object.fromEntries(repeatChoices(format).map(({ value, label }) => [value, label])),
      }}
      summary={
        <>
          <CostOverview vehicle={vehicle} />
          <RunningSeries vehicleId={vehicle.id} />
        </>
      }
      row={(expense) => (
        <ExpenseRow expense={expense} date={format.dayInYear(expense.date)} readOnly={vehicle.archived} />
      )}
    />
  );
}
