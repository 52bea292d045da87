import { dequal } from 'dequal';

import { isAllowed } from '@/domain/account/plan';
import {
  fromMetres,
  fromStoredUnitPrice,
  fromThousandths,
  quantityUnitOf,
  toMetres,
  toStoredUnitPrice,
  toThousandths,
} from '@/domain/measures/units';
import { mapDistances } from '@/domain/records/mapDistances';
import {
  fieldNamesOf,
  type FillRecord,
  type KindAndRecord,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  recordSchemas,
} from '@/domain/records/schemas';
import { traitsOf } from '@/domain/records/traits';
import type { DistanceUnit, Fuel, VolumeUnit } from '@/domain/records/vocabulary';
import { eq, sql } from '@/libraries/drizzle';

import { updateRows } from '../bulk';
import { planStatusOf } from '../reads/account';
import { isOfFuel } from '../reads/fuelSummaries';
import { pagedRecords } from '../reads/pagedRows';
import { deletedEntries } from '../schema';
import type { Transaction } from '../transaction';

// For a vehicle that was set up wrongly: its entries keep their figures, under another unit or fuel.

async function relabelDeleted({ db }: Transaction, vehicleId: string, change: (each: KindAndRecord) => object) {
  const entries = await db.select().from(deletedEntries).where(eq(deletedEntries.vehicleId, vehicleId));
  await updateRows(
    db,
    deletedEntries,
    entries.map(({ id, records }) => ({ id, records: records.map((each) => ({ ...each, record: change(each) })) })),
  );
}

/** A signed contract stays as it was signed, and so does what the plan doesn't allow to be changed. */
export async function relabelDistances(tx: Transaction, vehicleId: string, from: DistanceUnit, to: DistanceUnit) {
  const change = (stored: number) => toMetres(fromMetres(stored, from), to);
  const plan = await planStatusOf(tx.db);
  const kinds = RECORD_KINDS.filter((kind): boolean => {
    const { gate } = traitsOf(kind);
    return !gate || isAllowed(gate, plan, tx.now);
  });
  const relabelled = (kind: RecordKind, record: RecordOf<RecordKind>) =>
    !kinds.includes(kind) || ('signature' in record && record.signature)
      ? record
      : mapDistances(recordSchemas[kind], record, change);
  await relabelDeleted(tx, vehicleId, ({ kind, record }) => relabelled(kind, record));
  for (const kind of kinds) {
    if (kind !== 'vehicle' && !fieldNamesOf(kind).includes('vehicleId')) continue;
    const records = await pagedRecords(
      tx.db,
      kind,
      sql`${sql.raw(kind === 'vehicle' ? 'id' : 'vehicleId')} = ${vehicleId}`,
    );
    const changed = records.map((record) => relabelled(kind, record));
    await tx.put(
      kind,
      changed.filter((record, index) => !dequal(record, records[index])),
    );
  }
}

export type FuelChange = { from: Fuel; to: Fuel };

export async function relabelFuel(
  tx: Transaction,
  vehicleId: string,
  { from, to }: FuelChange,
  volumeUnit: VolumeUnit,
) {
  const [before, after] = [quantityUnitOf(from, volumeUnit), quantityUnitOf(to, volumeUnit)];
  const records = await pagedRecords(tx.db, 'fill', isOfFuel({ vehicleId, fuel: from }));
  const figures = ({ quantity, unitPrice }: FillRecord) => ({
    quantity: toThousandths(fromThousandths(quantity, before), after),
    unitPrice: unitPrice && toStoredUnitPrice(fromStoredUnitPrice(unitPrice, before), after),
  });
  const change = (fill: FillRecord) => ({ ...fill, fuel: to, ...(before !== after && figures(fill)) });
  await tx.put('fill', records.map(change));
  await relabelDeleted(tx, vehicleId, ({ kind, record }) =>
    kind === 'fill' && record.fuel === from ? change(record) : record,
  );
}
