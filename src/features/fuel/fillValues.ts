import type { VehicleRow } from '@/db/schema';
import { missingPumpFigure, type PumpFigures, pumpFiguresAgree } from '@/domain/fuel/pumpFigures';
import type { InputReader } from '@/domain/input/inputReader';
import { roundTo } from '@/domain/input/typedNumber';
import {
  fromCents,
  fromStoredUnitPrice,
  fromThousandths,
  quantityUnitOf,
  toCents,
  toStoredUnitPrice,
  toThousandths,
} from '@/domain/measures/units';
import type { FillRecord } from '@/domain/records/kinds';
import { LIMITS } from '@/domain/records/limits';
import type { Fuel } from '@/domain/records/vocabulary';
import { readingDefaults, type ReadingValues, readReading } from '@/features/entries';
import type { Format } from '@/i18n/format';

export const PAYMENTS = ['paid', 'free', 'unknown'] as const;

export type FillValues = ReadingValues &
  Record<keyof PumpFigures | 'station' | 'note', string> &
  Record<'fullTank' | 'missedBefore' | 'confirmed', boolean> & { fuel: Fuel; payment: (typeof PAYMENTS)[number] };

/** Two of the three, so that changing one works the third out afresh. */
function figuresAsTyped({ fuel, quantity, total, unitPrice }: FillRecord, format: Format): PumpFigures {
  const unit = quantityUnitOf(fuel, format.volumeUnit);
  const all = {
    quantity: fromThousandths(quantity, unit),
    total: total ? fromCents(total) : null,
    unitPrice: unitPrice && fromStoredUnitPrice(unitPrice, unit),
  };
  // Where either could have been worked out, a volume with three decimals most likely was.
  const candidates =
    roundTo(all.quantity, 2) === all.quantity ? (['total', 'quantity'] as const) : (['quantity', 'total'] as const);
  const workedOut = candidates.find((name) => missingPumpFigure({ ...all, [name]: null })?.value === all[name]);
  return { ...all, [workedOut ?? 'unitPrice']: null };
}

export function fillDefaults(format: Format, vehicle: VehicleRow, saved: FillRecord | null): FillValues {
  const figures = saved && figuresAsTyped(saved, format);
  return {
    ...readingDefaults(format, vehicle, saved),
    fuel: saved?.fuel ?? vehicle.fuel,
    quantity: format.typed(figures?.quantity ?? null),
    total: format.typed(figures?.total ?? null, 2),
    unitPrice: format.typed(figures?.unitPrice ?? null),
    payment: !saved || saved.total ? 'paid' : saved.total === 0 ? 'free' : 'unknown',
    fullTank: saved?.fullTank ?? true,
    missedBefore: saved?.missedBefore ?? false,
    confirmed: saved?.confirmed ?? false,
    station: saved?.station ?? '',
    note: saved?.note ?? '',
  };
}

export function typedFigures(input: InputReader<FillValues>): PumpFigures {
  const quantity = input.quantity('quantity');
  if (input.values.payment !== 'paid') return { quantity, total: null, unitPrice: null };
  const cents = input.cents('total');
  return { quantity, total: cents && fromCents(cents), unitPrice: input.unitPrice('unitPrice') };
}

export function readFill(
  input: InputReader<FillValues>,
  format: Format,
  vehicle: VehicleRow,
  entry: { id: string; saved: FillRecord | null },
): FillRecord {
  const { fuel, payment, fullTank, missedBefore, confirmed } = input.values;
  const reading = readReading(input, vehicle.distanceUnit);
  const typed = typedFigures(input);
  const workedOut = missingPumpFigure(typed);
  const { quantity, total }: PumpFigures = { ...typed, ...(workedOut && { [workedOut.name]: workedOut.value }) };
  const unit = quantityUnitOf(fuel, format.volumeUnit);

  if (!quantity) input.reject('quantity', { code: 'required' });
  else if (quantity > LIMITS.quantity) input.reject('quantity', { code: 'tooLarge', limit: LIMITS.quantity });
  if (payment === 'paid' && !total && !(typed.unitPrice && !quantity)) input.reject('total', { code: 'priceMissing' });
  if (
    typed.quantity &&
    typed.total &&
    typed.unitPrice &&
    !pumpFiguresAgree(typed.quantity, typed.total, typed.unitPrice)
  ) {
    input.reject('unitPrice', { code: 'figuresDisagree' });
  }

  return {
    ...reading,
    ...{ fuel, fullTank, missedBefore, confirmed },
    id: entry.id,
    odometer: reading.odometer ?? 0,
    quantity: toThousandths(quantity ?? 0, unit),
    total: payment === 'unknown' ? null : toCents(total ?? 0),
    unitPrice: typed.unitPrice && toStoredUnitPrice(typed.unitPrice, unit),
    excludedDistance: entry.saved?.excludedDistance ?? 0,
    station: input.text('station'),
    note: input.note('note'),
  };
}
