import { isWorkOfReminder } from '@/domain/maintenance/tires';
import { knownCostOf } from '@/domain/maintenance/workPieces';
import type { ReminderRecord } from '@/domain/records/schemas';
import { roundFinder } from '@/domain/reminders/reminderRounds';
import { and, desc, eq, gt, max } from '@/libraries/drizzle';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { expenses, jobs, reminders } from '../schema';

/**
 * What each reminder's work cost last time, by reminder id: the piece or bill that last completed it, or else the
 * latest piece of that work. Work that was free or has no known cost is left out.
 */
export async function lastCostsOf(db: Db, open: ReminderRecord[]): Promise<Map<string, number>> {
  const vehicleIds = new Set(open.map(({ vehicleId }) => vehicleId));
  const { id, successorId, doneBy, donePiece } = reminders;
  const costed = { type: jobs.type, work: jobs.work, cost: jobs.cost, foreign: jobs.foreign };
  const roundsOf = roundFinder(
    await db
      .select({ id, successorId, donePiece, billed: expenses.amount, visit: costed })
      .from(reminders)
      .leftJoin(expenses, and(eq(expenses.id, doneBy), eq(expenses.source, 'own')))
      .leftJoin(jobs, eq(jobs.id, doneBy))
      .where(isAmong(reminders.vehicleId, vehicleIds)),
  );
  // Of visits with the same work only the latest matters. Beside max(), SQLite takes the other columns from its row.
  const visits = await db
    .select({ vehicleId: jobs.vehicleId, ...costed, date: max(jobs.date) })
    .from(jobs)
    .where(and(isAmong(jobs.vehicleId, vehicleIds), gt(jobs.cost, 0)))
    .groupBy(jobs.vehicleId, jobs.type, jobs.work)
    .orderBy(desc(max(jobs.date)));

  const visitsByVehicle = new Map([...vehicleIds].map((vehicleId) => [vehicleId, [] as typeof visits]));
  for (const visit of visits) visitsByVehicle.get(visit.vehicleId)?.push(visit);

  function* costsOf(reminder: ReminderRecord) {
    for (const { visit, donePiece: doneKey, billed } of roundsOf(reminder.id).reverse())
      yield visit ? knownCostOf(visit, ({ key }) => key === doneKey) : billed;
    for (const visit of visitsByVehicle.get(reminder.vehicleId) ?? [])
      yield knownCostOf(visit, (piece) => isWorkOfReminder(piece, reminder));
  }

  const costs = new Map<string, number>();
  for (const reminder of open)
    for (const cents of costsOf(reminder)) {
      if (cents === null || cents <= 0) continue;
      costs.set(reminder.id, cents);
      break;
    }
  return costs;
}
