import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { isRealDay } from '@/domain/measures/calendar';
import { useFormat } from '@/store/selectors';

import { IconButton } from '../controls/IconButton';
import { DateTimeInput } from './DateTimeInput';
import { type FieldFrame, FieldRow } from './FieldRow';
import type { BoundField } from './TextField';

type Props<Values extends FieldValues> = BoundField<Values> &
  FieldFrame & { mode?: 'date' | 'time'; optional?: boolean; future?: boolean };

/** Holds `YYYY-MM-DD`, or `HH:mm` as a time; empty when not set. */
export function DateTimeField<Values extends FieldValues>({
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
        <DateTimeInput
          mode={mode}
          label={frame.label}
          value={value}
          shown={described || t(optional ? 'common.optional' : 'common.choose')}
          latest={future || mode === 'time' ? undefined : today}
          onChange={field.onChange}
        />
        {optional && !!value && (
          <IconButton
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
