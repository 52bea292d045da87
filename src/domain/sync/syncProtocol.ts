import * as z from '../../libraries/zod';
import { longerEntitlement } from '../account/plan';
import { type Envelope, isLaterWrite, LOWEST_STAMP, owningVehicleId, type WrittenEnvelope } from '../records/envelope';
import { optional, recordId } from '../records/fields';
import { type Entitlement, type RecordKind, recordSchemas } from '../records/schemas';

/** `withParent` marks the tombstone of a record that was deleted along with the one that it belongs to. */
export type SyncedEnvelope = Envelope & { withParent?: boolean };

/**
 * A record that was moved to a vehicle and erased with it leaves a tombstone under this vehicle, for the devices
 * that still have it where it was before.
 */
export const NO_VEHICLE = '00000000-0000-0000-0000-000000000000';

/** For a tombstone: whether no write can bring its record back. */
export const isFinalDelete = ({ kind, vehicleId }: Pick<WrittenEnvelope, 'kind' | 'vehicleId'>) =>
  kind === 'vehicle' || vehicleId === NO_VEHICLE;

const count = z.int().check(z.gte(0));

const envelopeOf = (kind: RecordKind) =>
  z.object({
    id: recordId,
    kind: z.literal(kind),
    vehicleId: kind === 'vehicle' || 'vehicleId' in recordSchemas[kind].shape ? recordId : z.null(),
    updatedAt: count,
    writeId: recordId,
    data: z.nullable(recordSchemas[kind]),
    withParent: z.optional(z.boolean()),
  });

const namesItsVehicle = ({ id, kind, vehicleId, data }: Envelope) =>
  vehicleId === owningVehicleId(kind, id, data ?? { vehicleId });

type OfOneKind = ReturnType<typeof envelopeOf>;

const envelopeSchema = z
  .discriminatedUnion('kind', (Object.keys(recordSchemas) as RecordKind[]).map(envelopeOf) as [OfOneKind])
  .check(z.refine(namesItsVehicle, { path: ['vehicleId'], error: "Must be the record's own vehicle" }));

/** Names a moment in an account's history. A server that doesn't know it has lost something. */
const checkpoint = z.nullish(recordId);

export const pushRequestSchema = z.object({
  records: z.array(envelopeSchema),
  checkpoint,
  /** Asks for only the ids of the records that are stored as they were sent. */
  brief: z.optional(z.boolean()),
});

export const pullRequestSchema = z.object({ since: z._default(z.pipe(z.coerce.number(), count), 0), checkpoint });

const writtenEnvelope = z.object({
  id: recordId,
  kind: z.string(),
  vehicleId: z.nullable(recordId),
  updatedAt: count,
  writeId: recordId,
  data: z.custom<WrittenEnvelope['data']>((data) => typeof data === 'object'),
  withParent: z.optional(z.boolean()),
});

export const syncAnswerSchema = z.object({
  /** Each is read by itself, since a newer app may have written some. */
  records: z.array(writtenEnvelope),
  /** For a brief push: those that now stand as they were sent, and are left out of `records`. */
  accepted: z.optional(z.array(z.string())),
  /** The answer covers the account's changes after `since`, up to `cursor`. */
  since: count,
  cursor: count,
  /** The account's newest change. */
  latest: count,
  checkpoint,
  serverTime: count,
  /** Changes when the server learns of new kinds, fields or values. */
  recordFormat: optional(z.string()),
});

export type SyncAnswer = z.infer<typeof syncAnswerSchema>;

export type ProblemCode =
  | 'invalid'
  | 'tooLarge'
  | 'notFound'
  | 'tooManyAttempts'
  | 'emailTaken'
  | 'wrongCredentials'
  | 'wrongPassword'
  | 'wrongCode'
  | 'identityRefused'
  | 'providerOff'
  | 'unauthorized'
  | 'accountDeleted'
  | 'serverBehind'
  | 'quotaExceeded'
  | 'storageFull'
  | 'unavailable';

/** The body of every error. `ids` names the records at fault in a push. */
export type Problem = { code: ProblemCode; message: string; ids?: string[] };

/** Whether a pushed version replaces the stored one. Only the server asks, so every device gets the same outcome. */
export function supersedes(pushed: Envelope, stored: Envelope) {
  if (pushed.writeId === stored.writeId || (!stored.data && isFinalDelete(stored))) return false;
  if (!pushed.data && isFinalDelete(pushed)) return true;
  // What a device generated, such as its region's currency, never displaces what the account has.
  if (pushed.updatedAt === LOWEST_STAMP) return false;
  const isLater = isLaterWrite(pushed, stored);
  if (pushed.kind !== 'entitlement') return isLater;
  const [later, earlier] = isLater ? [pushed, stored] : [stored, pushed];
  return longerEntitlement(later.data as Entitlement | null, earlier.data as Entitlement | null) === pushed.data;
}
