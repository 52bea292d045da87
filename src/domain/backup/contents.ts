import type { FileRef } from '../files/fileType';
import { RECORD_KINDS, type RecordKind, type RecordOf } from '../records/schemas';

export type Stamped<K extends RecordKind = RecordKind> = RecordOf<K> & { updatedAt: number };

/** A recurring expense that the user deleted, and that its series must not make again. */
type SkippedPeriod = { seriesId: string; period: number; updatedAt: number };

export type LogContents = { records: { [K in RecordKind]: Stamped<K>[] }; skippedPeriods: SkippedPeriod[] };

/** `fileOf` answers null for a file that isn't there. */
export type LogWithFiles = LogContents & { fileOf: (file: FileRef) => Promise<Uint8Array | null> };

export const emptyRecords = () =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, [] as Stamped[]])) as LogContents['records'];
