import type { DataOf } from '@/domain/records/schemas';
import { integer, sqliteTable, text } from '@/libraries/drizzle';

import { flag, int, json, key, ofVehicle, optionalJson, str } from './columns';

const ofContract = () => ({ ...ofVehicle(), contractId: str() });
const lessorDetails = () => ({ name: str(), address: str(), terms: str() });

const rates = () => ({
  dailyRate: integer(),
  distanceRate: optionalJson<DataOf<'contract'>['distanceRate']>(),
  tankPrice: integer(),
  lateDayPrice: integer(),
});

export const contracts = sqliteTable('contracts', {
  ...ofVehicle(),
  renterName: str(),
  renterLicence: str(),
  renterContact: str(),
  renterAddress: str().default(''),
  start: str(),
  end: str(),
  price: int(),
  deposit: int(),
  allowance: integer(),
  schedule: str<DataOf<'contract'>['schedule']>(),
  state: str<DataOf<'contract'>['state']>(),
  pdfId: text(),
  ...rates(),
  extensions: json<DataOf<'contract'>['extensions']>().default([]),
  signature: optionalJson<DataOf<'contract'>['signature']>(),
  settledOn: text(),
  keepsDeposit: flag().default(true),
  erasedOn: text(),
  // derived
  search: str(),
});

export const agreements = sqliteTable('agreements', { ...ofContract(), ...lessorDetails() });

export const instalments = sqliteTable('instalments', {
  ...ofContract(),
  dueDate: str(),
  amount: int(),
  paidAt: integer(),
  paidByPayments: flag().default(false),
});

export const payments = sqliteTable('payments', {
  ...ofContract(),
  date: str(),
  amount: int(),
  method: text().$type<DataOf<'payment'>['method']>(),
});

export const charges = sqliteTable('charges', {
  ...ofContract(),
  type: str<DataOf<'charge'>['type']>(),
  zone: text().$type<DataOf<'charge'>['zone']>(),
  label: str(),
  amount: int(),
  typed: flag(),
});

export const reports = sqliteTable('reports', {
  ...ofContract(),
  phase: str<DataOf<'report'>['phase']>(),
  date: str(),
  odometer: int(),
  fuelLevel: int(),
  zones: json<DataOf<'report'>['zones']>(),
  morePhotos: json<DataOf<'report'>['morePhotos']>().default([]),
  newZones: json<DataOf<'report'>['newZones']>().default([]),
  repairedZones: json<DataOf<'report'>['repairedZones']>().default([]),
  corrections: json<DataOf<'report'>['corrections']>().default([]),
  signatureId: text(),
  signedAt: integer(),
  pdfId: text(),
  createdAt: int(),
  // derived
  marked: flag(),
});

export const payouts = sqliteTable('payouts', {
  ...ofVehicle(),
  date: str(),
  gross: int(),
  fees: int(),
  platform: str(),
  reference: str(),
  tripStart: text(),
  tripEnd: text(),
});

export const rentalRates = sqliteTable('rentalRates', {
  ...ofVehicle(),
  ...rates(),
  deposit: integer(),
  dailyAllowance: integer(),
});

export const lessor = sqliteTable('lessor', { ...key(), ...lessorDetails() });

export const rentalTables = {
  contract: contracts,
  agreement: agreements,
  instalment: instalments,
  payment: payments,
  charge: charges,
  report: reports,
  payout: payouts,
  rentalRates,
  lessor,
};
