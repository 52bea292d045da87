import * as z from '../../libraries/zod';
import { yearOf } from '../measures/calendar';
import * as field from '../records/fields';
import { optional, recordId } from '../records/fields';
import { LIMITS } from '../records/limits';
import { COST_CATEGORIES, REPEAT_PERIODS } from '../records/vocabulary';

/** What a series gives each of its occurrences. */
const given = { category: z.enum(COST_CATEGORIES), amount: field.signedCents, date: field.day, note: field.note };

export const costSchemas = {
  expense: z.object({
    vehicleId: recordId,
    ...given,
    seriesId: optional(recordId),
    /** Which period of its series this is, counted from 0. */
    period: optional(field.whole(0, 99_999)),
    /** What its series gave it. A field that differs was set by hand, and the others keep following the series. */
    generated: optional(z.strictObject(given)),
    foreign: optional(field.foreignAmount),
  }),
  series: z.object({
    vehicleId: recordId,
    category: z.enum(COST_CATEGORIES),
    note: field.note,
    repeat: z.enum(REPEAT_PERIODS),
    startDate: field.day.check(z.refine((day) => yearOf(day) >= LIMITS.firstYear)),
    endDate: optional(field.day),
    prices: z
      .array(z.strictObject({ fromPeriod: field.whole(0, 99_999), amount: field.signedCents }))
      .check(z.minLength(1), z.maxLength(1000)),
    /** Its prices and deleted payments by day, as of its last change of schedule, which may have no period for some. */
    rescheduled: optional(
      z.strictObject({
        prices: z
          .array(z.strictObject({ from: z.nullable(field.day), amount: field.signedCents }))
          .check(z.maxLength(1000)),
        deletedOn: z.array(field.day).check(z.maxLength(2000)),
      }),
    ),
    /** Set when archiving the vehicle ended it, with the end that it had before. */
    interrupted: optional(z.strictObject({ endDate: z.nullable(field.day) })),
  }),
};
