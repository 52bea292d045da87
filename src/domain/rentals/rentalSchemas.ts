import * as z from 'zod/mini';

import * as field from '../records/fields';
import { optional, recordId } from '../records/fields';
import { BODY_ZONES, CONTRACT_STATES, PAYMENT_SCHEDULES, REPORT_PHASES, ZONE_CONDITIONS } from '../records/vocabulary';

export const rentalSchemas = {
  contract: z.object({
    vehicleId: recordId,
    renterName: field.name.check(z.minLength(1)),
    renterLicence: field.name,
    renterContact: field.name,
    start: field.wallTime,
    end: field.wallTime,
    price: field.cents,
    deposit: field.centsOrZero,
    allowance: optional(field.metres),
    schedule: z.enum(PAYMENT_SCHEDULES),
    state: z.enum(CONTRACT_STATES),
    pdfId: optional(recordId),
  }),
  instalment: z.object({
    vehicleId: recordId,
    contractId: recordId,
    dueDate: field.day,
    amount: field.centsOrZero,
    paidAt: optional(field.instant),
  }),
  report: z.object({
    vehicleId: recordId,
    contractId: recordId,
    phase: z.enum(REPORT_PHASES),
    date: field.day,
    odometer: field.metres,
    fuelLevel: field.whole(0, 100),
    zones: z
      .array(
        z.strictObject({
          zone: z.enum(BODY_ZONES),
          condition: z.enum(ZONE_CONDITIONS),
          note: field.note,
          photoId: optional(recordId),
        }),
      )
      .check(z.maxLength(BODY_ZONES.length)),
    signatureId: optional(recordId),
    pdfId: optional(recordId),
    createdAt: field.instant,
  }),
  lessor: z.object({ name: field.name, address: field.note, terms: field.note }),
};
