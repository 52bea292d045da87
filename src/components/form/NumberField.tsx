import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export function NumberField<Values extends FieldValues>({
  whole,
  ...props
}: TextFieldProps<Values> & { whole?: boolean }) {
  return <TextField boxed inputMode={whole ? 'numeric' : 'decimal'} autoCorrect={false} {...props} />;
}
