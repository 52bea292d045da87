import type { Db } from '@/db/connection';
import { type CostScope, totalCost } from '@/db/reads/totals';
import { costsBeforeReadings, fuelUseByMonth, odometersOn } from '@/db/reads/trends';
import { allVehicles } from '@/db/reads/vehicles';
import { chartRange, chartSlots, type Period } from '@/domain/costs/period';
import { totalFuelUse } from '@/domain/fuel/tanks';
import { type Day, firstDayOf, lastDayOf, monthOf, plusDays } from '@/domain/measures/calendar';
import { residualValue } from '@/domain/vehicles/residualValue';

type Query = { scope: CostScope; period: Period; today: Day };

const sumOf = (numbers: number[]) => numbers.reduce((sum, each) => sum + each, 0);

async function consumptionTrends(db: Db, { scope, period, today }: Query) {
  const fuelUses = await fuelUseByMonth(db, { ...scope, ...chartRange(period) });
  const slots = chartSlots(
    period,
    fuelUses.map(({ month }) => month),
    monthOf(today),
  );
  return [...new Set(fuelUses.map(({ fuel }) => fuel))].map((fuel) => ({
    fuel,
    points: slots.map(({ key, months }) => ({
      key,
      fuelUse: totalFuelUse(fuelUses.filter((fuelUse) => fuelUse.fuel === fuel && months.includes(fuelUse.month))),
    })),
  }));
}

/** At the end of each month or year, up to today. */
async function valueTrend(db: Db, { scope, period, today }: Query, vehicleIds: string[]) {
  const valued = (await allVehicles(db)).filter(
    ({ id, purchaseDate, purchasePrice }) => vehicleIds.includes(id) && purchaseDate && purchasePrice,
  );
  const points = [];
  for (const { key, months } of valued.length > 0
    ? chartSlots(
        period,
        valued.map(({ purchaseDate }) => monthOf(purchaseDate ?? today)),
        monthOf(today),
      )
    : []) {
    const [day = today] = [lastDayOf(months[months.length - 1] ?? key), today].sort();
    const owned = key > today ? [] : valued.filter(({ purchaseDate }) => (purchaseDate ?? '') <= day);
    const odometers = owned.length > 0 ? await odometersOn(db, scope, day) : {};
    const values = owned.map((vehicle) => {
      const odometer = odometers[vehicle.id] ?? 0;
      // How far it had gone before its first reading isn't known, so only its age counts then.
      return residualValue(vehicle, day === today || odometer > vehicle.earliestOdometer ? odometer : 0, day) ?? 0;
    });
    points.push({ key, value: values.length > 0 ? sumOf(values) : null });
  }
  return { points, leavesSomeOut: valued.length < vehicleIds.length };
}

export async function trendFigures(db: Db, query: Query) {
  const { scope, today } = query;
  const before = await odometersOn(db, scope, scope.from ? plusDays(firstDayOf(scope.from), -1) : '');
  const after = await odometersOn(db, scope, scope.to ? lastDayOf(scope.to) : today);
  const leftOut = await costsBeforeReadings(db, scope);
  return {
    leftOut,
    cost: (await totalCost(db, scope)).amount - leftOut,
    distance: sumOf(Object.values(after)) - sumOf(Object.values(before)),
    consumption: await consumptionTrends(db, query),
    value: await valueTrend(db, query, Object.keys(after)),
  };
}
