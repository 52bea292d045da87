import { useWatch } from 'react-hook-form';

import { ActionButton } from '@/components/buttons';
import { FormPage } from '@/components/form/FormPage';
import { MomentField } from '@/components/form/MomentField';
import { usePaging } from '@/components/PagedList';
import { GroupHeading } from '@/components/sections';
import { saveReading } from '@/db/commands/fills';
import { odometerUpdates } from '@/db/reads/readings';
import type { VehicleRow } from '@/db/schema';
import {
  DeleteEntryButton,
  EntryLoader,
  type EntryProps,
  OdometerField,
  placeOdometerRefusal,
  readingDefaults,
  readReading,
  SavedRow,
  useChosenVehicle,
  VehicleField,
} from '@/features/entries';
import { flash } from '@/providers/toast';
import { useEntryForm } from '@/providers/useEntryForm';
import { writeLog } from '@/store/openLog';
import { useFormat } from '@/store/selectors';
import { useLog } from '@/store/useLog';

function EarlierUpdates({ vehicle }: { vehicle: VehicleRow }) {
  const { t, distance, day } = useFormat();
  const { limit, showMore } = usePaging();
  const updates = useLog(odometerUpdates, { vehicleId: vehicle.id, limit }) ?? [];
  return (
    <>
      {updates.length > 0 && <GroupHeading title={t('odometer.earlier')} />}
      {updates.map(({ id, odometer, date, marked }) => (
        <SavedRow
          key={id}
          entry={{ kind: 'reading', id }}
          marked={marked}
          title={distance(odometer, vehicle.distanceUnit)}
          detail={day(date)}
        />
      ))}
      {updates.length >= limit && (
        <ActionButton look="plain" label={t('common.showMore')} onPress={() => showMore(limit)} />
      )}
    </>
  );
}

function ReadingForm({ id, saved, vehicle: firstVehicle }: EntryProps<'reading'>) {
  const format = useFormat();
  const { t } = format;
  const vehicleOf = useChosenVehicle(firstVehicle);
  const form = useEntryForm({
    defaults: readingDefaults(format, firstVehicle, saved),
    saved,
    read: (input) => readReading(input, vehicleOf(input.values.vehicleId).distanceUnit),
    placeRefusal: (reason, { vehicleId }) => placeOdometerRefusal(reason, vehicleOf(vehicleId).distanceUnit),
    async save(reading, values) {
      await writeLog((tx) => saveReading(tx, { ...reading, id, odometer: reading.odometer ?? 0 }, values));
      flash(t('common.saved'));
    },
  });
  const { control } = form;
  const vehicle = vehicleOf(useWatch({ control, name: 'vehicleId' }));

  return (
    <FormPage
      form={form}
      title={t('odometer.update')}
      actions={saved && <DeleteEntryButton entry={{ kind: 'reading', id }} form={form} />}
    >
      <VehicleField control={control} fixed={!!saved} />
      <MomentField control={control} name="date" label={t('field.date')} />
      <OdometerField form={form} entryId={id} unit={vehicle.distanceUnit} autoFocus onDone={form.submit} />
      {!saved && <EarlierUpdates vehicle={vehicle} />}
    </FormPage>
  );
}

export function OdometerScreen() {
  return <EntryLoader kind="reading" Form={ReadingForm} />;
}
