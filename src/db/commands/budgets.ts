import { derivedId, SINGLETON_IDS } from '@/domain/records/ids';

import { budgetsOfVehicle, yearlyBudget } from '../reads/budgets';
import type { Transaction } from '../transaction';
import type { Undo } from './undo';

/** For that vehicle, or without one for all vehicles. No amount removes the budget. */
export async function setYearlyBudget(tx: Transaction, vehicleId: string | null, amount: number | null): Promise<Undo> {
  const before = await yearlyBudget(tx.db, vehicleId);
  if (vehicleId) {
    const saved = (await budgetsOfVehicle(tx.db, vehicleId)).map(({ id }) => id);
    const [id = derivedId(vehicleId, 'budget')] = saved;
    if (amount === null) await tx.remove('vehicleBudget', saved);
    else await tx.put('vehicleBudget', [{ id, vehicleId, amount }]);
  } else if (amount === null) await tx.remove('budget', [SINGLETON_IDS.budget]);
  else await tx.put('budget', [{ id: SINGLETON_IDS.budget, amount }]);
  return (later) => setYearlyBudget(later, vehicleId, before);
}
