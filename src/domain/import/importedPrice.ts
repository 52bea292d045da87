import { convertedPayment } from '../costs/foreignAmounts';
import { toCents } from '../measures/units';
import type { ForeignAmount } from '../records/fields';
import { LIMITS } from '../records/limits';
import type { PricedEntry } from './model';

/** For one unit of another currency. `same` counts its amounts as they are. */
export type Rate = number | 'same';
export type Exchange = { currency: string; rates: Record<string, Rate | undefined> };
export type Price = { amount: number | null; foreign: ForeignAmount | null };

/** The currency that this entry needs a rate for, if it does. */
export const currencyToConvert = ({ amount, currency, paid }: PricedEntry, own: string) =>
  amount && currency !== own && paid?.currency !== own ? currency : null;

/** In the account's currency, beside what was paid in another. The amount is null while its rate is missing. */
export function importedPrice(entry: PricedEntry, exchange: Exchange): Price {
  const { amount, paid = null } = entry;
  if (!amount) return { amount, foreign: null };
  if (paid?.currency === exchange.currency && entry.currency !== exchange.currency)
    return { amount: Math.sign(amount) * paid.amount, foreign: null };
  const currency = currencyToConvert(entry, exchange.currency);
  const rate = currency && exchange.rates[currency];
  if (!currency || rate === 'same') return { amount, foreign: paid };
  if (!rate) return { amount: null, foreign: null };

  const converted = convertedPayment({ currency, amount: Math.abs(amount) }, { rate, amount: null });
  if (converted.amount > toCents(LIMITS.amount)) return { amount: null, foreign: null };
  return {
    amount: Math.sign(amount) * Math.max(1, converted.amount),
    foreign: paid ? { ...paid, rate: null } : converted.foreign,
  };
}
