import type { Db } from './connection';
import { deviceValue } from './deviceState';

export type SyncPosition = {
  cursor: number;
  checkpoint?: string | null;
  recordFormat?: string | null;
};

/** Null until this log has had an answer from its account. */
export const syncPosition = deviceValue<SyncPosition>('syncPosition');

/** Set when unsent writes were erased with a vehicle, since the server may have those records on another. */
export const mustPullFromStart = deviceValue<true>('mustPullFromStart');

/** The vehicles that came from an archive, an import or before signing in, and that the account may have deleted. */
export const arrivingVehicles = deviceValue<string[]>('arrivingVehicles');

export const noteArriving = async (db: Db, vehicleIds: string[]) =>
  arrivingVehicles.write(db, [...new Set([...((await arrivingVehicles.read(db)) ?? []), ...vehicleIds])]);
