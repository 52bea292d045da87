import * as z from 'zod/mini';

import * as field from '../records/fields';
import { optional, recordId } from '../records/fields';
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
    /** The job or expense that completed it. */
    doneBy: optional(recordId),
  }),
};
