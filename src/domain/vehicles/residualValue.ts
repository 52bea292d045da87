import { type Day, yearOf, yearsFrom } from '../measures/calendar';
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

/** In cents; null without a purchase price and date. */
export function residualValue(vehicle: Purchase, odometer: number, day: Day): number | null {
  const { purchaseDate, purchasePrice, purchaseOdometer, year, earliestOdometer } = vehicle;
  if (!purchaseDate || !purchasePrice) return null;

  const boughtNew = year !== null && yearOf(purchaseDate) <= year;
  const driven = odometer - (purchaseOdometer ?? (boughtNew ? 0 : earliestOdometer));
  const age = yearsFrom(purchaseDate, day);
  const steps = Math.max(0, Math.floor((driven - USUAL_METRES_A_YEAR * age) / METRES_A_STEP));
  const mileageFactor = Math.max(LOWEST_MILEAGE_FACTOR, 1 - LOSS_A_STEP * steps);
  return Math.round(purchasePrice * Math.max(LOWEST_SHARE, KEPT_EACH_YEAR ** age * mileageFactor));
}
