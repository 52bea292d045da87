import * as z from 'zod/mini';

import * as field from '../records/fields';
import { optional, recordId } from '../records/fields';
import { JOB_TYPES } from '../records/vocabulary';

export const maintenanceSchemas = {
  job: z.object({
    vehicleId: recordId,
    type: z.enum(JOB_TYPES),
    date: field.day,
    odometer: optional(field.metres),
    cost: optional(field.centsOrZero),
    garage: field.name,
    garageId: optional(recordId),
    note: field.note,
    foreign: optional(field.foreignAmount),
  }),
};
