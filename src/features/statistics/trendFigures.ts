import type { Db } from '@/db/connection';
import { fuelSummaries } from '@/db/reads/fuelSummaries';
import { type CostScope, ofVehiclesIn, totalCost } from '@/db/reads/totals';
import {
  costsBeforeReadings,
  distanceDriven,
  fuelBoughtByMonth,
  fuelUseByMonth,
  odometersOn,
  vehiclesWithoutTanks,
} from '@/db/reads/trends';
import { vehicles } from '@/db/schema';
import { chartMonths, chartRange } from '@/domain/costs/period';
import { totalFuelUse } from '@/domain/fuel/tanks';
import { lastDayOf, type Month, monthOf } from '@/domain/measures/calendar';
import type { Fuel } from '@/domain/records/vocabulary';
import { residualValue } from '@/domain/vehicles/residualValue';
import { saleOf } from '@/domain/vehicles/sale';

import type { PeriodQuery } from './periodFigures';

const MOST_ESTIMATES = 6;
// Value changes slowly, so a fleet's is worked out for fewer months than one vehicle's.
const MOST_VALUATIONS = 1000;

/** For each fuel among the rows, the chart's months with the rows that fall in them. */
function byFuelAndMonth<Row extends { fuel: Fuel; month: Month }>(rows: Row[], { period, today }: PeriodQuery) {
  const grouped: Record<string, Row[]> = {};
  for (const row of rows) (grouped[row.fuel + row.month] ??= []).push(row);
  const months = chartMonths(
    period,
    rows.map(({ month }) => month),
    monthOf(today),
  );
  return [...new Set(rows.map(({ fuel }) => fuel))].map((fuel) => ({
    fuel,
    months: months.map((key) => ({ key, rows: grouped[fuel + key] ?? [] })),
  }));
}

/** A fuel with no full-tank figure has its estimate instead, or the reason why it has none. */
async function fuelEstimates(db: Db, scope: CostScope) {
  const without = await vehiclesWithoutTanks(db, scope);
  const listed = [];
  for (const vehicle of without.slice(0, MOST_ESTIMATES))
    for (const summary of await fuelSummaries(db, vehicle.id))
      if (summary.isEstimate || !summary.average) listed.push({ vehicle, summary });
  return { listed, hasMore: without.length > MOST_ESTIMATES };
}

/** At the end of each month, up to today. A vehicle counts from its purchase to its sale. */
async function valueTrend(db: Db, { scope, period, today }: PeriodQuery) {
  const covered = await db.select().from(vehicles).where(ofVehiclesIn(vehicles.id, scope));
  const valued = covered.filter(({ purchaseDate, purchasePrice }) => purchaseDate && purchasePrice);
  const months = chartMonths(
    period,
    valued.map(({ purchaseDate }) => monthOf(purchaseDate ?? today)),
    monthOf(today),
  );
  const past = valued.length > 0 ? months.filter((month) => month < today) : [];
  const every = Math.ceil((past.length * valued.length) / MOST_VALUATIONS);
  const lastDay = period.kind === 'custom' ? period.to : today;
  const days = past
    .filter((_, index) => (past.length - 1 - index) % every === 0)
    .map((month) => (month === monthOf(lastDay) ? lastDay : lastDayOf(month)));

  const odometers = await odometersOn(db, scope, days);
  const values = new Map<Month, number>();
  days.forEach((day, index) => {
    for (const vehicle of valued) {
      if (day < (vehicle.purchaseDate ?? '') || day > (saleOf(vehicle)?.date ?? today)) continue;
      const odometer = odometers[index]?.get(vehicle.id) ?? 0;
      // How far it had gone before its first reading isn't known, so only its age counts then.
      const value = residualValue(vehicle, day === today || odometer > vehicle.earliestOdometer ? odometer : 0, day);
      values.set(monthOf(day), (values.get(monthOf(day)) ?? 0) + (value ?? 0));
    }
  });
  return {
    points: months.map((key) => ({ key, value: values.get(key) ?? null })),
    leavesSomeOut: valued.length < covered.length,
  };
}

export async function trendFigures(db: Db, query: PeriodQuery) {
  const { scope, period } = query;
  const charted = { ...scope, ...chartRange(period) };
  const [{ amount: total }, leftOut, distance, used, estimates, bought, value] = await Promise.all([
    totalCost(db, scope),
    costsBeforeReadings(db, scope),
    distanceDriven(db, scope),
    fuelUseByMonth(db, charted),
    fuelEstimates(db, scope),
    fuelBoughtByMonth(db, charted),
    valueTrend(db, query),
  ]);
  return {
    total,
    leftOut,
    cost: total - leftOut,
    distance,
    consumption: byFuelAndMonth(used, query).map(({ fuel, months }) => ({
      fuel,
      points: months.map(({ key, rows }) => ({ key, fuelUse: totalFuelUse(rows) })),
    })),
    estimates,
    prices: byFuelAndMonth(bought, query).map(({ fuel, months }) => ({
      fuel,
      points: months.map(({ key, rows }) => ({ key, bought: rows[0] })),
    })),
    value,
  };
}

export type TrendFigures = Awaited<ReturnType<typeof trendFigures>>;
