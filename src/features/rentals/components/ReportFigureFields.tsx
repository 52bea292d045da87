import { DateTimeField } from '@/components/form/DateTimeField';
import { NumberField } from '@/components/form/NumberField';
import type { EntryForm } from '@/components/form/useEntryForm';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { OdometerField } from '@/features/entries/deferred';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import type { FigureValues } from '../reportValues';

type Props<Values extends FigureValues> = {
  form: EntryForm<Values>;
  reportId: string;
  unit: DistanceUnit;
  fuelAtCheckout?: number;
};

export function ReportFigureFields<Values extends FigureValues>({
  form,
  reportId,
  unit,
  fuelAtCheckout,
}: Props<Values>) {
  const { t, percent } = useFormat();
  const { control } = form as unknown as EntryForm<FigureValues>;
  return (
    <>
      <DateTimeField control={control} name="date" label={t('field.date')} />
      <OdometerField form={form} entryId={reportId} unit={unit} />
      <NumberField
        control={control}
        name="fuelLevel"
        whole
        label={t('report.fuelLevel')}
        suffix="%"
        hint={
          fuelAtCheckout === undefined
            ? undefined
            : joinDetails(t('report.phase.checkout'), percent(fuelAtCheckout / 100))
        }
      />
    </>
  );
}
