import { fromCents, toCents, toMetres } from '../measures/units';
import type { RecordOf } from '../records/schemas';
import type { DistanceUnit } from '../records/vocabulary';
import { type RentalContract, rentalDays } from './contracts';

export type RentalRates = RecordOf<'rentalRates'>;
export type DistanceRate = NonNullable<RentalContract['distanceRate']>;

export const RATE_NAMES = ['dailyRate', 'distanceRate', 'tankPrice', 'lateDayPrice'] as const;

const UNITS_A_RATE = 1000;

/** From the price of one km or mile, in whole units of the currency. */
export const toDistanceRate = (price: number, unit: DistanceUnit): DistanceRate => ({
  amount: toCents(price * UNITS_A_RATE),
  per: toMetres(UNITS_A_RATE, unit),
});

export const fromDistanceRate = ({ amount, per }: DistanceRate, unit: DistanceUnit) =>
  per && (fromCents(amount) * toMetres(UNITS_A_RATE, unit)) / per / UNITS_A_RATE;

export const priceOfDistance = ({ amount, per }: DistanceRate, metres: number) =>
  per && Math.round((metres * amount) / per);

/** What the added days come to at the contract's daily rate, or else at its own average. */
export function proposedExtension({ start, end, price, dailyRate, allowance }: RentalContract, newEnd: string) {
  const days = Math.max(1, rentalDays(start, end));
  const added = Math.max(0, rentalDays(start, newEnd) - days);
  return {
    addedPrice: Math.round(added * (dailyRate ?? price / days)),
    addedAllowance: Math.round((added * (allowance ?? 0)) / days),
  };
}
