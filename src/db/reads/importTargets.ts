import { dayOfEntry, importedVehicleId, rowFacts, rowName } from '@/domain/import/importedIds';
import type { Car, Entry } from '@/domain/import/model';
import { wordsOf } from '@/domain/import/words';
import { derivedId } from '@/domain/records/ids';
import { sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { versionsById } from '../rows';
import { expenses, odometerLog, type VehicleRow, versions } from '../schema';

const PROBES = 12;

/** The vehicle that holds most of a sample of these entries, as after an earlier import of the same file. */
async function holderOf(db: Db, entries: Entry[]) {
  const step = Math.ceil(entries.length / PROBES);
  const probes = entries
    .filter((_, index) => index % step === 0)
    .map((entry) => [
      dayOfEntry(entry),
      'odometer' in entry ? entry.odometer : null,
      'amount' in entry ? entry.amount : null,
      rowName(dayOfEntry(entry), rowFacts(entry)),
    ]);
  const [best] = await db.values<
    [string, number]
  >(sql`select vehicles.id, count(*) from vehicles, json_each(${JSON.stringify(probes)}) as probe
    where exists (select 1 from ${versions} where id between probe.value ->> 3 and (probe.value ->> 3) || 'g' and +vehicleId = vehicles.id and not deleted)
      or case when probe.value ->> 1 > 0
      then exists (select 1 from ${odometerLog} where vehicleId = vehicles.id and date = probe.value ->> 0 and odometer = probe.value ->> 1)
      else exists (select 1 from ${expenses} where vehicleId = vehicles.id and date = probe.value ->> 0 and amount = probe.value ->> 2) end
    group by 1 order by 2 desc limit 1`);
  return best && best[1] >= Math.min(2, probes.length) ? best[0] : null;
}

/** The vehicle that a file's car is, null for a new one, or `ask` if the file doesn't name it and there is a choice. */
export async function vehicleOfCar(
  db: Db,
  car: Car,
  entries: Entry[],
  known: VehicleRow[],
): Promise<VehicleRow | null | 'ask'> {
  if (known.length === 0) return null;
  const plateOf = ({ plate }: { plate: string }) => wordsOf(plate).replace(/ /g, '');
  const sameVin = known.find(({ vin }) => car.vin && vin.toUpperCase() === car.vin.toUpperCase());
  if (sameVin) return sameVin;
  const own = known.filter(
    (vehicle) => !vehicle.sample && !(car.plate && vehicle.plate && plateOf(vehicle) !== plateOf(car)),
  );
  const samePlate = own.filter(({ plate }) => car.plate && plate);
  const sameName = own.filter(({ name }) => car.name && wordsOf(name) === wordsOf(car.name));
  const holderId = await holderOf(db, entries);
  const holder = own.find(({ id }) => id === holderId);
  const candidates = samePlate.length > 0 ? samePlate : sameName;
  if (candidates[0]) return candidates.find((vehicle) => vehicle === holder) ?? candidates[0];
  // A fleet pays the same toll on the same day, so for a named car expenses don't tell.
  if (holder && (!car.name || entries.some(({ kind }) => kind !== 'expense'))) return holder;
  if (car.name) {
    const firstId = importedVehicleId(car, entries);
    return own.find(({ id }) => id === firstId) ?? null;
  }

  const [only, ...others] = own.filter(({ archived }) => !archived);
  if (!only) return null;
  const owned = sql`vehicleId = ${only.id}`;
  const [used] = await db.values(
    sql`select 1 from ${odometerLog} where ${owned} union all select 1 from ${expenses} where ${owned} limit 1`,
  );
  return used || others.length > 0 ? 'ask' : only;
}

/** A deleted vehicle's id is spent for good, and the user may ask for a second vehicle from one file. */
export async function unusedVehicleId(db: Db, car: Car, entries: Entry[], planned: string[]) {
  let id = importedVehicleId(car, entries);
  while (planned.includes(id) || (await versionsById(db, [id])).size > 0) id = derivedId(id, 'again');
  return id;
}
