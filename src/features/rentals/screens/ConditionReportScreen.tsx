import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { tryWrite } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { FormPage } from '@/components/form/FormPage';
import { useEntryForm } from '@/components/form/useEntryForm';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { MissingPage } from '@/components/layout/MissingPage';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { fileChanges } from '@/db/commands/attachments';
import { reportDraft, saveReport } from '@/db/commands/conditionReports';
import type { Db } from '@/db/connection';
import { rentalById } from '@/db/reads/rentals';
import { rowsById } from '@/db/rows';
import type { Transaction } from '@/db/transaction';
import { changedFields } from '@/domain/records/changedFields';
import { BODY_ZONES, isOneOf, REPORT_PHASES } from '@/domain/records/vocabulary';
import { BINDING_STATES, isErased } from '@/domain/rentals/contracts';
import { damageKnownAt } from '@/domain/rentals/damage';
import { isFinalReport, photoIdsOf, reportOfPhase } from '@/domain/rentals/reports';
import { placeOdometerRefusal, useFirstAnswer } from '@/features/entries/deferred';
import { newId } from '@/lib/runtime/newId';
import { writeLog } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { RentalGate } from '../components/RentalGate';
import { ReportFigureFields } from '../components/ReportFigureFields';
import { SignatureField } from '../components/SignatureField';
import { ZoneFields } from '../components/ZoneFields';
import { confirmSettlementChange } from '../confirmSettlementChange';
import { openPdf } from '../documents/openPdf';
import { filesOf, readReport, reportDefaults, type ReportValues } from '../reportValues';
import { useReportDraft } from '../useReportDraft';

type Params = { contractId?: string; phase?: string; id?: string };

/** Null unless this report can still be filled in. */
async function reportInProgress(db: Db, { contractId = '', phase, id }: Params) {
  const rental = await rentalById(db, contractId);
  if (!rental || !isOneOf(REPORT_PHASES, phase)) return null;
  // Two devices can each have made one.
  const saved = rental.reports.find((report) => report.phase === phase && (!id || report.id === id)) ?? null;
  if (saved ? isFinalReport(saved, rental.reports) : !BINDING_STATES.includes(rental.contract.state)) return null;
  const place = { vehicleId: rental.vehicle.id, contractId, phase };
  const photos = await rowsById(db, 'attachment', saved ? photoIdsOf(saved) : []);
  return { place, saved, photos, rental };
}

type Props = NonNullable<Awaited<ReturnType<typeof reportInProgress>>> & { draft: Partial<ReportValues> };

function ReportForm({ place, saved, photos, rental, draft }: Props) {
  const format = useFormat();
  const { t } = format;
  const [id] = useState(() => saved?.id ?? newId());
  const { vehicle, contract } = rental;
  const unit = vehicle.distanceUnit;
  const known = damageKnownAt(rental, place.phase);
  const [untouched] = useState(() => reportDefaults(format, vehicle, saved, photos, known));
  const writeOf = (report: ReturnType<typeof readReport>, values: ReportValues) => (tx: Transaction) =>
    saveReport(tx, { ...report, ...place, id }, fileChanges(photos, filesOf(values)), values);
  const checkout = place.phase === 'return' ? reportOfPhase(rental.reports, 'checkout') : undefined;
  const form = useEntryForm({
    // The draft holds only what was changed, so damage that became known since still shows.
    defaults: { ...untouched, ...draft },
    guardsLeaving: false,
    read: (input) => readReport(input, unit),
    placeRefusal: (reason) => placeOdometerRefusal(reason, unit),
    confirm: async (report, values) =>
      (await confirmSettlementChange(rental, writeOf(report, values))) ? report : null,
    save: (report, values) => writeLog(writeOf(report, values)),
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
            isSaving() ||
            tryWrite((tx) =>
              reportDraft(place).write(tx.db, changedFields(untouched, { ...values, earlierThatDay: false })),
            )
          ),
      }),
    [subscribe, isSaving, place, untouched],
  );

  return (
    <FormPage form={form} title={t(`report.phase.${place.phase}`)} submitLabel={t('report.save')}>
      <Footnote className="pt-3">{t('report.draftHint')}</Footnote>
      <ReportFigureFields form={form} reportId={id} unit={unit} fuelAtCheckout={checkout?.fuelLevel} />
      <SectionHeading title={t('report.zones')} />
      {BODY_ZONES.map((zone) => (
        <ZoneFields key={zone} form={form} zone={zone} known={known} />
      ))}
      {!isErased(contract) && (
        <>
          <SectionDivider />
          <SectionHeading title={t('report.signature')} />
          <SignatureField signature={signature} onChange={(signed) => form.set('signature', signed)} />
        </>
      )}
    </FormPage>
  );
}

export function ConditionReportScreen() {
  const { contractId, phase, id } = useLocalSearchParams<Params>();
  const found = useFirstAnswer(useLog(reportInProgress, { contractId, phase, id }));
  const draft = useReportDraft(found?.place);
  return found && draft ? (
    <RentalGate rental={found.rental}>
      <ReportForm {...found} draft={draft} />
    </RentalGate>
  ) : (
    <MissingPage record={found && undefined} />
  );
}
