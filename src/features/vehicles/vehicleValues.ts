import type { StoredFile } from '@/db/commands/attachments';
import type { InputReader } from '@/domain/input/inputReader';
import { type Day, yearOf } from '@/domain/measures/calendar';
import { fromCents, fromMetres } from '@/domain/measures/units';
import { LIMITS } from '@/domain/records/limits';
import type { VehicleRecord } from '@/domain/records/schemas';
import type { DistanceUnit, Fuel } from '@/domain/records/vocabulary';
import type { Format } from '@/i18n/format';

import { specIdOf } from './makes';

type TypedName =
  | 'make'
  | 'model'
  | 'name'
  | 'year'
  | 'plate'
  | 'odometer'
  | 'purchaseDate'
  | 'purchasePrice'
  | 'purchaseOdometer'
  | 'city'
  | 'vin'
  | 'notes'
  | 'borrowed';

export type VehicleValues = Record<TypedName, string> & {
  fuel: Fuel;
  secondFuel: Fuel | null;
  distanceUnit: DistanceUnit;
  photos: StoredFile[];
};

/** A model that is only a number, such as 500, names nothing by itself. */
const defaultName = (make: string, model: string) => (/^\d*$/.test(model) ? `${make} ${model}`.trim() : model);

export function vehicleDefaults(
  { typed }: Format,
  saved: VehicleRecord | null,
  photos: StoredFile[],
  usualUnit: DistanceUnit,
): VehicleValues {
  const distanceUnit = saved?.distanceUnit ?? usualUnit;
  const typedDistance = (metres: number | null = null) => typed(metres && fromMetres(metres, distanceUnit));
  return {
    make: saved?.make ?? '',
    model: saved?.model ?? '',
    name: saved && ![saved.model, defaultName(saved.make, saved.model)].includes(saved.name) ? saved.name : '',
    year: typed(saved?.year ?? null),
    plate: saved?.plate ?? '',
    fuel: saved?.fuel ?? 'petrol',
    secondFuel: saved?.secondFuel ?? null,
    odometer: typedDistance(saved?.initialOdometer),
    purchaseDate: saved?.purchaseDate ?? '',
    purchasePrice: typed(saved?.purchasePrice ? fromCents(saved.purchasePrice) : null, 2),
    purchaseOdometer: typedDistance(saved?.purchaseOdometer),
    city: saved?.city ?? '',
    vin: saved?.vin ?? '',
    notes: saved?.notes ?? '',
    borrowed: typed(saved && saved.borrowed !== null ? fromCents(saved.borrowed) : null, 2),
    distanceUnit,
    photos,
  };
}

export function readVehicle(input: InputReader<VehicleValues>, id: string, saved: VehicleRecord | null, today: Day) {
  const { fuel, secondFuel, distanceUnit, photos } = input.values;
  const [make, model] = [input.text('make'), input.text('model')];
  const name = input.text('name') || defaultName(make, model);
  if (!name) input.reject('make', { code: 'nameMissing' });
  if (secondFuel === fuel) input.reject('secondFuel', { code: 'sameFuel' });
  // A saved vehicle's fields stay in the unit that they were shown in, since a unit changes the display only.
  const typedIn = saved?.distanceUnit ?? distanceUnit;
  return {
    ...{ id, name, make, model, fuel, secondFuel, distanceUnit },
    specId: specIdOf(make, model),
    year: input.whole('year', { min: LIMITS.firstYear, max: yearOf(today) + 1 }),
    plate: input.text('plate', { max: LIMITS.plateLength }),
    initialOdometer: input.metres('odometer', typedIn, { min: 0 }) ?? 0,
    purchaseDate: input.day('purchaseDate'),
    purchasePrice: input.cents('purchasePrice'),
    purchaseOdometer: input.metres('purchaseOdometer', typedIn, { min: 0 }),
    city: input.text('city'),
    vin: input.text('vin'),
    notes: input.note('notes'),
    borrowed: input.cents('borrowed', { min: 0 }),
    photoId: photos[0]?.id ?? null,
    addedOn: saved?.addedOn ?? today,
    archived: false,
    sample: saved?.sample ?? false,
  };
}
