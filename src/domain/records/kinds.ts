import * as z from 'zod/mini';

import { isRealDay } from '../measures/calendar';
import { toCents, toMetres, toThousandths } from '../measures/units';
import { LIMITS } from './limits';
import * as words from './vocabulary';

const whole = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));
const text = (max: number) => z.string().check(z.maxLength(max));
const optional = z.nullable;

export const recordId = z.string().check(z.regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/));

const name = text(LIMITS.nameLength);
const note = text(LIMITS.noteLength);
const day = z.string().check(z.refine(isRealDay));
/** `YYYY-MM-DDTHH:mm` on the clock of the place where the car is handed over. */
const wallTime = z.string().check(
  z.regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d$/),
  z.refine((value) => isRealDay(value.slice(0, 10))),
);
const instant = whole(0, Number.MAX_SAFE_INTEGER);
const metres = whole(0, toMetres(LIMITS.odometer, 'mi'));
const cents = whole(1, toCents(LIMITS.amount));
const centsOrZero = whole(0, toCents(LIMITS.amount));
const fuel = z.enum(words.FUELS);
const category = z.enum(words.COST_CATEGORIES);
const ofVehicle = { vehicleId: recordId };

/** What is stored and synced for each kind of record. Units: metres, thousandths of a litre, kWh or kg, and cents. */
export const recordSchemas = {
  vehicle: z.object({
    name: name.check(z.minLength(1)),
    make: name,
    model: name,
    year: optional(whole(LIMITS.firstYear, 2999)),
    plate: text(LIMITS.plateLength),
    fuel,
    secondFuel: optional(fuel),
    specId: optional(name),
    distanceUnit: z.enum(words.DISTANCE_UNITS),
    initialOdometer: metres,
    addedOn: day,
    purchaseDate: optional(day),
    purchasePrice: optional(cents),
    purchaseOdometer: optional(metres),
    city: name,
    photoId: optional(recordId),
    archived: z.boolean(),
    sample: z.boolean(),
  }),
  fill: z.object({
    ...ofVehicle,
    date: day,
    odometer: metres,
    fuel,
    quantity: whole(1, toThousandths(LIMITS.quantity, 'ukGal')),
    /** 0 is free, null is unknown. */
    total: optional(centsOrZero),
    /** Kept only when it was typed, so that it reads back as typed. */
    unitPrice: optional(whole(1, Number.MAX_SAFE_INTEGER)),
    fullTank: z.boolean(),
    missedBefore: z.boolean(),
    /** The user's word that this unusually long tank hides no missed fill-up. */
    confirmed: z.boolean(),
    /** Distance covered without this fuel, such as on a trailer. */
    excludedDistance: metres,
    station: name,
    note,
  }),
  job: z.object({
    ...ofVehicle,
    type: z.enum(words.JOB_TYPES),
    date: day,
    odometer: optional(metres),
    cost: optional(cents),
    garage: name,
    garageId: optional(recordId),
    note,
  }),
  reading: z.object({ ...ofVehicle, date: day, odometer: metres }),
  expense: z.object({
    ...ofVehicle,
    category,
    amount: cents,
    date: day,
    note,
    seriesId: optional(recordId),
    /** Which period of its series this is, counted from 0. */
    period: optional(whole(0, 99_999)),
  }),
  series: z.object({
    ...ofVehicle,
    category,
    note,
    repeat: z.enum(words.REPEAT_PERIODS),
    startDate: day,
    endDate: optional(day),
    prices: z.array(z.object({ fromPeriod: whole(0, 99_999), amount: cents })).check(z.minLength(1), z.maxLength(1000)),
  }),
  reminder: z.object({
    ...ofVehicle,
    type: z.enum(words.REMINDER_TYPES),
    title: name,
    intervalDays: optional(whole(1, LIMITS.intervalDays)),
    intervalMonths: optional(whole(1, LIMITS.intervalMonths)),
    intervalDistance: optional(metres),
    lastDoneDate: optional(day),
    lastDoneOdometer: optional(metres),
    dueDate: optional(day),
    dueOdometer: optional(whole(0, 2 * toMetres(LIMITS.odometer, 'mi'))),
    leadDays: whole(0, LIMITS.intervalDays),
    leadDistance: metres,
    /** Set when the anniversary is kept: the date that later ones are counted from. */
    anniversary: optional(day),
    snoozedUntil: optional(day),
    doneOn: optional(day),
    /** The job or expense that completed it. */
    doneBy: optional(recordId),
  }),
  attachment: z.object({
    ...ofVehicle,
    ownerId: recordId,
    fileType: z.enum(words.FILE_TYPES),
    name,
    bytes: whole(1, LIMITS.attachmentBytes),
  }),
  contract: z.object({
    ...ofVehicle,
    renterName: name.check(z.minLength(1)),
    renterLicence: name,
    renterContact: name,
    start: wallTime,
    end: wallTime,
    price: cents,
    deposit: centsOrZero,
    allowance: optional(metres),
    schedule: z.enum(words.PAYMENT_SCHEDULES),
    state: z.enum(words.CONTRACT_STATES),
    pdfId: optional(recordId),
  }),
  instalment: z.object({
    ...ofVehicle,
    contractId: recordId,
    dueDate: day,
    amount: centsOrZero,
    paidAt: optional(instant),
  }),
  report: z.object({
    ...ofVehicle,
    contractId: recordId,
    phase: z.enum(words.REPORT_PHASES),
    date: day,
    odometer: metres,
    fuelLevel: whole(0, 100),
    zones: z
      .array(
        z.object({
          zone: z.enum(words.BODY_ZONES),
          condition: z.enum(words.ZONE_CONDITIONS),
          note,
          photoId: optional(recordId),
        }),
      )
      .check(z.maxLength(words.BODY_ZONES.length)),
    signatureId: optional(recordId),
    pdfId: optional(recordId),
    createdAt: instant,
  }),
  favourite: z.object({
    providerId: name,
    name,
    lat: z.number().check(z.gte(-90), z.lte(90)),
    lng: z.number().check(z.gte(-180), z.lte(180)),
    services: z.array(name).check(z.maxLength(50)),
    hours: note,
    address: note,
  }),
  currency: z.object({ code: z.string().check(z.regex(/^[A-Z]{3}$/)) }),
  lessor: z.object({ name, address: note, terms: note }),
  entitlement: z.object({ plan: z.enum(words.PLANS), expiresAt: optional(instant), lastVerifiedAt: instant }),
};

export type RecordKind = keyof typeof recordSchemas;
export type DataOf<K extends RecordKind> = z.infer<(typeof recordSchemas)[K]>;
export type RecordOf<K extends RecordKind> = DataOf<K> & { id: string };

export type VehicleRecord = RecordOf<'vehicle'>;
export type FillRecord = RecordOf<'fill'>;
export type JobRecord = RecordOf<'job'>;
export type ExpenseRecord = RecordOf<'expense'>;
export type SeriesRecord = RecordOf<'series'>;
export type ReminderRecord = RecordOf<'reminder'>;
export type AttachmentRecord = RecordOf<'attachment'>;
export type Entitlement = DataOf<'entitlement'>;
