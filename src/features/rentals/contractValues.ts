import type { VehicleRow } from '@/db/schema';
import { InputReader } from '@/domain/input/inputReader';
import { isRealDay, plusDays } from '@/domain/measures/calendar';
import { Refusal, type RefusalReason } from '@/domain/records/refusal';
import { type DistanceUnit, isOneOf } from '@/domain/records/vocabulary';
import { dayPart, ERASED_RENTER, type RentalContract, rentalDays, timePart } from '@/domain/rentals/contracts';
import type { RentalRates } from '@/domain/rentals/rates';
import { failureText } from '@/i18n/failureText';
import type { Format } from '@/i18n/format';

import { rateDefaults, type RateValues, readRates, typedCents, typedMetres } from './rateValues';
import { overlapText } from './rentalText';

const USUAL_HANDOVER = '10:00';

type EndValues = Record<'endDay' | 'endTime', string>;

export type ContractValues = RateValues &
  EndValues &
  Record<
    'vehicleId' | keyof typeof ERASED_RENTER | 'startDay' | 'startTime' | 'price' | 'deposit' | 'allowance',
    string
  > &
  Pick<RentalContract, 'schedule'>;

/** 0 while the dates make no sense. */
export const daysEntered = ({ startDay, startTime, endDay, endTime }: ContractValues) =>
  isRealDay(startDay) && isRealDay(endDay) ? rentalDays(`${startDay}T${startTime}`, `${endDay}T${endTime}`) : 0;

/** What a vehicle's rates fill in for these dates. `own` is what the host has typed over, and stays. */
export function prefilledTerms(
  format: Format,
  values: ContractValues,
  rates: RentalRates | null,
  unit: DistanceUnit,
  own: Partial<ContractValues> = {},
) {
  const days = daysEntered(values);
  const rateValues = rateDefaults(format, rates, unit);
  const dailyRate = new InputReader({ rate: own.dailyRate ?? rateValues.dailyRate }, format.today).cents('rate');
  return {
    ...rateValues,
    price: typedCents(format, days * (dailyRate ?? 0)),
    deposit: typedCents(format, rates?.deposit),
    allowance: typedMetres(format, days * (rates?.dailyAllowance ?? 0), unit),
  };
}

export function contractDefaults(
  format: Format,
  vehicle: VehicleRow,
  saved: RentalContract | null,
  rates: RentalRates | null,
): ContractValues {
  const start = saved?.start ?? `${format.today}T${USUAL_HANDOVER}`;
  const end = saved?.end ?? `${plusDays(format.today, 1)}T${USUAL_HANDOVER}`;
  const unit = vehicle.distanceUnit;
  const values = {
    vehicleId: vehicle.id,
    renterName: saved?.renterName ?? '',
    renterLicence: saved?.renterLicence ?? '',
    renterContact: saved?.renterContact ?? '',
    renterAddress: saved?.renterAddress ?? '',
    ...{ startDay: dayPart(start), startTime: timePart(start), endDay: dayPart(end), endTime: timePart(end) },
    price: typedCents(format, saved?.price),
    deposit: typedCents(format, saved?.deposit),
    allowance: typedMetres(format, saved?.allowance, unit),
    schedule: saved?.schedule ?? 'single',
    ...rateDefaults(format, saved, unit),
  };
  return saved ? values : { ...values, ...prefilledTerms(format, values, rates, unit) };
}

export function readMoment<Values extends EndValues>(reader: InputReader<Values>, edge: 'start' | 'end') {
  const input = reader as unknown as InputReader<ContractValues>;
  return `${input.day(`${edge}Day`, { required: true, future: true })}T${input.text(`${edge}Time`, { required: true })}`;
}

export const readContract = (input: InputReader<ContractValues>, unit: DistanceUnit) => ({
  vehicleId: input.values.vehicleId,
  schedule: input.values.schedule,
  state: 'draft' as const,
  renterName: input.text('renterName', { required: true }),
  renterLicence: input.text('renterLicence'),
  renterContact: input.text('renterContact'),
  renterAddress: input.note('renterAddress'),
  start: readMoment(input, 'start'),
  end: readMoment(input, 'end'),
  price: input.cents('price', { required: true }) ?? 0,
  deposit: input.cents('deposit', { min: 0 }) ?? 0,
  allowance: input.metres('allowance', unit),
  ...readRates(input, unit),
});

export function placePeriodRefusal(format: Format, reason: RefusalReason) {
  if (reason.code === 'overlap') return { name: 'endDay' as const, message: overlapText(format, reason.other) };
  return isOneOf(['endBeforeStart', 'contractTooLong', 'notExtended'], reason.code)
    ? { name: 'endDay' as const, message: failureText(format, new Refusal(reason)) }
    : null;
}
