import type { Day } from '@/domain/measures/calendar';
import { previousReading } from '@/domain/vehicles/odometer';

import type { Db } from '../connection';
import { readingsAround } from './readings';

export type DatedWork = { id: string; vehicleId: string; date: Day; odometer?: number | null };

/** The last reading up to that day. Null if the log starts later. */
export async function odometerBy(db: Db, { vehicleId, date, id }: Omit<DatedWork, 'odometer'>) {
  const around = await readingsAround(db, { vehicleId, from: date, to: date, without: id });
  return (around && previousReading(date, { ...around, later: null })?.odometer) ?? null;
}

/** Work without an odometer counts from the last reading up to its day, or else from the log's first. */
export async function odometerOfWork(db: Db, work: DatedWork) {
  const known = work.odometer ?? (await odometerBy(db, work));
  if (known !== null) return known;
  const around = await readingsAround(db, {
    vehicleId: work.vehicleId,
    from: work.date,
    to: work.date,
    without: work.id,
  });
  return (around?.later ?? around?.floor)?.odometer ?? 0;
}
