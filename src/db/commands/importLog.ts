import { progressBetween, type ReportProgress } from '@/domain/files/progress';
import { groupedBy } from '@/domain/import/mendChains';
import type { Planned } from '@/domain/import/plannedRecords';
import { recordCount } from '@/domain/import/plannedVehicle';
import type { RecordChange } from '@/domain/import/sortRecords';
import { IMPORTED_KINDS, type ImportedKind } from '@/domain/import/storedRecords';
import { Refusal } from '@/domain/records/refusal';
import type { VehicleRecord } from '@/domain/records/schemas';

import { inBatches } from '../bulk';
import { storedCurrency } from '../reads/account';
import {
  currentPlan,
  type ImportPlan,
  type ImportSettings,
  type PreviewedImport,
  type VehiclePlan,
} from '../reads/importPlan';
import { rowById, rowsById } from '../rows';
import type { Transaction } from '../transaction';
import { pinCurrency, setCurrency } from './vehicles';

const RECORDS_A_BATCH = 2000;
const PLANNING_SHARE = 0.1;
const GAINED_FIELDS = ['secondFuel', 'purchaseDate', 'purchasePrice', 'purchaseOdometer'] as const;

/** What an import did, and so what undoing it takes. */
export type ImportReceipt = {
  plan: ImportPlan;
  added: number;
  /** Those that took anything. */
  vehicleIds: string[];
  newVehicleIds: string[];
  changedVehicles: VehicleRecord[];
  /** Those added to vehicles that were there before. */
  recordIds: { kind: ImportedKind; ids: string[] }[];
  /** The values that changed records had before. */
  formerValues: RecordChange[];
  /** Set if the file gave the account a currency other than the region's. */
  formerCurrency: string | null;
};

export const addsAnything = ({ records, purchase, changes }: VehiclePlan) =>
  purchase !== null || changes.length > 0 || recordCount(records) > 0;

/** Returns the changes that take these back. */
async function changeRecords(tx: Transaction, changes: RecordChange[]) {
  const reverse: RecordChange[] = [];
  for (const [kind, ofKind] of groupedBy(changes, (change) => change.kind)) {
    const byId = groupedBy(ofKind, ({ id }) => id);
    for (const ids of inBatches([...byId.keys()], RECORDS_A_BATCH)) {
      const changed = (await rowsById(tx.db, kind, ids)).map((row) => {
        const fields = Object.fromEntries((byId.get(row.id) ?? []).flatMap((change) => Object.entries(change.fields)));
        reverse.push({
          kind,
          id: row.id,
          fields: Object.fromEntries(Object.entries(row).filter(([name]) => name in fields)),
        });
        return { ...row, ...fields };
      });
      await tx.put(kind, changed);
    }
  }
  return reverse;
}

export async function importLog(
  tx: Transaction,
  previewed: PreviewedImport,
  settings: ImportSettings,
  reportProgress: ReportProgress,
) {
  const plan = await currentPlan(tx.db, previewed, settings, progressBetween(reportProgress, 0, PLANNING_SHARE));
  if (plan.missingRates.length > 0 || previewed.plan.cars.some(({ isUnplaced }) => isUnplaced))
    throw new Refusal({ code: 'invalid' });
  const total = plan.vehicles.reduce((sum, { records }) => sum + recordCount(records), 0);
  const changesCurrency = !(await storedCurrency(tx.db)) && plan.currency !== settings.currency;
  const receipt: ImportReceipt = {
    ...{ plan, added: 0, vehicleIds: [], newVehicleIds: [], changedVehicles: [], recordIds: [], formerValues: [] },
    formerCurrency: changesCurrency ? settings.currency : null,
  };

  for (const { existing, vehicle, records, markedIds } of plan.vehicles.filter(addsAnything)) {
    const vehicleId = vehicle.id;
    const isChanged = existing && GAINED_FIELDS.some((field) => existing[field] !== vehicle[field]);
    if (!existing || isChanged) await tx.putImported('vehicle', [vehicle]);
    if (!existing) receipt.newVehicleIds.push(vehicleId);
    if (isChanged) receipt.changedVehicles.push(existing);
    receipt.vehicleIds.push(vehicleId);
    await pinCurrency(tx, plan.currency);

    for (const kind of IMPORTED_KINDS) {
      for (const batch of inBatches<Planned<ImportedKind>>(records[kind], RECORDS_A_BATCH)) {
        await progressBetween(reportProgress, PLANNING_SHARE, 1)(receipt.added / total);
        await tx.putImported(kind, batch);
        // Figures are worked out in steps too, unless there are marks: those need the whole log each time.
        if (markedIds.size === 0) await tx.settle();
        if (existing) receipt.recordIds.push({ kind, ids: batch.map(({ id }) => id) });
        receipt.added += batch.length;
      }
    }
  }
  receipt.formerValues = await changeRecords(
    tx,
    plan.vehicles.flatMap(({ changes }) => changes),
  );
  return receipt;
}

export async function undoImport(tx: Transaction, receipt: ImportReceipt, reportProgress: ReportProgress) {
  for (const [index, { kind, ids }] of receipt.recordIds.entries()) {
    await reportProgress(index / receipt.recordIds.length);
    await tx.remove(kind, ids);
  }
  await changeRecords(tx, receipt.formerValues);
  for (const before of receipt.changedVehicles) {
    const vehicle = await rowById(tx.db, 'vehicle', before.id);
    const gained = Object.fromEntries(GAINED_FIELDS.map((field) => [field, before[field]]));
    if (vehicle) await tx.put('vehicle', [{ ...vehicle, ...gained }]);
  }
  await tx.remove('vehicle', receipt.newVehicleIds);
  if (receipt.formerCurrency) await setCurrency(tx, receipt.formerCurrency);
}
