import { copyIdsOf } from '@/domain/backup/renewIds';
import { seriesIdOf } from '@/domain/costs/recurring';
import type { WrittenEnvelope } from '@/domain/records/envelope';

import { deviceValue } from '../deviceState';
import { versionsById } from '../rows';
import type { Transaction } from '../transaction';
import { deleteEntry } from './recentlyDeleted';

const vehicleRenewals = deviceValue<string[][]>('vehicleRenewals');

export async function noteRenewals({ db }: Transaction, renewals: string[][]) {
  const earlier = ((await vehicleRenewals.read(db)) ?? []).filter(([id]) => !renewals.some(([first]) => first === id));
  if (renewals.length > 0) await vehicleRenewals.write(db, [...earlier, ...renewals]);
}

/**
 * Restoring a deleted vehicle copies its entries. When a pull then shows that another device had moved one of them
 * to safety, the copy goes to Recently deleted.
 */
export async function deleteRestoredCopies(tx: Transaction, pulled: WrittenEnvelope[]) {
  const renewals = pulled.length > 0 && (await vehicleRenewals.read(tx.db));
  if (!renewals) return;
  // What came for a vehicle that is deleted here was not taken, and its copy is the only one.
  const taken = await versionsById(
    tx.db,
    pulled.map(({ id }) => id),
  );
  const copyIds = pulled.flatMap(({ id, kind, data }) => {
    const ids = taken.get(id)?.deleted === false && kind !== 'attachment' ? copyIdsOf(id, renewals) : [];
    return data?.seriesId === seriesIdOf(id) ? [...ids.map(seriesIdOf), ...ids] : ids;
  });
  for (const { id, kind } of (await versionsById(tx.db, copyIds)).values())
    if (kind !== 'vehicle') await deleteEntry(tx, kind, id);
}
