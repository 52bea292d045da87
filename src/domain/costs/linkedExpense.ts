import type { ExpenseRecord, FillRecord, JobRecord } from '../records/kinds';

/** Shares its id with the fill-up or job that it comes from. */
export type LinkedExpense = ExpenseRecord & { source: 'fill' | 'job' };

const NOT_RECURRING = { seriesId: null, period: null };

export const expenseOfFill = ({ id, vehicleId, date, total, station }: FillRecord): LinkedExpense | null =>
  total
    ? { id, vehicleId, date, amount: total, category: 'fuel', note: station, source: 'fill', ...NOT_RECURRING }
    : null;

export function expenseOfJob({ id, vehicleId, date, cost, type, garage }: JobRecord): LinkedExpense | null {
  const category = type === 'repair' ? 'repair' : 'maintenance';
  return cost ? { id, vehicleId, date, amount: cost, category, note: garage, source: 'job', ...NOT_RECURRING } : null;
}
