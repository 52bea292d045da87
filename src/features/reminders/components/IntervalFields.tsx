import { useWatch } from 'react-hook-form';

import { PillChip } from '@/components/controls/PillChip';
import { NumberField } from '@/components/form/NumberField';
import type { EntryForm } from '@/components/form/useEntryForm';
import { askChoice } from '@/components/overlay/askChoice';
import type { InputReader } from '@/domain/input/inputReader';
import { fromMetres } from '@/domain/measures/units';
import { LIMITS } from '@/domain/records/limits';
import type { DistanceUnit, ReminderType } from '@/domain/records/vocabulary';
import { type Interval, typicalInterval } from '@/domain/reminders/reminderSchedule';
import type { Format } from '@/i18n/format';
import { currentFormat, useFormat } from '@/store/selectors';

const TIME_UNITS = ['months', 'days'] as const;

export type IntervalValues = {
  everyTime: string;
  timeUnit: (typeof TIME_UNITS)[number];
  everyDistance: string;
  intervalTyped: boolean;
};

export const intervalValues = (
  { typed }: Format,
  { intervalDays, intervalMonths, intervalDistance }: Interval,
  unit: DistanceUnit,
): IntervalValues => ({
  everyTime: typed(intervalMonths ?? intervalDays),
  timeUnit: intervalDays ? 'days' : 'months',
  everyDistance: typed(intervalDistance && fromMetres(intervalDistance, unit)),
  intervalTyped: false,
});

export function readInterval<Values extends IntervalValues>(
  reader: InputReader<Values>,
  unit: DistanceUnit,
  required: boolean,
): Interval {
  const input = reader as unknown as InputReader<IntervalValues>;
  const inMonths = input.values.timeUnit === 'months';
  const time = input.whole('everyTime', { max: inMonths ? LIMITS.intervalMonths : LIMITS.intervalDays });
  const intervalDistance = input.metres('everyDistance', unit);
  if (required && !time && !intervalDistance && !input.faults.has('everyDistance'))
    input.reject('everyTime', { code: 'intervalMissing' });
  return { intervalMonths: inMonths ? time : null, intervalDays: inMonths ? null : time, intervalDistance };
}

const intervalPart = <Values extends IntervalValues>(form: EntryForm<Values>) =>
  form as unknown as EntryForm<IntervalValues>;

/** The interval follows the type until the user types one. */
export function setTypicalInterval<Values extends IntervalValues>(
  form: EntryForm<Values>,
  type: ReminderType,
  unit: DistanceUnit,
) {
  const { getValues, set } = intervalPart(form);
  if (getValues('intervalTyped')) return;
  const typical = intervalValues(currentFormat(), typicalInterval(type, unit), unit);
  for (const name of ['everyTime', 'timeUnit', 'everyDistance'] as const) set(name, typical[name]);
}

export function IntervalFields<Values extends IntervalValues>({
  form,
  unit,
}: {
  form: EntryForm<Values>;
  unit: DistanceUnit;
}) {
  const { t } = useFormat();
  const { control, set } = intervalPart(form);
  const [timeUnit, intervalTyped] = useWatch({ control, name: ['timeUnit', 'intervalTyped'] });
  const shared = { control, optional: true, onChange: () => set('intervalTyped', true) };
  const timeUnits = TIME_UNITS.map((value) => ({ value, label: t(`reminder.timeUnit.${value}`) }));
  const unitLabel = t('reminder.timeUnit.label');
  const pickUnit = async () => {
    const picked = await askChoice(unitLabel, timeUnits, { value: timeUnit });
    if (!picked) return;
    set('timeUnit', picked.value);
    set('intervalTyped', true);
  };
  return (
    <>
      <NumberField
        {...shared}
        name="everyTime"
        whole
        label={t('reminder.everyTime')}
        suffix={
          <PillChip
            label={t(`reminder.timeUnit.${timeUnit}`)}
            accessibleName={`${unitLabel}, ${t(`reminder.timeUnit.${timeUnit}`)}`}
            opensList
            onPress={pickUnit}
          />
        }
      />
      <NumberField
        {...shared}
        name="everyDistance"
        label={t('reminder.everyDistance')}
        suffix={unit}
        hint={intervalTyped ? undefined : t('reminder.typical')}
      />
    </>
  );
}
