import type { FillRecord, RecordOf } from '@/domain/records/kinds';

import { rowById } from '../rows';
import type { Transaction } from '../transaction';
import { checkReading, type ReadingOptions } from './checkReading';
import { placeOnVehicle } from './placeOnVehicle';

/** Returns the saved fill-up with its figures. */
export async function saveFill(tx: Transaction, entered: FillRecord, options?: ReadingOptions) {
  const fill = await placeOnVehicle(tx, 'fill', entered);
  await checkReading(tx, 'fill', fill, options);
  await tx.put('fill', [fill]);
  await tx.settle();
  return rowById(tx.db, 'fill', fill.id);
}

export async function answerMissedFill(tx: Transaction, id: string, missed: boolean) {
  const fill = await rowById(tx.db, 'fill', id);
  if (fill) await tx.put('fill', [{ ...fill, missedBefore: missed, confirmed: !missed }]);
}

export async function saveReading(tx: Transaction, reading: RecordOf<'reading'>, options?: ReadingOptions) {
  await checkReading(tx, 'reading', reading, options);
  await tx.put('reading', [reading]);
}
