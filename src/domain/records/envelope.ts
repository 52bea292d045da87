import type { DataOf, RecordKind } from './schemas';

export type Stamp = {
  updatedAt: number;
  /** Names one write of the record, and breaks ties. */
  writeId: string;
};

/** One version of a record, as it is stored and synced. Null data is a tombstone. */
export type Envelope<K extends RecordKind = RecordKind> = Stamp & {
  id: string;
  kind: K;
  /** A vehicle's own id for a vehicle; null for what belongs to the account. */
  vehicleId: string | null;
  data: DataOf<K> | null;
};

/** An envelope as any version of the app may have written it. */
export type WrittenEnvelope = Omit<Envelope, 'kind' | 'data'> & { kind: string; data: Record<string, unknown> | null };

/** Generated records carry this, so that any edit or delete beats them. */
export const LOWEST_STAMP = 0;

export const isLaterWrite = (a: Stamp, b: Stamp) =>
  a.updatedAt === b.updatedAt ? a.writeId > b.writeId : a.updatedAt > b.updatedAt;

export const owningVehicleId = (kind: RecordKind, id: string, data: object): string | null =>
  kind === 'vehicle' ? id : 'vehicleId' in data ? (data.vehicleId as string) : null;

/** It is final, and stands for all the vehicle's records. */
export const isVehicleTombstone = ({ kind, data }: WrittenEnvelope) => kind === 'vehicle' && data === null;
