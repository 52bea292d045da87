import { forEachWithProgress, progressBetween, type ReportProgress } from '@/domain/files/progress';
import type { ForeignLog } from '@/domain/import/model';
import { recordCount } from '@/domain/import/plannedVehicle';
import { IMPORTED_KINDS, type ImportedKind, type Planned } from '@/domain/import/sortRecords';
import type { VehicleRecord } from '@/domain/records/schemas';

import { inBatches } from '../bulk';
import { storedCurrency } from '../reads/account';
import {
  type ImportChoices,
  type ImportPlan,
  type ImportSettings,
  planImport,
  type VehiclePlan,
} from '../reads/importPlan';
import { rowById } from '../rows';
import type { Transaction } from '../transaction';
import { pinCurrency, setCurrency } from './vehicles';

const RECORDS_A_BATCH = 1000;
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
  /** Set if the file gave the account a currency other than the region's. */
  formerCurrency: string | null;
};

export const addsAnything = ({ records, purchase }: VehiclePlan) => purchase !== null || recordCount(records) > 0;

export async function importLog(
  tx: Transaction,
  log: ForeignLog,
  choices: ImportChoices,
  settings: ImportSettings,
  reportProgress: ReportProgress,
) {
  const plan = await planImport(tx.db, log, choices, settings, progressBetween(reportProgress, 0, PLANNING_SHARE));
  const total = plan.vehicles.reduce((sum, { records }) => sum + recordCount(records), 0);
  const changesCurrency = !(await storedCurrency(tx.db)) && plan.currency !== settings.currency;
  const receipt: ImportReceipt = {
    ...{ plan, added: 0, vehicleIds: [], newVehicleIds: [], changedVehicles: [], recordIds: [] },
    formerCurrency: changesCurrency ? settings.currency : null,
  };

  // In order, each id lands beside the last in SQLite's indexes, and a batch touches few pages.
  const ids: string[] = [];
  await forEachWithProgress(
    Array.from({ length: total }),
    () => reportProgress(PLANNING_SHARE),
    () => ids.push(tx.newId()),
  );
  ids.sort().reverse();

  for (const { existing, vehicle, records, isInOrder } of plan.vehicles.filter(addsAnything)) {
    const vehicleId = existing?.id ?? tx.newId();
    const isChanged = existing && GAINED_FIELDS.some((field) => existing[field] !== vehicle[field]);
    if (!existing || isChanged) await tx.put('vehicle', [{ ...vehicle, id: vehicleId }]);
    if (!existing) receipt.newVehicleIds.push(vehicleId);
    if (isChanged) receipt.changedVehicles.push(existing);
    receipt.vehicleIds.push(vehicleId);
    await pinCurrency(tx, plan.currency);

    for (const kind of IMPORTED_KINDS) {
      for (const batch of inBatches<Planned<ImportedKind>>(records[kind], RECORDS_A_BATCH)) {
        await progressBetween(reportProgress, PLANNING_SHARE, 1)(receipt.added / total);
        const placed = batch.map((record) => ({ ...record, id: ids.pop() ?? tx.newId(), vehicleId }));
        await tx.put(kind, placed);
        // Figures are worked out in steps too, unless there are marks: those need the whole log each time.
        if (isInOrder) await tx.settle();
        if (existing) receipt.recordIds.push({ kind, ids: placed.map(({ id }) => id) });
        receipt.added += batch.length;
      }
    }
  }
  return receipt;
}

export async function undoImport(tx: Transaction, receipt: ImportReceipt, reportProgress: ReportProgress) {
  for (const [index, { kind, ids }] of receipt.recordIds.entries()) {
    await reportProgress(index / receipt.recordIds.length);
    await tx.remove(kind, ids);
  }
  for (const before of receipt.changedVehicles) {
    const vehicle = await rowById(tx.db, 'vehicle', before.id);
    const gained = Object.fromEntries(GAINED_FIELDS.map((field) => [field, before[field]]));
    if (vehicle) await tx.put('vehicle', [{ ...vehicle, ...gained }]);
  }
  await tx.remove('vehicle', receipt.newVehicleIds);
  if (receipt.formerCurrency) await setCurrency(tx, receipt.formerCurrency);
}
