import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { leaveWithMessage, tryAction } from '@/components/actions/tryAction';
import { IconButton } from '@/components/controls/IconButton';
import { ChipField } from '@/components/form/ChipField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { MoreFields } from '@/components/form/MoreFields';
import { NoteField } from '@/components/form/NoteField';
import { NumberField } from '@/components/form/NumberField';
import { SheetField } from '@/components/form/SheetField';
import { Suggestions } from '@/components/form/Suggestions';
import { TextField } from '@/components/form/TextField';
import type { EntryForm } from '@/components/form/useEntryForm';
import { useRecordForm } from '@/components/form/useRecordForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { askChoice } from '@/components/overlay/askChoice';
import { fileChanges, type StoredFile } from '@/db/commands/attachments';
import { undoable } from '@/db/commands/undo';
import { type Relabelling, saveVehicle } from '@/db/commands/vehicles';
import type { Db } from '@/db/connection';
import { rowById, rowsById } from '@/db/rows';
import type { VehicleRow } from '@/db/schema';
import { DISTANCE_UNITS, FUELS } from '@/domain/records/vocabulary';
import { placeOdometerRefusal, useFirstAnswer } from '@/features/entries/deferred';
import { FileTiles } from '@/features/files/deferred';
import { PremiumGate } from '@/features/premium';
import { newId } from '@/lib/runtime/newId';
import { useLog } from '@/store/queries/useLog';
import { useFormat, useSettings } from '@/store/selectors';
import { changeSettings } from '@/store/settings/savedSettings';

import { askToRelabel } from '../askToRelabel';
import { completionsOf, MAKES, modelsOf } from '../makes';
import { readVehicle, vehicleDefaults, type VehicleValues } from '../vehicleValues';

/** Typed freely, or picked from the bundled list. */
function ListedField({
  form,
  name,
  names,
}: {
  form: EntryForm<VehicleValues>;
  name: 'make' | 'model';
  names: string[];
}) {
  const { t } = useFormat();
  const label = t(`vehicle.${name}`);
  const typed = useWatch({ control: form.control, name });
  const pick = async () => {
    const picked = await askChoice(
      label,
      names.map((value) => ({ value, label: value })),
      { value: typed },
    );
    if (picked) form.set(name, picked.value);
  };
  return (
    <TextField
      control={form.control}
      name={name}
      label={label}
      autoCapitalize="words"
      autoCorrect={false}
      suffix={
        names.length > 0 && (
          <IconButton icon="list-outline" tone="accent" label={t(`vehicle.pick.${name}`)} onPress={pick} />
        )
      }
      below={<Suggestions names={completionsOf(names, typed)} onPick={(value) => form.set(name, value)} />}
    />
  );
}

function VehicleForm({ saved, photos: savedPhotos }: { saved: VehicleRow | null; photos: StoredFile[] }) {
  const format = useFormat();
  const { t, today, currency } = format;
  const [id] = useState(() => saved?.id ?? newId());
  const form = useRecordForm({
    kind: 'vehicle',
    defaults: vehicleDefaults(format, saved, savedPhotos, useSettings().distanceUnit),
    saved,
    read: (input) => ({ ...readVehicle(input, id, saved, today), relabel: null as Relabelling | null }),
    async confirm(vehicle) {
      if (!saved) return vehicle;
      const relabel = await askToRelabel(saved, vehicle);
      return relabel && { ...vehicle, relabel };
    },
    placeRefusal: (reason, values) =>
      reason.code === 'purchaseAboveCurrent'
        ? { name: 'purchaseOdometer' as const, message: t('refusal.purchaseAboveCurrent') }
        : placeOdometerRefusal(reason, saved?.distanceUnit ?? values.distanceUnit),
    async write(tx, vehicle, { relabel }, { photos }) {
      const undo = await undoable(tx, () =>
        saveVehicle(tx, vehicle, { currency, relabel, files: fileChanges(savedPhotos, photos) }),
      );
      return relabel?.distances || relabel?.fuels.length ? undo : null;
    },
    onSaved(undo) {
      if (saved) return leaveWithMessage(t('common.saved'), undo);
      void tryAction(() => changeSettings({ activeVehicleId: id }));
      router.replace({ pathname: '/vehicle/[id]', params: { id, added: '1' } });
    },
  });
  const { control } = form;
  const [make, chosenUnit, photos] = useWatch({ control, name: ['make', 'distanceUnit', 'photos'] });
  const unit = saved?.distanceUnit ?? chosenUnit;
  const fuels = FUELS.map((value) => ({ value, label: t(`fuel.${value}`) }));

  return (
    <FormPage form={form} title={t(saved ? 'vehicle.edit' : 'vehicle.add')}>
      <ListedField form={form} name="make" names={MAKES} />
      <ListedField form={form} name="model" names={modelsOf(make)} />
      <NumberField control={control} name="year" whole label={t('vehicle.year')} optional />
      <TextField
        control={control}
        name="plate"
        label={t('vehicle.plate')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SheetField control={control} name="fuel" label={t('vehicle.fuelType')} options={fuels} />
      <ChipField
        control={control}
        name="distanceUnit"
        label={t('vehicle.unit')}
        options={DISTANCE_UNITS.map((value) => ({ value, label: value }))}
      />
      <NumberField
        control={control}
        name="odometer"
        label={t('field.odometer')}
        suffix={unit}
        optional
        hint={saved ? t('vehicle.odometerWhenAdded', { date: format.day(saved.addedOn) }) : undefined}
      />
      <DateTimeField control={control} name="purchaseDate" label={t('vehicle.purchaseDate')} optional />
      <MoneyField
        control={control}
        name="purchasePrice"
        label={t('vehicle.purchasePrice')}
        optional
        hint={t('vehicle.valueHint')}
      />
      <FileTiles
        files={photos}
        onChange={(changed) => form.set('photos', changed)}
        addLabel={t('vehicle.addPhoto')}
        most={1}
      />
      <MoreFields needed={!!saved}>
        <TextField control={control} name="name" label={t('vehicle.name')} optional />
        <SheetField
          control={control}
          name="secondFuel"
          label={t('vehicle.secondFuel')}
          options={[{ value: null, label: t('vehicle.noSecondFuel') }, ...fuels]}
        />
        <NumberField
          control={control}
          name="purchaseOdometer"
          label={t('vehicle.purchaseOdometer')}
          suffix={unit}
          optional
        />
        <TextField control={control} name="city" label={t('vehicle.city')} optional hint={t('vehicle.cityHint')} />
        <MoneyField control={control} name="borrowed" label={t('vehicle.borrowed')} optional />
        <TextField
          control={control}
          name="vin"
          label={t('vehicle.vin')}
          optional
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NoteField control={control} name="notes" label={t('job.notes')} hint={t('vehicle.notesHint')} />
      </MoreFields>
    </FormPage>
  );
}

async function vehicleWithPhoto(db: Db, id: string) {
  const saved = await rowById(db, 'vehicle', id);
  return saved && { saved, photos: await rowsById(db, 'attachment', [saved.photoId ?? '']) };
}

function SavedVehicleForm({ id }: { id: string }) {
  const found = useFirstAnswer(useLog(vehicleWithPhoto, id));
  return found && !found.saved.archived ? <VehicleForm {...found} /> : <MissingPage record={found && null} />;
}

export function VehicleEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (id) return <SavedVehicleForm id={id} />;
  return (
    <PremiumGate need="vehicles" staysOpen>
      <VehicleForm saved={null} photos={[]} />
    </PremiumGate>
  );
}
