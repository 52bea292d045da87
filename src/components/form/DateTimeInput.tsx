import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { atHour, type Day, dayOf } from '@/domain/measures/calendar';
import { useFormat } from '@/store/selectors';

import { ActionButton } from '../controls/ActionButton';
import { showOverlay } from '../overlay/overlayStack';
import { useScheme } from '../theme/useScheme';
import { PickedValue } from './PickedValue';

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  value: string;
  shown: string;
  latest?: Day;
  onChange: (value: string) => void;
};

type Picking = { mode: 'date' | 'time'; value: Date; maximumDate?: Date };

function ApplePicker({ onPick, ...picking }: Picking & { onPick: (moment: Date) => void }) {
  const { t, locale } = useFormat();
  const [moment, setMoment] = useState(picking.value);
  return (
    <View className="items-center gap-2 px-4">
      <DateTimePicker
        {...picking}
        value={moment}
        display={picking.mode === 'date' ? 'inline' : 'spinner'}
        locale={locale}
        themeVariant={useScheme()}
        onChange={(_, picked) => picked && setMoment(picked)}
      />
      <ActionButton label={t('common.done')} onPress={() => onPick(moment)} className="self-stretch" />
    </View>
  );
}

const pickDateTime = (label: string, picking: Picking) =>
  Platform.OS === 'android'
    ? new Promise<Date | null>((resolve) =>
        DateTimePickerAndroid.open({
          ...picking,
          onChange: ({ type }, picked) => resolve(type === 'set' && picked ? picked : null),
        }),
      )
    : showOverlay<Date>('sheet', label, (answer) => <ApplePicker {...picking} onPick={answer} />);

export function DateTimeInput({ mode, label, value, shown, latest, onChange }: DateTimeInputProps) {
  const pick = async () => {
    const start = !value
      ? new Date()
      : mode === 'date'
        ? atHour(value)
        : new Date(2000, 0, 1, ...value.split(':').map(Number));
    const picked = await pickDateTime(label, {
      mode,
      value: start,
      maximumDate: latest ? atHour(latest, 23) : undefined,
    });
    if (picked) onChange(mode === 'date' ? dayOf(picked) : lightFormat(picked, 'HH:mm'));
  };
  return <PickedValue label={label} shown={shown} isEmpty={!value} onPress={pick} />;
}
