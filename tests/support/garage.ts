import { dayOf, plusDays, plusMonths } from '@/domain/measures/calendar';

import { aFill, aJob, anExpense, aReminder, aSeries, aVehicle, km, litres } from './records';

/** Two cars with a few months of invented history up to today. */
export function twoCars() {
  const today = dayOf(Date.now());
  const clio = aVehicle({
    purchaseDate: plusMonths(today, -36),
    purchasePrice: 1_890_000,
    year: Number(today.slice(0, 4)) - 3,
  });
  const kangoo = aVehicle({
    name: 'Kangoo',
    model: 'Kangoo',
    plate: 'EF-456-GH',
    fuel: 'diesel',
    initialOdometer: km(112_380),
  });
  const fill = Array.from({ length: 14 }, (_, back) =>
    aFill(clio, {
      date: plusDays(today, -2 - 13 * back),
      odometer: km(29_600 - 620 * back - ((back * 17) % 40)),
      quantity: litres(back === 2 ? 20 : back === 1 ? 59.4 : 38 + ((back * 7) % 9) * 0.45),
      total: back === 2 ? 3780 : back === 1 ? 10_633 : 6900 + ((back * 331) % 800),
      fullTank: back !== 2,
      station: back % 2 ? 'Supermarket' : 'Ring road',
    }),
  );
  return {
    vehicle: [clio, kangoo],
    fill,
    job: [aJob(clio, { type: 'brakes', date: plusDays(today, -4), cost: 19_000, garage: 'Corner garage' })],
    expense: [anExpense(kangoo, { date: today, category: 'parking', amount: 1250 })],
    series: [aSeries(clio, { startDate: plusMonths(plusDays(today, -3), -5) })],
    reminder: [
      aReminder(clio, { type: 'inspection', intervalMonths: 24, date: plusMonths(plusDays(today, -4), -24) }),
      aReminder(clio, {
        intervalMonths: 12,
        intervalDistance: km(10_000),
        date: plusMonths(today, -7),
        odometer: km(20_000),
      }),
      aReminder(clio, { type: 'tires', intervalDistance: km(38_000), odometer: 0 }),
      aReminder(kangoo, { type: 'service', intervalMonths: 12, date: plusMonths(today, -9) }),
    ],
  };
}
