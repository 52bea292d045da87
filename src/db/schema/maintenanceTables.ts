import type { PaperType, TireSeason, WorkPiece } from '@/domain/maintenance/maintenanceSchemas';
import type { ForeignAmount } from '@/domain/records/fields';
import type { DataOf } from '@/domain/records/schemas';
import { integer, real, sqliteTable, text } from '@/libraries/drizzle';

import { flag, int, json, key, ofVehicle, optionalJson, str } from './columns';

export const jobs = sqliteTable('jobs', {
  ...ofVehicle(),
  type: str<DataOf<'job'>['type']>(),
  date: str(),
  odometer: integer(),
  cost: integer(),
  garage: str(),
  garageId: text(),
  note: str(),
  foreign: optionalJson<ForeignAmount>(),
  work: json<WorkPiece[]>().default([]),
  costSummed: flag().default(false),
  // derived
  search: str(),
  marked: flag(),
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
  donePiece: int().default(0),
  doneAt: integer(),
  startedByWork: flag().default(false),
  paperId: text(),
  // derived
  successorId: str(),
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

export const ownGarages = sqliteTable('ownGarages', {
  ...key(),
  name: str(),
  phone: str(),
  lat: real(),
  lng: real(),
  starred: flag(),
  services: json<string[]>(),
  hours: str(),
  address: str(),
});

export const papers = sqliteTable('papers', {
  ...ofVehicle(),
  type: str<PaperType>(),
  title: str(),
  number: str(),
  note: str(),
  addedOn: str(),
  expiresOn: text(),
  renewsId: text(),
});

export const tireSets = sqliteTable('tireSets', {
  ...ofVehicle(),
  name: str(),
  season: str<TireSeason>(),
  size: str(),
  storage: str(),
  note: str(),
  boughtOn: text(),
  fittedAt: integer(),
  retired: flag(),
});

export const maintenanceTables = {
  job: jobs,
  reminder: reminders,
  paper: papers,
  tireSet: tireSets,
  favourite: favourites,
  ownGarage: ownGarages,
};
