import { type FieldValues, useController } from 'react-hook-form';

import { ChipChoice } from '../controls/ChipChoice';
import { FieldRow } from './FieldRow';
import type { ChoiceFieldProps } from './SheetField';

/** For two or three short options, all in sight. */
export function ChipField<Values extends FieldValues, T>({
  control,
  name,
  options,
  onPicked,
  ...frame
}: ChoiceFieldProps<Values, T>) {
  const { field, fieldState } = useController({ control, name });
  const pick = (value: T) => {
    if (value === field.value) return;
    field.onChange(value);
    onPicked?.(value);
  };
  return (
    <FieldRow {...frame} error={fieldState.error?.message}>
      <ChipChoice<T> label={frame.label} options={options} value={field.value} onChange={pick} />
    </FieldRow>
  );
}
