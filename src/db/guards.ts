import { isAllowed, type PremiumNeed } from '@/domain/account/plan';
import { changedFields } from '@/domain/records/changedFields';
import type { Envelope } from '@/domain/records/envelope';
import { Refusal } from '@/domain/records/refusal';
import type { DataOf } from '@/domain/records/schemas';
import { traitsOf } from '@/domain/records/traits';
import { isOneOf } from '@/domain/records/vocabulary';
import { BINDING_STATES } from '@/domain/rentals/contracts';
import { outlivesPlan } from '@/domain/rentals/outlivesPlan';
import { and, eq } from '@/libraries/drizzle';

import type { Db } from './connection';
import { planStatusOf, storedEntitlement } from './reads/account';
import { reportsOf } from './reads/rentals';
import { hasUnreadableVersion } from './reads/unreadRecords';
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
      // Only its sale and, once it is sold, its purchase can change. The ends of its series follow in the same write.
      const open = after.sale ? ['sale', 'purchaseDate', 'purchasePrice'] : ['sale'];
      const changed = Object.keys(changedFields<object>(before, after));
      if (changed.length === 0 || !changed.every((name) => open.includes(name)))
        throw new Refusal({ code: 'archived' });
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

const FINISHING_KINDS = ['report', 'payment', 'charge', 'instalment'] as const;
const FINISHING_FIELDS = ['state', 'settledOn', 'keepsDeposit', 'pdfId'];

/** Whether it only returns, pays or completes a contract that was out when the plan ended. */
async function finishesRental({ db }: Writer, { id, kind, data }: Write) {
  const part =
    isOneOf(FINISHING_KINDS, kind) && ((data as DataOf<typeof kind> | null) ?? (await rowById(db, kind, id)));
  const contract = await rowById(db, 'contract', part ? part.contractId : id);
  if (!contract || !outlivesPlan(contract, await reportsOf(db, contract.id), await storedEntitlement(db))) return false;
  if (part) return true;
  const after = data as DataOf<'contract'> | null;
  return (
    !!after &&
    BINDING_STATES.includes(after.state) &&
    Object.keys(changedFields<object>(contract, after)).every((name) => FINISHING_FIELDS.includes(name))
  );
}

async function guardPlan(tx: Writer, need: PremiumNeed, writes: Write[]) {
  if (isAllowed(need, await planStatusOf(tx.db), tx.now)) return;
  for (const write of writes) if (!(await finishesRental(tx, write))) throw new Refusal({ code: 'premium', need });
}

const erasing = new WeakSet<Writer>();

/** Personal details can always be erased, also without a plan and on an archived vehicle. */
export async function asErasure<T>(tx: Writer, erase: () => Promise<T>) {
  erasing.add(tx);
  return erase().finally(() => erasing.delete(tx));
}

/** The rules that no screen, link or import may get round. The writes are all of one kind. */
export async function guardWrite(tx: Writer, writes: Write[]) {
  const kind = writes[0]?.kind;
  if (!kind || erasing.has(tx)) return;
  const { gate, fault } = traitsOf(kind);
  for (const { data } of writes) {
    const reason = data && fault?.(data);
    if (reason) throw new Refusal(reason);
  }
  if (
    await hasUnreadableVersion(
      tx.db,
      writes.flatMap(({ id, data }) => (data ? id : [])),
    )
  )
    throw new Refusal({ code: 'needsUpdate' });
  if (kind === 'vehicle') return guardVehicles(tx, writes);
  if (gate) await guardPlan(tx, gate, writes);
  await guardVehicleRecords(tx, writes);
}
