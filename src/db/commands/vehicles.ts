import { eq, sql } from 'drizzle-orm';

import { endedBy } from '@/domain/costs/recurring';
import { SINGLETON_IDS } from '@/domain/records/ids';
import type { VehicleRecord } from '@/domain/records/kinds';
import { Refusal } from '@/domain/records/refusal';

import { storedCurrency } from '../reads/account';
import { edgeReading } from '../reads/readings';
import { existingRow } from '../rows';
import { series, vehicles } from '../schema';
import type { Transaction } from '../transaction';
import { changeAttachments, type FileChanges } from './attachments';

export const setCurrency = (tx: Transaction, code: string) =>
  tx.put('currency', [{ id: SINGLETON_IDS.currency, code }]);

/** The region's currency is stored with the first vehicle, so that travelling never relabels amounts. */
export async function pinCurrency(tx: Transaction, code: string) {
  if (!(await storedCurrency(tx.db))) await tx.generate('currency', { id: SINGLETON_IDS.currency, code });
}

async function checkFloor(tx: Transaction, { id, addedOn, initialOdometer }: VehicleRecord) {
  const [before] = await tx.db
    .select({ floor: vehicles.initialOdometer, lowest: edgeReading('first', sql`date >= ${addedOn}`) })
    .from(vehicles)
    .where(eq(vehicles.id, id));
  if (before?.lowest && initialOdometer !== before.floor && initialOdometer > before.lowest.odometer) {
    throw new Refusal({ code: 'odometerHigh', reading: before.lowest, sameDay: false });
  }
}

export async function saveVehicle(
  tx: Transaction,
  vehicle: VehicleRecord,
  options: { currency: string; files?: FileChanges },
) {
  await checkFloor(tx, vehicle);
  await tx.put('vehicle', [vehicle]);
  await pinCurrency(tx, options.currency);
  if (options.files) await changeAttachments(tx, { id: vehicle.id, vehicleId: vehicle.id }, options.files);
}

export async function setArchived(tx: Transaction, id: string, archived: boolean) {
  const vehicle = await existingRow(tx.db, 'vehicle', id);
  if (vehicle.archived === archived) return;
  if (archived) {
    const running = await tx.db.select().from(series).where(eq(series.vehicleId, id));
    await tx.put(
      'series',
      running.map((each) => endedBy(each, tx.today)),
    );
  }
  await tx.put('vehicle', [{ ...vehicle, archived }]);
}
