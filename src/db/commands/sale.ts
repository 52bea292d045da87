import { dequal } from 'dequal';

import type { Day } from '@/domain/measures/calendar';
import { changedFields } from '@/domain/records/changedFields';
import { Refusal } from '@/domain/records/refusal';
import type { VehicleRecord } from '@/domain/records/schemas';
import { odometerFault } from '@/domain/vehicles/odometer';
import { saleOf, type VehicleSale } from '@/domain/vehicles/sale';
import { and, eq, gt, isNotNull } from '@/libraries/drizzle';

import { readingsAround } from '../reads/readings';
import { seriesOf } from '../reads/series';
import { inScope } from '../reads/totals';
import { existingRow } from '../rows';
import { expenses, fills, jobs } from '../schema';
import type { Transaction } from '../transaction';
import { checkNotFuture } from './checkReading';
import { interruptSeries, resumeSeries } from './series';
import type { Undo } from './undo';

async function checkSale(tx: Transaction, vehicle: VehicleRecord, { date, odometer }: VehicleSale) {
  const { id: vehicleId, purchaseDate, purchaseOdometer } = vehicle;
  checkNotFuture(tx, date, vehicle.sale?.date);

  if (odometer === null) return;

  const around = await readingsAround(tx.db, { vehicleId, from: date, to: date });
  // The sale is the last thing to happen on its day.
  const lowerBounds = [around?.sameDay, { date: purchaseDate ?? vehicle.addedOn, odometer: purchaseOdometer ?? 0 }];
  const reading = lowerBounds.find((bound) => bound && odometer < bound.odometer);
  if (reading) throw new Refusal({ code: 'odometerLow', reading, sameDay: false });
  const fault = around && odometerFault({ date, odometer }, around, { isNew: false, earlierThatDay: false });
  if (fault) throw new Refusal(fault);
}

async function resumeSeriesEndedBySale(tx: Transaction, vehicle: VehicleRecord) {
  const ended = (await seriesOf(tx.db, vehicle.id)).filter(
    ({ interrupted, endDate }) => interrupted && endDate === saleOf(vehicle)?.date,
  );
  await resumeSeries(
    tx,
    ended.map(({ id }) => id),
    { withGap: false },
  );
}

/**
 * Records a sale, which archives the vehicle, and so stops its reminders and frees its place. A correction takes only
 * what differs from the sale that its form `opened` with.
 */
export async function sellVehicle(
  tx: Transaction,
  id: string,
  entered: VehicleSale,
  opened: VehicleSale | null = null,
) {
  const vehicle = await existingRow(tx.db, 'vehicle', id);
  const sale = opened ? { ...entered, ...saleOf(vehicle), ...changedFields(opened, entered) } : entered;
  if (vehicle.purchaseDate && sale.date < vehicle.purchaseDate) throw new Refusal({ code: 'endBeforeStart' });
  if (dequal(saleOf(vehicle), sale)) return;
  await checkSale(tx, vehicle, sale);
  // An archived vehicle's series can be written only after its sale has changed, and another's only before.
  if (!vehicle.archived) await interruptSeries(tx, id, sale.date);
  await tx.put('vehicle', [{ ...vehicle, archived: true, sale }]);
  if (!vehicle.archived || vehicle.sale?.date === sale.date) return;
  await resumeSeriesEndedBySale(tx, vehicle);
  await interruptSeries(tx, id, sale.date);
}

/** Also for a vehicle that is sold, whose cost of ownership rests on it. */
export async function correctPurchase(
  tx: Transaction,
  id: string,
  changes: Partial<Pick<VehicleRecord, 'purchaseDate' | 'purchasePrice'>>,
) {
  const vehicle = await existingRow(tx.db, 'vehicle', id);
  const corrected = { ...vehicle, ...changes };
  if (!dequal(corrected, vehicle)) await tx.put('vehicle', [corrected]);
}

/** Leaves the log as if the vehicle had never been sold. */
export async function takeBackSale(tx: Transaction, id: string): Promise<Undo> {
  const vehicle = await existingRow(tx.db, 'vehicle', id);
  const sale = saleOf(vehicle);
  if (!sale) throw new Refusal({ code: 'gone' });
  await tx.put('vehicle', [{ ...vehicle, archived: false, sale: null }]);
  await resumeSeriesEndedBySale(tx, vehicle);
  return (later) => sellVehicle(later, id, sale);
}

async function entriesAfter(tx: Transaction, vehicleId: string, day: Day) {
  const datesIn = async (table: typeof fills | typeof jobs) =>
    (
      await tx.db
        .select({ date: table.date })
        .from(table)
        .where(and(eq(table.vehicleId, vehicleId), gt(table.date, day)))
        .orderBy(table.date)
    ).map(({ date }) => date);
  return { fills: await datesIn(fills), jobs: await datesIn(jobs) };
}

/**
 * The recurring expenses that a change of the vehicle's sale removes and adds. If it gives the sale a new date, `later`
 * has the days of the fill-ups and jobs after that.
 */
export async function saleEffects(tx: Transaction, vehicleId: string, change: () => Promise<unknown>) {
  const occurrences = () =>
    tx.db
      .select()
      .from(expenses)
      .where(and(inScope(expenses, { vehicleId }), isNotNull(expenses.seriesId)))
      .orderBy(expenses.date);
  const saleDay = async () => saleOf(await existingRow(tx.db, 'vehicle', vehicleId))?.date;
  const before = await occurrences();
  const dayBefore = await saleDay();
  await change();
  await tx.settle();
  const after = await occurrences();
  const day = await saleDay();
  const later = day && day !== dayBefore ? await entriesAfter(tx, vehicleId, day) : { fills: [], jobs: [] };
  const without = (rows: typeof before, others: typeof before) => {
    const ids = new Set(others.map(({ id }) => id));
    return rows.filter(({ id }) => !ids.has(id));
  };
  return { removed: without(before, after), added: without(after, before), later };
}
