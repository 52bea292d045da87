import { useWatch } from 'react-hook-form';

import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { MoreFields } from '@/components/form/MoreFields';
import { NoteField } from '@/components/form/NoteField';
import { SheetField } from '@/components/form/SheetField';
import { Suggestions } from '@/components/form/Suggestions';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { fileChanges, type StoredFile } from '@/db/commands/attachments';
import { saveJob } from '@/db/commands/jobs';
import { knownGarages } from '@/db/reads/jobs';
import { type OpenReminder, openReminders } from '@/db/reads/reminders';
import { type Day, plusMonths } from '@/domain/measures/calendar';
import { fromCents } from '@/domain/measures/units';
import { isOneOf, JOB_TYPES, type WorkType } from '@/domain/records/vocabulary';
import { typicalInterval } from '@/domain/reminders/reminderSchedule';
import { askToNotify } from '@/features/alerts';
import {
  currencyDefaults,
  CurrencyFields,
  type CurrencyValues,
  DeleteEntryButton,
  EntryLoader,
  type EntryProps,
  OdometerField,
  placeOdometerRefusal,
  readingDefaults,
  type ReadingValues,
  readPayment,
  readReading,
  TOPIC_ICONS,
  useChosenVehicle,
  VehicleField,
} from '@/features/entries';
import { FileTiles } from '@/features/files';
import {
  defaultLeads,
  IntervalFields,
  type IntervalValues,
  intervalValues,
  readInterval,
  reminderTitle,
  setTypicalInterval,
} from '@/features/reminders';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

type JobValues = ReadingValues &
  IntervalValues &
  CurrencyValues &
  Record<'cost' | 'garage' | 'note', string> & {
    type: WorkType;
    files: StoredFile[];
    createsReminder: boolean;
    /** The user's answer to the offer to complete the open reminder, if they gave one. */
    acceptsOffer: boolean | null;
  };

/** Accepted by default only for recent work of a specific type that is due. */
function reminderOffer(
  open: OpenReminder[],
  values: Pick<JobValues, 'vehicleId' | 'type' | 'date' | 'acceptsOffer'>,
  today: Day,
) {
  const { vehicleId, type, date, acceptsOffer } = values;
  const reminder = open.find(
    (each) => each.vehicleId === vehicleId && each.type === type && (each.lastDoneDate ?? '') <= date,
  );
  const isLikely =
    reminder?.outlook.state !== 'upcoming' && date >= plusMonths(today, -1) && type !== 'other' && type !== 'repair';
  return reminder && { reminder, accepted: acceptsOffer ?? isLikely };
}

function JobForm({ id, saved, files: savedFiles, vehicle: firstVehicle, completes }: EntryProps<'job'>) {
  const format = useFormat();
  const { t, today } = format;
  const vehicleOf = useChosenVehicle(firstVehicle);
  const garages = useLog(knownGarages, undefined);
  const open = useLog(openReminders, { today }) ?? [];
  const offerFor = (values: Parameters<typeof reminderOffer>[1]) =>
    saved || completes ? undefined : reminderOffer(open, values, today);
  const firstType = saved?.type ?? (isOneOf(JOB_TYPES, completes?.type) ? completes.type : 'service');

  const form = useRecordForm({
    kind: 'job',
    defaults: {
      ...readingDefaults(
        format,
        firstVehicle,
        saved ?? (completes && { odometer: firstVehicle.currentOdometer || null }),
      ),
      ...intervalValues(format, typicalInterval(firstType, firstVehicle.distanceUnit), firstVehicle.distanceUnit),
      type: firstType,
      ...currencyDefaults(format, { amount: saved?.cost ?? null, foreign: saved?.foreign ?? null }),
      cost: format.typed(saved && saved.cost !== null ? fromCents(saved.foreign?.amount ?? saved.cost) : null, 2),
      garage: saved?.garage ?? '',
      note: saved?.note ?? completes?.title ?? '',
      files: savedFiles,
      createsReminder: false,
      acceptsOffer: null,
    } as JobValues,
    saved,
    read(input) {
      const { type, vehicleId, createsReminder } = input.values;
      const unit = vehicleOf(vehicleId).distanceUnit;
      const garage = input.text('garage');
      const garageId =
        garages?.favourites.find(({ name }) => name === garage)?.id ??
        (garage === saved?.garage ? saved.garageId : null);
      const { amount: cost, foreign } = readPayment(input, input.cents('cost', { min: 0 }));
      const job = {
        ...readReading(input, unit, false),
        id,
        type,
        garage,
        garageId,
        cost,
        foreign,
        note: input.note('note'),
      };
      const offer = offerFor(input.values);
      const completedId = completes?.id ?? (offer?.accepted ? offer.reminder.id : null);
      const next =
        createsReminder && !completedId ? { ...readInterval(input, unit, true), ...defaultLeads(unit) } : null;
      const countsDistance = (next ?? completes ?? (offer?.accepted ? offer.reminder : null))?.intervalDistance;
      // With no reading at all, the next reminder would count from 0.
      if (countsDistance && job.odometer === null && !vehicleOf(vehicleId).currentOdometer)
        input.reject('odometer', { code: 'required' });
      return { ...job, completedId, next };
    },
    placeRefusal: (reason, { vehicleId }) => placeOdometerRefusal(reason, vehicleOf(vehicleId).distanceUnit),
    async write(tx, job, { completedId, next }, { files, earlierThatDay }) {
      await saveJob(tx, job, { earlierThatDay, files: fileChanges(savedFiles, files), completes: completedId, next });
      return { completedId, next };
    },
    onSaved({ completedId, next }) {
      leaveWithMessage(t(completedId ? 'reminder.completed' : 'common.saved'));
      if (next) askToNotify();
    },
  });
  const { control } = form;
  const [vehicleId, type, date, acceptsOffer, createsReminder, files] = useWatch({
    control,
    name: ['vehicleId', 'type', 'date', 'acceptsOffer', 'createsReminder', 'files'],
  });
  const unit = vehicleOf(vehicleId).distanceUnit;
  const offer = offerFor({ vehicleId, type, date, acceptsOffer });
  const garageNames = [
    ...new Set([...(garages?.favourites.map(({ name }) => name) ?? []), ...(garages?.recent ?? [])]),
  ];

  return (
    <FormPage
      form={form}
      title={t(saved ? 'job.edit' : 'job.add')}
      actions={saved && <DeleteEntryButton entry={{ kind: 'job', id }} form={form} />}
    >
      {completes && (
        <Footnote className="pt-3">{t('reminder.willComplete', { name: reminderTitle(format, completes) })}</Footnote>
      )}
      <VehicleField control={control} fixed={!!(saved || completes)} />
      <SheetField
        control={control}
        name="type"
        label={t('field.type')}
        options={JOB_TYPES.map((value) => ({ value, label: t(`work.${value}`), icon: TOPIC_ICONS[value] }))}
        onPicked={(picked) => setTypicalInterval(form, picked, unit)}
      />
      <DateTimeField control={control} name="date" label={t('field.date')} />
      <OdometerField form={form} entryId={id} unit={unit} optional />
      <MoneyField control={control} name="cost" label={t('job.cost')} optional />
      <TextField
        control={control}
        name="garage"
        label={t('job.garage')}
        optional
        below={<Suggestions names={garageNames} onPick={(name) => form.set('garage', name)} />}
      />
      <NoteField control={control} name="note" label={t('job.notes')} />
      <FileTiles
        files={files}
        onChange={(changed) => form.set('files', changed)}
        addLabel={t('job.addInvoice')}
        withPdf
      />
      {offer && (
        <ToggleRow
          label={t('job.completes', { name: reminderTitle(format, offer.reminder) })}
          value={offer.accepted}
          onChange={(value) => form.set('acceptsOffer', value)}
        />
      )}
      {!completes && !offer?.accepted && (
        <>
          <ToggleField control={control} name="createsReminder" label={t('job.createReminder')} />
          {createsReminder && <IntervalFields form={form} unit={unit} />}
        </>
      )}
      <MoreFields needed={!!saved?.foreign}>
        <CurrencyFields form={form} cents={(input) => input.cents('cost')} />
      </MoreFields>
    </FormPage>
  );
}

export function JobEditorScreen() {
  return <EntryLoader kind="job" Form={JobForm} />;
}
