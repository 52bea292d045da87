import { LOWEST_STAMP } from '@/domain/records/envelope';
import { SINGLETON_IDS } from '@/domain/records/ids';
import { and, eq, isNotNull, sql } from '@/libraries/drizzle';

import { deleteRows } from '../bulk';
import type { Db } from '../connection';
import { requeueEverything } from '../outbox';
import { storedCurrency } from '../reads/account';
import { vehicles, versions } from '../schema';
import { syncPosition } from '../syncState';
import type { Transaction } from '../transaction';

/** The sample vehicles that no account has. One is used if anything was written on it after it was made. */
export const unsentSamples = (db: Db) =>
  db
    .select({
      id: vehicles.id,
      isUsed: sql<number>`exists (select 1 from ${versions} as entry
        where entry.vehicleId = ${vehicles}.id and entry.updatedAt not in (${LOWEST_STAMP}, ${versions}.updatedAt))`,
    })
    .from(vehicles)
    .innerJoin(versions, eq(versions.id, vehicles.id))
    .where(and(vehicles.sample, isNotNull(versions.outbox)));

export type Joining = {
  /** The samples that stay out. */
  sampleIds: string[];
  /** The stamp of the account's currency, if this log's is to replace it. */
  replacesCurrency: number | null;
  /** Whether the log was another account's, as when the server has lost that one. */
  startsOver: boolean;
};

/** Readies this device's log for an account. Write it with origin 'sync'. */
export async function joinAccount(tx: Transaction, { sampleIds, replacesCurrency, startsOver }: Joining) {
  await tx.remove('vehicle', sampleIds);
  await deleteRows(tx.db, versions, sampleIds);
  if (startsOver) {
    await requeueEverything(tx);
    await syncPosition.write(tx.db, null);
  }
  const code = await storedCurrency(tx.db);
  const stamp = { updatedAt: replacesCurrency === null ? LOWEST_STAMP : replacesCurrency + 1, writeId: tx.newId() };
  if (code)
    await tx.store(
      [{ id: SINGLETON_IDS.currency, kind: 'currency', vehicleId: null, ...stamp, data: { code } }],
      'queued',
    );
}
