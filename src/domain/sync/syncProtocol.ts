import * as z from 'zod/mini';

import { longerEntitlement } from '../account/plan';
import { type Envelope, isLaterWrite, LOWEST_STAMP, owningVehicleId } from '../records/envelope';
import { type Entitlement, recordId, type RecordKind, recordSchemas } from '../records/kinds';

const count = z.int().check(z.gte(0));

const envelopeOf = (kind: RecordKind) =>
  z.object({
    id: recordId,
    kind: z.literal(kind),
    vehicleId: kind === 'vehicle' || 'vehicleId' in recordSchemas[kind].shape ? recordId : z.null(),
    updatedAt: count,
    writeId: recordId,
    data: z.nullable(recordSchemas[kind]),
  });

const namesItsVehicle = ({ id, kind, vehicleId, data }: Envelope) =>
  vehicleId === owningVehicleId(kind, id, data ?? { vehicleId });

type OfOneKind = ReturnType<typeof envelopeOf>;

const envelopeSchema = z
  .discriminatedUnion('kind', (Object.keys(recordSchemas) as RecordKind[]).map(envelopeOf) as [OfOneKind])
  .check(z.refine(namesItsVehicle, { path: ['vehicleId'], error: "Must be the record's own vehicle" }));

/** Names a moment in an account's history. A server that doesn't know it has lost something. */
const checkpoint = z.nullish(recordId);

export const pushRequestSchema = z.object({ records: z.array(envelopeSchema), checkpoint });

export const pullRequestSchema = z.object({ since: z._default(z.pipe(z.coerce.number(), count), 0), checkpoint });

export const syncAnswerSchema = z.object({
  records: z.array(envelopeSchema),
  /** The answer covers the account's changes after `since`, up to `cursor`. */
  since: count,
  cursor: count,
  /** The account's newest change. */
  latest: count,
  checkpoint,
  serverTime: count,
});

export type SyncAnswer = z.infer<typeof syncAnswerSchema>;

export type ProblemCode =
  | 'invalid'
  | 'tooLarge'
  | 'notFound'
  | 'tooManyAttempts'
  | 'emailTaken'
  | 'wrongCredentials'
  | 'wrongCode'
  | 'identityRefused'
  | 'providerOff'
  | 'unauthorized'
  | 'accountDeleted'
  | 'serverBehind'
  | 'quotaExceeded'
  | 'unavailable';

/** The body of every error. `ids` names the records at fault in a push. */
export type Problem = { code: ProblemCode; message: string; ids?: string[] };

export const endsVehicle = ({ kind, data }: Envelope) => kind === 'vehicle' && data === null;

/** Whether a pushed version replaces the stored one. Only the server asks, so every device gets the same outcome. */
export function supersedes(pushed: Envelope, stored: Envelope) {
  if (pushed.writeId === stored.writeId || endsVehicle(stored)) return false;
  if (endsVehicle(pushed)) return true;
  // What a device generated, such as its region's currency, never displaces what the account has.
  if (pushed.updatedAt === LOWEST_STAMP) return false;
  const isLater = isLaterWrite(pushed, stored);
  if (pushed.kind !== 'entitlement') return isLater;
  const [later, earlier] = isLater ? [pushed, stored] : [stored, pushed];
  return longerEntitlement(later.data as Entitlement | null, earlier.data as Entitlement | null) === pushed.data;
}
