import { useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { NoteField } from '@/components/form/NoteField';
import { NumberField } from '@/components/form/NumberField';
import { SheetField } from '@/components/form/SheetField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { saveTireSet } from '@/db/commands/tires';
import { TIRE_SEASONS } from '@/domain/maintenance/maintenanceSchemas';
import { fromMetres } from '@/domain/measures/units';
import { DeleteEntryButton, EntryLoader, type EntryProps } from '@/features/entries/deferred';
import { useFormat } from '@/store/selectors';

function TireSetForm({ id, saved, vehicle }: EntryProps<'tireSet'>) {
  const { t, typed } = useFormat();
  const unit = vehicle.distanceUnit;
  const {
    name = '',
    season = 'summer',
    size = '',
    storage = '',
    note = '',
    fittedAt = null,
    retired = false,
  } = saved ?? {};

  const form = useRecordForm({
    kind: 'tireSet',
    saved,
    defaults: {
      ...{ name, season, size, storage, note, retired },
      boughtOn: saved?.boughtOn ?? '',
      wasFitted: fittedAt !== null,
      fittedAt: typed(fromMetres(fittedAt ?? vehicle.currentOdometer, unit)),
    },
    read(input) {
      const { values } = input;
      const since = values.wasFitted ? input.metres('fittedAt', unit, { required: true, min: 0 }) : null;
      const highest = Math.max(vehicle.currentOdometer, fittedAt ?? 0);
      if (since !== null && since > highest)
        input.reject('fittedAt', { code: 'tooLarge', limit: Math.floor(fromMetres(highest, unit)) });
      return {
        id,
        vehicleId: vehicle.id,
        name: input.text('name'),
        season: values.season,
        size: input.text('size'),
        storage: input.text('storage'),
        note: input.note('note'),
        boughtOn: input.day('boughtOn'),
        fittedAt: since,
        retired: values.retired,
      };
    },
    write: saveTireSet,
  });
  const { control } = form;
  const wasFitted = useWatch({ control, name: 'wasFitted' });

  return (
    <FormPage
      form={form}
      title={t(saved ? 'tires.edit' : 'tires.add')}
      actions={saved && <DeleteEntryButton entry={{ kind: 'tireSet', id }} form={form} />}
    >
      <SheetField
        control={control}
        name="season"
        label={t('tires.season')}
        options={TIRE_SEASONS.map((value) => ({ value, label: t(`tires.seasons.${value}`) }))}
      />
      <TextField control={control} name="name" label={t('garages.name')} optional />
      <TextField
        control={control}
        name="size"
        label={t('tires.size')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="storage" label={t('tires.storage')} optional />
      <DateTimeField control={control} name="boughtOn" label={t('tires.boughtOn')} optional />
      <NoteField control={control} name="note" label={t('field.note')} />
      <ToggleField control={control} name="wasFitted" label={t('tires.wasFitted')} hint={t('tires.wasFittedHint')} />
      {wasFitted && <NumberField control={control} name="fittedAt" label={t('tires.fittedAt')} suffix={unit} />}
      {saved && <ToggleField control={control} name="retired" label={t('tires.retired')} />}
    </FormPage>
  );
}

export function TireSetEditorScreen() {
  return <EntryLoader kind="tireSet" Form={TireSetForm} />;
}
