import { hasUnreadRecords } from '@/db/adoptVersions';
import { seriesEndedOn } from '@/db/commands/series';
import { versionsById } from '@/db/rows';
import { series, vehicles, versions } from '@/db/schema';
import type { Transaction } from '@/db/transaction';
import { and, eq, gt, isNotNull, isNull, or, sql } from '@/libraries/drizzle';

/**
 * Ends a series that one device added or edited while another sold or archived its vehicle. The stamp hardly moves,
 * so whatever a user has done to it since still wins.
 */
export async function endStrayedSeries(tx: Transaction) {
  // The series here may be older than the one that this app can't read.
  if (await hasUnreadRecords(tx.db)) return;
  const runsOn = or(isNotNull(series.nextDate), gt(series.endDate, sql`${vehicles.sale} ->> 'date'`));
  const retired = await tx.db
    .selectDistinct({ id: vehicles.id, sale: vehicles.sale })
    .from(series)
    .innerJoin(vehicles, eq(vehicles.id, series.vehicleId))
    .innerJoin(versions, eq(versions.id, vehicles.id))
    .where(and(vehicles.archived, isNull(versions.outbox), isNull(series.interrupted), runsOn));

  for (const { id: vehicleId, sale } of retired) {
    const ended = await seriesEndedOn(tx.db, vehicleId, sale?.date ?? tx.today);
    const held = await versionsById(
      tx.db,
      ended.map(({ id }) => id),
    );
    const envelopes = ended.map(({ id, nextDate: _, ...data }) => ({
      ...{ id, kind: 'series' as const, vehicleId, data },
      updatedAt: (held.get(id)?.updatedAt ?? 0) + 1,
      writeId: tx.newId(),
    }));
    await tx.store(envelopes, 'queued');
  }
}
