import { type Day, yearOf } from '@/domain/measures/calendar';
import { isOneOf, JOB_TYPES } from '@/domain/records/vocabulary';
import { byReadingOrder, type Reading } from '@/domain/vehicles/odometer';
import { desc, eq, getTableColumns, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { existingRow } from '../rows';
import { attachments, jobs, odometerLog, type VehicleRow } from '../schema';
import { visitsOf } from './jobs';
import { openReminders } from './reminders';
import { tireOverview } from './tires';

const MOST_MONTHS_SHOWN = 14;

/** The last reading of each month, or of each year where the log is long, after the first of all. */
async function mileageOf(db: Db, vehicle: VehicleRow): Promise<Reading[]> {
  const logged = await db.values<[Day, number]>(sql`select max(date), max(odometer) from ${odometerLog}
    where vehicleId = ${vehicle.id} and not marked group by substr(date, 1, 7)`);
  const readings = logged.map(([date, odometer]) => ({ date, odometer }));
  const { purchaseDate, purchaseOdometer, addedOn, initialOdometer, sale } = vehicle;
  for (const { date, odometer } of [
    { date: purchaseDate, odometer: purchaseOdometer },
    { date: addedOn, odometer: initialOdometer || null },
    ...(sale ? [sale] : []),
  ]) {
    if (!date || odometer === null) continue;
    // What the vehicle's own form says counts only where the log doesn't contradict it.
    if (readings.every((other) => (other.date < date ? other.odometer < odometer : other.odometer > odometer)))
      readings.push({ date, odometer });
  }
  readings.sort(byReadingOrder);
  if (readings.length <= MOST_MONTHS_SHOWN) return readings;
  return readings.filter(({ date }, index) => index === 0 || yearOf(date) !== yearOf(readings[index + 1]?.date ?? ''));
}

/** All that a buyer is shown. It reads no expense and no contract. */
export async function serviceHistoryOf(db: Db, { vehicleId, today }: { vehicleId: string; today: Day }) {
  const vehicle = await existingRow(db, 'vehicle', vehicleId);
  return {
    vehicle,
    mileage: await mileageOf(db, vehicle),
    visits: await visitsOf(db, vehicleId),
    tires: await tireOverview(db, vehicleId),
    due: (await openReminders(db, { today, vehicleId })).filter(
      ({ type, paperId }) => isOneOf(JOB_TYPES, type) && (!paperId || type === 'inspection'),
    ),
    invoices: await db
      .select({ ...getTableColumns(attachments), date: jobs.date })
      .from(jobs)
      .innerJoin(attachments, eq(attachments.ownerId, jobs.id))
      .where(eq(jobs.vehicleId, vehicleId))
      .orderBy(desc(jobs.date), desc(jobs.odometer), sql`attachments.rowid`),
  };
}

export type ServiceHistory = Awaited<ReturnType<typeof serviceHistoryOf>>;
