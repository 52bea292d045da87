import { useFormState, useWatch } from 'react-hook-form';

import { ChipField } from '@/components/form/ChipField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoreFields } from '@/components/form/MoreFields';
import { NoteField } from '@/components/form/NoteField';
import { Suggestions } from '@/components/form/Suggestions';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { saveFill } from '@/db/commands/fills';
import { recentStations } from '@/db/reads/fills';
import { tankOf } from '@/domain/fuel/tanks';
import type { InputReader } from '@/domain/input/inputReader';
import {
  DeleteEntryButton,
  EntryLoader,
  type EntryProps,
  OdometerField,
  placeOdometerRefusal,
  useChosenVehicle,
  VehicleField,
} from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { showToastMessage } from '@/providers/ToastHost';
import { writeLog } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { PumpFields } from '../components/PumpFields';
import { TankPreview } from '../components/TankPreview';
import { fillDefaults, type FillValues, PAYMENTS, readFill } from '../fillValues';

function FillForm({ id, saved, vehicle: firstVehicle }: EntryProps<'fill'>) {
  const format = useFormat();
  const { t } = format;
  const vehicleOf = useChosenVehicle(firstVehicle);
  const read = (input: InputReader<FillValues>) =>
    readFill(input, format, vehicleOf(input.values.vehicleId), { id, saved });

  const form = useEntryForm({
    defaults: fillDefaults(format, firstVehicle, saved),
    read,
    saved,
    placeRefusal: (reason, { vehicleId }) => placeOdometerRefusal(reason, vehicleOf(vehicleId).distanceUnit),
    async save(fill, values) {
      const stored = await writeLog((tx) => saveFill(tx, fill, values));
      const tank = stored && tankOf(stored);
      showToastMessage(joinDetails(t('common.saved'), tank && format.economy(tank, fill.fuel)));
    },
  });
  const { control } = form;
  const [vehicleId, missedBefore, payment] = useWatch({ control, name: ['vehicleId', 'missedBefore', 'payment'] });
  const { errors } = useFormState({ control, name: 'total' });
  const vehicle = vehicleOf(vehicleId);
  const stations = useLog(recentStations, vehicleId) ?? [];
  const fuels = [...new Set([vehicle.fuel, vehicle.secondFuel ?? vehicle.fuel, saved?.fuel ?? vehicle.fuel])];

  return (
    <FormPage
      form={form}
      title={t(saved ? 'fill.edit' : 'fill.add')}
      actions={saved && <DeleteEntryButton entry={{ kind: 'fill', id }} form={form} />}
    >
      <VehicleField control={control} onPicked={({ fuel }) => form.set('fuel', fuel)} />
      <DateTimeField control={control} name="date" label={t('field.date')} />
      {fuels.length > 1 && (
        <ChipField
          control={control}
          name="fuel"
          label={t('field.fuel')}
          options={fuels.map((value) => ({ value, label: t(`fuel.${value}`) }))}
        />
      )}
      <OdometerField form={form} entryId={id} unit={vehicle.distanceUnit} autoFocus={!saved} />
      <PumpFields form={form} />
      <TankPreview form={form} read={read} unit={vehicle.distanceUnit} />
      <ToggleField control={control} name="fullTank" label={t('fill.fullTank')} />
      <TextField
        control={control}
        name="station"
        label={t('fill.station')}
        optional
        below={<Suggestions names={stations} onPick={(name) => form.set('station', name)} />}
      />
      <MoreFields needed={missedBefore || payment !== 'paid' || !!saved?.note || !!errors.total}>
        <ChipField
          control={control}
          name="payment"
          label={t('fill.price')}
          options={PAYMENTS.map((value) => ({ value, label: t(`fill.payment.${value}`) }))}
        />
        <ToggleField control={control} name="missedBefore" label={t('fill.missedBefore')} />
        <NoteField control={control} name="note" label={t('field.note')} />
      </MoreFields>
    </FormPage>
  );
}

export function FillEditorScreen() {
  return <EntryLoader kind="fill" Form={FillForm} />;
}
