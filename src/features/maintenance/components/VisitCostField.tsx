import { useWatch } from 'react-hook-form';

import { MoneyField } from '@/components/form/MoneyField';
import { usePalette } from '@/components/theme/useScheme';
import { InputReader } from '@/domain/input/inputReader';
import { fromCents } from '@/domain/measures/units';
import { useFormat } from '@/store/selectors';

import { type JobValues, readPiecesSum } from '../jobValues';
import type { JobFormHandle } from '../pieceActions';

/** Left empty, the cost is the sum of the pieces of work. */
export function VisitCostField({ form: { control } }: { form: JobFormHandle }) {
  const { t, typed, number, today } = useFormat();
  const { ink } = usePalette();
  const input = new InputReader(useWatch({ control }) as JobValues, today);
  const cents = readPiecesSum(input);
  const sum = typed(cents && fromCents(cents), 2);
  const summed = cents !== null && {
    placeholder: sum,
    placeholderTextColor: ink,
    hint: t('job.workSum', { sum: number(fromCents(cents), 2) }),
  };
  return (
    <MoneyField
      control={control}
      name="cost"
      label={t('job.cost')}
      currency={input.values.currency}
      optional
      {...summed}
    />
  );
}
