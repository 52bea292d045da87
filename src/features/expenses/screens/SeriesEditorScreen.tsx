import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { NoteField } from '@/components/form/NoteField';
import { SheetField } from '@/components/form/SheetField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { EntryRow } from '@/components/lists/EntryRow';
import { saveSeries } from '@/db/commands/series';
import { undoable } from '@/db/commands/undo';
import { periodDate, withPriceFrom } from '@/domain/costs/recurring';
import { fromCents } from '@/domain/measures/units';
import type { SeriesRecord } from '@/domain/records/schemas';
import { DeleteEntryButton, EntryLoader, type EntryProps, VehicleField } from '@/features/entries/deferred';
import { useFormat } from '@/store/selectors';

import { categoryChoices } from '../categoryChoices';
import { confirmSeriesEdit } from '../confirmSeriesEdit';
import { placeEndRefusal } from '../expenseValues';
import { repeatChoices } from '../repeatChoices';

function SeriesForm({ series }: { series: SeriesRecord }) {
  const format = useFormat();
  const { t } = format;
  const { id, vehicleId, category, note, repeat, startDate } = series;
  const form = useRecordForm({
    kind: 'series',
    saved: series,
    defaults: {
      vehicleId,
      category,
      note,
      repeat,
      startDate,
      endDate: series.endDate ?? '',
      amount: format.typed(fromCents(Math.abs(series.prices[0]?.amount ?? 0)), 2),
    },
    read: (input) => ({
      ...series,
      firstAmount: Math.sign(series.prices[0]?.amount ?? 1) * (input.cents('amount', { required: true }) ?? 0),
      vehicleId: input.values.vehicleId,
      category: input.values.category,
      repeat: input.values.repeat,
      note: input.note('note'),
      startDate: input.day('startDate', { required: true, future: true }) ?? '',
      endDate: input.day('endDate', { future: true }),
    }),
    confirmWrite: (write) => confirmSeriesEdit(id, write),
    placeRefusal: placeEndRefusal,
    write: (tx, changed, { firstAmount }) =>
      undoable(tx, () =>
        saveSeries(tx, firstAmount === series.prices[0]?.amount ? changed : withPriceFrom(changed, 0, firstAmount)),
      ),
    onSaved: (undo) => leaveWithMessage(t('common.saved'), undo),
  });
  const { control } = form;

  return (
    <FormPage
      form={form}
      title={t('series.edit')}
      actions={<DeleteEntryButton entry={{ kind: 'series', id }} form={form} />}
    >
      <VehicleField control={control} />
      <SheetField control={control} name="category" label={t('field.category')} options={categoryChoices(format)} />
      <MoneyField
        control={control}
        name="amount"
        label={t(series.prices.length > 1 ? 'series.firstAmount' : 'field.amount')}
      />
      <NoteField control={control} name="note" label={t('field.note')} />
      <SheetField control={control} name="repeat" label={t('expense.repeats')} options={repeatChoices(format)} />
      <DateTimeField control={control} name="startDate" label={t('series.starts')} future />
      <DateTimeField control={control} name="endDate" label={t('series.ends')} optional future />

      {series.prices.slice(1).map(({ fromPeriod, amount }) => (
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
