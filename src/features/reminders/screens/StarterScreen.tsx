import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ToggleField } from '@/components/form/choiceFields';
import { FormPage } from '@/components/form/FormPage';
import { MomentField } from '@/components/form/MomentField';
import { NumberField } from '@/components/form/TypedField';
import { Band, Footnote } from '@/components/sections';
import { whereWorkWasDone } from '@/db/commands/reminders';
import type { InputReader } from '@/domain/inputReader';
import { LIMITS } from '@/domain/limits';
import { newReminder, starterTypes, typicalInterval } from '@/domain/reminderSchedule';
import type { DistanceUnit, WorkType } from '@/domain/vocabulary';
import { askToNotify } from '@/features/alerts';
import { EntryLoader, type EntryProps } from '@/features/entries';
import { useEntryForm } from '@/providers/useEntryForm';
import { writeLog } from '@/store/openLog';
import { useFormat } from '@/store/selectors';

import { intervalValues } from '../components/IntervalFields';
import { defaultLeads } from '../reminderActions';

type StarterValues = Record<`${WorkType}On`, boolean> & Record<`${WorkType}${'Months' | 'Distance' | 'Done'}`, string>;

function readStarter(input: InputReader<StarterValues>, type: WorkType, unit: DistanceUnit) {
  const intervalMonths = input.whole(`${type}Months`, { max: LIMITS.intervalMonths });
  const intervalDistance = input.metres(`${type}Distance`, unit);
  if (!intervalMonths && !intervalDistance) input.reject(`${type}Months`, { code: 'intervalMissing' });
  return {
    type,
    intervalDays: null,
    intervalMonths,
    intervalDistance,
    date: input.day(`${type}Done`, { required: true }) ?? '',
  };
}

function StarterForm({ vehicle }: EntryProps<'reminder'>) {
  const format = useFormat();
  const { t } = format;
  const unit = vehicle.distanceUnit;
  const types = starterTypes(vehicle);
  const defaults = types.flatMap((type) => {
    const { everyTime, everyDistance } = intervalValues(format, typicalInterval(type, unit), unit);
    return Object.entries({ On: true, Months: everyTime, Distance: everyDistance, Done: format.today }).map(
      ([part, value]) => [type + part, value],
    );
  });

  const form = useEntryForm({
    defaults: Object.fromEntries(defaults) as StarterValues,
    read: (input) => types.filter((type) => input.values[`${type}On`]).map((type) => readStarter(input, type, unit)),
    async save(chosen) {
      await writeLog(async (tx) => {
        for (const { date, ...starter } of chosen) {
          const basics = { ...starter, ...defaultLeads(unit), id: tx.newId(), vehicleId: vehicle.id };
          await tx.put('reminder', [newReminder(basics, await whereWorkWasDone(tx, { vehicleId: vehicle.id, date }))]);
        }
      });
      if (chosen.length > 0) askToNotify();
    },
  });
  const { control } = form;
  const switchedOn = useWatch({ control, name: types.map((type) => `${type}On` as const) });

  return (
    <FormPage form={form} title={t('starter.title', { name: vehicle.name })} submitLabel={t('starter.save')}>
      <Footnote className="py-3">{t('starter.intro')}</Footnote>
      {types.map((type, index) => (
        <View key={type} role="group" aria-label={t(`work.${type}`)}>
          <Band />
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
              <MomentField control={control} name={`${type}Done`} label={t('reminder.lastDoneDate')} />
            </>
          )}
        </View>
      ))}
    </FormPage>
  );
}

export function StarterScreen() {
  return <EntryLoader kind="reminder" Form={StarterForm} />;
}
