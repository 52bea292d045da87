import { compareText, type Day, daysFrom, plusDays } from '../measures/calendar';
import type { ReminderRecord } from '../records/schemas';
import { byReadingOrder, type Reading } from '../vehicles/odometer';

const STATES = ['upcoming', 'due', 'overdue'] as const;
export type Urgency = (typeof STATES)[number];

export const PACE_MONTHS = 6;
const FEWEST_PACE_DAYS = 14;
const FURTHEST_FORECAST_DAYS = 3650;

export type DrivingPace = { latest: Reading; metresADay: number };

/** From the readings of the last six months; the first and the last are enough. */
export function drivingPaceOf(readings: Reading[]): DrivingPace | null {
  const ordered = [...readings].sort(byReadingOrder);
  const [first, latest] = [ordered[0], ordered[ordered.length - 1]];
  if (!first || !latest) return null;
  const days = daysFrom(first.date, latest.date);
  if (days < FEWEST_PACE_DAYS || latest.odometer <= first.odometer) return null;
  return { latest, metresADay: (latest.odometer - first.odometer) / days };
}

export function forecastDay(odometer: number, pace: DrivingPace | null): Day | null {
  if (!pace) return null;
  const days = Math.round((odometer - pace.latest.odometer) / pace.metresADay);
  return days < 0 || days > FURTHEST_FORECAST_DAYS ? null : plusDays(pace.latest.date, days);
}

export type Outlook = {
  state: Urgency;
  dateState: Urgency | null;
  distanceState: Urgency | null;
  daysLeft: number | null;
  distanceLeft: number | null;
  /** When the due distance will probably be reached. */
  forecast: Day | null;
  /** Which limit comes first. */
  decidedBy: 'date' | 'distance';
  /** From 0, just done, to 1, due. */
  progress: number;
};

// Miles are stored as rounded metres, so sums of them can be a metre off.
const withoutRoundingError = (metres: number) => (Math.abs(metres) <= 2 ? 0 : metres);

const stateOf = (left: number, beyondLead: number): Urgency =>
  left < 0 ? 'overdue' : beyondLead <= 0 ? 'due' : 'upcoming';
const rank = (state: Urgency | null) => (state ? STATES.indexOf(state) : -1);
const shareUsed = (left: number | null, span: number | null) =>
  left === null ? 0 : left <= 0 ? 1 : span ? Math.max(0, 1 - left / span) : 0;

function daySpan({ lastDoneDate, dueDate, intervalDays, intervalMonths }: ReminderRecord) {
  if (lastDoneDate && dueDate) return daysFrom(lastDoneDate, dueDate);
  return intervalDays ?? (intervalMonths ?? 12) * (365 / 12);
}

export function outlookOf(
  reminder: ReminderRecord,
  now: { today: Day; odometer: number; pace: DrivingPace | null },
): Outlook {
  const { dueDate, dueOdometer, leadDays, leadDistance } = reminder;
  const daysLeft = dueDate === null ? null : daysFrom(now.today, dueDate);
  const distanceLeft = dueOdometer === null ? null : withoutRoundingError(dueOdometer - now.odometer);
  const dateState = daysLeft === null ? null : stateOf(daysLeft, daysLeft - leadDays);
  const distanceState =
    distanceLeft === null ? null : stateOf(distanceLeft, withoutRoundingError(distanceLeft - leadDistance));

  const expected = dueOdometer !== null && distanceState !== 'overdue' ? forecastDay(dueOdometer, now.pace) : null;
  const forecast = expected && expected < now.today ? now.today : expected;
  const timeUsed = shareUsed(daysLeft, daySpan(reminder));
  const distanceUsed = shareUsed(distanceLeft, reminder.intervalDistance);
  const distanceSooner = forecast && dueDate ? forecast < dueDate : distanceUsed >= timeUsed;
  const byDistance = dateState === distanceState ? distanceSooner : rank(distanceState) > rank(dateState);

  return {
    state: (byDistance ? distanceState : dateState) ?? 'upcoming',
    decidedBy: byDistance ? 'distance' : 'date',
    progress: Math.max(timeUsed, distanceUsed),
    ...{ dateState, distanceState, daysLeft, distanceLeft, forecast },
  };
}

type Ranked = { id: string; dueDate: Day | null; outlook: Outlook };

const expectedDay = ({ dueDate, outlook }: Ranked) =>
  (outlook.decidedBy === 'distance' && outlook.forecast) || dueDate || '9999';

export const byUrgency = (a: Ranked, b: Ranked) =>
  rank(b.outlook.state) - rank(a.outlook.state) ||
  compareText(expectedDay(a), expectedDay(b)) ||
  b.outlook.progress - a.outlook.progress ||
  compareText(a.id, b.id);
