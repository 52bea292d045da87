import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { tryWrite } from '@/components/actions/tryAction';
import { ChipChoice } from '@/components/controls/ChipChoice';
import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Footnote';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { NoteField } from '@/components/form/NoteField';
import { NumberField } from '@/components/form/NumberField';
import { type EntryForm, useEntryForm } from '@/components/form/useEntryForm';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { MissingPage } from '@/components/layout/MissingPage';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { fileChanges } from '@/db/commands/attachments';
import { reportDraft, saveReport } from '@/db/commands/rentals';
import type { Db } from '@/db/connection';
import { attachmentsOf } from '@/db/reads/attachments';
import { rentalById } from '@/db/reads/rentals';
import { withDefaults } from '@/domain/records/schemas';
import { BODY_ZONES, isOneOf, REPORT_PHASES, ZONE_CONDITIONS } from '@/domain/records/vocabulary';
import { OdometerField, placeOdometerRefusal, useFirstAnswer } from '@/features/entries';
import { FileTiles } from '@/features/files';
import { PremiumGate } from '@/features/premium';
import { newId } from '@/lib/runtime/newId';
import { writeLog } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { SignatureField } from '../components/SignatureField';
import { openPdf } from '../documents/openPdf';
import { filesOf, readReport, reportDefaults, type ReportValues, type Zone } from '../reportValues';

/** Null unless this report can still be filled in. */
async function reportInProgress(db: Db, { contractId, phase }: { contractId: string; phase: string }) {
  const rental = await rentalById(db, contractId);
  if (rental?.contract.state !== 'active' || !isOneOf(REPORT_PHASES, phase)) return null;
  const saved = rental.reports.find((report) => report.phase === phase) ?? null;
  if (saved?.signatureId) return null;
  const place = { vehicleId: rental.vehicle.id, contractId, phase };
  const photos = (await attachmentsOf(db, saved?.id ?? '')).filter(({ id }) => id !== saved?.pdfId);
  return { place, saved, photos, vehicle: rental.vehicle, draft: await reportDraft<ReportValues>(place).read(db) };
}

type Props = NonNullable<Awaited<ReturnType<typeof reportInProgress>>>;

function ZoneFields({ form: { control, set }, zone }: { form: EntryForm<ReportValues>; zone: Zone }) {
  const { t } = useFormat();
  const [condition, note, photos] = useWatch({ control, name: [`${zone}Condition`, `${zone}Note`, `${zone}Photos`] });
  const [opened, setOpened] = useState(!!note || photos.length > 0);
  const name = t(`report.zone.${zone}`);
  const detailed = opened || condition !== 'ok';
  const pick = (value: typeof condition) => {
    if (value !== 'ok') setOpened(true);
    set(`${zone}Condition`, value);
  };
  return (
    <View role="group" aria-label={name}>
      <View className="min-h-11 flex-row items-center justify-between pl-4 pr-1">
        <AppText weight="strong" className="shrink">
          {name}
        </AppText>
        {!detailed && (
          <IconButton
            icon="camera-outline"
            tone="accent"
            label={t('report.addDetails', { name })}
            onPress={() => setOpened(true)}
          />
        )}
      </View>
      <View className="flex-row px-4">
        <ChipChoice
          label={name}
          options={ZONE_CONDITIONS.map((value) => ({ value, label: t(`report.condition.${value}`) }))}
          value={condition}
          onChange={pick}
        />
      </View>
      {detailed && <NoteField control={control} name={`${zone}Note`} label={t('field.note')} />}
      {detailed && (
        <FileTiles
          files={photos}
          onChange={(changed) => set(`${zone}Photos`, changed)}
          addLabel={t('vehicle.addPhoto')}
          most={1}
        />
      )}
    </View>
  );
}

function ReportForm({ place, saved, photos, vehicle, draft }: Props) {
  const format = useFormat();
  const { t } = format;
  const [id] = useState(() => saved?.id ?? newId());
  const unit = vehicle.distanceUnit;
  const form = useEntryForm({
    defaults: draft ?? reportDefaults(format, vehicle, saved, photos),
    guardsLeaving: false,
    read: (input) => readReport(input, unit),
    placeRefusal: (reason) => placeOdometerRefusal(reason, unit),
    save: (report, values) =>
      writeLog((tx) =>
        saveReport(
          tx,
          withDefaults('report', { ...report, ...place, id, createdAt: saved?.createdAt ?? tx.now }),
          fileChanges(photos, filesOf(values)),
          values,
        ),
      ),
    onSaved() {
      leaveScreen();
      void openPdf(place.contractId, id);
    },
  });
  const { control, subscribe, isSaving } = form;
  const signature = useWatch({ control, name: 'signature' });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void (isSaving() || tryWrite((tx) => reportDraft(place).write(tx.db, { ...values, earlierThatDay: false }))),
      }),
    [subscribe, isSaving, place],
  );

  return (
    <FormPage form={form} title={t(`report.phase.${place.phase}`)} submitLabel={t('report.save')}>
      <Footnote className="pt-3">{t('report.draftHint')}</Footnote>
      <DateTimeField control={control} name="date" label={t('field.date')} />
      <OdometerField form={form} entryId={id} unit={unit} />
      <NumberField control={control} name="fuelLevel" whole label={t('report.fuelLevel')} suffix="%" />
      <SectionHeading title={t('report.zones')} />
      {BODY_ZONES.map((zone) => (
        <ZoneFields key={zone} form={form} zone={zone} />
      ))}
      <SectionDivider />
      <SectionHeading title={t('report.signature')} />
      <SignatureField signature={signature} onChange={(signed) => form.set('signature', signed)} />
    </FormPage>
  );
}

function LoadedReport() {
  const { contractId = '', phase = '' } = useLocalSearchParams<{ contractId?: string; phase?: string }>();
  const found = useFirstAnswer(useLog(reportInProgress, { contractId, phase }));
  return found ? <ReportForm {...found} /> : <MissingPage record={found} />;
}

export function ConditionReportScreen() {
  return (
    <PremiumGate need="rentals" staysOpen>
      <LoadedReport />
    </PremiumGate>
  );
}
