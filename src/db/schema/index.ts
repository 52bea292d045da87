import type { DataOf, RecordKind } from '@/domain/records/schemas';
import type { KindWith, ReadingKind } from '@/domain/records/traits';

import { currency, entitlement } from './accountTables';
import { budget, vehicleBudgets } from './budgetTables';
import { expenses, series } from './costTables';
import { fills } from './fuelTables';
import { maintenanceTables } from './maintenanceTables';
import { rentalTables } from './rentalTables';
import { attachments } from './syncTables';
import { readings, vehicles } from './vehicleTables';

export * from './accountTables';
export * from './budgetTables';
export * from './costTables';
export * from './deviceTables';
export * from './fuelTables';
export * from './maintenanceTables';
export * from './rentalTables';
export * from './syncTables';
export * from './vehicleTables';

/** The columns that a kind's schema and traits call for. */
type ColumnsOf<K extends RecordKind> = DataOf<K> &
  (K extends ReadingKind ? { marked: boolean } : unknown) &
  (K extends KindWith<{ searchText: null }> ? unknown : { search: string });

/** These hold live records only. Columns after a "derived" note never sync. */
export const recordTables = {
  vehicle: vehicles,
  reading: readings,
  fill: fills,
  expense: expenses,
  series,
  attachment: attachments,
  currency,
  entitlement,
  budget,
  vehicleBudget: vehicleBudgets,
  ...maintenanceTables,
  ...rentalTables,
} satisfies { [K in RecordKind]: { $inferSelect: ColumnsOf<K> } };

/** A record with its derived columns. */
export type RowOf<K extends RecordKind> = (typeof recordTables)[K]['$inferSelect'];

export type VehicleRow = RowOf<'vehicle'>;
