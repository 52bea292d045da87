import { roundTo } from '../input/typedNumber';
import type { ForeignAmount } from '../records/fields';

/** What a payment abroad comes to in the account's currency: the amount that the user typed, or else the rate's. */
export function convertedPayment(
  paid: Omit<ForeignAmount, 'rate'>,
  typed: { rate: number | null; amount: number | null },
) {
  const rate = typed.amount ? null : typed.rate;
  return { amount: typed.amount ?? roundTo(paid.amount * (rate ?? 0)), foreign: { ...paid, rate } };
}

const RATE_DIGITS = 6;

export const rateOf = (foreign: ForeignAmount, amount: number) =>
  foreign.rate ?? Number((Math.abs(amount) / foreign.amount).toPrecision(RATE_DIGITS));
