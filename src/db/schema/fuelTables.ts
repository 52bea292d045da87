import type { ForeignAmount } from '@/domain/records/fields';
import type { Fuel } from '@/domain/records/vocabulary';
import { integer, sqliteTable, text } from '@/libraries/drizzle';

import { flag, int, ofVehicle, optionalJson, str } from './columns';

export const fills = sqliteTable('fills', {
  ...ofVehicle(),
  date: str(),
  odometer: integer(),
  fuel: str<Fuel>(),
  quantity: int(),
  total: integer(),
  unitPrice: integer(),
  workedOut: text().$type<'quantity' | 'total'>(),
  fullTank: flag(),
  missedBefore: flag(),
  confirmed: flag(),
  excludedDistance: int(),
  station: str(),
  note: str(),
  foreign: optionalJson<ForeignAmount>(),
  // derived
  search: str(),
  marked: flag(),
  tankDistance: integer(),
  tankQuantity: integer(),
  reach: integer(),
});

/** Kept by triggers on `fills`. */
export const tankGroups = sqliteTable('tankGroups', {
  vehicleId: str(),
  fuel: str<Fuel>(),
  reach: int(),
  confirmed: flag(),
  tanks: int(),
  distance: int(),
  quantity: int(),
});

/** Kept by triggers on `fills`. */
export const tankMonths = sqliteTable('tankMonths', {
  vehicleId: str(),
  month: str(),
  fuel: str<Fuel>(),
  distance: int(),
  quantity: int(),
});

/** Kept by triggers on `fills`. `pricedQuantity` leaves out the fill-ups whose price is unknown. */
export const fuelMonths = sqliteTable('fuelMonths', {
  vehicleId: str(),
  month: str(),
  fuel: str<Fuel>(),
  quantity: int(),
  pricedQuantity: int(),
  cost: int(),
});
