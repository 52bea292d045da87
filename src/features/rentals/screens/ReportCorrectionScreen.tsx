import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { FormPage } from '@/components/form/FormPage';
import { NoteField } from '@/components/form/NoteField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { correctReport } from '@/db/commands/conditionReports';
import type { Rental } from '@/db/reads/rentals';
import type { ConditionReport } from '@/domain/rentals/reports';
import { placeOdometerRefusal, readingDefaults } from '@/features/entries/deferred';
import { useFormat } from '@/store/selectors';

import { type RentalFormProps, RentalLoader } from '../components/RentalLoader';
import { ReportFigureFields } from '../components/ReportFigureFields';
import { confirmSettlementChange } from '../confirmSettlementChange';
import { readFigures } from '../reportValues';

function CorrectionForm({ report, rental }: { report: ConditionReport; rental: Rental }) {
  const { vehicle } = rental;
  const format = useFormat();
  const { t } = format;
  const unit = vehicle.distanceUnit;
  const form = useRecordForm({
    kind: 'report',
    saved: report,
    defaults: { ...readingDefaults(format, vehicle, report), fuelLevel: format.typed(report.fuelLevel), note: '' },
    read: (input) => ({ ...report, ...readFigures(input, unit), note: input.note('note') }),
    placeRefusal: (reason) => placeOdometerRefusal(reason, unit),
    confirmWrite: (write) => confirmSettlementChange(rental, write),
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
  return report ? <CorrectionForm report={report} rental={rental} /> : <MissingPage record={null} />;
}

export function ReportCorrectionScreen() {
  return <RentalLoader Form={NamedReport} />;
}
