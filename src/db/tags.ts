import type { RecordKind } from '@/domain/records/schemas';
import { READING_KINDS } from '@/domain/records/traits';
import { getTableName, getViewName } from '@/libraries/drizzle';

import { deletedEntries, fuelMonths, monthTotals, odometerLog, recordTables, tankGroups, tankMonths } from './schema';

/** What a read depends on and a write changes: a kind of record, or Recently deleted. */
export type LogTag = RecordKind | 'deleted';

// Not from the record schemas, which then need not run at start-up.
const STORED_KINDS = Object.keys(recordTables) as RecordKind[];

export const LOG_TAGS: LogTag[] = [...STORED_KINDS, 'deleted'];

const DERIVED_TABLES: [string, LogTag[]][] = [
  [getTableName(monthTotals), ['expense']],
  ...[tankGroups, tankMonths, fuelMonths].map((table): [string, LogTag[]] => [getTableName(table), ['fill']]),
  [getViewName(odometerLog), READING_KINDS],
  [getTableName(deletedEntries), ['deleted']],
];

const TAGS_OF_TABLE = new Map(DERIVED_TABLES);
for (const kind of STORED_KINDS) TAGS_OF_TABLE.set(getTableName(recordTables[kind]), [kind]);

const tagsIn = (text = '') => [...new Set(text.split(/\W+/).flatMap((word) => TAGS_OF_TABLE.get(word) ?? []))];

const WRITTEN_TABLE = /^\s*(?:insert into|update|delete from) \S+/i;

// Only derived columns are set by `update`.
const STORED_TABLE = /^\s*(?:insert into|delete from) \S+/i;

const known = new Map<string, { read: LogTag[]; written: LogTag[]; stored: LogTag[] }>();

/** Taken from the tables that a statement names, so that no query can forget one. */
export function tagsOfStatement(statement: string) {
  const tags = known.get(statement) ?? {
    read: tagsIn(statement),
    written: tagsIn(WRITTEN_TABLE.exec(statement)?.[0]),
    stored: tagsIn(STORED_TABLE.exec(statement)?.[0]),
  };
  known.set(statement, tags);
  return tags;
}
