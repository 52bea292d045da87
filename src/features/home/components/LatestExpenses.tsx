import { useDeferredValue } from 'react';

import { Footnote } from '@/components/display/Footnote';
import { ExpenseRow } from '@/features/expenses';
import { useFormat } from '@/store/selectors';

import type { DashboardFigures } from '../dashboardFigures';

export function LatestExpenses({ figures: { vehicle, showsAll, names, expenses } }: { figures: DashboardFigures }) {
  const { t, compactDay } = useFormat();
  // Most of these lie below the screen's edge, so what is above them is drawn first.
  const showsRows = useDeferredValue(true, false);
  if (expenses.length === 0)
    return (
      <Footnote>
        {t(!showsAll && names[vehicle.id] ? 'home.noExpensesFor' : 'home.noExpenses', { name: vehicle.name })}
      </Footnote>
    );
  return (
    showsRows &&
    expenses.map((expense) => (
      <ExpenseRow
        key={expense.id}
        expense={expense}
        date={compactDay(expense.date)}
        vehicleName={showsAll ? names[expense.vehicleId] : undefined}
        lined={false}
      />
    ))
  );
}
