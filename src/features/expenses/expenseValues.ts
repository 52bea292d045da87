import type { StoredFile } from '@/db/commands/attachments';
import type { InputReader } from '@/domain/input/inputReader';
import { fromCents } from '@/domain/measures/units';
import type { RefusalReason } from '@/domain/records/refusal';
import { BILL_TYPES, type CostCategory, isOneOf, type RepeatPeriod } from '@/domain/records/vocabulary';
import { currencyDefaults, type CurrencyValues, type EntryProps, readPayment } from '@/features/entries/deferred';
import type { Format } from '@/i18n/format';
import { currentFormat } from '@/store/selectors';

export type ExpenseValues = CurrencyValues &
  Record<'vehicleId' | 'amount' | 'date' | 'note' | 'endDate' | 'borrowed', string> & {
    category: CostCategory;
    repeat: RepeatPeriod | 'none';
    isRefund: boolean;
    changesLater: boolean;
    files: StoredFile[];
    /** The user's answers to the offers to complete a reminder, by its id. */
    offerAnswers: Record<string, boolean>;
  };

export const expenseDefaults = (
  format: Format,
  { saved, vehicle, completes, files }: EntryProps<'expense'>,
): ExpenseValues => ({
  ...currencyDefaults(format, saved ?? { amount: null, foreign: null }),
  vehicleId: vehicle.id,
  category: saved?.category ?? (isOneOf(BILL_TYPES, completes?.type) ? completes.type : 'other'),
  amount: format.typed(saved && fromCents(saved.foreign?.amount ?? Math.abs(saved.amount)), 2),
  isRefund: !!saved && saved.amount < 0,
  date: saved?.date ?? format.today,
  note: saved?.note ?? completes?.title ?? '',
  repeat: 'none',
  endDate: '',
  borrowed: '',
  // Correcting an amount that was set by hand leaves the others alone.
  changesLater: !saved?.generated || saved.amount === saved.generated.amount,
  files,
  offerAnswers: {},
});

export function readExpense(input: InputReader<ExpenseValues>, id: string) {
  const { vehicleId, category, repeat, isRefund } = input.values;
  const { amount, foreign } = readPayment(input, input.cents('amount', { required: true }));
  const date = input.day('date', { required: true, future: repeat !== 'none' }) ?? '';
  const recurring = repeat === 'none' ? null : { repeat, endDate: input.day('endDate', { future: true }) };
  return {
    id,
    vehicleId,
    category,
    amount: (isRefund ? -1 : 1) * (amount ?? 0),
    foreign,
    date,
    note: input.note('note'),
    borrowed: category === 'finance' ? input.cents('borrowed', { min: 0 }) : null,
    recurring,
  };
}

export const placeEndRefusal = ({ code }: RefusalReason) =>
  code === 'endBeforeStart' ? { name: 'endDate' as const, message: currentFormat().t('refusal.endBeforeStart') } : null;
