import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export function NoteField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return <TextField optional multiline textAlignVertical="top" {...props} />;
}
