import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChipChoice } from '@/components/controls/ChipChoice';
import { ChipWrap } from '@/components/controls/ChipWrap';
import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { StateTag } from '@/components/display/StateTag';
import { NoteField } from '@/components/form/NoteField';
import type { EntryForm } from '@/components/form/useEntryForm';
import { ZONE_CONDITIONS } from '@/domain/records/vocabulary';
import { isNewDamage, type KnownDamage } from '@/domain/rentals/damage';
import { PHOTOS_A_ZONE } from '@/domain/rentals/rentalSchemas';
import type { BodyZone } from '@/domain/rentals/reports';
import { FileTiles } from '@/features/files/deferred';
import { useFormat } from '@/store/selectors';

import type { ReportValues } from '../reportValues';

type Props = { form: EntryForm<ReportValues>; zone: BodyZone; known: KnownDamage[] };

export function ZoneFields({ form: { control, set }, zone, known }: Props) {
  const { t, day } = useFormat();
  const [condition, note, photos] = useWatch({ control, name: [`${zone}Condition`, `${zone}Note`, `${zone}Photos`] });
  const [opened, setOpened] = useState(!!note || photos.length > 0);
  const name = t(`report.zone.${zone}`);
  const earlier = known.find((damage) => damage.zone === zone);
  const detailed = opened || condition !== 'ok';
  const pick = (value: typeof condition) => {
    if (value !== 'ok') setOpened(true);
    else if (note === earlier?.note) set(`${zone}Note`, '');
    set(`${zone}Condition`, value);
  };
  return (
    <View role="group" aria-label={name}>
      <View className="min-h-11 flex-row items-center justify-between pl-4 pr-1">
        <ChipWrap className="shrink">
          <AppText weight="strong" className="shrink">
            {name}
          </AppText>
          {isNewDamage({ zone, condition, note: note.trim() }, known) ? (
            <StateTag mood="bad" label={t('report.new')} />
          ) : (
            earlier && condition !== 'ok' && <StateTag label={t('report.knownSince', { date: day(earlier.since) })} />
          )}
        </ChipWrap>
        {!detailed && (
          <IconButton
            icon="camera-outline"
            tone="accent"
            label={t('report.addDetails', { name })}
            onPress={() => setOpened(true)}
          />
        )}
      </View>
      <View className="flex-row px-4">
        <ChipChoice
          label={name}
          options={ZONE_CONDITIONS.map((value) => ({
            value,
            label: t(earlier && value === 'ok' ? 'report.repaired' : `report.condition.${value}`),
          }))}
          value={condition}
          onChange={pick}
        />
      </View>
      {detailed && <NoteField control={control} name={`${zone}Note`} label={t('field.note')} />}
      {detailed && (
        <FileTiles
          files={photos}
          onChange={(changed) => set(`${zone}Photos`, changed)}
          addLabel={t('vehicle.addPhoto')}
          most={PHOTOS_A_ZONE}
        />
      )}
    </View>
  );
}
