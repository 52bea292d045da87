import { isAmong } from '@/db/bulk';
import { restoreArchive } from '@/db/commands/restoreArchive';
import { deviceValue } from '@/db/deviceState';
import { envelopesOf } from '@/db/outbox';
import { logContents } from '@/db/reads/logContents';
import { rowsById, versionsById } from '@/db/rows';
import { versions } from '@/db/schema';
import { arrivingVehicles } from '@/db/syncState';
import type { Transaction } from '@/db/transaction';
import type { LogContents } from '@/domain/backup/contents';
import { isLaterWrite, isVehicleTombstone, type WrittenEnvelope } from '@/domain/records/envelope';
import { onVehicle, parentIdOf } from '@/domain/sync/belonging';
import { isFinalDelete, type SyncedEnvelope } from '@/domain/sync/syncProtocol';
import { and, isNotNull } from '@/libraries/drizzle';

import type { FileLink } from './files';

/** What a vehicle's tombstone took from this device before it was sent. It waits until all the account is known. */
type Stranded = { arrivals: LogContents[]; writes: SyncedEnvelope[] };

const stranded = deviceValue<Stranded>('stranded');

/** How many entries were logged here on a vehicle that another device had deleted, until the user has been told. */
export const lostEntries = deviceValue<number>('lostEntries');

/** Call before adopting an answer. Gives the names of the vehicles that it takes from this device. */
export async function setAsideUnsent({ db, today }: Transaction, answered: WrittenEnvelope[]) {
  const ids = answered.filter(isVehicleTombstone).map(({ id }) => id);
  const deleted = ids.length > 0 ? await rowsById(db, 'vehicle', ids) : [];
  if (deleted.length === 0) return [];

  const unsent = await db
    .select()
    .from(versions)
    .where(and(isNotNull(versions.outbox), isAmong(versions.vehicleId, ids)));
  const arriving = ((await arrivingVehicles.read(db)) ?? []).filter((id) =>
    unsent.some((version) => version.id === id),
  );
  const madeHere = unsent.filter(
    ({ vehicleId, writtenAt }) => writtenAt !== null && !arriving.includes(vehicleId ?? ''),
  );
  const { arrivals = [], writes = [] } = (await stranded.read(db)) ?? {};
  await stranded.write(db, {
    arrivals: arriving.length > 0 ? [...arrivals, await logContents(db, today, arriving)] : arrivals,
    writes: [...writes, ...(await envelopesOf(db, madeHere))],
  });
  return deleted.filter(({ id }) => !arriving.includes(id)).map(({ name }) => name);
}

/** A write isn't lost if its record, or the one that it belongs to, lives on another vehicle. Answers how many are. */
async function placeWrites(tx: Transaction, writes: SyncedEnvelope[]) {
  const held = await versionsById(
    tx.db,
    writes.flatMap((write) => [write.id, parentIdOf(write) ?? '']),
  );
  let lost = 0;
  for (const write of writes) {
    const own = held.get(write.id);
    const home = [own, held.get(parentIdOf(write) ?? '')].find(
      (version) => version && !isFinalDelete(version),
    )?.vehicleId;
    if (home && (!own || isLaterWrite(write, own)))
      await tx.store([{ ...onVehicle(write, home), writeId: tx.newId() }], 'queued');
    if (!home && write.data && write.kind !== 'vehicle' && write.kind !== 'attachment') lost++;
  }
  return lost;
}

/** Call after a whole pull. A vehicle that was arriving moves in under new ids, as it would from an archive. */
export async function settleStranded(tx: Transaction, files: FileLink['files']) {
  const waiting = await stranded.read(tx.db);
  if (!waiting) return;
  for (const contents of waiting.arrivals)
    await restoreArchive(tx, { ...contents, fileOf: files.read }, files.write, () => undefined);
  const lost = await placeWrites(tx, waiting.writes);
  if (lost > 0) await lostEntries.write(tx.db, lost + ((await lostEntries.read(tx.db)) ?? 0));
  await stranded.write(tx.db, null);
}
