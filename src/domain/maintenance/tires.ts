import { type Day, plusMonths, yearOf } from '../measures/calendar';
import type { ReminderRecord } from '../records/schemas';
import { type Leads, newReminder, NO_INTERVAL } from '../reminders/reminderSchedule';
import type { WorkPiece } from './maintenanceSchemas';
import { isSameWork } from './workPieces';

/** A set goes on the car, and whichever was on comes off. */
export type TireSwap = { tireSetId: string; odometer: number };

/** Each set's distance, which is the sum of its times on the car, and the set that is on now. */
export function tireDistances(swaps: TireSwap[], currentOdometer: number) {
  const ordered = [...swaps].sort((a, b) => a.odometer - b.odometer);
  const distances = new Map<string, number>();
  for (const [index, { tireSetId, odometer }] of ordered.entries()) {
    const driven = Math.max(0, (ordered[index + 1]?.odometer ?? currentOdometer) - odometer);
    distances.set(tireSetId, (distances.get(tireSetId) ?? 0) + driven);
  }
  return { distances, fittedId: ordered.at(-1)?.tireSetId ?? null };
}

const SWAP_MONTHS = 6;

export const isSeasonalSwap = ({ type, intervalMonths }: ReminderRecord) =>
  type === 'tires' && intervalMonths === SWAP_MONTHS;

/** A swap of sets is the seasonal reminder's work, whatever either is called, and no other reminder's. */
export const isWorkOfReminder = (piece: Pick<WorkPiece, 'type' | 'title' | 'tireSetId'>, reminder: ReminderRecord) =>
  piece.tireSetId ? isSeasonalSwap(reminder) : isSameWork(piece, reminder);

/** Every mid-April and mid-October, which suits both hemispheres. */
export function seasonalSwapReminder(
  basics: Pick<ReminderRecord, 'id' | 'vehicleId' | 'title'> & Leads,
  today: Day,
): ReminderRecord {
  let dueDate = `${yearOf(today)}-04-15`;
  while (dueDate < today) dueDate = plusMonths(dueDate, SWAP_MONTHS);
  const interval = { ...NO_INTERVAL, intervalMonths: SWAP_MONTHS };
  return {
    ...newReminder({ ...basics, ...interval, type: 'tires' }, { date: null, odometer: null }),
    dueDate,
    anniversary: dueDate,
  };
}
