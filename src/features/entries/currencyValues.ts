import { convertedPayment } from '@/domain/costs/foreignAmounts';
import { type InputReader, RATE_DECIMALS } from '@/domain/input/inputReader';
import { fromCents, toCents } from '@/domain/measures/units';
import type { ForeignAmount } from '@/domain/records/fields';
import { LIMITS } from '@/domain/records/limits';
import type { Format } from '@/i18n/format';

/** `currency` is empty for the account's own. Otherwise the form's amount is in that currency. */
export type CurrencyValues = { currency: string; rate: string; converted: string };

type Paid = { amount: number | null; foreign: ForeignAmount | null };

export const currencyDefaults = ({ typed }: Format, { amount, foreign }: Paid): CurrencyValues => ({
  currency: foreign?.currency ?? '',
  rate: typed(foreign?.rate ?? null, 0, RATE_DECIMALS),
  converted: typed(foreign && !foreign.rate && amount ? fromCents(Math.abs(amount)) : null, 2),
});

/** Turns the cents that were typed into the account's amount and what was paid abroad. */
export function readPayment<Values extends CurrencyValues>(reader: InputReader<Values>, cents: number | null): Paid {
  const input = reader as unknown as InputReader<CurrencyValues>;
  const { currency } = input.values;
  if (!currency || !cents) return { amount: cents, foreign: null };
  const paid = convertedPayment(
    { currency, amount: cents },
    { rate: input.rate('rate'), amount: input.cents('converted') },
  );
  if (!paid.amount && !input.faults.has('converted')) input.reject('rate', { code: 'rateMissing' });
  if (paid.amount > toCents(LIMITS.amount)) input.reject('converted', { code: 'tooLarge', limit: LIMITS.amount });
  return paid;
}
