import { type FieldValues, useController } from 'react-hook-form';

import { ToggleRow } from '../lists/ToggleRow';
import type { BoundField } from './TextField';

type ToggleProps<Values extends FieldValues> = BoundField<Values> & { label: string; hint?: string; heading?: boolean };

export function ToggleField<Values extends FieldValues>({ control, name, ...row }: ToggleProps<Values>) {
  const { field } = useController({ control, name });
  return <ToggleRow {...row} value={field.value} onChange={field.onChange} />;
}
