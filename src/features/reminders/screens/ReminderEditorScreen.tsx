import { useWatch } from 'react-hook-form';

import { ChipField } from '@/components/form/ChipField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { NumberField } from '@/components/form/NumberField';
import { SheetField } from '@/components/form/SheetField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { saveReminder } from '@/db/commands/reminders';
import { odometerBy } from '@/db/reads/workDone';
import type { VehicleRow } from '@/db/schema';
import { fromMetres } from '@/domain/measures/units';
import { REMINDER_TYPES } from '@/domain/records/vocabulary';
import { askToNotify } from '@/features/alerts';
import { TOPIC_ICONS } from '@/features/entries';
import {
  DeleteEntryButton,
  EntryLoader,
  type EntryProps,
  useChosenVehicle,
  VehicleField,
} from '@/features/entries/deferred';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { IntervalFields } from '../components/IntervalFields';
import { setTypicalInterval } from '../intervalValues';
import { BASES, readReminder, reminderDefaults } from '../reminderValues';
import { useSuggestedText } from '../useSuggestedText';

function ReminderForm({ id, saved, vehicle: firstVehicle }: EntryProps<'reminder'>) {
  const format = useFormat();
  const { t } = format;
  const vehicleOf = useChosenVehicle(firstVehicle);
  const form = useRecordForm({
    kind: 'reminder',
    defaults: reminderDefaults(format, firstVehicle, saved),
    saved,
    read: (input) => readReminder(input, vehicleOf(input.values.vehicleId), id, saved),
    write: saveReminder,
    onSaved() {
      leaveScreen();
      askToNotify();
    },
  });
  const { control } = form;
  const [vehicleId, basis, type, date, everyDistance, dueOdometer] = useWatch({
    control,
    name: ['vehicleId', 'basis', 'type', 'lastDoneDate', 'everyDistance', 'dueOdometer'],
  });
  const unit = vehicleOf(vehicleId).distanceUnit;
  const reading = useLog(odometerBy, { id, vehicleId, date });
  // A new reminder starts from today's odometer, even if its date is changed before the first answer.
  const untilKnown = saved ? undefined : reminderDefaults(format, firstVehicle, null).lastDoneOdometer;
  useSuggestedText(
    form,
    'lastDoneOdometer',
    reading === undefined ? untilKnown : format.typed(reading && fromMetres(reading, unit)),
  );

  const startFrom = (vehicle: VehicleRow) => {
    const defaults = reminderDefaults(format, vehicle, null);
    form.set('lastDoneOdometer', date === format.today ? defaults.lastDoneOdometer : '');
    form.set('leadDistance', defaults.leadDistance);
    setTypicalInterval(form, type, vehicle.distanceUnit);
  };

  return (
    <FormPage
      form={form}
      title={t(saved ? 'reminder.edit' : 'reminder.add')}
      actions={saved && <DeleteEntryButton entry={{ kind: 'reminder', id }} form={form} />}
    >
      <VehicleField control={control} fixed={!!saved} onPicked={startFrom} />
      <SheetField
        control={control}
        name="type"
        label={t('field.type')}
        options={REMINDER_TYPES.map((value) => ({ value, label: t(`work.${value}`), icon: TOPIC_ICONS[value] }))}
        onPicked={(picked) => setTypicalInterval(form, picked, unit)}
      />
      <TextField control={control} name="title" label={t('reminder.title')} optional />
      <IntervalFields form={form} unit={unit} />
      <ChipField
        control={control}
        name="basis"
        label={t('reminder.basis.label')}
        options={BASES.map((value) => ({ value, label: t(`reminder.basis.${value}`) }))}
      />
      {basis === 'lastDone' && (
        <DateTimeField control={control} name="lastDoneDate" label={t('reminder.lastDoneDate')} />
      )}
      {basis === 'lastDone' && (
        <NumberField control={control} name="lastDoneOdometer" label={t('reminder.lastDoneOdometer')} suffix={unit} />
      )}
      {basis === 'nextDue' && (
        <DateTimeField control={control} name="dueDate" label={t('reminder.dueDate')} optional future />
      )}
      {basis === 'nextDue' && (
        <NumberField
          control={control}
          name="dueOdometer"
          label={t('reminder.dueOdometer')}
          hint={everyDistance && !dueOdometer ? t('reminder.countsFromNow') : undefined}
          suffix={unit}
          optional
        />
      )}
      <NumberField control={control} name="leadDays" whole label={t('reminder.leadDays')} />
      <NumberField control={control} name="leadDistance" label={t('reminder.leadDistance')} suffix={unit} />
      <ToggleField
        control={control}
        name="keepsAnniversary"
        label={t('reminder.anniversary')}
        hint={t('reminder.anniversaryHint')}
      />
    </FormPage>
  );
}

export function ReminderEditorScreen() {
  return <EntryLoader kind="reminder" Form={ReminderForm} />;
}
