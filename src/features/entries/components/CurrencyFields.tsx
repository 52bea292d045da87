import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { tryAction } from '@/components/actions/tryAction';
import { FieldRow } from '@/components/form/FieldRow';
import { MoneyField } from '@/components/form/MoneyField';
import { PickedValue } from '@/components/form/PickedValue';
import type { EntryForm } from '@/components/form/useEntryForm';
import { askChoice } from '@/components/overlay/askChoice';
import { lastExchangeRates } from '@/db/reads/exchangeRates';
import { rateOf } from '@/domain/costs/foreignAmounts';
import { InputReader, RATE_DECIMALS } from '@/domain/input/inputReader';
import { CURRENCIES } from '@/domain/measures/currencies';
import { fromCents } from '@/domain/measures/units';
import { readLog } from '@/store/profile/currentProfile';
import { useFormat } from '@/store/selectors';

import { type CurrencyValues, readPayment } from '../currencyValues';

/** `cents` is the amount that the form shows. Typing the rate or the account's amount gives the other. */
export function CurrencyFields<Values extends CurrencyValues>({
  form,
  cents,
  onPicked,
}: {
  form: EntryForm<Values>;
  cents: (input: InputReader<Values>) => number | null;
  onPicked?: () => void;
}) {
  const { t, typed, today, currency: own } = useFormat();
  const { control, set } = form as unknown as EntryForm<CurrencyValues>;
  const input = new InputReader(useWatch({ control: form.control }) as Values, today);
  const { currency } = input.values;
  const { amount, foreign } = readPayment(input, cents(input));
  const label = t('settings.currency');

  const pick = () =>
    tryAction(async () => {
      const rates = await readLog(lastExchangeRates);
      const options = [...new Set([own, ...Object.keys(rates), ...CURRENCIES])].map((code) => ({
        value: code === own ? '' : code,
        label: code,
      }));
      const picked = await askChoice(label, options, { value: currency });
      if (!picked || picked.value === currency) return;
      set('currency', picked.value);
      set('rate', typed(rates[picked.value] ?? null, 0, RATE_DECIMALS));
      set('converted', '');
      onPicked?.();
    });

  return (
    <>
      <FieldRow label={label}>
        <View className="flex-row">
          <PickedValue label={label} shown={currency || own} onPress={pick} />
        </View>
      </FieldRow>
      {!!currency && (
        <>
          <MoneyField
            control={control}
            name="rate"
            label={t('abroad.rate')}
            hint={t('abroad.rateHint', { currency })}
            placeholder={foreign && amount ? typed(rateOf(foreign, amount), 0, RATE_DECIMALS) : undefined}
            onTyped={() => set('converted', '')}
          />
          <MoneyField
            control={control}
            name="converted"
            label={t('abroad.converted', { currency: own })}
            placeholder={amount ? typed(fromCents(amount), 2) : undefined}
            onTyped={() => set('rate', '')}
          />
        </>
      )}
    </>
  );
}
