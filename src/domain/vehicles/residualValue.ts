import { type Day, plusMonths, yearOf, yearsFrom } from '../measures/calendar';
import type { VehicleRecord } from '../records/schemas';

const KEPT_EACH_YEAR = 0.85;
const USUAL_METRES_A_YEAR = 15_000_000;
const METRES_A_STEP = 10_000_000;
const LOSS_A_STEP = 0.02;
const LOWEST_MILEAGE_FACTOR = 0.5;
const LOWEST_SHARE = 0.1;

export type Purchase = Pick<VehicleRecord, 'purchaseDate' | 'purchasePrice' | 'purchaseOdometer' | 'year'> & {
  earliestOdometer: number;
};

/** Null for a used vehicle whose form doesn't say. */
export function odometerAtPurchase({ purchaseDate, purchaseOdometer, year }: Purchase) {
  const boughtNew = !!purchaseDate && year !== null && yearOf(purchaseDate) <= year;
  return purchaseOdometer ?? (boughtNew ? 0 : null);
}

const drivenSincePurchase = (vehicle: Purchase, odometer: number) =>
  odometer - (odometerAtPurchase(vehicle) ?? vehicle.earliestOdometer);

/** In cents; null without a purchase price and date. */
export function residualValue(vehicle: Purchase, odometer: number, day: Day): number | null {
  const { purchaseDate, purchasePrice } = vehicle;
  if (!purchaseDate || !purchasePrice) return null;

  const driven = drivenSincePurchase(vehicle, odometer);
  const age = yearsFrom(purchaseDate, day);
  const steps = Math.max(0, Math.floor((driven - USUAL_METRES_A_YEAR * age) / METRES_A_STEP));
  const mileageFactor = Math.max(LOWEST_MILEAGE_FACTOR, 1 - LOSS_A_STEP * steps);
  return Math.round(purchasePrice * Math.max(LOWEST_SHARE, KEPT_EACH_YEAR ** age * mileageFactor));
}

const PROJECTED_MONTHS = 36;
const FEWEST_YEARS_FOR_OWN_PACE = 0.25;

/** The value today and in each month of the next three years, if it is driven as it has been since its purchase. */
export function projectedValues(vehicle: Purchase, odometer: number, today: Day) {
  if (!vehicle.purchaseDate || !vehicle.purchasePrice) return null;
  const age = yearsFrom(vehicle.purchaseDate, today);
  const driven = drivenSincePurchase(vehicle, odometer);
  const metresAYear = age >= FEWEST_YEARS_FOR_OWN_PACE && driven > 0 ? driven / age : USUAL_METRES_A_YEAR;
  const values = Array.from({ length: PROJECTED_MONTHS + 1 }, (_, months) => {
    const day = plusMonths(today, months);
    return { day, value: residualValue(vehicle, odometer + (metresAYear * months) / 12, day) ?? 0 };
  });
  return { metresAYear, values };
}
