import * as z from '../../libraries/zod';
import * as field from '../records/fields';
import { optional, recordId, withDefault } from '../records/fields';
import { LIMITS } from '../records/limits';
import { DISTANCE_UNITS, FUELS } from '../records/vocabulary';

export const vehicleSchemas = {
  vehicle: z.object({
    name: field.name.check(z.minLength(1)),
    make: field.name,
    model: field.name,
    year: optional(field.whole(LIMITS.firstYear, 2999)),
    plate: field.text(LIMITS.plateLength),
    fuel: z.enum(FUELS),
    secondFuel: optional(z.enum(FUELS)),
    specId: optional(field.name),
    distanceUnit: z.enum(DISTANCE_UNITS),
    initialOdometer: field.metres,
    addedOn: field.day,
    purchaseDate: optional(field.day),
    purchasePrice: optional(field.cents),
    purchaseOdometer: optional(field.metres),
    city: field.name,
    photoId: optional(recordId),
    archived: z.boolean(),
    sample: z.boolean(),
    vin: withDefault(field.name, ''),
    notes: withDefault(field.note, ''),
    /** The loan that bought it. Null until the user has been asked. */
    borrowed: optional(field.centsOrZero),
    sale: optional(z.strictObject({ date: field.day, price: field.centsOrZero, odometer: z.nullable(field.metres) })),
  }),
  reading: z.object({ vehicleId: recordId, date: field.day, odometer: field.metres }),
};
