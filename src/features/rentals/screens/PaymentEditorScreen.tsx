import { useState } from 'react';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { SheetField } from '@/components/form/SheetField';
import { ToggleField } from '@/components/form/ToggleField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { askYesNo } from '@/components/overlay/askYesNo';
import { deleteLedgerLine, savePayment } from '@/db/commands/rentalPayments';
import { leftToPay, likelyPayment } from '@/domain/rentals/charges';
import { amountsDue } from '@/domain/rentals/ledger';
import { PAYMENT_METHODS } from '@/domain/rentals/rentalSchemas';
import { DeleteButton } from '@/features/entries/deferred';
import { joinDetails } from '@/i18n/format';
import { newId } from '@/lib/runtime/newId';
import { useFormat } from '@/store/selectors';

import { type RentalFormProps, RentalLoader } from '../components/RentalLoader';
import { confirmSettlementChange } from '../confirmSettlementChange';
import { typedCents } from '../rateValues';

function PaymentForm({ rental, id: savedId }: RentalFormProps) {
  const format = useFormat();
  const { t, money, today } = format;
  const { contract, payments } = rental;
  const saved = payments.find((payment) => payment.id === savedId) ?? null;
  const [id] = useState(() => saved?.id ?? newId());
  const { least, most } = likelyPayment(
    { ...rental, payments: payments.filter((payment) => payment.id !== id) },
    today,
  );
  // On a cancelled contract, money can only be on its way back.
  const expected =
    contract.state === 'cancelled' ? least : amountsDue(rental, today).find(({ open }) => open > 0)?.open;
  const shown = saved?.amount ?? expected ?? 0;
  const form = useRecordForm({
    kind: 'payment',
    saved,
    defaults: {
      date: saved?.date ?? today,
      amount: typedCents(format, Math.abs(shown)),
      method: (saved ?? payments.at(-1))?.method ?? null,
      isRefund: shown < 0,
    },
    read: (input) => ({
      ...{ id, vehicleId: contract.vehicleId, contractId: contract.id, method: input.values.method },
      date: input.day('date', { required: true }) ?? '',
      amount: (input.values.isRefund ? -1 : 1) * (input.cents('amount', { required: true }) ?? 0),
    }),
    async confirm(entered) {
      const isLikely = entered.amount === saved?.amount || (entered.amount >= least && entered.amount <= most);
      const amount = money(Math.abs(entered.amount));
      const question =
        entered.amount > 0
          ? {
              title: t('rental.receipt.tooMuchTitle'),
              text: t('rental.receipt.tooMuchText', { amount, left: money(most) }),
            }
          : {
              title: t('rental.receipt.overRefundTitle'),
              text: t('rental.receipt.overRefundText', { amount, paid: money(-least) }),
            };
      const agreed =
        (isLikely || (await askYesNo({ ...question, yes: t('common.save') }))) &&
        (await confirmSettlementChange(rental, (tx) => savePayment(tx, entered)));
      return agreed ? entered : null;
    },
    write: savePayment,
  });
  const { control } = form;
  const methods = [
    { value: null, label: t('rental.method.none') },
    ...PAYMENT_METHODS.map((value) => ({ value, label: t(`rental.method.${value}`) })),
  ];
  return (
    <FormPage
      form={form}
      title={t(saved ? 'rental.receipt.edit' : 'rental.receipt.add')}
      actions={saved && <DeleteButton form={form} remove={(tx) => deleteLedgerLine(tx, 'payment', saved)} />}
    >
      <MoneyField
        control={control}
        name="amount"
        label={t('field.amount')}
        hint={saved ? undefined : joinDetails(t('rental.settle.owed'), money(leftToPay(rental, today)))}
      />
      <DateTimeField control={control} name="date" label={t('field.date')} />
      <SheetField control={control} name="method" label={t('rental.method.label')} options={methods} />
      <ToggleField
        control={control}
        name="isRefund"
        label={t('rental.receipt.refund')}
        hint={t('rental.receipt.refundHint')}
      />
    </FormPage>
  );
}

export function PaymentEditorScreen() {
  return <RentalLoader Form={PaymentForm} />;
}
