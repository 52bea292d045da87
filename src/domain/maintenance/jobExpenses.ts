import type { LinkedExpense } from '../costs/linkedExpense';
import type { JobRecord } from '../records/schemas';

export function expensesOfJob({ id, vehicleId, date, cost, type, garage, foreign }: JobRecord): LinkedExpense[] {
  const category = type === 'repair' ? 'repair' : 'maintenance';
  return [{ id, vehicleId, date, foreign, amount: cost ?? 0, category, note: garage, source: 'job' }];
}
