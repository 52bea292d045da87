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
  const categories = await categoryCosts(db, scope);
  const isRunningYear = period.kind === 'year' && yearOf(period.month) === yearOf(today);
  return {
    period,
    categories,
    total: sumOfAmounts(categories),
    bars: barsOf(period, await costsByMonth(db, { ...scope, ...chartRange(period) }), monthOf(today)),
    byVehicle: scope.vehicleId ? [] : await costsBy(db, 'vehicleId', scope),
    budget: await yearlyBudget(db, scope.vehicleId ?? null),
    forecast: isRunningYear ? await costForecast(db, { vehicleId: scope.vehicleId, today }) : null,
  };
}
