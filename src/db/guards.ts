import { and, eq } from 'drizzle-orm';

import { isAllowed, type PremiumNeed } from '@/domain/account/plan';
import type { Envelope } from '@/domain/records/envelope';
import type { DataOf, RecordKind } from '@/domain/records/kinds';
import { Refusal } from '@/domain/records/refusal';

import { planStatusOf } from './reads/account';
import { rowById, rowsById, versionsById } from './rows';
import { contracts } from './schema';
import type { Transaction } from './transaction';

type Write = Pick<Envelope, 'id' | 'kind' | 'vehicleId' | 'data'>;

const RENTAL_KINDS: RecordKind[] = ['contract', 'instalment', 'report'];

async function requirePlan(tx: Transaction, need: PremiumNeed, vehiclesJustAdded = 0) {
  const { entitlement, vehiclesInUse } = await planStatusOf(tx.db);
  if (!isAllowed(need, { entitlement, vehiclesInUse: vehiclesInUse + vehiclesJustAdded }, tx.now)) {
    throw new Refusal({ code: 'premium', need });
  }
}

async function guardVehicles(tx: Transaction, writes: Write[]) {
  let takenIntoUse = 0;
  for (const { id, data } of writes) {
    const after = data as DataOf<'vehicle'> | null;
    const before = await rowById(tx.db, 'vehicle', id);
    const [wasInUse, staysInUse] = [before?.archived === false, after?.archived === false];

    if (!before && (await versionsById(tx.db, [id])).size > 0) throw new Refusal({ code: 'gone' });
    if (before?.archived && after?.archived) throw new Refusal({ code: 'archived' });
    if (!wasInUse && staysInUse) await requirePlan(tx, 'vehicles', takenIntoUse++);
    if (
      wasInUse &&
      !staysInUse &&
      (await tx.db.$count(contracts, and(eq(contracts.vehicleId, id), eq(contracts.state, 'active'))))
    ) {
      throw new Refusal({ code: 'activeContract' });
    }
    if (!before) tx.addedVehicles.add(id);
  }
}

async function guardVehicleRecords(tx: Transaction, writes: Write[]) {
  const ids = new Set(
    writes.flatMap(({ vehicleId }) => (vehicleId && !tx.addedVehicles.has(vehicleId) ? [vehicleId] : [])),
  );
  if (ids.size === 0) return;
  const owners = await rowsById(tx.db, 'vehicle', ids);
  if (owners.length < ids.size) throw new Refusal({ code: 'gone' });
  if (owners.some((vehicle) => vehicle.archived)) throw new Refusal({ code: 'archived' });
}

/** The rules that no screen, link or import may get round. The writes are all of one kind. */
export async function guardWrite(tx: Transaction, writes: Write[]) {
  const kind = writes[0]?.kind;
  if (kind === 'vehicle') return guardVehicles(tx, writes);
  if (kind && RENTAL_KINDS.includes(kind)) await requirePlan(tx, 'rentals');
  await guardVehicleRecords(tx, writes);
}
