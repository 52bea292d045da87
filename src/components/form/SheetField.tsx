import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { Choice } from '../controls/ChipChoice';
import { askChoice } from '../overlay/askChoice';
import { type FieldFrame, FieldRow } from './FieldRow';
import { PickedValue } from './PickedValue';
import type { BoundField } from './TextField';

export type ChoiceFieldProps<Values extends FieldValues, T> = BoundField<Values> &
  FieldFrame & { options: Choice<T>[]; onPicked?: (value: T) => void };

/** Opens its options in a sheet. */
export function SheetField<Values extends FieldValues, T>({
  control,
  name,
  options,
  onPicked,
  fixed,
  ...frame
}: ChoiceFieldProps<Values, T> & { fixed?: boolean }) {
  const { field, fieldState } = useController({ control, name });
  const pick = async () => {
    const picked = await askChoice<T>(frame.label, options, { value: field.value });
    if (!picked || picked.value === field.value) return;
    field.onChange(picked.value);
    onPicked?.(picked.value);
  };
  return (
    <FieldRow {...frame} error={fieldState.error?.message}>
      <View className="flex-row">
        <PickedValue
          label={frame.label}
          shown={options.find(({ value }) => value === field.value)?.label ?? ''}
          onPress={fixed ? undefined : pick}
        />
      </View>
    </FieldRow>
  );
}
