import { favouriteGarages } from '@/db/reads/garages';
import type { Transaction } from '@/db/transaction';
import { distinctName, favouriteIdOf, favouriteOf, type Garage } from '@/domain/garages/garages';
import type { Format } from '@/i18n/format';

import { garageName } from './garageText';

export async function toggleFavourite(tx: Transaction, format: Format, garage: Garage) {
  const saved = await favouriteGarages(tx.db);
  const id = favouriteIdOf(garage);
  if (saved.some((favourite) => favourite.id === id)) return tx.remove('favourite', [id]);
  const taken = saved.map(({ name }) => name);
  const name = distinctName(garageName(format, garage), garage.address, taken);
  return tx.put('favourite', [favouriteOf({ ...garage, name })]);
}
