import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Footnote } from '@/components/display/Footnote';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { NumberField } from '@/components/form/NumberField';
import { ToggleField } from '@/components/form/ToggleField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { addStarterReminders } from '@/db/commands/reminders';
import type { VehicleRow } from '@/db/schema';
import type { InputReader } from '@/domain/input/inputReader';
import type { Day } from '@/domain/measures/calendar';
import { fromMetres } from '@/domain/measures/units';
import { LIMITS } from '@/domain/records/limits';
import type { WorkType } from '@/domain/records/vocabulary';
import { starterTypes, typicalInterval } from '@/domain/reminders/reminderSchedule';
import { askToNotify } from '@/features/alerts';
import { writeLog } from '@/store/profile/currentProfile';
import { useFormat } from '@/store/selectors';

import { intervalValues } from '../intervalValues';
import { defaultLeads } from '../reminderActions';
import { type ReminderFormProps, reminderFormScreen } from '../reminderFormScreen';

type StarterValues = Record<`${WorkType}On`, boolean> &
  Record<`${WorkType}${'Months' | 'Distance' | 'Done' | 'DoneAt'}` | 'odometer', string>;

function readStarter(
  input: InputReader<StarterValues>,
  type: WorkType,
  { distanceUnit, currentOdometer }: VehicleRow,
  today: Day,
) {
  const intervalMonths = input.whole(`${type}Months`, { max: LIMITS.intervalMonths });
  const intervalDistance = input.metres(`${type}Distance`, distanceUnit);
  if (!intervalMonths && !intervalDistance) input.reject(`${type}Months`, { code: 'intervalMissing' });
  const date = input.day(`${type}Done`, { required: true });
  // Counting earlier work from today's odometer would make the reminder late.
  const doneAt =
    date === today ? null : input.metres(`${type}DoneAt`, distanceUnit, { min: 0, required: !!intervalDistance });
  const odometer =
    doneAt ?? (currentOdometer || input.metres('odometer', distanceUnit, { min: 0, required: !!intervalDistance }));
  return {
    basics: { ...defaultLeads(distanceUnit), type, intervalDays: null, intervalMonths, intervalDistance },
    done: { date, odometer },
  };
}

function StarterForm({ vehicle, lastWork }: ReminderFormProps) {
  const format = useFormat();
  const { t } = format;
  const unit = vehicle.distanceUnit;
  const types = starterTypes(vehicle);
  const defaults = types.flatMap((type) => {
    const { everyTime, everyDistance } = intervalValues(format, typicalInterval(type, unit), unit);
    const { date = format.today, odometer = 0 } = lastWork[type] ?? {};
    const doneAt = format.typed(odometer ? fromMetres(odometer, unit) : null);
    return Object.entries({ On: true, Months: everyTime, Distance: everyDistance, Done: date, DoneAt: doneAt }).map(
      ([part, value]) => [type + part, value],
    );
  });

  const form = useEntryForm({
    defaults: { ...Object.fromEntries(defaults), odometer: '' } as StarterValues,
    read: (input) => ({
      odometer: input.metres('odometer', unit, { min: 0 }),
      chosen: types
        .filter((type) => input.values[`${type}On`])
        .map((type) => readStarter(input, type, vehicle, format.today)),
    }),
    async save({ odometer, chosen }) {
      await writeLog((tx) => addStarterReminders(tx, vehicle.id, odometer, chosen));
      if (chosen.length > 0) askToNotify();
    },
  });
  const { control } = form;
  const doneOn = useWatch({ control, name: types.map((type) => `${type}Done` as const) });
  const switchedOn = useWatch({ control, name: types.map((type) => `${type}On` as const) });

  return (
    <FormPage form={form} title={t('starter.title', { name: vehicle.name })} submitLabel={t('starter.save')}>
      <Footnote className="py-3">{t('starter.intro')}</Footnote>
      {!vehicle.currentOdometer && (
        <NumberField control={control} name="odometer" label={t('field.odometer')} suffix={unit} />
      )}
      {types.map((type, index) => (
        <View key={type} role="group" aria-label={t(`work.${type}`)}>
          <SectionDivider />
          <ToggleField control={control} name={`${type}On`} label={t(`work.${type}`)} heading />
          {switchedOn[index] && (
            <>
              <NumberField
                control={control}
                name={`${type}Months`}
                whole
                optional
                label={t('reminder.everyTime')}
                suffix={t('reminder.timeUnit.months')}
              />
              <NumberField
                control={control}
                name={`${type}Distance`}
                optional
                label={t('reminder.everyDistance')}
                suffix={unit}
              />
              <DateTimeField control={control} name={`${type}Done`} label={t('reminder.lastDoneDate')} />
              {doneOn[index] !== format.today && (
                <NumberField
                  control={control}
                  name={`${type}DoneAt`}
                  label={t('reminder.lastDoneOdometer')}
                  suffix={unit}
                />
              )}
            </>
          )}
        </View>
      ))}
    </FormPage>
  );
}

export const StarterRemindersScreen = reminderFormScreen(StarterForm);
