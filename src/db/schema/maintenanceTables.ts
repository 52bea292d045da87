import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ForeignAmount } from '@/domain/records/fields';
import type { DataOf } from '@/domain/records/schemas';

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

export const maintenanceTables = { job: jobs, reminder: reminders, favourite: favourites };
