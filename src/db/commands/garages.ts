import { distinctName, favouriteIdOf, favouriteOf, type Garage } from '@/domain/garages/garages';

import { favouriteGarages } from '../reads/garages';
import type { Transaction } from '../transaction';

export async function toggleFavourite(tx: Transaction, garage: Garage, shownName: string) {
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
