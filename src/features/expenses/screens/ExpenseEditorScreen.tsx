import { Redirect, router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { MoreFields } from '@/components/form/MoreFields';
import { NoteField } from '@/components/form/NoteField';
import { SheetField } from '@/components/form/SheetField';
import { ToggleField } from '@/components/form/ToggleField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { LinkRow } from '@/components/lists/LinkRow';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { fileChanges } from '@/db/commands/attachments';
import { saveExpense } from '@/db/commands/expenses';
import { undoable } from '@/db/commands/undo';
import { openReminders } from '@/db/reads/reminders';
import { reminderOffers } from '@/domain/reminders/reminderOffers';
import {
  CurrencyFields,
  DeleteEntryButton,
  EntryLoader,
  type EntryProps,
  useChosenVehicle,
  VehicleField,
} from '@/features/entries/deferred';
import { FileTiles } from '@/features/files/deferred';
import { reminderTitle } from '@/features/reminders';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { categoryChoices } from '../categoryChoices';
import { confirmSeriesEdit } from '../confirmSeriesEdit';
import { expenseDefaults, type ExpenseValues, placeEndRefusal, readExpense } from '../expenseValues';
import { repeatChoices } from '../repeatChoices';

const AMOUNT_FIELDS = ['amount', 'isRefund', 'rate', 'converted'] as const;

function ExpenseForm(entry: EntryProps<'expense'>) {
  const { id, saved, completes } = entry;
  const format = useFormat();
  const { t, today } = format;
  const seriesId = saved?.seriesId;
  const defaults = expenseDefaults(format, entry);
  const open = useLog(openReminders, { today }) ?? [];
  const offersFor = ({
    category: type,
    offerAnswers,
    isRefund,
    ...bill
  }: Pick<ExpenseValues, 'vehicleId' | 'category' | 'date' | 'offerAnswers' | 'isRefund'>) =>
    saved || completes || isRefund ? [] : reminderOffers(open, { ...bill, type }, offerAnswers, today);

  const form = useRecordForm({
    kind: 'expense',
    saved,
    defaults,
    read: (input) => readExpense(input, id),
    confirmWrite: seriesId ? (write) => confirmSeriesEdit(seriesId, write, id) : undefined,
    placeRefusal: placeEndRefusal,
    async write(tx, expense, { recurring, amount, borrowed }, values) {
      const reminderIds = completes
        ? [completes.id]
        : offersFor(values).flatMap(({ reminder, accepted }) => (accepted ? reminder.id : []));
      const changesPrice = !!seriesId && values.changesLater && amount !== saved.amount;
      const undo = await undoable(tx, () =>
        saveExpense(tx, expense, {
          recurring,
          changesPrice,
          borrowed,
          completes: reminderIds,
          files: fileChanges(entry.files, values.files),
        }),
      );
      return { isCompleting: reminderIds.length > 0, undo: changesPrice ? undo : null };
    },
    onSaved: ({ isCompleting, undo }) =>
      leaveWithMessage(t(isCompleting ? 'reminder.completed' : 'common.saved'), undo),
  });
  const { control } = form;
  const [vehicleId, category, date, offerAnswers, isRefund, repeat, files] = useWatch({
    control,
    name: ['vehicleId', 'category', 'date', 'offerAnswers', 'isRefund', 'repeat', 'files'],
  });
  const vehicle = useChosenVehicle(entry.vehicle)(vehicleId);
  const isAmountChanged = useWatch({
    control,
    compute: (values) => !!seriesId && AMOUNT_FIELDS.some((name) => values[name] !== defaults[name]),
  });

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
      <MoneyField
        control={control}
        name="amount"
        label={t('field.amount')}
        currency={useWatch({ control, name: 'currency' })}
        autoFocus={!saved}
      />
      {isAmountChanged && <ToggleField control={control} name="changesLater" label={t('series.changesLater')} />}
      {category === 'finance' && vehicle.borrowed === null && (
        <MoneyField
          control={control}
          name="borrowed"
          label={t('vehicle.borrowed')}
          hint={t('expense.borrowedHint')}
          optional
        />
      )}
      <DateTimeField control={control} name="date" label={t('field.date')} future={repeat !== 'none'} />
      <NoteField control={control} name="note" label={t('field.note')} />
      {seriesId ? (
        <LinkRow
          icon="repeat-outline"
          label={t('series.edit')}
          onPress={() => router.replace({ pathname: '/series', params: { id: seriesId } })}
        />
      ) : (
        <SheetField
          control={control}
          name="repeat"
          label={t('expense.repeats')}
          options={[{ value: 'none', label: t('repeat.none') }, ...repeatChoices(format)]}
        />
      )}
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
      {offersFor({ vehicleId, category, date, offerAnswers, isRefund }).map(({ reminder, accepted }) => (
        <ToggleRow
          key={reminder.id}
          label={t('job.completes', { name: reminderTitle(format, reminder) })}
          value={accepted}
          onChange={(value) => form.set('offerAnswers', { ...offerAnswers, [reminder.id]: value })}
        />
      ))}
      <FileTiles
        files={files}
        onChange={(changed) => form.set('files', changed)}
        addLabel={t('file.addReceipt')}
        withPdf
      />
      <MoreFields needed={isRefund || !!saved?.foreign}>
        <ToggleField control={control} name="isRefund" label={t('expense.refund')} hint={t('expense.refundHint')} />
        <CurrencyFields form={form} cents={(input) => input.cents('amount')} />
      </MoreFields>
    </FormPage>
  );
}

/** A linked expense is edited through its source. */
function OwnExpenseForm(props: EntryProps<'expense'>) {
  const source = props.saved?.source;
  if (source !== 'fill' && source !== 'job') return <ExpenseForm {...props} />;
  return <Redirect href={{ pathname: source === 'fill' ? '/fuel' : '/maintenance', params: { id: props.id } }} />;
}

export function ExpenseEditorScreen() {
  return <EntryLoader kind="expense" Form={OwnExpenseForm} />;
}
