import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipField } from '@/components/form/ChipField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { ToggleField } from '@/components/form/ToggleField';
import { MissingPage } from '@/components/layout/MissingPage';
import { recentFills } from '@/db/reads/fills';
import type { VehicleRow } from '@/db/schema';
import { fuelsOfVehicle, needsOdometer } from '@/domain/fuel/fillRules';
import { quantityUnitOf } from '@/domain/measures/units';
import {
  DeleteEntryButton,
  EntryLoader,
  type EntryProps,
  OdometerField,
  useFirstAnswer,
  VehicleField,
} from '@/features/entries/deferred';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { FillDetails } from '../components/FillDetails';
import { PlaceField } from '../components/PlaceField';
import { PumpFields } from '../components/PumpFields';
import { TankPreview } from '../components/TankPreview';
import { wordingOf } from '../fuelText';
import { useFillForm } from '../useFillForm';

function FillForm({ entry, start }: { entry: EntryProps<'fill'>; start: Parameters<typeof useFillForm>[1] }) {
  const { t } = useFormat();
  const { id, saved } = entry;
  const { form, read, vehicleOf, followHabits } = useFillForm(entry, start);
  const { control } = form;
  const [vehicleId, fuel, fullTank] = useWatch({
    control,
    name: ['vehicleId', 'fuel', 'fullTank'],
  });
  const vehicle = vehicleOf(vehicleId);
  const fuels = [...new Set([...fuelsOfVehicle(vehicle), saved?.vehicleId === vehicleId ? saved.fuel : fuel])];
  const wording = wordingOf(fuel);
  const startsAtQuantity = start.fuel === 'electricity';

  // The three numbers are drawn first.
  const showsRest = useDeferredValue(true, false);

  function followVehicle(picked: VehicleRow) {
    // A saved entry's litres never turn into kWh unasked.
    const keepsFuel =
      fuelsOfVehicle(picked).includes(fuel) ||
      (saved && quantityUnitOf(fuel, 'L') !== quantityUnitOf(picked.fuel, 'L'));
    if (!keepsFuel) form.set('fuel', picked.fuel);
    void followHabits();
  }

  return (
    <FormPage
      form={form}
      title={t(saved ? `${wording}.edit` : `${wording}.add`)}
      actions={saved && <DeleteEntryButton entry={{ kind: 'fill', id }} form={form} />}
    >
      <VehicleField control={control} onPicked={followVehicle} />
      <DateTimeField control={control} name="date" label={t('field.date')} />
      {fuels.length > 1 && (
        <ChipField
          control={control}
          name="fuel"
          label={t('field.fuel')}
          options={fuels.map((value) => ({ value, label: t(`fuel.${value}`) }))}
          onPicked={followHabits}
        />
      )}
      <OdometerField
        form={form}
        entryId={id}
        unit={vehicle.distanceUnit}
        autoFocus={!saved && !startsAtQuantity}
        optional={!needsOdometer({ fuel, fullTank })}
      />
      <PumpFields form={form} autoFocus={!saved && startsAtQuantity} />
      {showsRest && (
        <>
          <TankPreview form={form} read={read} unit={vehicle.distanceUnit} />
          <ToggleField control={control} name="fullTank" label={t(`${wording}.fullTank`)} />
          <PlaceField form={form} isNew={!saved} />
          <FillDetails form={form} saved={saved} />
        </>
      )}
    </FormPage>
  );
}

function FillFormWithHabits(entry: EntryProps<'fill'>) {
  const { vehicle, saved } = entry;
  const named = useLocalSearchParams().fuel;
  const recent = useFirstAnswer(useLog(recentFills, vehicle.id));
  const fuel = saved?.fuel ?? fuelsOfVehicle(vehicle).find((each) => each === named) ?? vehicle.fuel;
  return recent ? <FillForm entry={entry} start={{ fuel, recent }} /> : <MissingPage record={undefined} />;
}

export function FillEditorScreen() {
  return <EntryLoader kind="fill" Form={FillFormWithHabits} />;
}
