import * as z from '../../libraries/zod';
import { accountSchemas } from '../account/accountSchemas';
import { budgetSchemas } from '../costs/budgetSchemas';
import { costSchemas } from '../costs/costSchemas';
import { fileSchemas } from '../files/fileSchemas';
import { fuelSchemas } from '../fuel/fuelSchemas';
import { garageSchemas } from '../garages/garageSchemas';
import { maintenanceSchemas } from '../maintenance/maintenanceSchemas';
import { reminderSchemas } from '../reminders/reminderSchemas';
import { rentalSchemas } from '../rentals/rentalSchemas';
import { vehicleSchemas } from '../vehicles/vehicleSchemas';

/** What is stored and synced for each kind of record. Units: metres, thousandths of a litre, kWh or kg, and cents. */
export const recordSchemas = {
  ...vehicleSchemas,
  ...fuelSchemas,
  ...maintenanceSchemas,
  ...costSchemas,
  ...budgetSchemas,
  ...reminderSchemas,
  ...fileSchemas,
  ...rentalSchemas,
  ...garageSchemas,
  ...accountSchemas,
};

export type RecordKind = keyof typeof recordSchemas;
export type DataOf<K extends RecordKind> = z.infer<(typeof recordSchemas)[K]>;
export type RecordOf<K extends RecordKind> = DataOf<K> & { id: string };

/** A record that may leave out the fields that have a default. */
export type RecordInput<K extends RecordKind> = z.input<(typeof recordSchemas)[K]> & { id: string };

export type KindAndRecord = { [K in RecordKind]: { kind: K; record: RecordOf<K> } }[RecordKind];

export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];

export const fieldNamesOf = (kind: RecordKind) => Object.keys(recordSchemas[kind].shape);

/** What a record that lacks the field is read with. */
export const defaultValueOf = (kind: RecordKind, name: string): unknown =>
  (recordSchemas[kind].shape as Record<string, z.ZodMiniType>)[name]?.safeParse(undefined).data;

/**
 * Reads what another version wrote. `data` is null if it has a value that this version doesn't know, and
 * `isWhole` is false if anything was left unread.
 */
export function readRecordData(kind: RecordKind, written: object) {
  const data: DataOf<RecordKind> | null = recordSchemas[kind].safeParse(written).data ?? null;
  return { data, isWhole: data !== null && Object.keys(written).every((name) => name in data) };
}

export type VehicleRecord = RecordOf<'vehicle'>;
export type FillRecord = RecordOf<'fill'>;
export type JobRecord = RecordOf<'job'>;
export type ExpenseRecord = RecordOf<'expense'>;
export type SeriesRecord = RecordOf<'series'>;
export type ReminderRecord = RecordOf<'reminder'>;
export type AttachmentRecord = RecordOf<'attachment'>;
export type Entitlement = DataOf<'entitlement'>;

export const withDefaults = <K extends RecordKind>(kind: K, record: RecordInput<K>) =>
  ({
    ...Object.fromEntries(fieldNamesOf(kind).map((name) => [name, defaultValueOf(kind, name)])),
    ...record,
  }) as unknown as RecordOf<K>;
