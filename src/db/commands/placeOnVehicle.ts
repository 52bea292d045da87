import { rowById } from '../rows';
import type { Transaction } from '../transaction';

/** An id belongs to one vehicle for life, since a vehicle's deletion is final. A moved record is therefore a new one. */
export async function placeOnVehicle<R extends { id: string; vehicleId: string }>(
  tx: Transaction,
  kind: 'fill' | 'expense',
  record: R,
): Promise<R> {
  const before = await rowById(tx.db, kind, record.id);
  if (!before || before.vehicleId === record.vehicleId) return record;
  await tx.remove(kind, [record.id]);
  return { ...record, id: tx.newId() };
}
