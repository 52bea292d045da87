import { randomUUID } from 'node:crypto';

import { SINGLETON_IDS } from '@/domain/records/ids';
import { newReminder } from '@/domain/reminders/reminderSchedule';

export const km = (value) => Math.round(value * 1000);
export const litres = km;

export const aVehicle = (fields = {}) => ({
  id: randomUUID(),
  name: 'Clio',
  make: 'Renault',
  model: 'Clio',
  year: 2023,
  plate: 'AB-123-CD',
  fuel: 'petrol',
  secondFuel: null,
  specId: null,
  distanceUnit: 'km',
  initialOdometer: 0,
  addedOn: '2000-01-01',
  purchaseDate: null,
  purchasePrice: null,
  purchaseOdometer: null,
  city: '',
  photoId: null,
  archived: false,
  sample: false,
  vin: '',
  notes: '',
  borrowed: null,
  sale: null,
  ...fields,
});

const on = (vehicle) => ({ id: randomUUID(), vehicleId: vehicle.id, date: '2025-01-01' });

export const aFill = (vehicle, fields = {}) => ({
  ...on(vehicle),
  odometer: 0,
  fuel: vehicle.fuel,
  quantity: litres(40),
  total: 7000,
  unitPrice: null,
  workedOut: null,
  foreign: null,
  fullTank: true,
  missedBefore: false,
  confirmed: false,
  excludedDistance: 0,
  station: '',
  note: '',
  ...fields,
});

export const aJob = (vehicle, fields = {}) => ({
  ...on(vehicle),
  type: 'service',
  odometer: null,
  cost: null,
  garage: '',
  garageId: null,
  work: [],
  costSummed: false,
  foreign: null,
  note: '',
  ...fields,
});

export const aReading = (vehicle, fields = {}) => ({ ...on(vehicle), odometer: 0, ...fields });

export const anExpense = (vehicle, fields = {}) => ({
  ...on(vehicle),
  category: 'insurance',
  amount: 5000,
  note: '',
  seriesId: null,
  period: null,
  generated: null,
  foreign: null,
  ...fields,
});

export const aSeries = (vehicle, fields = {}) => ({
  id: randomUUID(),
  vehicleId: vehicle.id,
  category: 'insurance',
  note: '',
  repeat: 'monthly',
  startDate: '2025-01-01',
  endDate: null,
  prices: [{ fromPeriod: 0, amount: 5000 }],
  interrupted: null,
  rescheduled: null,
  ...fields,
});

export const aReminder = (vehicle, { date = null, odometer = null, ...fields } = {}) => {
  const basics = {
    id: randomUUID(),
    vehicleId: vehicle.id,
    type: 'oil',
    intervalDays: null,
    intervalMonths: null,
    intervalDistance: null,
    leadDays: 14,
    leadDistance: km(500),
    ...fields,
  };
  return { ...newReminder(basics, { date, odometer }), ...fields };
};

export const premium = (fields = {}) => ({
  id: SINGLETON_IDS.entitlement,
  plan: 'lifetime',
  expiresAt: null,
  lastVerifiedAt: 0,
  ...fields,
});

/** Stores records by kind, past every gate: `{ vehicle: [...], fill: [...] }`. */
export const storeRecords = (log, records) =>
  log.write(async (tx) => {
    for (const [kind, list] of Object.entries(records)) await tx.put(kind, list);
  }, 'restore');

export const aContract = (vehicle, fields = {}) => ({
  id: randomUUID(),
  vehicleId: vehicle.id,
  renterName: 'First renter',
  renterLicence: '',
  renterContact: '',
  start: '2025-06-01T10:00',
  end: '2025-06-05T10:00',
  price: 20_000,
  deposit: 50_000,
  allowance: null,
  schedule: 'single',
  state: 'active',
  pdfId: null,
  ...fields,
});

export const aReport = (contract, fields = {}) => ({
  id: randomUUID(),
  vehicleId: contract.vehicleId,
  contractId: contract.id,
  phase: 'checkout',
  date: '2025-06-01',
  odometer: 0,
  fuelLevel: 100,
  zones: [],
  signatureId: null,
  pdfId: null,
  createdAt: 0,
  ...fields,
});
