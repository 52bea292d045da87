import * as z from '../../libraries/zod';
import * as field from '../records/fields';
import { optional, recordId, withDefault } from '../records/fields';
import { JOB_TYPES } from '../records/vocabulary';

export const PAPER_TYPES = ['registration', 'insurance', 'inspection', 'warranty', 'other'] as const;
export const TIRE_SEASONS = ['summer', 'winter', 'allSeason'] as const;
export const MOST_PIECES = 50;

export type PaperType = (typeof PAPER_TYPES)[number];
export type TireSeason = (typeof TIRE_SEASONS)[number];

const workPiece = z.strictObject({
  /** Tells it from the job's other pieces, and stays when they are removed. */
  key: field.whole(0, 9999),
  type: z.enum(JOB_TYPES),
  title: field.name,
  note: field.note,
  /** As on the invoice: in the job's other currency if it has one. */
  cost: z.nullable(field.centsOrZero),
  /** The set that this work put on the car. */
  tireSetId: z.nullable(recordId),
});

export type WorkPiece = z.infer<typeof workPiece>;

export const maintenanceSchemas = {
  job: z.object({
    vehicleId: recordId,
    /** The first piece's type. */
    type: z.enum(JOB_TYPES),
    date: field.day,
    odometer: optional(field.metres),
    /** The whole visit's. */
    cost: optional(field.centsOrZero),
    garage: field.name,
    /** A favourite or one of the user's own garages. */
    garageId: optional(recordId),
    note: field.note,
    foreign: optional(field.foreignAmount),
    /** May be empty for one piece that has only a type, so read it with `piecesOf`. */
    work: withDefault(z.array(workPiece).check(z.maxLength(MOST_PIECES)), []),
    /** Whether the cost was left to be the pieces' sum. */
    costSummed: withDefault(z.boolean(), false),
  }),
  paper: z.object({
    vehicleId: recordId,
    type: z.enum(PAPER_TYPES),
    title: field.name,
    number: field.name,
    note: field.note,
    addedOn: field.day,
    expiresOn: optional(field.day),
    /** The earlier paper that this one takes the place of. */
    renewsId: optional(recordId),
  }),
  tireSet: z.object({
    vehicleId: recordId,
    /** Without one it goes by its season. */
    name: field.name,
    season: z.enum(TIRE_SEASONS),
    size: field.name,
    storage: field.name,
    note: field.note,
    boughtOn: optional(field.day),
    /** The odometer at which it went on the car, if no job says so. */
    fittedAt: optional(field.metres),
    retired: z.boolean(),
  }),
};
