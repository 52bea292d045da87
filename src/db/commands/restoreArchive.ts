import { longerEntitlement } from '@/domain/account/plan';
import type { LogContents, LogWithFiles, Stamped } from '@/domain/backup/contents';
import { idRenewal } from '@/domain/backup/renewIds';
import { occurrenceId } from '@/domain/costs/recurring';
import type { ReportProgress } from '@/domain/files/progress';
import { type Envelope, owningVehicleId } from '@/domain/records/envelope';
import { type AttachmentRecord, RECORD_KINDS, type RecordKind } from '@/domain/records/schemas';
import { traitsOf } from '@/domain/records/traits';
import { not, sql } from '@/libraries/drizzle';

import { inBatches } from '../bulk';
import type { Db } from '../connection';
import { storedCurrency, storedEntitlement } from '../reads/account';
import { pagedRows } from '../reads/pagedRows';
import { type VersionRow, versionsById } from '../rows';
import { recordTables, vehicles, versions } from '../schema';
import { noteArriving } from '../syncState';
import type { Transaction } from '../transaction';
import { noteRenewals } from './restoredCopies';
import { completeReturnedEntries } from './returnedEntries';

const RECORDS_A_BATCH = 1000;

/** The currency of a log that has vehicles of its own, which a restore must not relabel. */
export const settledCurrency = async (db: Db) =>
  (await db.$count(vehicles, not(vehicles.sample))) > 0 ? storedCurrency(db) : null;

/** The currency and the plan are not settled by which was written last. */
async function restoreAccountRecords(tx: Transaction, { records }: LogContents) {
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

/** A file may come back for an entry that has been moved since. */
async function followParents(tx: Transaction) {
  for (const kind of RECORD_KINDS) {
    const [{ parent }, table] = [traitsOf(kind), recordTables[kind]];
    if (!parent || !('vehicleId' in table)) continue;
    const home = sql<string>`(select vehicleId from ${versions} as owner where owner.id = ${table}.${sql.identifier(parent)} and not owner.deleted)`;
    const strays = await tx.db
      .select({ record: table, vehicleId: home })
      .from(table)
      .where(sql`${table}.vehicleId <> ${home}`);
    await tx.put(
      kind,
      strays.map(({ record, vehicleId }) => ({ ...record, vehicleId })),
    );
  }
}

export type FileWriter = (file: AttachmentRecord, content: Uint8Array) => Promise<unknown>;

/** Adds an archive to the log, and removes nothing from it. Write it with origin 'restore'. */
export async function restoreArchive(
  tx: Transaction,
  archive: LogWithFiles,
  keep: FileWriter,
  reportProgress: ReportProgress,
) {
  const { records, skippedPeriods } = archive;
  const stamps = await pagedRows<VersionRow>(tx.db, versions, ['id', 'kind', 'vehicleId', 'deleted']);
  const known = new Map(stamps.map((version) => [version.id, version]));
  const { idOf, renew, renewals } = idRenewal(archive, known);
  await noteRenewals(tx, renewals);
  const arriving = records.vehicle.map(({ id }) => idOf(id)).filter((id) => !known.has(id));
  await noteArriving(tx.db, arriving);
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
    const content = await archive.fileOf(file);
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

  const stored = await versionsById(
    tx.db,
    records.series.map(({ id }) => idOf(id)),
  );
  const tombstones = skippedPeriods.flatMap(({ seriesId, period, updatedAt }): Envelope[] => {
    const owner = stored.get(idOf(seriesId));
    return owner
      ? [
          {
            id: occurrenceId(owner.id, period),
            kind: 'expense',
            vehicleId: owner.vehicleId,
            updatedAt,
            writeId,
            data: null,
          },
        ]
      : [];
  });
  await storeUnlessNewer(tx, tombstones);
  await tx.settle();
  await followParents(tx);
  await completeReturnedEntries(tx);
  return { restored, missingFiles };
}
