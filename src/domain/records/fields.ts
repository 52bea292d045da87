import * as z from '../../libraries/zod';
import { isRealDay } from '../measures/calendar';
import { toCents, toMetres } from '../measures/units';
import { LIMITS } from './limits';

// The parts that record schemas are made of.

/** Null when it is empty, and in records from before the field existed. */
export const optional = <T extends z.ZodMiniType>(schema: T) => z._default(z.nullable(schema), null as never);

/** For a later field that is never null: records from before it existed are read with this value. */
export const withDefault = z._default;

export const whole = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));
export const text = (max: number) => z.string().check(z.maxLength(max));

export const recordId = z.string().check(z.regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/));
export const name = text(LIMITS.nameLength);
export const note = text(LIMITS.noteLength);
export const day = z.string().check(z.refine(isRealDay));
/** `YYYY-MM-DDTHH:mm` on the clock of the place where the car is handed over. */
export const wallTime = z.string().check(
  z.regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d$/),
  z.refine((value) => isRealDay(value.slice(0, 10))),
);
export const instant = whole(0, Date.UTC(9999, 0));
/** Every distance is one of these two, so that correcting a vehicle's unit finds it. */
export const metres = whole(0, toMetres(LIMITS.odometer, 'mi'));
/** A reading plus an interval. */
export const metresAhead = whole(0, 2 * toMetres(LIMITS.odometer, 'mi'));
export const cents = whole(1, toCents(LIMITS.amount));
export const centsOrZero = whole(0, toCents(LIMITS.amount));
/** Negative for a refund. */
export const signedCents = whole(-toCents(LIMITS.amount), toCents(LIMITS.amount)).check(
  z.refine((value) => value !== 0),
);
export const currencyCode = z.string().check(z.regex(/^[A-Z]{3}$/));

/** What was paid in another currency than the account's. The rate is kept only when it was typed. */
export const foreignAmount = z.strictObject({
  currency: currencyCode,
  amount: cents,
  rate: z.nullable(z.number().check(z.gt(0), z.lte(LIMITS.amount))),
});

export type ForeignAmount = z.infer<typeof foreignAmount>;
