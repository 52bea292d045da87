import type { Db } from '@/db/connection';
import { expensePage } from '@/db/reads/expenses';
import { costsBy, type CostScope } from '@/db/reads/totals';
import { distanceDriven, fuelUseByMonth, type MonthFuelUse } from '@/db/reads/trends';
import { sumOfAmounts } from '@/domain/costs/amounts';
import { categoryChanges } from '@/domain/costs/categoryChanges';
import { totalFuelUse } from '@/domain/fuel/tanks';
import { type Month, shiftMonth } from '@/domain/measures/calendar';
import { FUELS } from '@/domain/records/vocabulary';

const CATEGORIES_SHOWN = 3;
const ENTRIES_SHOWN = 5;

type Query = { scope: CostScope; month: Month; withDriving: boolean };

async function drivingIn(db: Db, scope: CostScope, uses: MonthFuelUse[]) {
  return {
    distance: await distanceDriven(db, scope),
    fuels: FUELS.flatMap((fuel) => {
      const fuelUse = totalFuelUse(uses.filter((use) => use.fuel === fuel));
      return fuelUse ? { fuel, fuelUse } : [];
    }),
  };
}

/** A month against the one before it and the same month a year earlier. */
export async function monthlyReport(db: Db, { scope, month, withDriving }: Query) {
  const within = (each: Month) => ({ ...scope, from: each, to: each });
  const uses = withDriving ? await fuelUseByMonth(db, { ...scope, from: shiftMonth(month, -12), to: month }) : [];
  async function figuresOf(each: Month) {
    const categories = await costsBy(db, 'category', within(each));
    const driving = withDriving
      ? await drivingIn(
          db,
          within(each),
          uses.filter((use) => use.month === each),
        )
      : null;
    return { month: each, categories, total: sumOfAmounts(categories), driving };
  }

  const current = await figuresOf(month);
  const earlier = [await figuresOf(shiftMonth(month, -1)), await figuresOf(shiftMonth(month, -12))];
  return {
    ...current,
    comparisons: earlier.map((other) => ({
      ...other,
      change: current.total - other.total,
      moved: categoryChanges(other.categories, current.categories).slice(0, CATEGORIES_SHOWN),
    })),
    largest: await expensePage(db, { ...within(month), largestFirst: true, limit: ENTRIES_SHOWN }),
  };
}

export type MonthlyReport = Awaited<ReturnType<typeof monthlyReport>>;
