import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { leaveWithMessage } from '@/components/actions/tryAction';
import { ChipWrap } from '@/components/controls/ChipWrap';
import { IconButton } from '@/components/controls/IconButton';
import { PillChip } from '@/components/controls/PillChip';
import { FieldRow } from '@/components/form/FieldRow';
import { FormPage } from '@/components/form/FormPage';
import { NoteField } from '@/components/form/NoteField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { showToastMessage } from '@/components/overlay/toast';
import { saveOwnGarage } from '@/db/commands/garages';
import { undoable } from '@/db/commands/undo';
import type { Db } from '@/db/connection';
import { rowById } from '@/db/rows';
import { GARAGE_SERVICES, hasPosition, type OwnGarage } from '@/domain/garages/garages';
import type { Position } from '@/domain/garages/geo';
import { DeleteEntryButton, useFirstAnswer } from '@/features/entries/deferred';
import { devicePosition } from '@/lib/device/devicePosition';
import { newId } from '@/lib/runtime/newId';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

type GarageValues = Record<'name' | 'phone' | 'address' | 'hours', string> & {
  services: string[];
  position: Position | null;
};

function GarageForm({ saved, typedName }: { saved: OwnGarage | null; typedName?: string }) {
  const { t } = useFormat();
  const [id] = useState(() => saved?.id ?? newId());
  const { name = typedName ?? '', phone = '', address = '', hours = '', services: savedServices = [] } = saved ?? {};

  const form = useRecordForm({
    kind: 'ownGarage',
    saved,
    defaults: {
      name,
      phone,
      address,
      hours,
      services: savedServices,
      position: saved && hasPosition(saved) ? { lat: saved.lat, lng: saved.lng } : null,
    } as GarageValues,
    read(input) {
      if (input.text('phone') && !/\d/.test(input.values.phone)) input.reject('phone', { code: 'notNumber' });
      return {
        id,
        name: input.text('name', { required: true }),
        phone: input.text('phone'),
        address: input.note('address'),
        hours: input.note('hours'),
        services: input.values.services,
        ...(input.values.position ?? { lat: null, lng: null }),
        starred: saved?.starred ?? false,
      };
    },
    write: (tx, garage) => undoable(tx, () => saveOwnGarage(tx, garage, typedName)),
    onSaved: (undo) => leaveWithMessage(t('common.saved'), undo),
  });
  const { control } = form;
  const [services, position] = useWatch({ control, name: ['services', 'position'] });

  async function placeHere() {
    const here = await devicePosition();
    if (here) form.set('position', here);
    else showToastMessage(t('garages.noPosition'), { failed: true });
  }

  return (
    <FormPage
      form={form}
      title={t(saved ? 'garages.edit' : 'garages.add')}
      actions={saved && <DeleteEntryButton entry={{ kind: 'ownGarage', id }} form={form} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('garages.name')}
        hint={saved || typedName ? t('garages.nameHint') : undefined}
        autoFocus={!name}
      />
      <TextField control={control} name="phone" label={t('garages.phone')} inputMode="tel" optional />
      <TextField control={control} name="address" label={t('garages.address')} optional />
      <NoteField control={control} name="hours" label={t('garages.hours.title')} />
      <FieldRow label={t('garages.position')}>
        <ChipWrap>
          <PillChip
            icon={position ? 'checkmark' : 'locate-outline'}
            highlighted={!!position}
            label={t(position ? 'garages.onMap' : 'garages.here')}
            onPress={placeHere}
          />
          {position && (
            <IconButton
              icon="close"
              size={18}
              tone="muted"
              label={t('common.clear', { name: t('garages.position') })}
              onPress={() => form.set('position', null)}
            />
          )}
        </ChipWrap>
      </FieldRow>
      <SectionHeading title={t('garages.servicesTitle')} />
      {GARAGE_SERVICES.map((service) => (
        <ToggleRow
          key={service}
          label={t(`garages.services.${service}`)}
          value={services.includes(service)}
          onChange={(isOn) =>
            form.set('services', isOn ? [...services, service] : services.filter((other) => other !== service))
          }
        />
      ))}
    </FormPage>
  );
}

const ownGarageById = (db: Db, id: string) => rowById(db, 'ownGarage', id);

export function GarageEditorScreen() {
  const { id, typedName } = useLocalSearchParams<{ id?: string; typedName?: string }>();
  const saved = useFirstAnswer(useLog(ownGarageById, id ?? ''));
  return id && !saved ? <MissingPage record={saved} /> : <GarageForm saved={saved ?? null} typedName={typedName} />;
}
