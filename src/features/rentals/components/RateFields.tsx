import { MoneyField } from '@/components/form/MoneyField';
import type { EntryForm } from '@/components/form/useEntryForm';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { RATE_NAMES } from '@/domain/rentals/rates';
import { useFormat } from '@/store/selectors';

import type { RateValues } from '../rateValues';

export function RateFields<Values extends RateValues>({ form, unit }: { form: EntryForm<Values>; unit: DistanceUnit }) {
  const { t } = useFormat();
  const { control } = form as unknown as EntryForm<RateValues>;
  return RATE_NAMES.map((name) => (
    <MoneyField
      key={name}
      control={control}
      name={name}
      label={t(`rental.rates.${name}`, { unit })}
      hint={name === 'tankPrice' ? t('rental.rates.tankHint') : undefined}
      optional
    />
  ));
}
