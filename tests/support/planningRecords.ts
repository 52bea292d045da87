import { derivedId, SINGLETON_IDS } from '@/domain/records/ids';

import { aFill, aJob, aReminder, aSeries, km, litres } from './records';

/** Joins `everyRecord`, whose records it may refer to. */
export const planningRecords = ({ vehicle: [car] }) => ({
  budget: [{ id: SINGLETON_IDS.budget, amount: 400_000 }],
  vehicleBudget: [{ id: derivedId(car.id, 'budget'), vehicleId: car.id, amount: 250_000 }],
});

/** As of 1 Oct 2027: 2,900 spent of 4,000, 50 on each 15th, 1,825 of fuel in a year, and an inspection that cost 80. */
export const budgetedYear = (car) => ({
  budget: [{ id: SINGLETON_IDS.budget, amount: 400_000 }],
  series: [aSeries(car, { startDate: '2027-01-15' })],
  fill: [1, 3, 5, 7, 9].map((month) =>
    aFill(car, { date: `2027-0${month}-10`, odometer: km(300 * month), total: 36_500 }),
  ),
  job: [
    aJob(car, { type: 'inspection', date: '2025-11-20', cost: 8000 }),
    aJob(car, { type: 'repair', date: '2027-04-02', cost: 62_500 }),
  ],
  reminder: [aReminder(car, { type: 'inspection', date: '2025-11-20', intervalMonths: 24 })],
});

export const FINANCED_PURCHASE = {
  purchaseDate: '2024-03-01',
  purchasePrice: 1_800_000,
  purchaseOdometer: km(40_000),
  borrowed: 1_000_000,
};

/** 19,800 up to 1 Mar 2027, of which 10,800 is finance. */
export const threeYearsOfCosts = (car) => ({
  series: [
    aSeries(car, { category: 'finance', startDate: '2024-04-01', prices: [{ fromPeriod: 0, amount: 30_000 }] }),
    aSeries(car, { repeat: 'yearly', startDate: '2024-03-02', prices: [{ fromPeriod: 0, amount: 64_000 }] }),
  ],
  fill: [40_000, 41_000].map((reading, day) =>
    aFill(car, { date: `2024-03-0${day + 1}`, odometer: km(reading), quantity: litres(56), total: 270_000 }),
  ),
  job: [aJob(car, { cost: 168_000 })],
});
