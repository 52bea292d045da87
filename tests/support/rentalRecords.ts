import { randomUUID } from 'node:crypto';

import { aContract, aReport, km } from './records';

const partOf = (contract) => ({ id: randomUUID(), vehicleId: contract.vehicleId, contractId: contract.id });

/** 100 a day, 0.25 an extra km, 90 a tank and 60 a late day. */
export const RATES = {
  dailyRate: 10_000,
  distanceRate: { amount: 25_000, per: km(1000) },
  tankPrice: 9000,
  lateDayPrice: 6000,
};

export const someRates = (vehicle, fields = {}) => ({
  id: randomUUID(),
  vehicleId: vehicle.id,
  ...RATES,
  deposit: 50_000,
  dailyAllowance: km(200),
  ...fields,
});

export const anInstalment = (contract, fields = {}) => ({
  ...partOf(contract),
  dueDate: contract.start.slice(0, 10),
  amount: contract.price,
  paidAt: null,
  paidByPayments: false,
  ...fields,
});

export const aPayment = (contract, fields = {}) => ({
  ...partOf(contract),
  date: contract.start.slice(0, 10),
  amount: contract.price,
  method: 'card',
  ...fields,
});

export const aCharge = (contract, fields = {}) => ({
  ...partOf(contract),
  type: 'other',
  zone: null,
  label: '',
  amount: 2500,
  typed: true,
  ...fields,
});

export const aPayout = (vehicle, fields = {}) => ({
  id: randomUUID(),
  vehicleId: vehicle.id,
  date: '2025-04-05',
  gross: 30_000,
  fees: 7500,
  platform: 'Turo',
  reference: '',
  tripStart: null,
  tripEnd: null,
  ...fields,
});

/** Joins `everyRecord`, whose records it may refer to. */
export function rentalRecords({ vehicle: [car], attachment: [file] }) {
  const contract = aContract(car, {
    ...RATES,
    renterAddress: '1 Ring Road',
    allowance: km(800),
    state: 'completed',
    extensions: [{ at: 3, before: { end: '2025-06-04T10:00', price: 15_000, allowance: km(600) } }],
    signature: { fileId: file.id, at: 2, fingerprint: '5122df77' },
    settledOn: '2025-06-05',
    keepsDeposit: false,
    erasedOn: '2025-06-06',
  });
  const report = aReport(contract, {
    odometer: km(1950),
    morePhotos: [{ zone: 'rear', photoId: file.id }],
    newZones: ['rear'],
    repairedZones: ['front'],
    corrections: [{ at: 5, note: 'A typo', before: { date: '2025-06-01', odometer: km(19_500), fuelLevel: 100 } }],
    signedAt: 4,
  });
  return {
    contract: [contract],
    agreement: [{ ...partOf(contract), name: 'Lessor', address: '', terms: 'No pets' }],
    instalment: [anInstalment(contract, { paidAt: 1_748_772_000_000, paidByPayments: true })],
    payment: [aPayment(contract)],
    charge: [aCharge(contract, { type: 'damage', zone: 'rear', label: 'Bumper' })],
    report: [report],
    payout: [aPayout(car, { reference: '1001', tripStart: '2025-04-01', tripEnd: '2025-04-04' })],
    rentalRates: [someRates(car)],
  };
}
