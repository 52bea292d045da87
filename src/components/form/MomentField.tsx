import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { isRealDay } from '@/domain/calendar';
import { useFormat } from '@/store/selectors';

import { GlyphButton } from '../buttons';
import { type FieldFrame, FieldRow } from './FieldRow';
import { MomentPicker } from './MomentPicker';
import type { Bound } from './TypedField';

type Props<Values extends FieldValues> = Bound<Values> &
  FieldFrame & { mode?: 'date' | 'time'; optional?: boolean; future?: boolean };

/** Holds `YYYY-MM-DD`, or `HH:mm` as a time; empty when not set. */
export function MomentField<Values extends FieldValues>({
  control,
  name,
  mode = 'date',
  optional,
  future,
  ...frame
}: Props<Values>) {
  const { t, today, namedDay, clockTime } = useFormat();
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value;
  const described = mode === 'time' ? value && clockTime(value) : isRealDay(value) ? namedDay(value) : value;
  return (
    <FieldRow {...frame} error={fieldState.error?.message}>
      <View className="flex-row">
        <MomentPicker
          mode={mode}
          label={frame.label}
          value={value}
          shown={described || t(optional ? 'common.optional' : 'common.choose')}
          latest={future || mode === 'time' ? undefined : today}
          onChange={field.onChange}
        />
        {optional && !!value && (
          <GlyphButton
            icon="close"
            size={18}
            tone="muted"
            label={t('common.clear', { name: frame.label })}
            onPress={() => field.onChange('')}
          />
        )}
      </View>
    </FieldRow>
  );
}
