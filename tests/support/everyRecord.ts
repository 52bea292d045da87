import { randomUUID } from 'node:crypto';

import { occurrenceOf } from '@/domain/costs/recurring';
import { SINGLETON_IDS } from '@/domain/records/ids';
import { successorOf } from '@/domain/reminders/reminderSchedule';

import { maintenanceRecords } from './maintenanceRecords';
import { planningRecords } from './planningRecords';
import { aFill, aJob, anExpense, aReading, aReminder, aSeries, aVehicle, km, premium } from './records';
import { rentalRecords } from './rentalRecords';

export const INVOICE = new TextEncoder().encode('%PDF-1.4\n% An invented invoice\n%%EOF\n');

/** Invented records of every kind, which refer to one another in every way. The one attachment holds INVOICE. */
export function everyRecord() {
  const [fileId, contractId, garageId] = [randomUUID(), randomUUID(), randomUUID()];
  const car = aVehicle({ vin: 'VF1000000', notes: '2.3 bar', borrowed: 1_000_000 });
  const sold = aVehicle({
    name: 'Sold',
    archived: true,
    sale: { date: '2025-01-01', price: 500_000, odometer: km(90_000) },
  });
  const foreign = { currency: 'EUR', amount: 7500, rate: null };
  const owned = () => ({ id: randomUUID(), vehicleId: car.id });
  const job = aJob(car, { date: '2025-02-01', odometer: km(1200), cost: 18_000, garageId });
  const series = aSeries(car, {
    endDate: '2025-04-30',
    interrupted: { endDate: null },
    rescheduled: { prices: [{ from: null, amount: 5000 }], deletedOn: ['2024-12-01'] },
  });
  const done = aReminder(car, { intervalMonths: 12, date: '2024-02-01', doneOn: job.date, doneBy: job.id });
  const rental = {
    renterName: 'Renter',
    renterLicence: 'L-1',
    renterContact: '',
    price: 9000,
    deposit: 0,
    allowance: null,
  };
  const zones = [{ zone: 'front', condition: 'scratch', note: '', photoId: fileId }];
  const core = {
    vehicle: [car, sold],
    fill: [
      aFill(car, { odometer: km(500) }),
      aFill(car, { date: '2025-01-20', odometer: km(1000), note: 'Zoë' }),
      aFill(car, {
        date: '2025-01-22',
        odometer: null,
        fullTank: false,
        unitPrice: 1_875_000,
        workedOut: 'total',
        foreign,
      }),
    ],
    job: [job],
    reading: [aReading(car, { date: '2025-02-10', odometer: km(1500) })],
    series: [series],
    expense: [
      anExpense(car, { category: 'fines', amount: -7000, foreign }),
      anExpense(car, { category: 'toll', amount: 350 }),
      { ...occurrenceOf(series, 1), amount: 5500 },
    ],
    reminder: [done, successorOf(done, job)],
    attachment: [
      {
        id: fileId,
        vehicleId: car.id,
        ownerId: job.id,
        fileType: 'application/pdf',
        name: 'invoice.pdf',
        bytes: INVOICE.length,
      },
    ],
    contract: [
      {
        ...owned(),
        id: contractId,
        ...rental,
        start: '2025-03-01T09:00',
        end: '2025-03-03T09:00',
        schedule: 'single',
        state: 'completed',
        pdfId: fileId,
      },
    ],
    instalment: [{ ...owned(), contractId, dueDate: '2025-03-01', amount: 9000, paidAt: 1_740_820_000_000 }],
    report: [
      {
        ...owned(),
        contractId,
        phase: 'return',
        date: '2025-03-03',
        odometer: km(1900),
        fuelLevel: 50,
        zones,
        signatureId: fileId,
        pdfId: fileId,
        createdAt: 1,
      },
    ],
    favourite: [
      {
        id: garageId,
        providerId: 'node/1',
        name: 'Garage',
        lat: 1.5,
        lng: 2.5,
        services: ['tires'],
        hours: '',
        address: '',
      },
    ],
    currency: [{ id: SINGLETON_IDS.currency, code: 'CHF' }],
    lessor: [{ id: SINGLETON_IDS.lessor, name: 'Lessor', address: '', terms: 'No smoking' }],
    entitlement: [premium()],
  };
  for (const more of [maintenanceRecords, rentalRecords, planningRecords])
    for (const [kind, list] of Object.entries(more(core))) core[kind] = [...(core[kind] ?? []), ...list];
  return core;
}
