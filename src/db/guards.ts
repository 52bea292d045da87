import { and, eq } from 'drizzle-orm';

import { isAllowed, type PremiumNeed } from '@/domain/account/plan';
import { changedFields } from '@/domain/records/changedFields';
import type { Envelope } from '@/domain/records/envelope';
import { Refusal } from '@/domain/records/refusal';
import type { DataOf } from '@/domain/records/schemas';
import { traitsOf } from '@/domain/records/traits';

import type { Db } from './connection';
import { planStatusOf } from './reads/account';
import { rowById, rowsById, versionsById } from './rows';
import { contracts } from './schema';

type Write = Pick<Envelope, 'id' | 'kind' | 'vehicleId' | 'data'>;

/** What the gates need of a transaction. */
type Writer = { db: Db; now: number; addedVehicles: Set<string> };

async function requirePlan(tx: Writer, need: PremiumNeed, vehiclesJustAdded = 0) {
  const { entitlement, vehiclesInUse } = await planStatusOf(tx.db);
  if (!isAllowed(need, { entitlement, vehiclesInUse: vehiclesInUse + vehiclesJustAdded }, tx.now)) {
    throw new Refusal({ code: 'premium', need });
  }
}

async function guardVehicles(tx: Writer, writes: Write[]) {
  let takenIntoUse = 0;
  for (const { id, data } of writes) {
    const after = data as DataOf<'vehicle'> | null;
    const before = await rowById(tx.db, 'vehicle', id);
    const [wasInUse, staysInUse] = [before?.archived === false, after?.archived === false];

    if (!before && (await versionsById(tx.db, [id])).size > 0) throw new Refusal({ code: 'gone' });
    if (before?.archived && after?.archived) {
      // Only its sale can change, and the ends of its series follow in the same write.
      if (Object.keys(changedFields<object>(before, after)).join() !== 'sale') throw new Refusal({ code: 'archived' });
      tx.addedVehicles.add(id);
    }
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

async function guardVehicleRecords(tx: Writer, writes: Write[]) {
  const ids = new Set(
    writes.flatMap(({ vehicleId }) => (vehicleId && !tx.addedVehicles.has(vehicleId) ? [vehicleId] : [])),
  );
  if (ids.size === 0) return;
  const owners = await rowsById(tx.db, 'vehicle', ids);
  if (owners.length < ids.size) throw new Refusal({ code: 'gone' });
  if (owners.some((vehicle) => vehicle.archived)) throw new Refusal({ code: 'archived' });
}

/** The rules that no screen, link or import may get round. The writes are all of one kind. */
export async function guardWrite(tx: Writer, writes: Write[]) {
  const kind = writes[0]?.kind;
  if (!kind) return;
  const { gate, fault } = traitsOf(kind);
  for (const { data } of writes) {
    const reason = data && fault?.(data);
    if (reason) throw new Refusal(reason);
  }
  if (kind === 'vehicle') return guardVehicles(tx, writes);
  if (gate) await requirePlan(tx, gate);
  await guardVehicleRecords(tx, writes);
}
