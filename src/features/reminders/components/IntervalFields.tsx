import { type FieldValues, useWatch } from 'react-hook-form';

import { PillChip } from '@/components/controls/PillChip';
import { NumberField } from '@/components/form/NumberField';
import type { EntryForm } from '@/components/form/useEntryForm';
import { askChoice } from '@/components/overlay/askChoice';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { useFormat } from '@/store/selectors';

import { intervalPart, type IntervalTag, TIME_UNITS } from '../intervalValues';

type Props<Values extends FieldValues> = { form: EntryForm<Values>; unit: DistanceUnit; tag?: IntervalTag };

export function IntervalFields<Values extends FieldValues>({ form, unit, tag = '' }: Props<Values>) {
  const { t } = useFormat();
  const { control, set } = intervalPart(form);
  const [timeUnit, intervalTyped] = useWatch({ control, name: [`timeUnit${tag}`, `intervalTyped${tag}`] });
  const shared = { control, optional: true, onTyped: () => set(`intervalTyped${tag}`, true) };
  const timeUnits = TIME_UNITS.map((value) => ({ value, label: t(`reminder.timeUnit.${value}`) }));
  const unitLabel = t('reminder.timeUnit.label');
  const pickUnit = async () => {
    const picked = await askChoice(unitLabel, timeUnits, { value: timeUnit });
    if (!picked) return;
    set(`timeUnit${tag}`, picked.value);
    set(`intervalTyped${tag}`, true);
  };
  return (
    <>
      <NumberField
        {...shared}
        name={`everyTime${tag}`}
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
        name={`everyDistance${tag}`}
        label={t('reminder.everyDistance')}
        suffix={unit}
        hint={intervalTyped ? undefined : t('reminder.typical')}
      />
    </>
  );
}
