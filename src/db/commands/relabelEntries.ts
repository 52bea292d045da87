import { dequal } from 'dequal';
import { sql } from 'drizzle-orm';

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
import { fieldNamesOf, type FillRecord, RECORD_KINDS, recordSchemas } from '@/domain/records/schemas';
import type { DistanceUnit, Fuel, VolumeUnit } from '@/domain/records/vocabulary';

import { isOfFuel } from '../reads/fuelSummaries';
import { pagedRecords } from '../reads/pagedRows';
import type { Transaction } from '../transaction';

// For a vehicle that was set up wrongly: its entries keep their figures, under another unit or fuel.

export async function relabelDistances(tx: Transaction, vehicleId: string, from: DistanceUnit, to: DistanceUnit) {
  const change = (stored: number) => toMetres(fromMetres(stored, from), to);
  for (const kind of RECORD_KINDS) {
    if (kind !== 'vehicle' && !fieldNamesOf(kind).includes('vehicleId')) continue;
    const records = await pagedRecords(
      tx.db,
      kind,
      sql`${sql.raw(kind === 'vehicle' ? 'id' : 'vehicleId')} = ${vehicleId}`,
    );
    const changed = records.map((record) => mapDistances(recordSchemas[kind], record, change));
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
  await tx.put(
    'fill',
    records.map((fill) => ({ ...fill, fuel: to, ...(before !== after && figures(fill)) })),
  );
}
