import { integer, real, sqliteTable, sqliteView, text } from 'drizzle-orm/sqlite-core';

import type { DataOf, RecordKind } from '@/domain/records/kinds';
import type { CostCategory, Fuel } from '@/domain/records/vocabulary';
import type { ReadingKind } from '@/domain/vehicles/odometer';

const int = () => integer().notNull();
const str = <T extends string = string>() => text().$type<T>().notNull();
const flag = () => integer({ mode: 'boolean' }).notNull();
const json = <T>() => text({ mode: 'json' }).$type<T>().notNull();
const key = () => ({ id: text().primaryKey() });
const ofVehicle = () => ({ ...key(), vehicleId: str() });

// The tables hold live records only. Columns after a "derived" note never sync.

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
  // derived
  currentOdometer: int(),
  earliestOdometer: int(),
});

export const fills = sqliteTable('fills', {
  ...ofVehicle(),
  date: str(),
  odometer: int(),
  fuel: str<Fuel>(),
  quantity: int(),
  total: integer(),
  unitPrice: integer(),
  fullTank: flag(),
  missedBefore: flag(),
  confirmed: flag(),
  excludedDistance: int(),
  station: str(),
  note: str(),
  // derived
  search: str(),
  marked: flag(),
  tankDistance: integer(),
  tankQuantity: integer(),
  reach: integer(),
});

export const jobs = sqliteTable('jobs', {
  ...ofVehicle(),
  type: str<DataOf<'job'>['type']>(),
  date: str(),
  odometer: integer(),
  cost: integer(),
  garage: str(),
  garageId: text(),
  note: str(),
  // derived
  search: str(),
  marked: flag(),
});

export const readings = sqliteTable('readings', {
  ...ofVehicle(),
  date: str(),
  odometer: int(),
  // derived
  marked: flag(),
});

export type ExpenseSource = 'fill' | 'job' | 'own';

/** Also holds derived rows: linked expenses, and occurrences that nobody has edited. Those have no version. */
export const expenses = sqliteTable('expenses', {
  ...ofVehicle(),
  category: str<CostCategory>(),
  amount: int(),
  date: str(),
  note: str(),
  seriesId: text(),
  period: integer(),
  // derived
  search: str(),
  source: str<ExpenseSource>(),
});

export const series = sqliteTable('series', {
  ...ofVehicle(),
  category: str<CostCategory>(),
  note: str(),
  repeat: str<DataOf<'series'>['repeat']>(),
  startDate: str(),
  endDate: text(),
  prices: json<DataOf<'series'>['prices']>(),
  // derived
  nextDate: text(),
});

export const reminders = sqliteTable('reminders', {
  ...ofVehicle(),
  type: str<DataOf<'reminder'>['type']>(),
  title: str(),
  intervalDays: integer(),
  intervalMonths: integer(),
  intervalDistance: integer(),
  lastDoneDate: text(),
  lastDoneOdometer: integer(),
  dueDate: text(),
  dueOdometer: integer(),
  leadDays: int(),
  leadDistance: int(),
  anniversary: text(),
  snoozedUntil: text(),
  doneOn: text(),
  doneBy: text(),
  // derived
  successorId: str(),
});

export const attachments = sqliteTable('attachments', {
  ...ofVehicle(),
  ownerId: str(),
  fileType: str<DataOf<'attachment'>['fileType']>(),
  name: str(),
  bytes: int(),
  // derived
  uploadState: str<'pending' | 'uploaded' | 'failed'>(),
});

export const contracts = sqliteTable('contracts', {
  ...ofVehicle(),
  renterName: str(),
  renterLicence: str(),
  renterContact: str(),
  start: str(),
  end: str(),
  price: int(),
  deposit: int(),
  allowance: integer(),
  schedule: str<DataOf<'contract'>['schedule']>(),
  state: str<DataOf<'contract'>['state']>(),
  pdfId: text(),
  // derived
  search: str(),
});

export const instalments = sqliteTable('instalments', {
  ...ofVehicle(),
  contractId: str(),
  dueDate: str(),
  amount: int(),
  paidAt: integer(),
});

export const reports = sqliteTable('reports', {
  ...ofVehicle(),
  contractId: str(),
  phase: str<DataOf<'report'>['phase']>(),
  date: str(),
  odometer: int(),
  fuelLevel: int(),
  zones: json<DataOf<'report'>['zones']>(),
  signatureId: text(),
  pdfId: text(),
  createdAt: int(),
  // derived
  marked: flag(),
});

export const favourites = sqliteTable('favourites', {
  ...key(),
  providerId: str(),
  name: str(),
  lat: real().notNull(),
  lng: real().notNull(),
  services: json<string[]>(),
  hours: str(),
  address: str(),
});

export const currency = sqliteTable('currency', { ...key(), code: str() });

export const lessor = sqliteTable('lessor', { ...key(), name: str(), address: str(), terms: str() });

export const entitlement = sqliteTable('entitlement', {
  ...key(),
  plan: str<DataOf<'entitlement'>['plan']>(),
  expiresAt: integer(),
  lastVerifiedAt: int(),
});

export type OutboxState = 'queued' | 'failed';

/** The stamp of every synced record, live or deleted. Rows with an `outbox` state are the outbox. */
export const versions = sqliteTable('versions', {
  ...key(),
  kind: str<RecordKind>(),
  vehicleId: text(),
  updatedAt: int(),
  writeId: str(),
  deleted: flag(),
  outbox: text().$type<OutboxState>(),
});

/** What belongs to this device alone, such as drafts and the sync cursor. */
export const deviceState = sqliteTable('deviceState', { ...key(), value: json<unknown>() });

/** Kept by triggers on `expenses`. */
export const monthTotals = sqliteTable('monthTotals', {
  vehicleId: str(),
  month: str(),
  category: str<CostCategory>(),
  source: str<ExpenseSource>(),
  amount: int(),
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

/** Every reading, whichever record carries it. */
export const odometerLog = sqliteView('odometerLog', {
  id: str(),
  kind: str<ReadingKind>(),
  vehicleId: str(),
  date: str(),
  odometer: int(),
  marked: flag(),
}).existing();

export const recordTables = {
  vehicle: vehicles,
  fill: fills,
  job: jobs,
  reading: readings,
  expense: expenses,
  series,
  reminder: reminders,
  attachment: attachments,
  contract: contracts,
  instalment: instalments,
  report: reports,
  favourite: favourites,
  currency,
  lessor,
  entitlement,
} satisfies { [K in RecordKind]: { $inferSelect: DataOf<K> } };

export const RECORD_KINDS = Object.keys(recordTables) as RecordKind[];

/** A record with its derived columns. */
export type RowOf<K extends RecordKind> = (typeof recordTables)[K]['$inferSelect'];
export type VehicleRow = RowOf<'vehicle'>;
