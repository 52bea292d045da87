import { roundFinder } from '@/domain/reminders/reminderRounds';
import { and, eq, isNotNull, isNull, sql } from '@/libraries/drizzle';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { reminders } from '../schema';

/** All the rounds of the reminder that this one is a round of, oldest first. */
export async function roundsAround(db: Db, id: string) {
  const ofVehicle = await db
    .select()
    .from(reminders)
    .where(sql`vehicleId = (select vehicleId from ${reminders} where id = ${id})`);
  return roundFinder(ofVehicle)(id);
}

export const roundsDoneBy = (db: Db, workIds: string[]) =>
  db.select().from(reminders).where(isAmong(reminders.doneBy, workIds));

/** The last rounds of reminders that went with the job that had started them. */
export const withdrawnRounds = (db: Db, vehicleId: string) =>
  db
    .select()
    .from(reminders)
    .where(and(eq(reminders.vehicleId, vehicleId), isNotNull(reminders.doneOn), isNull(reminders.doneBy)));

/** The rounds that a job has completed or started, each with its reminder's latest round. */
export async function roundsOfJob(db: Db, jobId: string) {
  const found = [];
  for (const round of await roundsDoneBy(db, [jobId]))
    found.push({ ...round, latest: (await roundsAround(db, round.id)).at(-1) ?? round });
  return found;
}

export type JobRound = Awaited<ReturnType<typeof roundsOfJob>>[number];
