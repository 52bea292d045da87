import { Refusal } from '@/domain/records/refusal';
import type { RecordKind } from '@/domain/records/schemas';
import { sql } from '@/libraries/drizzle';

import { isAmong } from './bulk';
import type { Db } from './connection';
import { recordTables, type RowOf, versions } from './schema';

export async function rowsById<K extends RecordKind>(db: Db, kind: K, ids: Iterable<string>) {
  const rows = await db
    .select()
    .from(recordTables[kind as RecordKind])
    .where(isAmong(sql`id`, ids));
  return rows as RowOf<K>[];
}

export const rowById = async <K extends RecordKind>(db: Db, kind: K, id: string): Promise<RowOf<K> | null> =>
  (await rowsById(db, kind, [id]))[0] ?? null;

export async function existingRow<K extends RecordKind>(db: Db, kind: K, id: string): Promise<RowOf<K>> {
  const row = await rowById(db, kind, id);
  if (!row) throw new Refusal({ code: 'gone' });
  return row;
}

export type VersionRow = typeof versions.$inferSelect;

export async function versionsById(db: Db, ids: Iterable<string>): Promise<Map<string, VersionRow>> {
  const rows = await db.select().from(versions).where(isAmong(versions.id, ids));
  return new Map(rows.map((version) => [version.id, version]));
}
