import type { WrittenEnvelope } from '@/domain/records/envelope';
import type { DataOf, RecordKind } from '@/domain/records/schemas';
import { integer, sqliteTable, text } from '@/libraries/drizzle';

import { flag, int, json, key, ofVehicle, optionalJson, str } from './columns';

export const attachments = sqliteTable('attachments', {
  ...ofVehicle(),
  ownerId: str(),
  fileType: str<DataOf<'attachment'>['fileType']>(),
  name: str(),
  bytes: int(),
  // derived
  uploadState: str<'pending' | 'uploaded' | 'failed'>(),
});

/** `needsNewerServer` waits for the server's update, and `failed` for the user. */
export type OutboxState = 'queued' | 'failed' | 'needsNewerServer';

/** The stamp of every synced record, live or deleted. Rows with an `outbox` state are the outbox. */
export const versions = sqliteTable('versions', {
  ...key(),
  kind: str<RecordKind>(),
  vehicleId: text(),
  updatedAt: int(),
  writeId: str(),
  deleted: flag(),
  outbox: text().$type<OutboxState>(),
  /** Fields that the app didn't know when it last took this record, so the server may hold values for them. */
  unseenFields: optionalJson<string[]>(),
  /** Whether it was deleted along with the record that it belongs to. */
  withParent: flag(),
  /** For an unsent write that was made here: its time on this device's own clock, or 0 once a pull has followed. */
  writtenAt: integer(),
  /** Whether an unsent write took it to another vehicle. A trigger sets it. */
  moved: flag(),
});

/** Pulled records that only a newer app can read whole, as they came. */
export const unreadRecords = sqliteTable('unreadRecords', {
  ...key(),
  vehicleId: text(),
  envelope: json<WrittenEnvelope>(),
});
