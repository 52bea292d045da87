import type { DataOf } from '@/domain/records/schemas';
import type { ReadingKind } from '@/domain/records/traits';
import type { Fuel } from '@/domain/records/vocabulary';
import { integer, sqliteTable, sqliteView, text } from '@/libraries/drizzle';

import { flag, int, key, ofVehicle, optionalJson, str } from './columns';

export const vehicles = sqliteTable('vehicles', {
  ...key(),
  name: str(),
  make: str(),
  model: str(),
  year: integer(),
  plate: str(),
  fuel: str<Fuel>(),
  secondFuel: text().$type<Fuel>(),
  specId: text(),
  distanceUnit: str<DataOf<'vehicle'>['distanceUnit']>(),
  initialOdometer: int(),
  addedOn: str(),
  purchaseDate: text(),
  purchasePrice: integer(),
  purchaseOdometer: integer(),
  city: str(),
  photoId: text(),
  archived: flag(),
  sample: flag(),
  vin: str(),
  notes: str(),
  borrowed: integer(),
  sale: optionalJson<DataOf<'vehicle'>['sale']>(),
  // derived
  currentOdometer: int(),
  earliestOdometer: int(),
});

export const readings = sqliteTable('readings', {
  ...ofVehicle(),
  date: str(),
  odometer: int(),
  // derived
  marked: flag(),
});

/** Every reading, whichever record carries it. */
export const odometerLog = sqliteView('odometerLog', {
  id: str(),
  kind: str<ReadingKind>(),
  vehicleId: str(),
  date: str(),
  odometer: int(),
  marked: flag(),
}).existing();
