import * as z from '../../libraries/zod';
import * as field from '../records/fields';
import { optional, recordId, withDefault } from '../records/fields';
import { BODY_ZONES, CONTRACT_STATES, PAYMENT_SCHEDULES, REPORT_PHASES, ZONE_CONDITIONS } from '../records/vocabulary';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export const CHARGE_TYPES = ['distance', 'fuel', 'late', 'damage', 'priceChange', 'other'] as const;
export const PHOTOS_A_ZONE = 6;
const MOST_AMENDMENTS = 600;

const ofContract = { vehicleId: recordId, contractId: recordId };
const zone = z.enum(BODY_ZONES);
const zoneList = z.array(zone).check(z.maxLength(BODY_ZONES.length));
const anyCents = z.union([z.literal(0), field.signedCents]);
const lessorDetails = { name: field.name, address: field.note, terms: field.note };
const reportFigures = { date: field.day, odometer: field.metres, fuelLevel: field.whole(0, 100) };
const extendedTerms = { end: field.wallTime, price: field.cents, allowance: optional(field.metres) };

const rates = {
  dailyRate: optional(field.cents),
  /** The price of a thousand km or miles, so that a part of a cent for one of them stays exact. */
  distanceRate: optional(z.strictObject({ amount: field.cents, per: field.metres })),
  tankPrice: optional(field.cents),
  lateDayPrice: optional(field.cents),
};

/** Dated changes, oldest first. The record's own fields hold what counts now, and `before` what each one replaced. */
const amendments = <Shape extends z.core.$ZodShape>(shape: Shape) =>
  withDefault(z.array(z.strictObject({ at: field.instant, ...shape })).check(z.maxLength(MOST_AMENDMENTS)), []);

export const rentalSchemas = {
  contract: z.object({
    vehicleId: recordId,
    renterName: field.name.check(z.minLength(1)),
    renterLicence: field.name,
    renterContact: field.name,
    renterAddress: withDefault(field.note, ''),
    start: field.wallTime,
    ...extendedTerms,
    deposit: field.centsOrZero,
    ...rates,
    schedule: z.enum(PAYMENT_SCHEDULES),
    state: z.enum(CONTRACT_STATES),
    pdfId: optional(recordId),
    extensions: amendments({ before: z.strictObject(extendedTerms) }),
    /** It stands only under the terms that have this fingerprint. */
    signature: optional(z.strictObject({ fileId: recordId, at: field.instant, fingerprint: field.name })),
    settledOn: optional(field.day),
    /** Whether what is owed at the settlement comes out of the deposit. */
    keepsDeposit: withDefault(z.boolean(), true),
    erasedOn: optional(field.day),
  }),
  /** The lessor's details as they stood when the contract was confirmed. */
  agreement: z.object({ ...ofContract, ...lessorDetails }),
  instalment: z.object({
    ...ofContract,
    dueDate: field.day,
    amount: field.centsOrZero,
    paidAt: optional(field.instant),
    /** `paidAt` then only tells release 1, which knows no payments. Otherwise it stands for a payment itself. */
    paidByPayments: withDefault(z.boolean(), false),
  }),
  payment: z.object({
    ...ofContract,
    date: field.day,
    amount: field.signedCents,
    method: optional(z.enum(PAYMENT_METHODS)),
  }),
  charge: z.object({
    ...ofContract,
    type: z.enum(CHARGE_TYPES),
    zone: optional(zone),
    label: withDefault(field.name, ''),
    /** Negative for a discount, and 0 when it is waived. */
    amount: anyCents,
    /** The host's own amount, which a corrected report leaves alone. */
    typed: z.boolean(),
  }),
  report: z.object({
    ...ofContract,
    phase: z.enum(REPORT_PHASES),
    ...reportFigures,
    zones: z
      .array(
        z.strictObject({ zone, condition: z.enum(ZONE_CONDITIONS), note: field.note, photoId: optional(recordId) }),
      )
      .check(z.maxLength(BODY_ZONES.length)),
    /** Each zone's photos after its first. */
    morePhotos: withDefault(
      z.array(z.strictObject({ zone, photoId: recordId })).check(z.maxLength(BODY_ZONES.length * PHOTOS_A_ZONE)),
      [],
    ),
    /** Where it found damage that wasn't known when it was saved. */
    newZones: withDefault(zoneList, []),
    /** Where damage is not carried on from here. */
    repairedZones: withDefault(zoneList, []),
    corrections: amendments({ note: field.note, before: z.strictObject(reportFigures) }),
    signatureId: optional(recordId),
    signedAt: optional(field.instant),
    pdfId: optional(recordId),
    createdAt: field.instant,
  }),
  /** From a car-sharing platform. Gross less fees is its income, on `date`. */
  payout: z.object({
    vehicleId: recordId,
    date: field.day,
    gross: anyCents,
    fees: withDefault(field.centsOrZero, 0),
    platform: withDefault(field.name, ''),
    /** The platform's own name for it, such as a reservation id. */
    reference: withDefault(field.name, ''),
    tripStart: optional(field.day),
    tripEnd: optional(field.day),
  }),
  /** What a vehicle's new contracts start from. */
  rentalRates: z.object({
    vehicleId: recordId,
    ...rates,
    deposit: optional(field.cents),
    dailyAllowance: optional(field.metres),
  }),
  lessor: z.object(lessorDetails),
};
