import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { SheetField } from '@/components/form/SheetField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { saveContract } from '@/db/commands/rentals';
import { plusDays } from '@/domain/measures/calendar';
import { fromCents, fromMetres } from '@/domain/measures/units';
import { Refusal, type RefusalReason } from '@/domain/records/refusal';
import { PAYMENT_SCHEDULES } from '@/domain/records/vocabulary';
import { dayPart, timePart } from '@/domain/rentals/contracts';
import { EntryLoader, type EntryProps, useChosenVehicle, VehicleField } from '@/features/entries';
import { PremiumGate } from '@/features/premium';
import { failureText } from '@/i18n/failureText';
import type { Format } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { overlapText } from '../rentalText';

const USUAL_HANDOVER = '10:00';

function placeContractRefusal(format: Format, reason: RefusalReason) {
  if (reason.code === 'overlap') return { name: 'endDay' as const, message: overlapText(format, reason.other) };
  const message = failureText(format, new Refusal(reason));
  if (reason.code === 'belowPaid') return { name: 'price' as const, message };
  return reason.code === 'endBeforeStart' || reason.code === 'contractTooLong'
    ? { name: 'endDay' as const, message }
    : null;
}

function RentalForm({ id, saved, vehicle }: EntryProps<'contract'>) {
  const format = useFormat();
  const { t, typed, today } = format;
  const vehicleOf = useChosenVehicle(vehicle);
  const start = saved?.start ?? `${today}T${USUAL_HANDOVER}`;
  const end = saved?.end ?? `${plusDays(today, 1)}T${USUAL_HANDOVER}`;
  const allowance = saved?.allowance ?? null;

  const form = useRecordForm({
    kind: 'contract',
    defaults: {
      vehicleId: vehicle.id,
      renterName: saved?.renterName ?? '',
      renterLicence: saved?.renterLicence ?? '',
      renterContact: saved?.renterContact ?? '',
      ...{ startDay: dayPart(start), startTime: timePart(start), endDay: dayPart(end), endTime: timePart(end) },
      price: typed(saved && fromCents(saved.price), 2),
      deposit: typed(saved?.deposit ? fromCents(saved.deposit) : null, 2),
      allowance: typed(allowance && fromMetres(allowance, vehicle.distanceUnit)),
      schedule: saved?.schedule ?? 'single',
    },
    saved,
    read(input) {
      const { vehicleId, schedule } = input.values;
      const moment = (edge: 'start' | 'end') =>
        `${input.day(`${edge}Day`, { required: true, future: true })}T${input.text(`${edge}Time`, { required: true })}`;
      return {
        ...{ id, vehicleId, schedule },
        state: 'draft' as const,
        renterName: input.text('renterName', { required: true }),
        renterLicence: input.text('renterLicence'),
        renterContact: input.text('renterContact'),
        start: moment('start'),
        end: moment('end'),
        price: input.cents('price', { required: true }) ?? 0,
        deposit: input.cents('deposit', { min: 0 }) ?? 0,
        allowance: input.metres('allowance', vehicleOf(vehicleId).distanceUnit),
      };
    },
    placeRefusal: (reason) => placeContractRefusal(format, reason),
    write: saveContract,
    onSaved: () => (saved ? leaveScreen() : router.replace({ pathname: '/rentals/[id]', params: { id } })),
  });
  const { control } = form;
  const unit = vehicleOf(useWatch({ control, name: 'vehicleId' })).distanceUnit;

  return (
    <FormPage form={form} title={t(saved ? 'rental.edit' : 'rental.add')}>
      <TextField control={control} name="renterName" label={t('rental.renterName')} autoCapitalize="words" />
      <TextField
        control={control}
        name="renterLicence"
        label={t('rental.renterLicence')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="renterContact"
        label={t('rental.renterContact')}
        optional
        autoCapitalize="none"
        autoCorrect={false}
      />
      <VehicleField control={control} fixed={!!saved} />
      <DateTimeField control={control} name="startDay" label={t('rental.startDay')} future />
      <DateTimeField control={control} name="startTime" label={t('rental.startTime')} mode="time" />
      <DateTimeField control={control} name="endDay" label={t('rental.endDay')} future />
      <DateTimeField control={control} name="endTime" label={t('rental.endTime')} mode="time" />
      <MoneyField control={control} name="price" label={t('rental.price')} hint={t('rental.priceHint')} />
      <MoneyField control={control} name="deposit" label={t('rental.deposit')} optional />
      <NumberField
        control={control}
        name="allowance"
        label={t('rental.allowance')}
        suffix={unit}
        placeholder={t('rental.unlimited')}
      />
      <SheetField
        control={control}
        name="schedule"
        label={t('rental.schedule.label')}
        options={PAYMENT_SCHEDULES.map((value) => ({ value, label: t(`rental.schedule.${value}`) }))}
      />
    </FormPage>
  );
}

export function RentalEditorScreen() {
  return (
    <PremiumGate need="rentals" staysOpen>
      <EntryLoader kind="contract" Form={RentalForm} />
    </PremiumGate>
  );
}
