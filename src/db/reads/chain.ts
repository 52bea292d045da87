import { type ChainLink, inChainOrder } from '@/domain/fuel/tanks';
import type { Day } from '@/domain/measures/calendar';
import type { Fuel } from '@/domain/records/vocabulary';
import { and, asc, between, desc, eq, gt, isNotNull, lt, ne, not, type SQL, sql } from '@/libraries/drizzle';

import { selectRows } from '../bulk';
import type { Db } from '../connection';
import { fills } from '../schema';

export type ChainSpan = { vehicleId: string; fuel: Fuel; from: Day; to: Day; without?: string };

/** `opening` and `beyond` are the odometers of the second full tank before and after a span. */
type Bounds = [firstDay: Day, lastDay: Day, opening: number | null, beyond: number | null];

/**
 * The part of a fuel's chain whose figures can depend on the days of the span: one whole tank either side,
 * because a top-up moves a figure. The fill-up that opens it has no figure here.
 */
export async function chainAround(db: Db, { vehicleId, fuel, from, to, without = '' }: ChainSpan) {
  const { id, date, odometer, quantity, fullTank, missedBefore, excludedDistance, marked, tankDistance, tankQuantity } =
    fills;
  const inChain = and(eq(fills.vehicleId, vehicleId), eq(fills.fuel, fuel), ne(id, without));
  const isFullTank = and(inChain, fullTank, isNotNull(odometer), not(marked));
  const nearest = (order: typeof asc, where: SQL) =>
    sql`select date, odometer from ${fills} where ${isFullTank} and ${where} order by ${order(date)}, ${order(odometer)} limit 1`;

  const [bounds] = await db.values<Bounds>(sql`with
    earlier as (${nearest(desc, lt(date, from))}),
    opening as (${nearest(desc, sql`date <= (select date from earlier) and odometer < (select odometer from earlier)`)}),
    later as (${nearest(asc, gt(date, to))}),
    beyond as (${nearest(asc, sql`date >= (select date from later) and odometer > (select odometer from later)`)})
    select coalesce(opening.date, earlier.date, ${from}), coalesce(beyond.date, iif(later.date is null, ${to}, '9999')),
      opening.odometer, beyond.odometer
    from (select 1) left join earlier left join opening left join later left join beyond`);
  const [firstDay, lastDay, opening, beyond] = bounds as Bounds;

  const link = { id, date, odometer, quantity, fullTank, missedBefore, excludedDistance, marked };
  const rows = inChainOrder(
    await selectRows(
      db,
      fills,
      { ...link, tankDistance, tankQuantity },
      and(inChain, between(date, firstDay, lastDay)),
    ),
  );
  const fullAt = (reading: number) => (fill: ChainLink) => fill.fullTank && !fill.marked && fill.odometer === reading;
  const start = opening === null ? 0 : rows.findLastIndex(fullAt(opening));
  const chain = rows.slice(start, beyond === null ? undefined : rows.findIndex(fullAt(beyond)));
  return { chain, openingId: opening === null ? undefined : chain[0]?.id };
}
