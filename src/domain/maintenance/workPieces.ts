import { searchText } from '../input/searchText';
import type { JobRecord } from '../records/schemas';
import type { WorkPiece } from './maintenanceSchemas';

export const newPiece = (piece: Pick<WorkPiece, 'type'> & Partial<WorkPiece>): WorkPiece => ({
  key: 0,
  title: '',
  note: '',
  cost: null,
  tireSetId: null,
  ...piece,
});

/** A job's pieces of work. An app that knows no pieces may have changed the job's type, which is the first one's. */
export function piecesOf({ type, work }: Pick<JobRecord, 'type' | 'work'>): [WorkPiece, ...WorkPiece[]] {
  const [first = newPiece({ type }), ...others] = work;
  return [first.type === type ? first : { ...first, type, tireSetId: null }, ...others];
}

/** Null if no piece has a cost. */
export const sumOfPieces = (pieces: Pick<WorkPiece, 'cost'>[]) =>
  pieces.reduce<number | null>((sum, { cost }) => (cost === null ? sum : (sum ?? 0) + cost), null);

export type CostedJob = Pick<JobRecord, 'type' | 'work' | 'cost' | 'foreign'>;

/**
 * What these pieces came to, in the account's currency. A total beyond the priced pieces belongs to the unpriced ones;
 * when there are none, the difference is tax or a discount, which all share. `isWhole` is false if some of that
 * remainder may be theirs too.
 */
export function costOfPieces(job: CostedJob, isMeant: (piece: WorkPiece) => boolean) {
  const pieces = piecesOf(job);
  if (!job.cost || pieces.every(isMeant)) return { cents: job.cost ?? 0, isWhole: job.cost !== null };
  const priced = sumOfPieces(pieces) ?? 0;
  const unpriced = pieces.filter(({ cost }) => cost === null);
  const remainder = unpriced.length > 0 ? Math.max(0, (job.foreign?.amount ?? job.cost) - priced) : 0;
  const share = (sumOfPieces(pieces.filter(isMeant)) ?? 0) + (unpriced.every(isMeant) ? remainder : 0);
  return {
    cents: share && Math.round(job.cost * (share / (priced + remainder))),
    isWhole: !unpriced.some(isMeant) || (remainder > 0 && unpriced.every(isMeant)),
  };
}

/** Null unless the invoice tells what these pieces alone came to. */
export function knownCostOf(job: CostedJob, isMeant: (piece: WorkPiece) => boolean) {
  const { cents, isWhole } = costOfPieces(job, isMeant);
  return isWhole ? cents : null;
}

type NamedWork = { type: string; title: string };

export const isSameWork = (a: NamedWork, b: NamedWork) =>
  a.type === b.type && searchText(a.title) === searchText(b.title);
