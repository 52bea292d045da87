import { Redirect } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { Footnote } from '@/components/display/Footnote';
import { ChipField } from '@/components/form/ChipField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { NoteField } from '@/components/form/NoteField';
import { SheetField } from '@/components/form/SheetField';
import { ToggleField } from '@/components/form/ToggleField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { changePriceFrom, saveExpense, startSeries } from '@/db/commands/expenses';
import { fromCents } from '@/domain/measures/units';
import { BILL_TYPES, type CostCategory, isOneOf, REPEAT_PERIODS, type RepeatPeriod } from '@/domain/records/vocabulary';
import { DeleteEntryButton, EntryLoader, type EntryProps, VehicleField } from '@/features/entries';
import { reminderTitle } from '@/features/reminders';
import { showToastMessage } from '@/providers/ToastHost';
import { writeLog } from '@/store/profile/currentProfile';
import { useFormat } from '@/store/selectors';

import { categoryChoices } from '../categoryChoices';

type ExpenseValues = Record<'vehicleId' | 'amount' | 'date' | 'note' | 'endDate', string> & {
  category: CostCategory;
  repeat: RepeatPeriod | 'none';
  changesLater: boolean;
};

function ExpenseForm({ id, saved, vehicle, completes }: EntryProps<'expense'>) {
  const format = useFormat();
  const { t } = format;
  const { seriesId = null, period = null } = saved ?? {};
  const defaults: ExpenseValues = {
    vehicleId: vehicle.id,
    category: saved?.category ?? (isOneOf(BILL_TYPES, completes?.type) ? completes.type : 'other'),
    amount: format.typed(saved && fromCents(saved.amount), 2),
    date: saved?.date ?? format.today,
    note: saved?.note ?? completes?.title ?? '',
    repeat: 'none',
    endDate: '',
    changesLater: true,
  };

  const form = useEntryForm({
    defaults,
    read(input) {
      const { vehicleId, category, repeat } = input.values;
      const amount = input.cents('amount', { required: true }) ?? 0;
      const date = input.day('date', { required: true }) ?? '';
      const endDate = repeat === 'none' ? null : input.day('endDate', { future: true });
      if (endDate && endDate < date) input.reject('endDate', { code: 'endBeforeStart' });
      return { id, vehicleId, category, amount, date, note: input.note('note'), seriesId, period, endDate };
    },
    async save(expense, { repeat, changesLater }) {
      const { amount, date: startDate } = expense;
      await writeLog(async (tx) => {
        if (repeat !== 'none') {
          const series = { ...expense, id: tx.newId(), repeat, startDate, prices: [{ fromPeriod: 0, amount }] };
          return startSeries(tx, series, { completes: completes?.id, replaces: saved?.id });
        }
        await saveExpense(tx, expense, { completes: completes?.id });
        if (seriesId && changesLater && amount !== saved?.amount)
          await changePriceFrom(tx, seriesId, period ?? 0, amount);
      });
      showToastMessage(t(completes ? 'reminder.completed' : 'common.saved'));
    },
  });
  const { control } = form;
  const [repeat, amount] = useWatch({ control, name: ['repeat', 'amount'] });
  const repeats = (['none', ...REPEAT_PERIODS] as const).map((value) => ({ value, label: t(`repeat.${value}`) }));

  return (
    <FormPage
      form={form}
      title={t(saved ? 'expense.edit' : 'expense.add')}
      actions={saved && <DeleteEntryButton entry={{ kind: 'expense', id }} form={form} />}
    >
      {completes && (
        <Footnote className="pt-3">{t('reminder.willComplete', { name: reminderTitle(format, completes) })}</Footnote>
      )}
      <VehicleField control={control} fixed={!!(seriesId || completes)} />
      <SheetField control={control} name="category" label={t('field.category')} options={categoryChoices(format)} />
      <MoneyField control={control} name="amount" label={t('field.amount')} autoFocus={!saved} />
      {seriesId && amount !== defaults.amount && (
        <ToggleField control={control} name="changesLater" label={t('series.changesLater')} />
      )}
      <DateTimeField control={control} name="date" label={t('field.date')} />
      <NoteField control={control} name="note" label={t('field.note')} />
      {!seriesId && <ChipField control={control} name="repeat" label={t('expense.repeats')} options={repeats} />}
      {repeat !== 'none' && (
        <DateTimeField
          control={control}
          name="endDate"
          label={t('series.ends')}
          hint={t('series.catchUp')}
          optional
          future
        />
      )}
    </FormPage>
  );
}

/** A linked expense is edited through its source. */
function OwnExpenseForm(props: EntryProps<'expense'>) {
  const source = props.saved?.source ?? 'own';
  if (source === 'own') return <ExpenseForm {...props} />;
  return <Redirect href={{ pathname: source === 'fill' ? '/fuel' : '/maintenance', params: { id: props.id } }} />;
}

export function ExpenseEditorScreen() {
  return <EntryLoader kind="expense" Form={OwnExpenseForm} />;
}
