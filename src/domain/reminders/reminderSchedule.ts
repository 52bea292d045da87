import { type Day, monthsFrom, plusDays, plusMonths } from '../measures/calendar';
import { toMetres } from '../measures/units';
import { derivedId } from '../records/ids';
import type { RefusalReason } from '../records/refusal';
import type { DataOf, ReminderRecord } from '../records/schemas';
import type { DistanceUnit, Fuel, WorkType } from '../records/vocabulary';

export type Interval = Pick<ReminderRecord, 'intervalDays' | 'intervalMonths' | 'intervalDistance'>;
export type Leads = Pick<ReminderRecord, 'leadDays' | 'leadDistance'>;
export type WorkDone = { date: Day | null; odometer: number | null };

function dateAfter(date: Day, { intervalDays, intervalMonths }: Interval): Day | null {
  if (intervalMonths) return plusMonths(date, intervalMonths);
  return intervalDays ? plusDays(date, intervalDays) : null;
}

export const countedFrom = (done: WorkDone, interval: Interval) => ({
  lastDoneDate: done.date,
  lastDoneOdometer: done.odometer,
  dueDate: done.date ? dateAfter(done.date, interval) : null,
  dueOdometer: done.odometer !== null && interval.intervalDistance ? done.odometer + interval.intervalDistance : null,
});

export const NOT_DONE = { doneOn: null, doneBy: null, donePiece: 0, doneAt: null };
export const UNTOUCHED = { ...NOT_DONE, snoozedUntil: null, startedByWork: false, paperId: null };

export const newReminder = (
  basics: Pick<ReminderRecord, 'id' | 'vehicleId' | 'type'> & Interval & Leads & { title?: string },
  done: WorkDone,
): ReminderRecord => ({ title: '', anniversary: null, ...UNTOUCHED, ...basics, ...countedFrom(done, basics) });

export const successorId = (reminderId: string) => derivedId(reminderId, 'next');

function keptAnniversary(reminder: ReminderRecord, doneOn: Day): Day | null {
  const { anniversary, dueDate, intervalMonths } = reminder;
  if (!anniversary || !dueDate || doneOn < plusMonths(dueDate, -1) || doneOn > plusMonths(dueDate, 1)) return null;
  // Counting from the first date brings the 31st back after a short month.
  return intervalMonths
    ? plusMonths(anniversary, monthsFrom(anniversary, dueDate) + intervalMonths)
    : dateAfter(dueDate, reminder);
}

/** Null for a one-off, which has no interval. */
export function successorOf(reminder: ReminderRecord, done: WorkDone & { date: Day }): ReminderRecord | null {
  const next = { ...reminder, ...UNTOUCHED, ...countedFrom(done, reminder), id: successorId(reminder.id) };
  if (next.dueDate === null && next.dueOdometer === null) return null;
  const kept = keptAnniversary(reminder, done.date);
  return kept ? { ...next, dueDate: kept } : { ...next, anniversary: reminder.anniversary && next.dueDate };
}

type Typical = { months: number } & Partial<Record<DistanceUnit, number>>;

const TYPICAL: Partial<Record<WorkType, Typical>> = {
  service: { months: 12, km: 20_000, mi: 12_000 },
  oil: { months: 12, km: 10_000, mi: 6000 },
  tires: { months: 60, km: 40_000, mi: 25_000 },
  brakes: { months: 24, km: 30_000, mi: 20_000 },
  inspection: { months: 24 },
};

/** The work that has a usual interval. */
export const ROUTINE_TYPES = Object.keys(TYPICAL) as WorkType[];

/** A common interval, not any maker's. */
export function typicalInterval(type: string, unit: DistanceUnit): Interval {
  const typical: Typical = TYPICAL[type as WorkType] ?? { months: 12 };
  const distance = typical[unit];
  return {
    intervalDays: null,
    intervalMonths: typical.months,
    intervalDistance: distance ? toMetres(distance, unit) : null,
  };
}

export function starterTypes({ fuel, secondFuel }: { fuel: Fuel; secondFuel: Fuel | null }): WorkType[] {
  const hasEngine = fuel !== 'electricity' || secondFuel !== null;
  return ROUTINE_TYPES.filter((type) => type !== 'oil' || hasEngine);
}

export const reminderFault = ({ dueDate, dueOdometer }: DataOf<'reminder'>): RefusalReason | null =>
  dueDate === null && dueOdometer === null ? { code: 'duePointMissing' } : null;

/** A reminder, and the job, expense or paper that completed it. */
export type Completion = { reminderId: string; workId: string; pieceKey?: number };

export const NO_INTERVAL: Interval = { intervalDays: null, intervalMonths: null, intervalDistance: null };

export const intervalOf = ({ intervalDays, intervalMonths, intervalDistance }: Interval): Interval => ({
  intervalDays,
  intervalMonths,
  intervalDistance,
});

export const hasInterval = (reminder: Interval) => Object.values(intervalOf(reminder)).some(Boolean);

/** An interval without a due point of its own counts from now. */
export function watchingEveryInterval(reminder: ReminderRecord, now: WorkDone): ReminderRecord {
  const counted = countedFrom(now, reminder);
  return {
    ...reminder,
    dueDate: reminder.dueDate ?? counted.dueDate,
    dueOdometer: reminder.dueOdometer ?? counted.dueOdometer,
  };
}

/** An older app may have saved an interval without its due point, which then counts only from the next round on. */
export const watchedInterval = (reminder: ReminderRecord): Interval => ({
  ...(reminder.dueDate ? intervalOf(reminder) : NO_INTERVAL),
  intervalDistance: reminder.dueOdometer === null ? null : reminder.intervalDistance,
});
