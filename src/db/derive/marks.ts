import { and, between, eq } from 'drizzle-orm';

import { byReadingOrder, READING_KINDS, readingsOutOfOrder } from '@/domain/vehicles/odometer';

import { updateRows } from '../bulk';
import type { Db } from '../connection';
import { markedReadings, readingsAround } from '../reads/readings';
import { rowsById } from '../rows';
import { odometerLog, recordTables } from '../schema';
import { type Span, widen } from './touched';

/** With nothing marked, the rest of the log is in order, so only the span and its neighbours need a look. */
async function isStillInOrder(db: Db, vehicleId: string, { from, to }: Span) {
  if ((await markedReadings(db, { vehicleId })).length > 0) return false;
  const around = await readingsAround(db, { vehicleId, from, to });
  const within = await db
    .select({ date: odometerLog.date, odometer: odometerLog.odometer })
    .from(odometerLog)
    .where(and(eq(odometerLog.vehicleId, vehicleId), between(odometerLog.date, from, to)));
  const readings = [around?.earlier, ...within.sort(byReadingOrder), around?.later].flatMap(
    (reading) => reading?.odometer ?? [],
  );
  return readings.every((odometer, index) => odometer >= (readings[index - 1] ?? 0));
}

/** Widens the span to take in the fill-ups whose mark changed. */
export async function settleMarks(db: Db, vehicleId: string, span: Span) {
  if (await isStillInOrder(db, vehicleId, span)) return;
  const { id, kind, date, odometer, marked } = odometerLog;
  const log = await db
    .select({ id, kind, date, odometer, marked })
    .from(odometerLog)
    .where(eq(odometerLog.vehicleId, vehicleId));
  const outOfOrder = readingsOutOfOrder(log);
  const changed = log.filter((reading) => reading.marked !== outOfOrder.has(reading.id));

  for (const kind of READING_KINDS) {
    const rows = changed
      .filter((reading) => reading.kind === kind)
      .map((reading) => ({ id: reading.id, marked: !reading.marked }));
    await updateRows(db, recordTables[kind], rows);
  }
  for (const fill of await rowsById(
    db,
    'fill',
    changed.map((reading) => reading.id),
  ))
    widen(span, fill);
}
