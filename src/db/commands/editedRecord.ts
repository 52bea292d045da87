import type { RecordKind, RecordOf } from '@/domain/records/schemas';

import type { Db } from '../connection';
import { rowById } from '../rows';

/**
 * The user's changes on top of the record as it stands now. If another device has deleted it since it was `opened`,
 * the edit is the later write and brings it back.
 */
export const editedRecord = async <K extends RecordKind>(
  db: Db,
  kind: K,
  opened: RecordOf<K>,
  changes: object,
): Promise<RecordOf<K>> => ({
  ...opened,
  ...(await rowById(db, kind, opened.id)),
  ...changes,
});
