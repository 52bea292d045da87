import type { FieldValues } from 'react-hook-form';

import type { EntryForm } from '@/components/form/useEntryForm';
import type { InputReader } from '@/domain/input/inputReader';
import { fromMetres } from '@/domain/measures/units';
import { LIMITS } from '@/domain/records/limits';
import type { DistanceUnit, ReminderType } from '@/domain/records/vocabulary';
import { type Interval, typicalInterval } from '@/domain/reminders/reminderSchedule';
import type { Format } from '@/i18n/format';
import { currentFormat } from '@/store/selectors';

export const TIME_UNITS = ['months', 'days'] as const;

/** A form with several intervals tells them apart by a tag at the end of the names. */
export type IntervalValues<Tag extends number | '' = ''> = Record<`${'everyTime' | 'everyDistance'}${Tag}`, string> &
  Record<`timeUnit${Tag}`, (typeof TIME_UNITS)[number]> &
  Record<`intervalTyped${Tag}`, boolean>;

export type IntervalTag = number | '';
type AnyInterval = IntervalValues<IntervalTag>;

export const intervalValues = <Tag extends IntervalTag = ''>(
  { typed }: Format,
  { intervalDays, intervalMonths, intervalDistance }: Interval,
  unit: DistanceUnit,
  tag = '' as Tag,
) =>
  ({
    [`everyTime${tag}`]: typed(intervalMonths ?? intervalDays),
    [`timeUnit${tag}`]: intervalDays ? 'days' : 'months',
    [`everyDistance${tag}`]: typed(intervalDistance && fromMetres(intervalDistance, unit)),
    [`intervalTyped${tag}`]: false,
  }) as IntervalValues<Tag>;

export function readInterval<Values>(
  reader: InputReader<Values>,
  unit: DistanceUnit,
  required: boolean,
  tag: IntervalTag = '',
): Interval {
  const input = reader as unknown as InputReader<AnyInterval>;
  const inMonths = input.values[`timeUnit${tag}`] === 'months';
  const time = input.whole(`everyTime${tag}`, { max: inMonths ? LIMITS.intervalMonths : LIMITS.intervalDays });
  const intervalDistance = input.metres(`everyDistance${tag}`, unit);
  if (required && !time && !intervalDistance && !input.faults.has(`everyDistance${tag}`))
    input.reject(`everyTime${tag}`, { code: 'intervalMissing' });
  return { intervalMonths: inMonths ? time : null, intervalDays: inMonths ? null : time, intervalDistance };
}

export const intervalPart = <Values extends FieldValues>(form: EntryForm<Values>) =>
  form as unknown as EntryForm<AnyInterval>;

/** The interval follows the type until the user types one. */
export function setTypicalInterval<Values extends FieldValues>(
  form: EntryForm<Values>,
  type: ReminderType,
  unit: DistanceUnit,
  tag: IntervalTag = '',
) {
  const { getValues, set } = intervalPart(form);
  if (getValues(`intervalTyped${tag}`)) return;
  const typical = intervalValues(currentFormat(), typicalInterval(type, unit), unit);
  for (const name of ['everyTime', 'timeUnit', 'everyDistance'] as const) set(`${name}${tag}`, typical[name]);
}
