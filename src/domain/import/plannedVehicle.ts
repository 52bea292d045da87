import type { Day } from '../measures/calendar';
import { type VehicleRecord, withDefaults } from '../records/schemas';
import type { DistanceUnit, Fuel } from '../records/vocabulary';
import { groupedBy } from './mendChains';
import type { Car, Entry } from './model';
import type { PlannedRecords } from './plannedRecords';
import type { SortedRecords } from './sortRecords';
import { IMPORTED_KINDS } from './storedRecords';

/** Where a car's entries go. `archived` and `fuel` are for a new vehicle, which has no id. */
export type Target = { vehicleId: string | null; archived: boolean; fuel: Fuel };

const byUse = (fills: { fuel: Fuel | null }[]) =>
  [...groupedBy(fills, ({ fuel }) => fuel)].sort((a, b) => b[1].length - a[1].length).flatMap(([fuel]) => fuel ?? []);

/** The fuels that the file names for a car, its main one first. */
export function fuelsOf(car: Car, entries: Entry[]) {
  const used = byUse(entries.filter((entry) => entry.kind === 'fill'));
  return [...car.fuels.filter((fuel) => fuel && (used.length === 0 || used.includes(fuel))), ...used];
}

/** A vehicle that exists gains only what it lacks: a second fuel, or its purchase. */
export function plannedVehicle(
  existing: VehicleRecord | null,
  car: Car & { id: string; distanceUnit: DistanceUnit },
  target: Target,
  { records, purchase, firstReading }: SortedRecords,
  today: Day,
): VehicleRecord {
  const { id, name, make, model, year, plate, vin, distanceUnit } = car;
  const vehicle =
    existing ??
    withDefaults('vehicle', {
      ...{ id, name, make, model, year, plate, vin, distanceUnit },
      ...{ fuel: target.fuel, archived: target.archived, city: '', sample: false },
      // As if it had been added with its first entry: a floor that every later reading clears.
      addedOn: firstReading?.date ?? today,
      initialOdometer: firstReading?.odometer ?? 0,
    });
  const otherFuel = [...byUse(records.fill), existing ? null : car.fuels[1]].find(
    (fuel) => fuel && fuel !== vehicle.fuel,
  );
  return {
    ...vehicle,
    secondFuel: vehicle.secondFuel ?? otherFuel ?? null,
    purchaseDate: vehicle.purchaseDate ?? purchase?.purchaseDate ?? null,
    purchasePrice: (purchase?.isRepriced ? null : vehicle.purchasePrice) ?? purchase?.purchasePrice ?? null,
    purchaseOdometer: vehicle.purchaseOdometer ?? purchase?.purchaseOdometer ?? null,
  };
}

export const recordCount = (records: PlannedRecords) =>
  IMPORTED_KINDS.reduce((sum, kind) => sum + records[kind].length, 0);
