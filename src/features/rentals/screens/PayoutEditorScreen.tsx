import { leaveWithMessage } from '@/components/actions/tryAction';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { MoreFields } from '@/components/form/MoreFields';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { deleteEntry } from '@/db/commands/recentlyDeleted';
import { savePayout } from '@/db/commands/rentalPayments';
import { fromCents } from '@/domain/measures/units';
import { DeleteButton, EntryLoader, type EntryProps, VehicleField } from '@/features/entries/deferred';
import { PremiumGate } from '@/features/premium';
import { useFormat } from '@/store/selectors';

import { typedCents } from '../rateValues';

function PayoutForm({ id, saved, vehicle }: EntryProps<'payout'>) {
  const format = useFormat();
  const { t, today } = format;
  const form = useRecordForm({
    kind: 'payout',
    saved,
    defaults: {
      vehicleId: vehicle.id,
      date: saved?.date ?? today,
      gross: format.typed(saved && fromCents(Math.abs(saved.gross)), 2),
      fees: typedCents(format, saved?.fees),
      platform: saved?.platform ?? '',
      reference: saved?.reference ?? '',
      tripStart: saved?.tripStart ?? '',
      tripEnd: saved?.tripEnd ?? '',
      isDeduction: !!saved && saved.gross < 0,
    },
    read: (input) => ({
      id,
      vehicleId: input.values.vehicleId,
      date: input.day('date', { required: true }) ?? '',
      gross: (input.values.isDeduction ? -1 : 1) * (input.cents('gross', { required: true, min: 0 }) ?? 0) || 0,
      fees: input.cents('fees', { min: 0 }) ?? 0,
      platform: input.text('platform'),
      reference: input.text('reference'),
      tripStart: input.day('tripStart', { future: true, required: !!input.values.tripEnd }),
      tripEnd: input.day('tripEnd', { future: true }),
    }),
    placeRefusal: ({ code }) =>
      code === 'endBeforeStart' ? { name: 'tripEnd' as const, message: t('refusal.endBeforeStart') } : null,
    write: savePayout,
    onSaved: () => leaveWithMessage(t('common.saved')),
  });
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={t(saved ? 'rental.payout.edit' : 'rental.payout.add')}
      actions={saved && <DeleteButton form={form} remove={(tx) => deleteEntry(tx, 'payout', id)} />}
    >
      <VehicleField control={control} />
      <DateTimeField control={control} name="date" label={t('field.date')} />
      <MoneyField control={control} name="gross" label={t('rental.payout.gross')} />
      <MoneyField
        control={control}
        name="fees"
        label={t('rental.payout.fees')}
        hint={t('rental.payout.feesHint')}
        optional
      />
      <TextField
        control={control}
        name="platform"
        label={t('rental.payout.platform')}
        optional
        autoCapitalize="words"
      />
      <DateTimeField control={control} name="tripStart" label={t('rental.payout.tripStart')} optional future />
      <DateTimeField control={control} name="tripEnd" label={t('rental.payout.tripEnd')} optional future />
      <MoreFields needed={!!saved && (!!saved.reference || saved.gross < 0)}>
        <TextField
          control={control}
          name="reference"
          label={t('rental.payout.reference')}
          optional
          autoCorrect={false}
        />
        <ToggleField control={control} name="isDeduction" label={t('rental.payout.deduction')} />
      </MoreFields>
    </FormPage>
  );
}

export function PayoutEditorScreen() {
  return (
    <PremiumGate need="rentals" staysOpen>
      <EntryLoader kind="payout" Form={PayoutForm} />
    </PremiumGate>
  );
}
