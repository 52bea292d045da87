import type { JobRecord, ReminderRecord } from '../records/schemas';
import { piecesOf } from './workPieces';

/** Reminders and tire sets are one vehicle's, so a job that has completed, started or fitted one can't be moved. */
export const isTiedToVehicle = (job: JobRecord, roundsDone: ReminderRecord[]) =>
  roundsDone.length > 0 || piecesOf(job).some(({ tireSetId }) => tireSetId);
