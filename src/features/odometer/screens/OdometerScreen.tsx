import { useWatch } from 'react-hook-form';

import { leaveWithMessage } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { useRecordForm } from '@/components/form/useRecordForm';
import { GroupHeading } from '@/components/lists/GroupHeading';
import { usePaging } from '@/components/lists/PagedList';
import { saveReading } from '@/db/commands/fills';
import { odometerUpdates } from '@/db/reads/readings';
import type { VehicleRow } from '@/db/schema';
import { SavedRow } from '@/features/entries';
import {
  DeleteEntryButton,
  EntryLoader,
  type EntryProps,
  OdometerField,
  placeOdometerRefusal,
  readingDefaults,
  readReading,
  useChosenVehicle,
  VehicleField,
} from '@/features/entries/deferred';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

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
  const form = useRecordForm({
    kind: 'reading',
    defaults: readingDefaults(format, firstVehicle, saved),
    saved,
    read(input) {
      const reading = readReading(input, vehicleOf(input.values.vehicleId).distanceUnit);
      return { ...reading, id, odometer: reading.odometer ?? 0 };
    },
    placeRefusal: (reason, { vehicleId }) => placeOdometerRefusal(reason, vehicleOf(vehicleId).distanceUnit),
    write: (tx, reading, _, values) => saveReading(tx, reading, values),
    onSaved: () => leaveWithMessage(t('common.saved')),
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
      <DateTimeField control={control} name="date" label={t('field.date')} />
      <OdometerField form={form} entryId={id} unit={vehicle.distanceUnit} autoFocus onDone={form.submit} />
      {!saved && <EarlierUpdates vehicle={vehicle} />}
    </FormPage>
  );
}

export function OdometerScreen() {
  return <EntryLoader kind="reading" Form={ReadingForm} />;
}
