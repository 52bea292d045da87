import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DataOf } from '@/domain/records/schemas';

import { flag, int, json, key, ofVehicle, str } from './columns';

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

export const lessor = sqliteTable('lessor', { ...key(), name: str(), address: str(), terms: str() });

export const rentalTables = { contract: contracts, instalment: instalments, report: reports, lessor };
