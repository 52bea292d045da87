import { readRecordData, RECORD_KINDS } from '@/domain/records/schemas';
import { isOneOf } from '@/domain/records/vocabulary';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { unreadRecords } from '../schema';

/** Whether the account has a version of one of these that this app can't show, and that an edit would overwrite unseen. */
export async function hasUnreadableVersion(db: Db, ids: string[]) {
  const unread = await db.select().from(unreadRecords).where(isAmong(unreadRecords.id, ids));
  return unread.some(
    ({ envelope: { kind, data } }) => isOneOf(RECORD_KINDS, kind) && data && !readRecordData(kind, data).data,
  );
}
