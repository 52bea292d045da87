import type { FillRecord, RecordOf } from '@/domain/records/schemas';

import { rowById } from '../rows';
import type { Transaction } from '../transaction';
import type { FileChanges } from './attachments';
import { checkReading, type ReadingOptions } from './checkReading';
import { putEntry } from './putEntry';

/** Returns the saved fill-up with its figures. */
export async function saveFill(
  tx: Transaction,
  fill: FillRecord,
  { files, ...options }: ReadingOptions & { files?: FileChanges } = {},
) {
  await checkReading(tx, 'fill', fill, options);
  await putEntry(tx, 'fill', fill, files);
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
