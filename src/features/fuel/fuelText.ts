import type { FuelSummary } from '@/db/reads/fuelSummaries';
import { ESTIMATE_NEEDS } from '@/domain/fuel/estimate';
import type { PumpFigures } from '@/domain/fuel/pumpFigures';
import { fromMetres, quantityUnitOf, toMetres } from '@/domain/measures/units';
import type { DistanceUnit, Fuel } from '@/domain/records/vocabulary';
import { TOPIC_ICONS } from '@/features/entries';
import type { Format } from '@/i18n/format';

/** Electricity has its own texts and icon. */
export const wordingOf = (fuel: Fuel) => (fuel === 'electricity' ? 'charge' : 'fill');

export const fuelIconOf = (fuel: Fuel) => TOPIC_ICONS[fuel === 'electricity' ? 'charge' : 'fuel'];

/** Why there is no average and what will bring one, or why it is an estimate. Null for a plain average. */
export function averageExplanation(
  { t, distance }: Format,
  summary: Pick<FuelSummary, 'fuel' | 'average' | 'isEstimate'>,
  unit: DistanceUnit,
) {
  const wording = wordingOf(summary.fuel);
  if (summary.average) return summary.isEstimate ? t(`${wording}.why.estimate`) : null;
  const span = distance(toMetres(Math.ceil(fromMetres(ESTIMATE_NEEDS.distance, unit)), unit), unit);
  return t(`${wording}.why.noAverage`, { readings: ESTIMATE_NEEDS.readings, distance: span });
}

const MEASURES = { L: 'litre', usGal: 'gallon', ukGal: 'gallon', kWh: 'kWh', kg: 'kg' } as const;

export function pumpLabels({ t, volumeUnit }: Format, fuel: Fuel): Record<keyof PumpFigures, string> {
  const measure = MEASURES[quantityUnitOf(fuel, volumeUnit)];
  return {
    quantity: t(`fill.quantity.${measure === 'gallon' ? 'litre' : measure}`),
    total: t('fill.total'),
    unitPrice: t(`fill.pricePer.${measure}`),
  };
}
