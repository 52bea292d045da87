import type { Day } from '@/domain/measures/calendar';
import { Refusal } from '@/domain/records/refusal';
import type { ReadingKind } from '@/domain/records/traits';
import { odometerFault } from '@/domain/vehicles/odometer';

import { readingsAround } from '../reads/readings';
import { rowById } from '../rows';
import type { Transaction } from '../transaction';

export type ReadingOptions = { earlierThatDay?: boolean };
type Entry = { id: string; vehicleId: string; date: Day; odometer: number | null };

export function checkNotFuture(tx: Transaction, date: Day, dateBefore?: Day) {
  // A record synced from a time zone further east may already carry tomorrow's date.
  if (date > tx.today && date !== dateBefore) throw new Refusal({ code: 'futureDate' });
}

/** Holds what a user enters to the odometer rule. Sync and import skip it, and have conflicts marked. */
export async function checkReading(
  tx: Transaction,
  kind: ReadingKind,
  entry: Entry,
  { earlierThatDay = false }: ReadingOptions = {},
) {
  const { id, vehicleId, date, odometer } = entry;
  const before = await rowById(tx.db, kind, id);
  checkNotFuture(tx, date, before?.date);
  if (odometer === null || (before?.vehicleId === vehicleId && before.date === date && before.odometer === odometer))
    return;

  const around = await readingsAround(tx.db, { vehicleId, from: date, to: date, without: id });
  const fault = around && odometerFault({ date, odometer }, around, { isNew: !before, earlierThatDay });
  if (fault) throw new Refusal(fault);
}
