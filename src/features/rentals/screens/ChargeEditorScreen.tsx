import { useState } from 'react';

import { Footnote } from '@/components/display/Footnote';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { Suggestions } from '@/components/form/Suggestions';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { deleteLedgerLine } from '@/db/commands/rentalPayments';
import { saveCharge } from '@/db/commands/rentalSettlement';
import { chargeLines } from '@/domain/rentals/charges';
import { DeleteButton } from '@/features/entries/deferred';
import { newId } from '@/lib/runtime/newId';
import { useFormat } from '@/store/selectors';

import { type RentalFormProps, RentalLoader } from '../components/RentalLoader';
import { confirmSettlementChange } from '../confirmSettlementChange';
import { chargeText } from '../moneyText';
import { typedCents } from '../rateValues';

function ChargeForm({ rental, id: lineId }: RentalFormProps) {
  const format = useFormat();
  const { t, money } = format;
  const { contract } = rental;
  const line = chargeLines(rental).find((each) => each.id === lineId) ?? null;
  const [id] = useState(() => line?.id ?? newId());
  const { type = 'other', zone = null, proposed = null } = line ?? {};
  const form = useRecordForm({
    kind: 'charge',
    saved: line,
    defaults: {
      label: line?.label ?? '',
      amount: line?.typed && line.amount === 0 ? format.typed(0, 2) : typedCents(format, line && Math.abs(line.amount)),
      isDiscount: !!line && line.amount < 0,
    },
    read: (input) => ({
      ...{ id, vehicleId: contract.vehicleId, contractId: contract.id, type, zone, typed: true },
      label: input.text('label', { required: type === 'other' }),
      amount: (input.values.isDiscount ? -1 : 1) * (input.cents('amount', { required: true, min: 0 }) ?? 0) || 0,
    }),
    confirmWrite: (write) => confirmSettlementChange(rental, write),
    write: saveCharge,
  });
  const { control } = form;
  const text = line && chargeText(format, rental, { ...line, typed: false });
  return (
    <FormPage
      form={form}
      title={text?.title ?? t('rental.charge.add')}
      actions={
        line && proposed === null && <DeleteButton form={form} remove={(tx) => deleteLedgerLine(tx, 'charge', line)} />
      }
    >
      {!!text?.detail && <Footnote className="pt-3">{text.detail}</Footnote>}
      {proposed === null && (
        <TextField control={control} name="label" label={t('rental.charge.label')} optional={type !== 'other'} />
      )}
      <MoneyField
        control={control}
        name="amount"
        label={t('field.amount')}
        hint={proposed === null ? undefined : t('rental.charge.waiveHint')}
        below={
          !!proposed &&
          line?.amount !== proposed && (
            <Suggestions
              names={[t('rental.charge.proposed', { amount: money(proposed) })]}
              onPick={() => form.set('amount', typedCents(format, proposed))}
            />
          )
        }
      />
      {proposed === null && <ToggleField control={control} name="isDiscount" label={t('rental.charge.discount')} />}
    </FormPage>
  );
}

export function ChargeEditorScreen() {
  return <RentalLoader Form={ChargeForm} />;
}
