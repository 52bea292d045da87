import * as z from '../../libraries/zod';
import { toThousandths } from '../measures/units';
import * as field from '../records/fields';
import { optional, recordId } from '../records/fields';
import { LIMITS } from '../records/limits';
import { FUELS } from '../records/vocabulary';

export const fuelSchemas = {
  fill: z.object({
    vehicleId: recordId,
    date: field.day,
    odometer: optional(field.metres),
    fuel: z.enum(FUELS),
    quantity: field.whole(1, toThousandths(LIMITS.quantity, 'ukGal')),
    /** 0 is free, null is unknown. */
    total: optional(field.centsOrZero),
    /** Kept only when it was typed, so that it reads back as typed. In the currency that was paid. */
    unitPrice: optional(field.whole(1, Number.MAX_SAFE_INTEGER)),
    /** The one of these two that wasn't typed, and so follows a correction of the others. */
    workedOut: optional(z.enum(['quantity', 'total'])),
    fullTank: z.boolean(),
    missedBefore: z.boolean(),
    /** The user's word that this unusually long tank hides no missed fill-up. */
    confirmed: z.boolean(),
    /** Distance covered without this fuel, such as on a trailer. */
    excludedDistance: field.metres,
    station: field.name,
    note: field.note,
    foreign: optional(field.foreignAmount),
  }),
};
