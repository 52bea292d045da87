import type { VehicleRow } from '@/db/schema';
import type { InputReader } from '@/domain/input/inputReader';
import { fromMetres } from '@/domain/measures/units';
import { LIMITS } from '@/domain/records/limits';
import type { ReminderRecord } from '@/domain/records/schemas';
import type { ReminderType } from '@/domain/records/vocabulary';
import { countedFrom, type Interval, typicalInterval, UNTOUCHED } from '@/domain/reminders/reminderSchedule';
import type { Format } from '@/i18n/format';

import { type IntervalValues, intervalValues, readInterval } from './intervalValues';
import { defaultLeads } from './reminderActions';
import type { ReminderFormProps } from './reminderFormScreen';
import { reminderTitle } from './reminderText';

export const BASES = ['lastDone', 'nextDue'] as const;

export type ReminderValues = IntervalValues &
  Record<
    | 'vehicleId'
    | 'title'
    | 'lastDoneDate'
    | 'lastDoneOdometer'
    | 'dueDate'
    | 'dueOdometer'
    | 'leadDays'
    | 'leadDistance',
    string
  > & {
    type: ReminderType;
    basis: (typeof BASES)[number];
    keepsAnniversary: boolean;
  };

function countsFromLastDone(saved: ReminderRecord) {
  const counted = countedFrom({ date: saved.lastDoneDate, odometer: saved.lastDoneOdometer }, saved);
  return counted.dueDate === saved.dueDate && counted.dueOdometer === saved.dueOdometer;
}

export function reminderDefaults(format: Format, { vehicle, saved, lastWork }: ReminderFormProps): ReminderValues {
  const unit = vehicle.distanceUnit;
  const typedDistance = (metres: number | null = null) => format.typed(metres && fromMetres(metres, unit));
  const done = saved ? null : lastWork.service;
  const leads = saved ?? defaultLeads(unit);
  return {
    ...intervalValues(format, saved ?? typicalInterval('service', unit), unit),
    intervalTyped: !!saved,
    vehicleId: vehicle.id,
    type: saved?.type ?? 'service',
    title: saved?.paperId ? reminderTitle(format, saved) : (saved?.title ?? ''),
    basis: !saved || countsFromLastDone(saved) ? 'lastDone' : 'nextDue',
    lastDoneDate: saved?.lastDoneDate ?? done?.date ?? format.today,
    lastDoneOdometer: typedDistance(saved?.lastDoneOdometer ?? ((done?.odometer ?? vehicle.currentOdometer) || null)),
    dueDate: saved?.dueDate ?? '',
    dueOdometer: typedDistance(saved?.dueOdometer),
    leadDays: format.typed(leads.leadDays),
    leadDistance: typedDistance(leads.leadDistance),
    keepsAnniversary: !!saved?.anniversary,
  };
}

function readDuePoint(
  input: InputReader<ReminderValues>,
  interval: Interval,
  { distanceUnit: unit, currentOdometer }: VehicleRow,
  saved: ReminderRecord | null,
) {
  const byTime = !!(interval.intervalDays ?? interval.intervalMonths);
  const byDistance = !!interval.intervalDistance;
  if (input.values.basis === 'lastDone') {
    const date = input.day('lastDoneDate', { required: byTime });
    return countedFrom(
      { date, odometer: input.metres('lastDoneOdometer', unit, { required: byDistance, min: 0 }) },
      interval,
    );
  }
  // Left empty, it counts from today's odometer, if there is one.
  const dueOdometer = input.metres('dueOdometer', unit, { required: byDistance && !currentOdometer });
  const dueDate = input.day('dueDate', { future: true, required: dueOdometer === null });
  return {
    dueDate,
    dueOdometer,
    lastDoneDate: saved?.lastDoneDate ?? null,
    lastDoneOdometer: saved?.lastDoneOdometer ?? null,
  };
}

export function readReminder(
  input: InputReader<ReminderValues>,
  vehicle: VehicleRow,
  id: string,
  saved: ReminderRecord | null,
): ReminderRecord {
  const { vehicleId, type, basis, keepsAnniversary } = input.values;
  const unit = vehicle.distanceUnit;
  const title = input.text('title');
  const interval = readInterval(input, unit, basis === 'lastDone');
  const due = readDuePoint(input, interval, vehicle, saved);
  const anniversary = due.dueDate === saved?.dueDate ? (saved.anniversary ?? due.dueDate) : due.dueDate;
  return {
    ...(saved ?? UNTOUCHED),
    ...{ id, vehicleId, type, title, ...interval, ...due },
    anniversary: keepsAnniversary ? anniversary : null,
    leadDays: input.whole('leadDays', { min: 0, max: LIMITS.intervalDays }) ?? 0,
    leadDistance: input.metres('leadDistance', unit, { min: 0 }) ?? 0,
  };
}
