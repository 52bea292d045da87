import { useFormState, useWatch } from 'react-hook-form';

import { ChipField } from '@/components/form/ChipField';
import { MoreFields } from '@/components/form/MoreFields';
import { NoteField } from '@/components/form/NoteField';
import { ToggleField } from '@/components/form/ToggleField';
import type { EntryForm } from '@/components/form/useEntryForm';
import type { FillRecord } from '@/domain/records/schemas';
import { CurrencyFields } from '@/features/entries/deferred';
import { FileTiles } from '@/features/files/deferred';
import { useFormat } from '@/store/selectors';

import { type FillValues, paidCents, PAYMENTS } from '../fillValues';
import { wordingOf } from '../fuelText';

/** What few fill-ups need. */
export function FillDetails({ form, saved }: { form: EntryForm<FillValues>; saved: FillRecord | null }) {
  const { t } = useFormat();
  const { control } = form;
  const [fuel, missedBefore, payment, files] = useWatch({
    control,
    name: ['fuel', 'missedBefore', 'payment', 'files'],
  });
  const { errors } = useFormState({ control, name: 'total' });
  return (
    <MoreFields
      needed={
        missedBefore || payment !== 'paid' || !!saved?.note || !!saved?.foreign || files.length > 0 || !!errors.total
      }
    >
      <ChipField
        control={control}
        name="payment"
        label={t('fill.price')}
        options={PAYMENTS.map((value) => ({ value, label: t(`fill.payment.${value}`) }))}
      />
      {payment === 'paid' && (
        <CurrencyFields
          form={form}
          cents={paidCents}
          onPicked={() => saved || form.getValues('isUnitPriceTyped') || form.set('unitPrice', '')}
        />
      )}
      <ToggleField control={control} name="missedBefore" label={t(`${wordingOf(fuel)}.missedBefore`)} />
      <NoteField control={control} name="note" label={t('field.note')} />
      <FileTiles
        files={files}
        onChange={(changed) => form.set('files', changed)}
        addLabel={t('file.addReceipt')}
        withPdf
      />
    </MoreFields>
  );
}
