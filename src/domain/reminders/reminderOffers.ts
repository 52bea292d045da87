import { type Day, plusMonths } from '../measures/calendar';
import type { ReminderRecord } from '../records/schemas';
import type { Outlook } from './reminderOutlook';

type Work = { vehicleId: string; type: string; date: Day };

/**
 * The open reminders that this work or bill may complete. One is accepted unasked only if the work is recent and of a
 * specific type, and no other of them is due.
 */
export function reminderOffers<R extends ReminderRecord & { outlook: Outlook }>(
  open: R[],
  { vehicleId, type, date }: Work,
  answers: Record<string, boolean>,
  today: Day,
) {
  const offered = open.filter(
    (each) => each.vehicleId === vehicleId && each.type === type && (each.lastDoneDate ?? '') <= date,
  );
  const due = offered.filter(({ outlook }) => outlook.state !== 'upcoming');
  const isClear = due.length === 1 && date >= plusMonths(today, -1) && type !== 'other' && type !== 'repair';
  return offered.map((reminder) => ({
    reminder,
    accepted: answers[reminder.id] ?? (isClear && due.includes(reminder) && !reminder.paperId),
  }));
}
