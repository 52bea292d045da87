import {
  type AnyGarage,
  distinctName,
  favouriteIdOf,
  favouriteOf,
  isOwnGarage,
  nameKey,
  type OwnGarage,
} from '@/domain/garages/garages';
import type { JobRecord } from '@/domain/records/schemas';
import { and, eq, ne } from '@/libraries/drizzle';

import { favouriteGarages, hasTypedGarage, savedGarages } from '../reads/garages';
import { ofVehiclesIn } from '../reads/totals';
import { existingRow } from '../rows';
import { jobs } from '../schema';
import type { Transaction } from '../transaction';

export async function toggleFavourite(tx: Transaction, garage: AnyGarage, shownName: string) {
  if (isOwnGarage(garage)) {
    const own = await existingRow(tx.db, 'ownGarage', garage.id);
    return tx.put('ownGarage', [{ ...own, starred: !own.starred }]);
  }

  const saved = await favouriteGarages(tx.db);
  const id = favouriteIdOf(garage);
  if (saved.some((favourite) => favourite.id === id)) return tx.remove('favourite', [id]);
  const name = distinctName(
    shownName,
    garage.address,
    saved.map((favourite) => favourite.name),
  );
  return tx.put('favourite', [favouriteOf({ ...garage, name })]);
}

type NamedGarage = { id: string; name: string };

const moveJobs = (tx: Transaction, moved: JobRecord[], { id, name }: NamedGarage) =>
  tx.put(
    'job',
    moved.map((job) => ({ ...job, garage: name, garageId: id })),
  );

/** On the user's word, the jobs with this typed name belong to that garage. */
export async function joinGarageName(tx: Transaction, typedName: string, garage: NamedGarage) {
  const typed = await tx.db.select().from(jobs).where(hasTypedGarage);
  await moveJobs(
    tx,
    typed.filter((job) => nameKey(job.garage) === nameKey(typedName)),
    garage,
  );
}

/** Its jobs follow its name. `typedName` is the name in the user's jobs that it was made from. */
export async function saveOwnGarage(tx: Transaction, entered: OwnGarage, typedName?: string) {
  const taken = (await savedGarages(tx.db)).flatMap(({ id, garage }) => (id === entered.id ? [] : garage.name));
  const garage = { ...entered, name: distinctName(entered.name, entered.address, taken) };
  await tx.put('ownGarage', [garage]);
  const misnamed = and(ofVehiclesIn(jobs.vehicleId, {}), eq(jobs.garageId, garage.id), ne(jobs.garage, garage.name));
  await moveJobs(tx, await tx.db.select().from(jobs).where(misnamed), garage);
  if (typedName) await joinGarageName(tx, typedName, garage);
}
