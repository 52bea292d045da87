import type { LoggedReading } from '@/domain/vehicles/odometer';
import { and, eq, type SQL } from '@/libraries/drizzle';

import { selectRows } from '../bulk';
import type { Db } from '../connection';
import { odometerLog } from '../schema';

export type StoredReading = LoggedReading & { marked: boolean };

/** A vehicle's readings from every kind of entry, in no order. */
export function storedReadings(db: Db, vehicleId: string, where?: SQL): Promise<StoredReading[]> {
  const { id, kind, date, odometer, marked } = odometerLog;
  return selectRows(
    db,
    odometerLog,
    { id, kind, date, odometer, marked },
    and(eq(odometerLog.vehicleId, vehicleId), where),
  );
}
