import * as z from '../../libraries/zod';
import * as field from '../records/fields';
import { optional, recordId, withDefault } from '../records/fields';
import { LIMITS } from '../records/limits';
import { REMINDER_TYPES } from '../records/vocabulary';

export const reminderSchemas = {
  reminder: z.object({
    vehicleId: recordId,
    type: z.enum(REMINDER_TYPES),
    title: field.name,
    intervalDays: optional(field.whole(1, LIMITS.intervalDays)),
    intervalMonths: optional(field.whole(1, LIMITS.intervalMonths)),
    intervalDistance: optional(field.metres),
    lastDoneDate: optional(field.day),
    lastDoneOdometer: optional(field.metres),
    dueDate: optional(field.day),
    dueOdometer: optional(field.metresAhead),
    leadDays: field.whole(0, LIMITS.intervalDays),
    leadDistance: field.metres,
    /** Set when the anniversary is kept: the date that later ones are counted from. */
    anniversary: optional(field.day),
    snoozedUntil: optional(field.day),
    doneOn: optional(field.day),
    /** The job, expense or paper that completed it. */
    doneBy: optional(recordId),
    /** The key of that job's piece of work. */
    donePiece: withDefault(field.whole(0, 9999), 0),
    /** The odometer that its successor was counted from. */
    doneAt: optional(field.metres),
    /** Set on one that was never open: it stands for the work that started the reminder. */
    startedByWork: withDefault(z.boolean(), false),
    /** The paper whose expiry this is. */
    paperId: optional(recordId),
  }),
};
