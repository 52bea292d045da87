import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { GlyphButton } from '@/components/buttons';
import { ChipChoice } from '@/components/chips';
import { FormPage } from '@/components/form/FormPage';
import { MomentField } from '@/components/form/MomentField';
import { NoteField, NumberField } from '@/components/form/TypedField';
import { leaveScreen } from '@/components/goBack';
import { MissingPage } from '@/components/Page';
import { Band, Footnote, SectionHeading } from '@/components/sections';
import { Txt } from '@/components/Txt';
import { fileChanges } from '@/db/commands/attachments';
import { reportDraft, saveReport } from '@/db/commands/rentals';
import type { Db } from '@/db/connection';
import { attachmentsOf } from '@/db/reads/attachments';
import { rentalById } from '@/db/reads/rentals';
import { BODY_ZONES, isOneOf, REPORT_PHASES, ZONE_CONDITIONS } from '@/domain/vocabulary';
import { OdometerField, placeOdometerRefusal, useFirstAnswer } from '@/features/entries';
import { FileTiles } from '@/features/files';
import { PremiumGate } from '@/features/premium';
import { newId } from '@/lib/newId';
import { attemptWrite } from '@/providers/attempt';
import { type EntryForm, useEntryForm } from '@/providers/useEntryForm';
import { writeLog } from '@/store/openLog';
import { useFormat } from '@/store/selectors';
import { useLog } from '@/store/useLog';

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
        <Txt weight="strong" className="shrink">
          {name}
        </Txt>
        {!detailed && (
          <GlyphButton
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
          { ...report, ...place, id, createdAt: saved?.createdAt ?? tx.now },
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
          void (
            isSaving() || attemptWrite((tx) => reportDraft(place).write(tx.db, { ...values, earlierThatDay: false }))
          ),
      }),
    [subscribe, isSaving, place],
  );

  return (
    <FormPage form={form} title={t(`report.phase.${place.phase}`)} submitLabel={t('report.save')}>
      <Footnote className="pt-3">{t('report.draftHint')}</Footnote>
      <MomentField control={control} name="date" label={t('field.date')} />
      <OdometerField form={form} entryId={id} unit={unit} />
      <NumberField control={control} name="fuelLevel" whole label={t('report.fuelLevel')} suffix="%" />
      <SectionHeading title={t('report.zones')} />
      {BODY_ZONES.map((zone) => (
        <ZoneFields key={zone} form={form} zone={zone} />
      ))}
      <Band />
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

export function ReportScreen() {
  return (
    <PremiumGate need="rentals" staysOpen>
      <LoadedReport />
    </PremiumGate>
  );
}
