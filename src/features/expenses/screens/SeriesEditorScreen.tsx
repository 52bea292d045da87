import { Footnote } from '@/components/display/Footnote';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { NoteField } from '@/components/form/NoteField';
import { SheetField } from '@/components/form/SheetField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { EntryRow } from '@/components/lists/EntryRow';
import { GroupHeading } from '@/components/lists/GroupHeading';
import { changeSeries } from '@/db/commands/expenses';
import { periodDate } from '@/domain/costs/recurring';
import type { SeriesRecord } from '@/domain/records/kinds';
import { EntryLoader, type EntryProps } from '@/features/entries';
import { writeLog } from '@/store/profile/currentProfile';
import { useFormat } from '@/store/selectors';

import { categoryChoices } from '../categoryChoices';

function SeriesForm({ series }: { series: SeriesRecord }) {
  const format = useFormat();
  const { t } = format;
  const form = useEntryForm({
    defaults: { category: series.category, note: series.note, endDate: series.endDate ?? '' },
    read(input) {
      const endDate = input.day('endDate', { future: true });
      if (endDate && endDate < series.startDate) input.reject('endDate', { code: 'endBeforeStart' });
      return { ...series, category: input.values.category, note: input.note('note'), endDate };
    },
    save: (changed) => writeLog((tx) => changeSeries(tx, series, changed)),
  });
  const { control } = form;

  return (
    <FormPage form={form} title={t('series.edit')}>
      <SheetField control={control} name="category" label={t('field.category')} options={categoryChoices(format)} />
      <NoteField control={control} name="note" label={t('field.note')} />
      <DateTimeField control={control} name="endDate" label={t('series.ends')} optional future />
      <GroupHeading title={t(`repeat.${series.repeat}`)} />
      {series.prices.map(({ fromPeriod, amount }) => (
        <EntryRow
          key={fromPeriod}
          lined
          title={t('series.priceFrom', { date: format.day(periodDate(series, fromPeriod)) })}
          figure={format.money(amount)}
        />
      ))}
      <Footnote>{t('series.priceHint')}</Footnote>
    </FormPage>
  );
}

function SavedSeriesForm({ saved }: EntryProps<'series'>) {
  return saved ? <SeriesForm series={saved} /> : <MissingPage record={null} />;
}

export function SeriesEditorScreen() {
  return <EntryLoader kind="series" Form={SavedSeriesForm} />;
}
