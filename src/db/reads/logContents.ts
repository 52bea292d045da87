import { emptyRecords, type LogContents, type Stamped } from '@/domain/backup/contents';
import { occurrenceId } from '@/domain/costs/recurring';
import { type Day, monthsFrom } from '@/domain/measures/calendar';
import { owningVehicleId } from '@/domain/records/envelope';
import { RECORD_KINDS } from '@/domain/records/schemas';
import { and, eq } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { versions } from '../schema';
import { stampedRecords } from './pagedRows';

// A series may start in the future, and correcting its start moves deleted periods ahead.
const PERIODS_AHEAD = 24;

/** Everything that an archive holds, but for the files; or only what belongs to these vehicles. */
export async function logContents(db: Db, today: Day, vehicleIds?: string[]): Promise<LogContents> {
  const records = emptyRecords();
  for (const kind of RECORD_KINDS) {
    const isWanted = (record: Stamped) => vehicleIds?.includes(owningVehicleId(kind, record.id, record) ?? '') ?? true;
    Object.assign(records, { [kind]: (await stampedRecords(db, kind)).filter(isWanted) });
  }

  const deleted = await db
    .select({ id: versions.id, updatedAt: versions.updatedAt })
    .from(versions)
    .where(and(eq(versions.kind, 'expense'), versions.deleted));
  const deletedAt = new Map(deleted.map(({ id, updatedAt }) => [id, updatedAt]));
  const skippedPeriods = records.series.flatMap(({ id: seriesId, startDate }) =>
    Array.from({ length: Math.max(0, monthsFrom(startDate, today)) + PERIODS_AHEAD }, (_, period) => {
      const updatedAt = deletedAt.get(occurrenceId(seriesId, period));
      return updatedAt === undefined ? [] : [{ seriesId, period, updatedAt }];
    }).flat(),
  );
  return { records, skippedPeriods };
}
