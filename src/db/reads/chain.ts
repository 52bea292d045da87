import { and, asc, between, desc, eq, gt, gte, isNotNull, lt, lte, ne, not, type SQL, sql } from 'drizzle-orm';

import { inChainOrder } from '@/domain/fuel/tanks';
import type { Day } from '@/domain/measures/calendar';
import type { Fuel } from '@/domain/records/vocabulary';

import type { Db } from '../connection';
import { fills } from '../schema';

export type ChainSpan = { vehicleId: string; fuel: Fuel; from: Day; to: Day; without?: string };

/**
 * The part of a fuel's chain whose figures can depend on the days of the span: one whole tank either side,
 * because a top-up moves a figure. The fill-up that opens it has no figure here.
 */
export async function chainAround(db: Db, { vehicleId, fuel, from, to, without = '' }: ChainSpan) {
  const { id, date, odometer, quantity, fullTank, missedBefore, excludedDistance, marked, tankDistance, tankQuantity } =
    fills;
  const inChain = and(eq(fills.vehicleId, vehicleId), eq(fills.fuel, fuel), ne(id, without));
  const nearestFullTank = async (order: typeof asc, ...where: SQL[]) => {
    const query = db
      .select({ date, odometer: sql<number>`${odometer}` })
      .from(fills)
      .where(and(inChain, fullTank, isNotNull(odometer), not(marked), ...where));
    return (await query.orderBy(order(date), order(odometer)).limit(1))[0];
  };

  const before = await nearestFullTank(desc, lt(date, from));
  const opening = before && (await nearestFullTank(desc, lte(date, before.date), lt(odometer, before.odometer)));
  const after = await nearestFullTank(asc, gt(date, to));
  const beyond = after && (await nearestFullTank(asc, gte(date, after.date), gt(odometer, after.odometer)));

  const found = await db
    .select({
      id,
      date,
      odometer,
      quantity,
      fullTank,
      missedBefore,
      excludedDistance,
      marked,
      tankDistance,
      tankQuantity,
    })
    .from(fills)
    .where(and(inChain, between(date, (opening ?? before)?.date ?? from, beyond?.date ?? (after ? '9999' : to))));
  const rows = inChainOrder(found);

  const fullAt = (place: { odometer: number }) => (fill: (typeof rows)[number]) =>
    fill.fullTank && !fill.marked && fill.odometer === place.odometer;
  const start = opening ? rows.findLastIndex(fullAt(opening)) : 0;
  const chain = rows.slice(start, beyond ? rows.findIndex(fullAt(beyond)) : undefined);
  return { chain, openingId: opening ? chain[0]?.id : undefined };
}
