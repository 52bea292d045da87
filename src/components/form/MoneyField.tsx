import type { FieldValues } from 'react-hook-form';

import { useFormat } from '@/store/selectors';

import { NumberField } from './NumberField';
import type { TextFieldProps } from './TextField';

export function MoneyField<Values extends FieldValues>({
  currency,
  ...props
}: TextFieldProps<Values> & { currency?: string }) {
  const symbol = useFormat().currencySymbol();
  return <NumberField suffix={currency || symbol} {...props} />;
}
