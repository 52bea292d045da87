import { roundTo } from '../input/typedNumber';
import type { DistanceUnit, EconomyUnit, Fuel, VolumeUnit } from '../records/vocabulary';

export type QuantityUnit = VolumeUnit | 'kWh' | 'kg';

const METRES: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };
const THOUSANDTHS: Record<QuantityUnit, number> = { L: 1000, usGal: 3785.411784, ukGal: 4546.09, kWh: 1000, kg: 1000 };

export const toMetres = (distance: number, unit: DistanceUnit) => Math.round(distance * METRES[unit]);
export const fromMetres = (metres: number, unit: DistanceUnit) => roundTo(metres / METRES[unit], 1);

export const toThousandths = (quantity: number, unit: QuantityUnit) => Math.round(quantity * THOUSANDTHS[unit]);
export const fromThousandths = (stored: number, unit: QuantityUnit) => roundTo(stored / THOUSANDTHS[unit], 3);

export const toCents = (amount: number) => roundTo(amount * 100);
export const fromCents = (cents: number) => cents / 100;

/** A unit price is stored in millionths of the currency for a litre, kWh or kg. */
export const toStoredUnitPrice = (price: number, unit: QuantityUnit) => Math.round((price * 1e9) / THOUSANDTHS[unit]);
export const fromStoredUnitPrice = (stored: number, unit: QuantityUnit) =>
  roundTo((stored * THOUSANDTHS[unit]) / 1e9, 4);

export const quantityUnitOf = (fuel: Fuel, volumeUnit: VolumeUnit): QuantityUnit =>
  fuel === 'electricity' ? 'kWh' : fuel === 'cng' ? 'kg' : volumeUnit;

/** Fuel burnt over a distance, in stored units. */
export type FuelUse = { distance: number; quantity: number };

/** For electricity and CNG, both kinds of mpg become miles per kWh or kg. */
export function economyOf({ distance, quantity }: FuelUse, fuel: Fuel, unit: EconomyUnit) {
  if (unit === 'per100km') return (quantity / distance) * 100;
  if (unit === 'kmPer') return distance / quantity;
  const measure = quantityUnitOf(fuel, unit === 'usMpg' ? 'usGal' : 'ukGal');
  return distance / METRES.mi / (quantity / THOUSANDTHS[measure]);
}

/** In whole units of the currency. */
export const costPerDistance = (cents: number, metres: number, unit: DistanceUnit) =>
  fromCents(cents) / (metres / METRES[unit]);

export type UnitChoices = { distanceUnit: DistanceUnit; volumeUnit: VolumeUnit; economyUnit: EconomyUnit };

const KM_PER_LITRE_REGIONS = ['BR', 'CL', 'DK', 'ID', 'IN', 'JP', 'KR', 'MX'];

export function unitsOfRegion(region: string | null): UnitChoices {
  if (region === 'US') return { distanceUnit: 'mi', volumeUnit: 'usGal', economyUnit: 'usMpg' };
  if (region === 'GB') return { distanceUnit: 'mi', volumeUnit: 'L', economyUnit: 'ukMpg' };
  const economyUnit = KM_PER_LITRE_REGIONS.includes(region ?? '') ? 'kmPer' : 'per100km';
  return { distanceUnit: 'km', volumeUnit: 'L', economyUnit };
}
