import type { StoredFile } from '@/db/commands/attachments';
import type { VehicleRow } from '@/db/schema';
import { lastTariffAt, startsFull, usualPlace } from '@/domain/fuel/fillHabits';
import { figuresAsTyped, needsOdometer } from '@/domain/fuel/fillRules';
import { allPumpFigures, missingPumpFigure, type PumpFigures, pumpFiguresAgree } from '@/domain/fuel/pumpFigures';
import type { InputReader } from '@/domain/input/inputReader';
import { fromCents, quantityUnitOf, toCents, toStoredUnitPrice, toThousandths } from '@/domain/measures/units';
import { LIMITS } from '@/domain/records/limits';
import type { FillRecord } from '@/domain/records/schemas';
import type { Fuel } from '@/domain/records/vocabulary';
import {
  currencyDefaults,
  type CurrencyValues,
  type EntryProps,
  readingDefaults,
  type ReadingValues,
  readPayment,
  readReading,
} from '@/features/entries/deferred';
import type { Format } from '@/i18n/format';

export const PAYMENTS = ['paid', 'free', 'unknown'] as const;

export type FillValues = ReadingValues &
  CurrencyValues &
  Record<keyof PumpFigures | 'station' | 'note', string> &
  Record<'fullTank' | 'missedBefore' | 'confirmed', boolean> & {
    fuel: Fuel;
    payment: (typeof PAYMENTS)[number];
    files: StoredFile[];
    /** A unit price that the form came with gives way to a typed volume and total. */
    isUnitPriceTyped: boolean;
  };

/** What a new fill-up of this fuel starts with. */
export function habitValues({ typed }: Format, fuel: Fuel, recent: FillRecord[]) {
  const own = recent.filter((fill) => fill.fuel === fuel);
  const station = fuel === 'electricity' ? usualPlace(own) : '';
  return {
    fullTank: startsFull(own),
    station,
    unitPrice: typed(fuel === 'electricity' ? lastTariffAt(station, own) : null),
  };
}

export function fillDefaults(
  format: Format,
  { vehicle, saved, files }: EntryProps<'fill'>,
  fuel: Fuel,
  recent: FillRecord[],
): FillValues {
  const figures = saved && figuresAsTyped(saved, quantityUnitOf(fuel, format.volumeUnit));
  return {
    ...readingDefaults(format, vehicle, saved),
    ...currencyDefaults(format, { amount: saved?.total ?? null, foreign: saved?.foreign ?? null }),
    ...(saved
      ? { fullTank: saved.fullTank, station: saved.station, unitPrice: format.typed(figures?.unitPrice ?? null) }
      : habitValues(format, fuel, recent)),
    fuel,
    files,
    quantity: format.typed(figures?.quantity ?? null),
    total: format.typed(figures?.total ?? null, 2),
    isUnitPriceTyped: false,
    payment: !saved || saved.total ? 'paid' : saved.total === 0 ? 'free' : 'unknown',
    missedBefore: saved?.missedBefore ?? false,
    confirmed: saved?.confirmed ?? false,
    note: saved?.note ?? '',
  };
}

export function typedFigures(input: InputReader<FillValues>): PumpFigures {
  const quantity = input.quantity('quantity');
  if (input.values.payment !== 'paid') return { quantity, total: null, unitPrice: null };
  const cents = input.cents('total');
  return { quantity, total: cents && fromCents(cents), unitPrice: input.unitPrice('unitPrice') };
}

/** In the currency that was paid, whether it was typed or worked out. */
export const paidCents = (input: InputReader<FillValues>) =>
  input.values.payment === 'unknown' ? null : toCents(allPumpFigures(typedFigures(input)).total ?? 0);

export function readFill(
  input: InputReader<FillValues>,
  format: Format,
  vehicle: VehicleRow,
  { id, saved }: { id: string; saved: FillRecord | null },
): FillRecord {
  const { fuel, payment, fullTank, missedBefore, confirmed } = input.values;
  // An import may have brought a full tank without one.
  const cameWithout = saved?.odometer === null && needsOdometer(saved);
  const reading = readReading(input, vehicle.distanceUnit, needsOdometer(input.values) && !cameWithout);
  const typed = typedFigures(input);
  const { quantity, total } = allPumpFigures(typed);
  const unit = quantityUnitOf(fuel, format.volumeUnit);

  if (!quantity) input.reject('quantity', { code: 'required' });
  else if (quantity > LIMITS.quantity) input.reject('quantity', { code: 'tooLarge', limit: LIMITS.quantity });
  if (payment === 'paid' && !total && !(typed.unitPrice && !quantity)) input.reject('total', { code: 'priceMissing' });
  if (total && total > LIMITS.amount) input.reject('total', { code: 'tooLarge', limit: LIMITS.amount });
  if (
    typed.quantity &&
    typed.total &&
    typed.unitPrice &&
    !pumpFiguresAgree(typed.quantity, typed.total, typed.unitPrice)
  )
    input.reject('unitPrice', { code: 'figuresDisagree' });

  const { amount, foreign } = readPayment(input, paidCents(input));
  const workedOut = missingPumpFigure(typed)?.name ?? null;
  return {
    ...reading,
    ...{ id, fuel, fullTank, missedBefore, confirmed, foreign },
    quantity: toThousandths(quantity ?? 0, unit),
    total: amount,
    unitPrice: typed.unitPrice && toStoredUnitPrice(typed.unitPrice, unit),
    workedOut: workedOut === 'unitPrice' ? null : workedOut,
    excludedDistance: saved?.excludedDistance ?? 0,
    station: input.text('station'),
    note: input.note('note'),
  };
}
