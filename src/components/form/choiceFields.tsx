import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ChipChoice, ChipWrap, type Choice, PillChip } from '../chips';
import { askChoice } from '../overlay/ask';
import { ToggleRow } from '../rows';
import { type FieldFrame, FieldRow } from './FieldRow';
import { PickedValue } from './PickedValue';
import type { Bound } from './TypedField';

type Props<Values extends FieldValues, T> = Bound<Values> &
  FieldFrame & { options: Choice<T>[]; onPicked?: (value: T) => void };

/** Opens its options in a sheet. */
export function SheetField<Values extends FieldValues, T>({
  control,
  name,
  options,
  onPicked,
  fixed,
  ...frame
}: Props<Values, T> & { fixed?: boolean }) {
  const { field, fieldState } = useController({ control, name });
  const pick = async () => {
    const picked = await askChoice<T>(frame.label, options, { value: field.value });
    if (!picked) return;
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

/** For two or three short options, all in sight. */
export function ChipField<Values extends FieldValues, T>({
  control,
  name,
  options,
  onPicked,
  ...frame
}: Props<Values, T>) {
  const { field, fieldState } = useController({ control, name });
  const pick = (value: T) => {
    field.onChange(value);
    onPicked?.(value);
  };
  return (
    <FieldRow {...frame} error={fieldState.error?.message}>
      <ChipChoice<T> label={frame.label} options={options} value={field.value} onChange={pick} />
    </FieldRow>
  );
}

type ToggleProps<Values extends FieldValues> = Bound<Values> & { label: string; hint?: string; heading?: boolean };

export function ToggleField<Values extends FieldValues>({ control, name, ...row }: ToggleProps<Values>) {
  const { field } = useController({ control, name });
  return <ToggleRow {...row} value={field.value} onChange={field.onChange} />;
}

/** One tap fills a text field. Goes in its `below`. */
export function Suggestions({ names, onPick }: { names: string[]; onPick: (name: string) => void }) {
  if (names.length === 0) return null;
  return (
    <ChipWrap className="pb-1.5">
      {names.map((name) => (
        <PillChip key={name} label={name} onPress={() => onPick(name)} />
      ))}
    </ChipWrap>
  );
}
