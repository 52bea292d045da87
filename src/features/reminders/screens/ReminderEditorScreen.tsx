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
import { lastRoutineWork } from '@/db/reads/lastWork';
import { odometerBy } from '@/db/reads/workDone';
import type { VehicleRow } from '@/db/schema';
import { fromMetres } from '@/domain/measures/units';
import { REMINDER_TYPES } from '@/domain/records/vocabulary';
import { askToNotify } from '@/features/alerts';
import { TOPIC_ICONS } from '@/features/entries';
import { DeleteEntryButton, useChosenVehicle, VehicleField } from '@/features/entries/deferred';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { IntervalFields } from '../components/IntervalFields';
import { setTypicalInterval } from '../intervalValues';
import { type ReminderFormProps, reminderFormScreen } from '../reminderFormScreen';
import { BASES, readReminder, reminderDefaults } from '../reminderValues';
import { useSuggestedText } from '../useSuggestedText';

function ReminderForm(entry: ReminderFormProps) {
  const { id, saved, vehicle: firstVehicle } = entry;
  const format = useFormat();
  const { t } = format;
  const vehicleOf = useChosenVehicle(firstVehicle);
  const defaults = reminderDefaults(format, entry);
  const form = useRecordForm({
    kind: 'reminder',
    defaults,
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
  const lastWork = useLog(lastRoutineWork, vehicleId);
  const workDate = lastWork && (lastWork[type]?.date ?? format.today);
  useSuggestedText(form, 'lastDoneDate', saved ? undefined : workDate, saved ? undefined : defaults.lastDoneDate);
  const reading = useLog(odometerBy, { id, vehicleId, date });
  const followReading = useSuggestedText(
    form,
    'lastDoneOdometer',
    reading === undefined ? undefined : format.typed(reading && fromMetres(reading, unit)),
    saved ? undefined : defaults.lastDoneOdometer,
  );

  const startFrom = (vehicle: VehicleRow) => {
    followReading();
    form.set('leadDistance', reminderDefaults(format, { ...entry, vehicle }).leadDistance);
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

export const ReminderEditorScreen = reminderFormScreen(ReminderForm);
