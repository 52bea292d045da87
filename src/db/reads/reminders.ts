import { knownCostOf } from '@/domain/maintenance/workPieces';
import { type Day, plusMonths } from '@/domain/measures/calendar';
import { byUrgency, drivingPaceOf, outlookOf, PACE_MONTHS } from '@/domain/reminders/reminderOutlook';
import { and, desc, eq, isNotNull, isNull, not, sql } from '@/libraries/drizzle';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { expenses, jobs, papers, reminders, vehicles, versions } from '../schema';
import { edgeReading } from './readings';
import { ofVehiclesIn } from './totals';

async function pacedVehicles(db: Db, ids: Set<string>, today: Day) {
  const since = plusMonths(today, -PACE_MONTHS);
  const { id, name, plate, distanceUnit, currentOdometer, archived } = vehicles;
  const rows = await db
    .select({
      vehicle: { id, name, plate, distanceUnit, currentOdometer, archived },
      added: { date: vehicles.addedOn, odometer: vehicles.initialOdometer },
      first: edgeReading('first', sql`date >= ${since}`),
      last: edgeReading('last', sql`date >= ${since}`),
    })
    .from(vehicles)
    .where(isAmong(id, ids));

  return new Map(
    rows.map(({ vehicle, added, first, last }) => {
      // The form's odometer is only a floor, so it counts when the log doesn't contradict it.
      const fitsLog =
        !first || !last || (added.date <= first.date ? added.odometer > 0 : added.odometer >= last.odometer);
      const readings = [first, last, added.date >= since && fitsLog ? added : null].filter(
        (reading) => reading !== null,
      );
      return [vehicle.id, { vehicle, pace: drivingPaceOf(readings) }];
    }),
  );
}

// A successor's tombstone counts too: the work was still done.
const hasSuccessor = sql`exists (select 1 from ${versions} where ${versions}.id = ${reminders}.successorId)`;

const ofVehicles = (vehicleId?: string | null) => ofVehiclesIn(reminders.vehicleId, { vehicleId });

/** Most urgent first. Without a vehicle it covers all those in use. */
export async function openReminders(db: Db, { today, vehicleId }: { today: Day; vehicleId?: string | null }) {
  const rows = await db
    .select()
    .from(reminders)
    .where(and(ofVehicles(vehicleId), isNull(reminders.doneOn), not(hasSuccessor)));
  if (rows.length === 0) return [];
  const owners = await pacedVehicles(db, new Set(rows.map((row) => row.vehicleId)), today);
  return rows
    .flatMap((row) => {
      const owner = owners.get(row.vehicleId);
      return owner
        ? {
            ...row,
            ...owner,
            outlook: outlookOf(row, { today, odometer: owner.vehicle.currentOdometer, pace: owner.pace }),
          }
        : [];
    })
    .sort(byUrgency);
}

export type OpenReminder = Awaited<ReturnType<typeof openReminders>>[number];

type HistoryQuery = { vehicleId?: string | null; ids?: string[]; limit: number };

/** The rounds whose job, bill or paper still exists, newest first, each with the cost of its own work. */
export async function doneReminders(db: Db, { vehicleId, ids, limit }: HistoryQuery) {
  const rows = await db
    .select({ round: reminders, job: jobs, billed: expenses.amount, renewalId: papers.id })
    .from(reminders)
    .leftJoin(jobs, eq(jobs.id, reminders.doneBy))
    .leftJoin(expenses, eq(expenses.id, reminders.doneBy))
    .leftJoin(papers, eq(papers.id, reminders.doneBy))
    .where(
      and(
        ofVehicles(vehicleId),
        ids && isAmong(reminders.id, ids),
        isNotNull(sql`coalesce(${jobs.id}, ${expenses.id}, ${papers.id})`),
      ),
    )
    .orderBy(desc(reminders.doneOn))
    .limit(limit);
  return rows.map(({ round, job, billed, renewalId }) => ({
    ...round,
    renewalId,
    jobId: job?.id ?? null,
    odometer: job?.odometer ?? null,
    amount: job ? knownCostOf(job, ({ key }) => key === round.donePiece) : billed,
  }));
}

export type DoneReminder = Awaited<ReturnType<typeof doneReminders>>[number];
