import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ChipChoice } from '@/components/controls/ChipChoice';
import { ChipWrap } from '@/components/controls/ChipWrap';
import { PillChip } from '@/components/controls/PillChip';
import { AppText } from '@/components/display/AppText';
import { NumberField } from '@/components/form/NumberField';
import { lastExchangeRates } from '@/db/reads/exchangeRates';
import type { Rate } from '@/domain/import/importedPrice';
import { InputReader, RATE_DECIMALS } from '@/domain/input/inputReader';
import { inputFaultText } from '@/i18n/failureText';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import type { DraftProps } from '../importDraft';

/** One rate for all the rows in a currency. */
export function RateQuestion({ draft: { choices, plan }, onChange, currency }: DraftProps & { currency: string }) {
  const format = useFormat();
  const { t, today, typed } = format;
  const lastRate = useLog(lastExchangeRates, null)?.[currency];
  const answer = choices.rates[currency];
  const asTyped = (rate?: Rate) => (typeof rate === 'number' ? typed(rate, 0, RATE_DECIMALS) : '');
  const { control, setError, clearErrors, reset } = useForm({ defaultValues: { rate: asTyped(answer) } });
  const answerWith = (rate?: Rate) =>
    onChange({ choices: { ...choices, rates: { ...choices.rates, [currency]: rate } } });

  const asOurs = t('import.answer.keepAmounts', { ours: plan.currency });

  function read(text: string) {
    const reader = new InputReader({ rate: text }, today);
    answerWith(reader.rate('rate') ?? undefined);
    const fault = reader.faults.get('rate');
    // "0.0" may be on its way to a rate.
    if (fault && !/^[0.,]*$/.test(text)) setError('rate', { message: inputFaultText(format, fault) });
    else clearErrors();
  }
  function pick(rate: Rate) {
    reset({ rate: asTyped(rate) });
    answerWith(rate);
  }

  return (
    <>
      <View className="mx-4 pt-3">
        <AppText weight="strong">{t('import.question.currency', { theirs: currency, ours: plan.currency })}</AppText>
      </View>
      <NumberField
        control={control}
        name="rate"
        label={t('import.rateFor', { currency })}
        suffix={plan.currency}
        onTyped={read}
        below={
          <ChipWrap className="pb-1.5">
            {!!lastRate && <PillChip label={asTyped(lastRate)} onPress={() => pick(lastRate)} />}
            <ChipChoice
              label={asOurs}
              options={[{ value: 'same' as const, label: asOurs }]}
              value={answer}
              onChange={() => pick('same')}
            />
          </ChipWrap>
        }
      />
    </>
  );
}
