import type { FieldValues } from 'react-hook-form';

import { useFormat } from '@/store/selectors';

import { NumberField } from './NumberField';
import type { TextFieldProps } from './TextField';

export function MoneyField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return <NumberField suffix={useFormat().currencySymbol()} {...props} />;
}
