import { and, eq } from 'drizzle-orm';

import { emptyRecords, type LogContents } from '@/domain/backup/archive';
import { occurrencesOf } from '@/domain/costs/recurring';
import type { Day } from '@/domain/measures/calendar';
import { RECORD_KINDS } from '@/domain/records/schemas';

import type { Db } from '../connection';
import { versions } from '../schema';
import { stampedRecords } from './pagedRows';

/** Everything that an archive holds, but for the files. */
export async function logContents(db: Db, today: Day): Promise<LogContents> {
  const records = emptyRecords();
  for (const kind of RECORD_KINDS) Object.assign(records, { [kind]: await stampedRecords(db, kind) });

  const deleted = await db
    .select({ id: versions.id, updatedAt: versions.updatedAt })
    .from(versions)
    .where(and(eq(versions.kind, 'expense'), versions.deleted));
  const deletedAt = new Map(deleted.map(({ id, updatedAt }) => [id, updatedAt]));
  const skippedPeriods = records.series.flatMap((series) =>
    occurrencesOf({ ...series, endDate: null }, today).expenses.flatMap(({ id }, period) => {
      const updatedAt = deletedAt.get(id);
      return updatedAt === undefined ? [] : [{ seriesId: series.id, period, updatedAt }];
    }),
  );
  return { records, skippedPeriods };
}
