import type { KindAndRecord } from '@/domain/records/schemas';
import type { Completion } from '@/domain/reminders/reminderSchedule';
import { sqliteTable, text } from '@/libraries/drizzle';

import { int, json, key } from './columns';

/** Recently deleted. The first of `records` is the entry itself, and the others went with it. */
export const deletedEntries = sqliteTable('deletedEntries', {
  ...key(),
  vehicleId: text(),
  deletedAt: int(),
  records: json<KindAndRecord[]>(),
  /** The reminders that it had completed. */
  completions: json<Completion[]>(),
});

/** What belongs to this device alone, such as drafts and the sync cursor. */
export const deviceState = sqliteTable('deviceState', { ...key(), value: json<unknown>() });
