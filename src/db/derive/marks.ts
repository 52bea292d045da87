import type { Day } from '@/domain/measures/calendar';
import { READING_KINDS } from '@/domain/records/traits';
import { readingsOutOfOrder } from '@/domain/vehicles/odometer';
import { and, between, not, sql } from '@/libraries/drizzle';

import { updateRows } from '../bulk';
import type { Db } from '../connection';
import { edgeReading, markedReadings } from '../reads/readings';
import { type StoredReading, storedReadings } from '../reads/storedReadings';
import { rowsById } from '../rows';
import { odometerLog, recordTables } from '../schema';
import { type Span, widen } from './touched';

// Beyond this many, their neighbours are about as many as a long log.
const MOST_SUSPECTS = 60;

/** Whether the vehicle has no marks, and the span's readings rise from the one before it to the one after it. */
async function needsNoMarks(db: Db, vehicleId: string, { from, to }: Span) {
  const logged = sql`${odometerLog} where vehicleId = ${vehicleId}`;
  const [log] = await db
    .select({
      hasMarks: sql<number>`exists (select 1 from ${logged} and marked)`,
      earlier: edgeReading('last', sql`date < ${from}`),
      within: sql<string>`(select json_group_array(odometer order by date, odometer) from ${logged} and date between ${from} and ${to})`,
      later: edgeReading('first', sql`date > ${to}`),
    })
    // Its records may arrive before the vehicle does.
    .from(sql`(select ${vehicleId} as id) as vehicles`);
  if (!log || log.hasMarks) return false;
  const readings = [
    log.earlier?.odometer ?? 0,
    ...(JSON.parse(log.within) as number[]),
    log.later?.odometer ?? Infinity,
  ];
  return readings.every((odometer, index) => odometer >= (readings[index - 1] ?? 0));
}

/**
 * The rest of the log is in order. A suspect is never kept at the cost of more readings than there are suspects, so
 * one more than that on either side of each gives the same answer as the whole log.
 */
async function withNeighbours(db: Db, vehicleId: string, suspects: StoredReading[]) {
  const days = JSON.stringify([...new Set(suspects.map(({ date }) => date))]);
  // Twice as many, since other suspects may be among them.
  const reach = (
    side: '<' | '>',
  ) => sql`(select date from ${odometerLog} where vehicleId = ${vehicleId} and date ${sql.raw(side)} day.value
    order by date ${sql.raw(side === '<' ? 'desc' : 'asc')} limit 1 offset ${2 * suspects.length})`;
  const spans = await db.values<[Day, Day]>(
    sql`select coalesce(${reach('<')}, ''), coalesce(${reach('>')}, '9999') from json_each(${days}) as day order by day.value`,
  );
  const readings: StoredReading[] = [];
  let readUpTo = '';
  for (const [from, to] of spans) {
    if (to <= readUpTo) continue;
    readings.push(
      ...(await storedReadings(db, vehicleId, between(odometerLog.date, from > readUpTo ? from : `${readUpTo}+`, to))),
    );
    readUpTo = to;
  }
  return readings;
}

/** Widens the span to take in the fill-ups whose mark changed. */
export async function settleMarks(db: Db, vehicleId: string, span: Span) {
  if (await needsNoMarks(db, vehicleId, span)) return;
  const marked = await markedReadings(db, { vehicleId });
  const within = await storedReadings(
    db,
    vehicleId,
    and(between(odometerLog.date, span.from, span.to), not(odometerLog.marked)),
  );

  const suspects = [...marked, ...within];
  const log = await (suspects.length > MOST_SUSPECTS
    ? storedReadings(db, vehicleId)
    : withNeighbours(db, vehicleId, suspects));
  const outOfOrder = readingsOutOfOrder(log);
  const changed = log.filter((reading) => reading.marked !== outOfOrder.has(reading.id));
  for (const kind of READING_KINDS) {
    const rows = changed
      .filter((reading) => reading.kind === kind)
      .map((reading) => ({ id: reading.id, marked: !reading.marked }));
    await updateRows(db, recordTables[kind], rows);
  }
  if (changed.length > 0)
    for (const fill of await rowsById(
      db,
      'fill',
      changed.map((reading) => reading.id),
    ))
      widen(span, fill);
}
