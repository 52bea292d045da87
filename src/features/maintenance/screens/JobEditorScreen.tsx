import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoreFields } from '@/components/form/MoreFields';
import { NoteField } from '@/components/form/NoteField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { fileChanges } from '@/db/commands/attachments';
import { saveJob } from '@/db/commands/jobs';
import { roundsOfJob } from '@/db/reads/reminderRounds';
import { openReminders } from '@/db/reads/reminders';
import { odometerBy } from '@/db/reads/workDone';
import { isTiedToVehicle } from '@/domain/maintenance/isTiedToVehicle';
import { changedPlans } from '@/domain/reminders/workOffers';
import { askToNotify } from '@/features/alerts';
import {
  CurrencyFields,
  DeleteEntryButton,
  EntryLoader,
  type EntryProps,
  OdometerField,
  placeOdometerRefusal,
  useChosenVehicle,
  useFirstAnswer,
  VehicleField,
} from '@/features/entries/deferred';
import { FileTiles } from '@/features/files/deferred';
import { useSuggestedText } from '@/features/reminders/deferred';
import { useLog } from '@/store/queries/useLog';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { GarageField } from '../components/GarageField';
import { VisitCostField } from '../components/VisitCostField';
import { WorkSection } from '../components/WorkSection';
import { jobDefaults, type JobStart, readJob, readTotal } from '../jobValues';
import { movePiecesTo } from '../pieceActions';

function JobForm(start: JobStart) {
  const { id, saved, completes, completed } = start;
  const format = useFormat();
  const { t, today } = format;
  const vehicleOf = useChosenVehicle(start.vehicle);
  const known = { open: useLog(openReminders, { today }) ?? [], completed };
  const hasReading = useRef(true);
  const isTied = !!saved && isTiedToVehicle(saved, completed);
  const hasOtherVehicle = useVehicles()?.some((other) => !other.archived && other.id !== saved?.vehicleId);

  const form = useRecordForm({
    kind: 'job',
    saved,
    defaults: jobDefaults(format, start),
    read: (input) =>
      readJob(input, {
        ...known,
        id,
        today,
        unit: vehicleOf(input.values.vehicleId).distanceUnit,
        hasReading: hasReading.current,
      }),
    placeRefusal: (reason, { vehicleId }) => placeOdometerRefusal(reason, vehicleOf(vehicleId).distanceUnit),
    async write(tx, job, { plans }, { files, earlierThatDay }) {
      const changed = changedPlans(plans, completed);
      await saveJob(tx, job, { earlierThatDay, files: fileChanges(start.files, files), plans: changed });
      return Object.values(changed).filter((plan) => plan !== null);
    },
    onSaved(plans) {
      leaveWithMessage(t(plans.some((plan) => 'completes' in plan) ? 'reminder.completed' : 'common.saved'));
      if (plans.some((plan) => 'starts' in plan)) askToNotify();
    },
  });
  const { control } = form;
  const [vehicleId, date, files] = useWatch({ control, name: ['vehicleId', 'date', 'files'] });
  const unit = vehicleOf(vehicleId).distanceUnit;
  const reading = useLog(odometerBy, { id, vehicleId, date });
  useEffect(() => {
    hasReading.current = reading !== null;
  }, [reading]);
  // Mark done fills in today's odometer, which isn't that of an earlier day.
  const [todaysOdometer] = useState(completes ? form.getValues('odometer') : '');
  useSuggestedText(form, 'odometer', date === today ? todaysOdometer : '');

  return (
    <FormPage
      form={form}
      title={t(saved ? 'job.edit' : 'job.add')}
      actions={saved && <DeleteEntryButton entry={{ kind: 'job', id }} form={form} />}
    >
      <VehicleField
        control={control}
        fixed={isTied || !!(completes || start.tireSetId)}
        onPicked={(picked) => movePiecesTo(form, picked)}
      />
      {isTied && hasOtherVehicle && <Footnote className="pb-2">{t('job.tiedToVehicle')}</Footnote>}
      <DateTimeField control={control} name="date" label={t('field.date')} />
      <OdometerField form={form} entryId={id} unit={unit} optional />
      <WorkSection form={form} unit={unit} known={known} offersDue={!!completes} />
      <VisitCostField form={form} />
      <GarageField form={form} />
      <NoteField control={control} name="note" label={t('job.notes')} />
      <FileTiles
        files={files}
        onChange={(changed) => form.set('files', changed)}
        addLabel={t('job.addInvoice')}
        withPdf
      />
      <MoreFields needed={!!saved?.foreign}>
        <CurrencyFields form={form} cents={readTotal} />
      </MoreFields>
    </FormPage>
  );
}

function JobFormLoader(entry: EntryProps<'job'>) {
  const { tireSetId } = useLocalSearchParams<{ tireSetId?: string }>();
  const loaded = useLog(roundsOfJob, entry.id);
  const completed = useFirstAnswer(entry.saved ? loaded : []);
  return completed ? (
    <JobForm {...entry} completed={completed} tireSetId={tireSetId} />
  ) : (
    <MissingPage record={undefined} />
  );
}

export function JobEditorScreen() {
  return <EntryLoader kind="job" Form={JobFormLoader} />;
}
