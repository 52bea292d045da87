import type { LinkedExpense } from '../costs/linkedExpense';
import type { JobRecord } from '../records/schemas';
import type { WorkPiece } from './maintenanceSchemas';
import { costOfPieces } from './workPieces';

const isRepair = ({ type }: WorkPiece) => type === 'repair';

/** A visit with repairs and other work has an expense for each, which add up to its cost. */
export function expensesOfJob(job: JobRecord): LinkedExpense[] {
  const { id, vehicleId, date, garage, foreign } = job;
  const total = job.cost ?? 0;
  const whole = { id, vehicleId, date, foreign, amount: total, note: garage, source: 'job' } as const;
  const repairs = costOfPieces(job, isRepair).cents;
  if (repairs === 0 || repairs === total) return [{ ...whole, category: repairs ? 'repair' : 'maintenance' }];
  const repairsAbroad = Math.round((foreign?.amount ?? 0) * (repairs / total));
  return [
    {
      ...whole,
      category: 'maintenance',
      amount: total - repairs,
      foreign: foreign && { ...foreign, amount: foreign.amount - repairsAbroad },
    },
    {
      ...whole,
      id: `${id}/repair`,
      category: 'repair',
      amount: repairs,
      foreign: foreign && { ...foreign, amount: repairsAbroad },
    },
  ];
}
