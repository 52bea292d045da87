import { sql } from 'drizzle-orm';

import { isAllowed } from '@/domain/account/plan';
import type { ReportProgress } from '@/domain/files/progress';
import type { RowNotice } from '@/domain/import/faults';
import { groupedBy } from '@/domain/import/mendChains';
import type { Car, Entry, ForeignLog } from '@/domain/import/model';
import { fuelsOf, plannedVehicle, type Target } from '@/domain/import/plannedVehicle';
import {
  type Holdings,
  IDENTITY,
  identityOf,
  IMPORTED_KINDS,
  type SortedRecords,
  sortRecords,
} from '@/domain/import/sortRecords';
import { wordsOf } from '@/domain/import/words';
import type { Day } from '@/domain/measures/calendar';
import { toMetres } from '@/domain/measures/units';
import { Refusal } from '@/domain/records/refusal';
import type { DataOf, VehicleRecord } from '@/domain/records/schemas';
import { READING_KINDS } from '@/domain/records/traits';
import type { DistanceUnit, Fuel } from '@/domain/records/vocabulary';

import type { Db } from '../connection';
import { expenses, fills, odometerLog, recordTables, type VehicleRow } from '../schema';
import { planStatusOf, storedCurrency } from './account';
import { pagedRows } from './pagedRows';
import { allVehicles } from './vehicles';

export type ImportChoices = {
  /** By the car's place in the file. A car without one gets the likeliest. */
  targets: (Target | undefined)[];
  /** Takes the file's amounts as they are, though its currency is not the account's. */
  keepAmounts: boolean;
};

export type ImportSettings = {
  today: Day;
  now: number;
  /** The region's, for an account that has none yet. */
  currency: string;
  distanceUnit: DistanceUnit;
  leadDays: number;
  leadDistance: Record<DistanceUnit, number>;
  activeVehicleId: string | null;
  /** For a car that the file doesn't name. */
  vehicleName: string;
};

export type VehiclePlan = SortedRecords & { car: Car; existing: VehicleRecord | null; vehicle: DataOf<'vehicle'> };
export type CarPlan = { car: Car; entries: Entry[]; target: Target };
export type ImportPlan = { cars: CarPlan[]; vehicles: VehiclePlan[]; notices: RowNotice[]; currency: string };

const PROBES = 12;

/** The vehicle that holds most of a sample of these entries, as after an earlier import of the same file. */
async function holderOf(db: Db, entries: Entry[]) {
  const step = Math.ceil(entries.length / PROBES);
  const probes = entries
    .filter((_, index) => index % step === 0)
    .flatMap((entry) =>
      entry.kind === 'reminder'
        ? []
        : [[entry.date, 'odometer' in entry ? entry.odometer : null, 'amount' in entry ? entry.amount : null]],
    );
  const [best] = await db.values<
    [string, number]
  >(sql`select vehicles.id, count(*) from vehicles, json_each(${JSON.stringify(probes)}) as probe
    where case when probe.value ->> 1 > 0
      then exists (select 1 from ${odometerLog} where vehicleId = vehicles.id and date = probe.value ->> 0 and odometer = probe.value ->> 1)
      else exists (select 1 from ${expenses} where vehicleId = vehicles.id and date = probe.value ->> 0 and amount = probe.value ->> 2) end
    group by 1 order by 2 desc limit 1`);
  return best?.[0];
}

async function likeliestVehicle(db: Db, car: Car, entries: Entry[], known: VehicleRow[], activeId: string | null) {
  const plateOf = ({ plate }: { plate: string }) => wordsOf(plate).replace(/ /g, '');
  const own = known.filter(
    (vehicle) => !vehicle.sample && !(car.plate && vehicle.plate && plateOf(vehicle) !== plateOf(car)),
  );
  const samePlate = own.filter(({ plate }) => car.plate && plate);
  const sameName = own.filter(({ name }) => car.name && wordsOf(name) === wordsOf(car.name));
  const holderId = await holderOf(db, entries);
  const holder = own.find(({ id }) => id === holderId);
  const candidates = samePlate.length > 0 ? samePlate : sameName;
  if (candidates.length > 0) return candidates.find((vehicle) => vehicle === holder) ?? candidates[0];
  // A fleet pays the same toll on the same day, so for a named car only readings tell.
  if (holder && (!car.name || entries.some((entry) => 'odometer' in entry && entry.odometer))) return holder;
  if (car.name) return undefined;

  const inUse = own.filter(({ archived }) => !archived);
  const active = inUse.find(({ id }) => id === activeId) ?? inUse[0];
  const wouldMix =
    active &&
    entries.some(({ kind }) => kind === 'fill') &&
    (await db.$count(fills, sql`vehicleId = ${active.id}`)) > 0;
  return wouldMix ? undefined : active;
}

async function holdingsOf(db: Db, vehicleId: string | undefined): Promise<Holdings> {
  const held: Holdings = { records: new Map(), readings: [] };
  if (!vehicleId) return held;
  const owned = sql`vehicleId = ${vehicleId}`;
  for (const kind of IMPORTED_KINDS) {
    const fields = [...IDENTITY[kind], ...(kind === 'fill' ? ['fuel'] : [])];
    const where = kind === 'expense' ? sql`${owned} and source = 'own'` : owned;
    for (const row of await pagedRows<{ fuel?: Fuel }>(db, recordTables[kind], fields, where)) {
      const identity = identityOf(kind, row);
      held.records.set(identity, [...(held.records.get(identity) ?? []), row.fuel ?? null]);
    }
  }
  for (const kind of READING_KINDS) {
    const where = sql`${owned} and odometer is not null`;
    for (const row of await pagedRows<Holdings['readings'][number]>(
      db,
      recordTables[kind],
      ['id', 'date', 'odometer'],
      where,
    ))
      held.readings.push({ ...row, kind });
  }
  return held;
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
    const target = choices.targets[cars.length] ?? {
      vehicleId: (await likeliestVehicle(db, car, entries, known, settings.activeVehicleId))?.id ?? null,
      archived: !isAllowed('vehicles', standing, settings.now),
      fuel: fuelsOf(car, entries)[0] ?? 'petrol',
    };
    if (!target.vehicleId && !target.archived) standing.vehiclesInUse++;
    cars.push({ car, entries, target });
  }
  return cars;
}

/** What importing would do. The preview shows it, and the import works it out afresh and writes it. */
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
  const currencies = [null, currency, choices.keepAmounts ? log.currency : null];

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
    const sorted = await sortRecords(
      entries,
      await holdingsOf(db, existing?.id),
      { fuel, leads, currencies },
      reportProgress,
    );
    if (sorted.purchase && existing?.purchaseDate) {
      sorted.notices.push({ line: sorted.purchase.line, reason: 'alreadyStored', detail: '' });
      sorted.purchase = null;
    }
    const described = { ...car, name: car.name || car.model || settings.vehicleName, distanceUnit };
    vehicles.push({
      ...sorted,
      car,
      existing,
      vehicle: plannedVehicle(existing, described, target, sorted, settings.today),
    });
  }
  const notices = log.notices.concat(vehicles.flatMap((vehicle) => vehicle.notices)).sort((a, b) => a.line - b.line);
  return { cars, vehicles, notices, currency };
}
