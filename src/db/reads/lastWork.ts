import type { WorkPiece } from '@/domain/maintenance/maintenanceSchemas';
import { piecesOf } from '@/domain/maintenance/workPieces';
import type { Day } from '@/domain/measures/calendar';
import type { JobRecord } from '@/domain/records/schemas';
import type { ReminderType } from '@/domain/records/vocabulary';
import { ROUTINE_TYPES } from '@/domain/reminders/reminderSchedule';

import type { Db } from '../connection';
import { visitsOf } from './jobs';
import { odometerOfWork } from './workDone';

/** When such work was last done, among visits that are newest first. */
export async function lastDoneAmong(db: Db, visits: JobRecord[], isMeant: (piece: WorkPiece) => boolean) {
  const last = visits.find((visit) => piecesOf(visit).some(isMeant));
  return last && { date: last.date, odometer: await odometerOfWork(db, last) };
}

export type LastWork = Partial<Record<ReminderType, { date: Day; odometer: number }>>;

/** What a new reminder of each routine type counts from. Swapping sets renews no tires. */
export async function lastRoutineWork(db: Db, vehicleId: string) {
  const visits = await visitsOf(db, vehicleId);
  const last: LastWork = {};
  for (const type of ROUTINE_TYPES)
    last[type] = await lastDoneAmong(db, visits, (piece) => piece.type === type && !piece.tireSetId);
  return last;
}
