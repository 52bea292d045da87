import type { ExpenseRecord, FillRecord } from '../records/schemas';

/**
 * Stands for the cost of the fill-up or job whose id it has. A second one adds `/` and a word to that id. One with the
 * amount 0 is not stored.
 */
export type LinkedExpense = Pick<
  ExpenseRecord,
  'id' | 'vehicleId' | 'date' | 'amount' | 'category' | 'note' | 'foreign'
> & {
  source: 'fill' | 'job';
};

export const expensesOfFill = ({ id, vehicleId, date, total, station, foreign }: FillRecord): LinkedExpense[] => [
  { id, vehicleId, date, foreign, amount: total ?? 0, category: 'fuel', note: station, source: 'fill' },
];
