import type { InputReader } from '@/domain/input/inputReader';
import { fromCents, fromMetres } from '@/domain/measures/units';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import type { RentalContract } from '@/domain/rentals/contracts';
import { fromDistanceRate, RATE_NAMES, toDistanceRate } from '@/domain/rentals/rates';
import type { Format } from '@/i18n/format';

export type RateValues = Record<(typeof RATE_NAMES)[number], string>;

/** Empty for none, and for 0. */
export const typedCents = ({ typed }: Format, cents?: number | null) => typed(cents ? fromCents(cents) : null, 2);

export const typedMetres = ({ typed }: Format, metres: number | null | undefined, unit: DistanceUnit) =>
  typed(metres ? fromMetres(metres, unit) : null, 0, 1);

export const rateDefaults = (
  format: Format,
  rates: Pick<RentalContract, keyof RateValues> | null,
  unit: DistanceUnit,
): RateValues => ({
  dailyRate: typedCents(format, rates?.dailyRate),
  distanceRate: format.typed(rates?.distanceRate ? fromDistanceRate(rates.distanceRate, unit) : null, 2),
  tankPrice: typedCents(format, rates?.tankPrice),
  lateDayPrice: typedCents(format, rates?.lateDayPrice),
});

export function readRates<Values extends RateValues>(reader: InputReader<Values>, unit: DistanceUnit) {
  const input = reader as unknown as InputReader<RateValues>;
  const distancePrice = input.unitPrice('distanceRate');
  return {
    dailyRate: input.cents('dailyRate'),
    distanceRate: distancePrice === null ? null : toDistanceRate(distancePrice, unit),
    tankPrice: input.cents('tankPrice'),
    lateDayPrice: input.cents('lateDayPrice'),
  };
}
