import { MOST_PIECES } from '../maintenance/maintenanceSchemas';
import { toCents } from '../measures/units';
import { LIMITS } from '../records/limits';
import { workItemOf } from './entries';
import type { Entry, JobEntry } from './model';

const VISIT_FIELDS = ['car', 'date', 'odometer', 'garage', 'currency'] as const;

/** The first line of a row's text says what was done. */
function itemOf({ type, note, amount }: JobEntry) {
  const [title = '', ...rest] = note.split('\n');
  return workItemOf(title, rest.join('\n'), amount, type);
}

/** Neighbouring rows of one visit to a garage become one job, with a piece of work for each. */
export function joinVisits(entries: Entry[]) {
  let visit: JobEntry | undefined;
  return entries.filter((job) => {
    if (job.kind !== 'job') return true;
    const amount = (visit?.amount ?? 0) + (job.amount ?? 0);
    const fits = visit && visit.items.length < MOST_PIECES && amount <= toCents(LIMITS.amount);
    if (!visit || !fits || VISIT_FIELDS.some((field) => visit?.[field] !== job[field])) return (visit = job);
    if (visit.items.length === 0) visit.items.push(itemOf(visit));
    visit.items.push(itemOf(job));
    Object.assign(visit, { note: '', amount: amount || (visit.amount ?? job.amount), costSummed: true });
    return false;
  });
}
