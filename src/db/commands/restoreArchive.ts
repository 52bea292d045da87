import { not, sql } from 'drizzle-orm';

import { longerEntitlement } from '@/domain/account/plan';
import type { Archive, Stamped } from '@/domain/backup/archive';
import { idRenewal } from '@/domain/backup/renewIds';
import type { ReportProgress } from '@/domain/files/progress';
import { type Envelope, owningVehicleId } from '@/domain/records/envelope';
import { derivedId } from '@/domain/records/ids';
import { type AttachmentRecord, RECORD_KINDS, type RecordKind } from '@/domain/records/schemas';

import { inBatches } from '../bulk';
import type { Db } from '../connection';
import { storedCurrency, storedEntitlement } from '../reads/account';
import { pagedRows } from '../reads/pagedRows';
import { versionsById } from '../rows';
import { vehicles, versions } from '../schema';
import type { Transaction } from '../transaction';

const RECORDS_A_BATCH = 1000;

/** The currency of a log that has vehicles of its own, which a restore must not relabel. */
export const settledCurrency = async (db: Db) =>
  (await db.$count(vehicles, not(vehicles.sample))) > 0 ? storedCurrency(db) : null;

/** The currency and the plan are not settled by which was written last. */
async function restoreAccountRecords(tx: Transaction, { records }: Archive) {
  const [currency] = records.currency;
  if (currency && !(await settledCurrency(tx.db))) await tx.put('currency', [currency]);
  const [entitlement] = records.entitlement;
  if (entitlement && longerEntitlement(await storedEntitlement(tx.db), entitlement) === entitlement)
    await tx.put('entitlement', [entitlement]);
}

/** Records keep their stamps, so a later edit wins, whether it is on this device or arrives by sync. */
async function storeUnlessNewer(tx: Transaction, envelopes: Envelope[]) {
  const stored = await versionsById(
    tx.db,
    envelopes.map(({ id }) => id),
  );
  const winners = envelopes.flatMap((envelope) => {
    const version = stored.get(envelope.id);
    if (!version || envelope.updatedAt > version.updatedAt) return [envelope];
    return version.deleted && envelope.data ? [{ ...envelope, updatedAt: version.updatedAt + 1 }] : [];
  });
  await tx.store(winners, 'queued');
  return winners.filter(({ data }) => data).length;
}

export type FileWriter = (file: AttachmentRecord, content: Uint8Array) => Promise<unknown>;

/** Adds an archive to the log, and removes nothing from it. Write it with origin 'restore'. */
export async function restoreArchive(
  tx: Transaction,
  archive: Archive,
  keep: FileWriter,
  reportProgress: ReportProgress,
) {
  const { records, skippedPeriods } = archive;
  const deleted = await pagedRows<{ id: string }>(tx.db, versions, ['id'], sql`deleted`);
  const { idOf, renew } = idRenewal(archive, new Set(deleted.map(({ id }) => id)));
  const writeId = tx.newId();
  const envelopeOf = (kind: RecordKind, record: Stamped): Envelope => {
    const { id, updatedAt, ...data } = renew(record);
    return { id, kind, vehicleId: owningVehicleId(kind, id, data), updatedAt, writeId, data };
  };
  await restoreAccountRecords(tx, archive);

  const kinds = RECORD_KINDS.filter((kind) => kind !== 'currency' && kind !== 'entitlement');
  const steps = kinds.reduce((sum, kind) => sum + records[kind].length, records.attachment.length);
  let [done, restored, missingFiles] = [0, 0, 0];
  for (const file of records.attachment) {
    await reportProgress(done++ / steps);
    const content = archive.fileOf(file);
    if (content) await keep(renew(file), content);
    else missingFiles++;
  }
  for (const kind of kinds) {
    for (const batch of inBatches<Stamped>(records[kind], RECORDS_A_BATCH)) {
      await reportProgress(done / steps);
      restored += await storeUnlessNewer(
        tx,
        batch.map((record) => envelopeOf(kind, record)),
      );
      done += batch.length;
    }
  }

  const tombstones = skippedPeriods.flatMap(({ seriesId, period, updatedAt }): Envelope[] => {
    const series = records.series.find(({ id }) => id === seriesId);
    const id = derivedId(idOf(seriesId), period);
    return series ? [{ id, kind: 'expense', vehicleId: idOf(series.vehicleId), updatedAt, writeId, data: null }] : [];
  });
  await storeUnlessNewer(tx, tombstones);
  return { restored, missingFiles };
}
