import { and, between, not, sql } from 'drizzle-orm';

import type { Day } from '@/domain/measures/calendar';
import { READING_KINDS } from '@/domain/records/traits';
import { byReadingOrder, readingsOutOfOrder } from '@/domain/vehicles/odometer';

import { updateRows } from '../bulk';
import type { Db } from '../connection';
import { markedReadings, readingsAround } from '../reads/readings';
import { type StoredReading, storedReadings } from '../reads/storedReadings';
import { rowsById } from '../rows';
import { odometerLog, recordTables } from '../schema';
import { type Span, widen } from './touched';

// Beyond this many, their neighbours are about as many as a long log.
const MOST_SUSPECTS = 60;

async function isInOrderWithNeighbours(db: Db, vehicleId: string, { from, to }: Span, within: StoredReading[]) {
  const around = await readingsAround(db, { vehicleId, from, to });
  const readings = [around?.earlier, ...within.sort(byReadingOrder), around?.later].flatMap(
    (reading) => reading?.odometer ?? [],
  );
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
  const marked = await markedReadings(db, { vehicleId });
  const within = await storedReadings(
    db,
    vehicleId,
    and(between(odometerLog.date, span.from, span.to), not(odometerLog.marked)),
  );
  if (marked.length === 0 && (await isInOrderWithNeighbours(db, vehicleId, span, within))) return;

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
