import { reachOf, tanksOf } from '@/domain/fuel/tanks';

import { updateRows } from '../bulk';
import type { Db } from '../connection';
import { chainAround, type ChainSpan } from '../reads/chain';
import { fills } from '../schema';

export async function settleTanks(db: Db, span: ChainSpan) {
  const { chain, openingId } = await chainAround(db, span);
  const tanks = tanksOf(chain);
  const changed = chain.flatMap(({ id, tankDistance, tankQuantity }) => {
    const tank = tanks.get(id);
    const figures = {
      tankDistance: tank?.distance ?? null,
      tankQuantity: tank?.quantity ?? null,
      reach: tank ? reachOf(tank) : null,
    };
    const isSettled =
      id === openingId || (figures.tankDistance === tankDistance && figures.tankQuantity === tankQuantity);
    return isSettled ? [] : [{ id, ...figures }];
  });
  await updateRows(db, fills, changed);
}
