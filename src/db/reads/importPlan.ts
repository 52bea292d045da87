import { isAllowed } from '@/domain/account/plan';
import type { ReportProgress } from '@/domain/files/progress';
import type { RowNotice } from '@/domain/import/faults';
import { importedId } from '@/domain/import/importedIds';
import type { Exchange } from '@/domain/import/importedPrice';
import { groupedBy } from '@/domain/import/mendChains';
import type { Car, Entry, ForeignLog } from '@/domain/import/model';
import { fuelsOf, plannedVehicle, type Target } from '@/domain/import/plannedVehicle';
import { type SortedRecords, sortRecords } from '@/domain/import/sortRecords';
import { COMPARED_FIELDS, type Holdings, IMPORTED_KINDS, noRecords } from '@/domain/import/storedRecords';
import type { Day } from '@/domain/measures/calendar';
import { toMetres } from '@/domain/measures/units';
import { Refusal } from '@/domain/records/refusal';
import type { VehicleRecord } from '@/domain/records/schemas';
import { type DistanceUnit, isOneOf } from '@/domain/records/vocabulary';
import { getTableColumns, sql, type SQLiteTable } from '@/libraries/drizzle';

import { selectRows } from '../bulk';
import type { Db } from '../connection';
import { recordTables, type VehicleRow, versions } from '../schema';
import { planStatusOf, storedCurrency } from './account';
import { unusedVehicleId, vehicleOfCar } from './importTargets';
import { storedReadings } from './storedReadings';
import { allVehicles } from './vehicles';

export type ImportChoices = {
  /** By the car's place in the file. A car without one gets the likeliest. */
  targets: (Target | undefined)[];
  rates: Exchange['rates'];
};

export type ImportSettings = {
  today: Day;
  now: number;
  /** The region's, for an account that has none yet. */
  currency: string;
  distanceUnit: DistanceUnit;
  leadDays: number;
  leadDistance: Record<DistanceUnit, number>;

  /** For a car that the file doesn't name. */
  vehicleName: string;
};

export type VehiclePlan = SortedRecords & { car: Car; existing: VehicleRecord | null; vehicle: VehicleRecord };
/** While it `isUnplaced`, the user has to say where it goes, and it is shown as a new vehicle. */
export type CarPlan = { car: Car; entries: Entry[]; target: Target; isUnplaced: boolean };
export type ImportPlan = {
  cars: CarPlan[];
  vehicles: VehiclePlan[];
  notices: RowNotice[];
  currency: string;
  missingRates: string[];
  /** Tells whether the log was written to since. */
  logChanges: number;
};

const logChangesOf = async (db: Db) => (await db.values<[number]>(sql`select total_changes()`))[0]?.[0] ?? 0;

async function holdingsOf(db: Db, vehicle: VehicleRecord | null, entries: Entry[]) {
  const held: Holdings = {
    ...{ records: noRecords(), movedIds: [], readings: [], hasPurchase: !!vehicle?.purchaseDate },
    purchasePrice: vehicle?.purchasePrice ?? null,
    floor: vehicle && { date: vehicle.addedOn, odometer: vehicle.initialOdometer },
  };
  const owned = sql`vehicleId = ${vehicle?.id ?? ''}`;
  for (const kind of IMPORTED_KINDS) {
    if ((!vehicle && kind !== 'payout') || !entries.some((entry) => entry.kind === kind)) continue;
    const where = kind === 'payout' ? undefined : kind === 'expense' ? sql`${owned} and source = 'own'` : owned;
    const table: SQLiteTable = recordTables[kind];
    const compared = Object.entries(getTableColumns(table)).filter(([name]) => isOneOf(COMPARED_FIELDS[kind], name));
    held.records[kind] = (await selectRows(db, table, Object.fromEntries(compared), where)) as never;
  }
  if (!vehicle) return held;

  held.readings = await storedReadings(db, vehicle.id);
  const isMoved = sql`id like ${importedId('%', vehicle.id)} and vehicleId != ${vehicle.id} and not deleted`;
  held.movedIds = (await db.select({ id: versions.id }).from(versions).where(isMoved)).map(({ id }) => id);
  return held;
}

function unusedName(name: string, taken: { name: string }[]) {
  let unused = name;
  for (let number = 2; taken.some((vehicle) => vehicle.name === unused); number++) unused = `${name} ${number}`;
  return unused;
}

async function placeCars(
  db: Db,
  log: ForeignLog,
  choices: ImportChoices,
  settings: ImportSettings,
  known: VehicleRow[],
) {
  const standing = await planStatusOf(db);
  const cars: CarPlan[] = [];
  for (const [car, entries] of groupedBy(log.entries, (entry) => entry.car)) {
    const chosen = choices.targets[cars.length];
    const found = chosen ? null : await vehicleOfCar(db, car, entries, known);
    const target = chosen ?? {
      vehicleId: found && found !== 'ask' ? found.id : null,
      archived: !isAllowed('vehicles', standing, settings.now),
      fuel: fuelsOf(car, entries)[0] ?? 'petrol',
    };
    if (!target.vehicleId && !target.archived) standing.vehiclesInUse++;
    cars.push({ car, entries, target, isUnplaced: found === 'ask' });
  }
  return cars;
}

/** What importing would do. The preview shows it, and the import writes it. */
export async function planImport(
  db: Db,
  log: ForeignLog,
  choices: ImportChoices,
  settings: ImportSettings,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const known = await allVehicles(db);
  const cars = await placeCars(db, log, choices, settings, known);
  const currency = (await storedCurrency(db)) ?? log.currency ?? settings.currency;
  const { rates } = choices;
  const mayBeSwapped = 'dateOrder' in log.questions;

  const vehicles: VehiclePlan[] = [];
  for (const group of groupedBy(cars, ({ car, target }) => target.vehicleId ?? car).values()) {
    const { car, target } = group[0] as CarPlan;
    const existing = known.find(({ id }) => id === target.vehicleId) ?? null;
    if (target.vehicleId && !existing) throw new Refusal({ code: 'gone' });
    const distanceUnit = existing?.distanceUnit ?? car.distanceUnit ?? settings.distanceUnit;
    const leads = {
      leadDays: settings.leadDays,
      leadDistance: toMetres(settings.leadDistance[distanceUnit], distanceUnit),
    };
    const entries = group.flatMap((each) => each.entries);
    const fuel = existing?.fuel ?? target.fuel;
    const planned = vehicles.map(({ vehicle }) => vehicle);
    const id =
      existing?.id ??
      (await unusedVehicleId(
        db,
        car,
        entries,
        planned.map((vehicle) => vehicle.id),
      ));
    const sorted = await sortRecords(
      entries,
      await holdingsOf(db, existing, entries),
      { vehicleId: id, fuel, leads, currency, rates, mayBeSwapped },
      reportProgress,
    );
    const name = car.name || car.model || unusedName(settings.vehicleName, [...known, ...planned]);
    const described = { ...car, id, name, distanceUnit };
    vehicles.push({
      ...sorted,
      car,
      existing,
      vehicle: plannedVehicle(existing, described, target, sorted, settings.today),
    });
  }
  const notices = log.notices.concat(vehicles.flatMap((vehicle) => vehicle.notices)).sort((a, b) => a.line - b.line);
  return {
    cars,
    vehicles,
    notices,
    currency,
    missingRates: [...new Set(vehicles.flatMap(({ missingRates }) => [...missingRates]))],
    logChanges: await logChangesOf(db),
  };
}

/** What a preview showed, and what it was made from. */
export type PreviewedImport = { log: ForeignLog; choices: ImportChoices; plan: ImportPlan };

/** The plan that was shown. If the log has changed since, as by sync, it is made again for the same vehicles. */
export async function currentPlan(
  db: Db,
  { log, choices, plan }: PreviewedImport,
  settings: ImportSettings,
  reportProgress: ReportProgress,
) {
  if (plan.logChanges === (await logChangesOf(db))) return plan;
  return planImport(db, log, { ...choices, targets: plan.cars.map(({ target }) => target) }, settings, reportProgress);
}
