import type { Db } from '@/db/connection';
import { yearlyBudget } from '@/db/reads/budgets';
import { costForecast } from '@/db/reads/forecast';
import { categoryCosts, costsBy, costsByMonth, type CostScope } from '@/db/reads/totals';
import { sumOfAmounts } from '@/domain/costs/amounts';
import { barsOf, chartRange, type Period } from '@/domain/costs/period';
import { type Day, monthOf, yearOf } from '@/domain/measures/calendar';

export type PeriodQuery = { scope: CostScope; period: Period; today: Day };

/** All that Statistics shows. Only the running year has a forecast, which never enters `total`. */
export async function periodFigures(db: Db, { scope, period, today }: PeriodQuery) {
  const isRunningYear = period.kind === 'year' && yearOf(period.month) === yearOf(today);
  const [categories, byMonth, byVehicle, budget, forecast] = await Promise.all([
    categoryCosts(db, scope),
    costsByMonth(db, { ...scope, ...chartRange(period) }),
    scope.vehicleId ? [] : costsBy(db, 'vehicleId', scope),
    yearlyBudget(db, scope.vehicleId ?? null),
    isRunningYear ? costForecast(db, { vehicleId: scope.vehicleId, today }) : null,
  ]);
  const bars = barsOf(period, byMonth, monthOf(today));
  return { period, categories, total: sumOfAmounts(categories), bars, byVehicle, budget, forecast };
}
