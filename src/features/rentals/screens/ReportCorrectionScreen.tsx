import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { FormPage } from '@/components/form/FormPage';
import { NoteField } from '@/components/form/NoteField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { correctReport } from '@/db/commands/conditionReports';
import type { VehicleRow } from '@/db/schema';
import type { ConditionReport } from '@/domain/rentals/reports';
import { placeOdometerRefusal, readingDefaults } from '@/features/entries/deferred';
import { useFormat } from '@/store/selectors';

import { type RentalFormProps, RentalLoader } from '../components/RentalLoader';
import { ReportFigureFields } from '../components/ReportFigureFields';
import { readFigures } from '../reportValues';

function CorrectionForm({ report, vehicle }: { report: ConditionReport; vehicle: VehicleRow }) {
  const format = useFormat();
  const { t } = format;
  const unit = vehicle.distanceUnit;
  const form = useRecordForm({
    kind: 'report',
    saved: report,
    defaults: { ...readingDefaults(format, vehicle, report), fuelLevel: format.typed(report.fuelLevel), note: '' },
    read: (input) => ({ ...report, ...readFigures(input, unit), note: input.note('note') }),
    placeRefusal: (reason) => placeOdometerRefusal(reason, unit),
    write: (tx, corrected, { note }, values) => correctReport(tx, corrected, note, values),
    onSaved: (undo) => leaveWithMessage(t('common.saved'), undo),
  });
  return (
    <FormPage form={form} title={t('report.correction.add')}>
      <Footnote className="pt-3">{t('report.correction.intro')}</Footnote>
      <ReportFigureFields form={form} reportId={report.id} unit={unit} />
      <NoteField control={form.control} name="note" label={t('field.note')} />
    </FormPage>
  );
}

function NamedReport({ rental, id }: RentalFormProps) {
  const report = rental.reports.find((each) => each.id === id);
  return report ? <CorrectionForm report={report} vehicle={rental.vehicle} /> : <MissingPage record={null} />;
}

export function ReportCorrectionScreen() {
  return <RentalLoader Form={NamedReport} />;
}
