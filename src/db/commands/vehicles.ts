import { SINGLETON_IDS } from '@/domain/records/ids';
import { Refusal } from '@/domain/records/refusal';
import type { VehicleRecord } from '@/domain/records/schemas';
import type { VolumeUnit } from '@/domain/records/vocabulary';
import { eq, sql } from '@/libraries/drizzle';

import { storedCurrency } from '../reads/account';
import { edgeReading } from '../reads/readings';
import { existingRow, rowById } from '../rows';
import { vehicles } from '../schema';
import type { Transaction } from '../transaction';
import { changeAttachments, type FileChanges } from './attachments';
import { type FuelChange, relabelDistances, relabelFuel } from './relabelEntries';
import { interruptSeries } from './series';

export const setCurrency = (tx: Transaction, code: string) =>
  tx.put('currency', [{ id: SINGLETON_IDS.currency, code }]);

/** The region's currency is stored with the first vehicle, so that travelling never relabels amounts. */
export async function pinCurrency(tx: Transaction, code: string) {
  if (!(await storedCurrency(tx.db))) await tx.generate('currency', { id: SINGLETON_IDS.currency, code });
}

async function checkOdometers(tx: Transaction, { id, addedOn, initialOdometer, purchaseOdometer }: VehicleRecord) {
  const [before] = await tx.db
    .select({
      floor: vehicles.initialOdometer,
      purchase: vehicles.purchaseOdometer,
      lowest: edgeReading('first', sql`date >= ${addedOn}`),
      highest: edgeReading('last'),
    })
    .from(vehicles)
    .where(eq(vehicles.id, id));
  const isFloorNew = initialOdometer !== before?.floor;
  if (before?.lowest && isFloorNew && initialOdometer > before.lowest.odometer)
    throw new Refusal({ code: 'odometerHigh', reading: before.lowest, sameDay: false });
  const current = Math.max(initialOdometer, before?.highest?.odometer ?? 0);
  if ((isFloorNew || purchaseOdometer !== before.purchase) && current > 0 && (purchaseOdometer ?? 0) > current)
    throw new Refusal({ code: 'purchaseAboveCurrent' });
}

/** What of the vehicle's earlier entries was meant as the vehicle now is. */
export type Relabelling = { distances: boolean; fuels: FuelChange[]; volumeUnit: VolumeUnit };

export async function saveVehicle(
  tx: Transaction,
  vehicle: VehicleRecord,
  options: { currency: string; files?: FileChanges; relabel?: Relabelling | null },
) {
  const before = await rowById(tx.db, 'vehicle', vehicle.id);
  await checkOdometers(tx, vehicle);
  await tx.put('vehicle', [vehicle]);
  await pinCurrency(tx, options.currency);
  if (options.files) await changeAttachments(tx, { id: vehicle.id, vehicleId: vehicle.id }, options.files);
  const { relabel } = options;
  if (!before || !relabel) return;
  if (relabel.distances) await relabelDistances(tx, vehicle.id, before.distanceUnit, vehicle.distanceUnit);
  for (const change of relabel.fuels) await relabelFuel(tx, vehicle.id, change, relabel.volumeUnit);
}

export async function setArchived(tx: Transaction, id: string, archived: boolean) {
  const vehicle = await existingRow(tx.db, 'vehicle', id);
  if (vehicle.archived === archived) return;
  if (archived) await interruptSeries(tx, id, tx.today);
  await tx.put('vehicle', [{ ...vehicle, archived, sale: null }]);
}

/** Final, for the vehicle and all its records. */
export const deleteVehicle = (tx: Transaction, id: string) => tx.remove('vehicle', [id]);
