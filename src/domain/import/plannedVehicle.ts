import type { Day } from '../measures/calendar';
import type { DataOf } from '../records/schemas';
import type { DistanceUnit, Fuel } from '../records/vocabulary';
import { groupedBy } from './mendChains';
import type { Car, Entry } from './model';
import { IMPORTED_KINDS, type PlannedRecords, type SortedRecords } from './sortRecords';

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
  existing: DataOf<'vehicle'> | null,
  car: Car & { distanceUnit: DistanceUnit },
  target: Target,
  { records, purchase, firstReading }: SortedRecords,
  today: Day,
): DataOf<'vehicle'> {
  const { name, make, model, year, plate, distanceUnit } = car;
  const vehicle = existing ?? {
    ...{ name, make, model, year, plate, distanceUnit, fuel: target.fuel, archived: target.archived },
    ...{
      secondFuel: null,
      specId: null,
      city: '',
      photoId: null,
      sample: false,
      vin: '',
      notes: '',
      borrowed: null,
      sale: null,
    },
    ...{ purchaseDate: null, purchasePrice: null, purchaseOdometer: null },
    // As if it had been added with its first entry: a floor that every later reading clears.
    addedOn: firstReading?.date ?? today,
    initialOdometer: firstReading?.odometer ?? 0,
  };
  const otherFuel = [...byUse(records.fill), existing ? null : car.fuels[1]].find(
    (fuel) => fuel && fuel !== vehicle.fuel,
  );
  return {
    ...vehicle,
    secondFuel: vehicle.secondFuel ?? otherFuel ?? null,
    purchaseDate: vehicle.purchaseDate ?? purchase?.purchaseDate ?? null,
    purchasePrice: vehicle.purchasePrice ?? purchase?.purchasePrice ?? null,
    purchaseOdometer: vehicle.purchaseOdometer ?? purchase?.purchaseOdometer ?? null,
  };
}

export const recordCount = (records: PlannedRecords) =>
  IMPORTED_KINDS.reduce((sum, kind) => sum + records[kind].length, 0);

/** The counts, days and totals of a preview. */
export function summaryOf({ fill, job, expense, reading, reminder }: PlannedRecords) {
  const sum = (amounts: (number | null)[]) => amounts.reduce<number>((total, amount) => total + (amount ?? 0), 0);
  let [from, to]: (Day | null)[] = [null, null];
  for (const list of [fill, job, expense, reading]) {
    for (const { date } of list) {
      if (!from || date < from) from = date;
      if (!to || date > to) to = date;
    }
  }
  return {
    days: from && to ? { from, to } : null,
    kinds: [
      { kind: 'fill', count: fill.length, amount: sum(fill.map(({ total }) => total)) },
      { kind: 'job', count: job.length, amount: sum(job.map(({ cost }) => cost)) },
      { kind: 'expense', count: expense.length, amount: sum(expense.map(({ amount }) => amount)) },
      { kind: 'reading', count: reading.length, amount: null },
      { kind: 'reminder', count: reminder.length, amount: null },
    ] as const,
  };
}
