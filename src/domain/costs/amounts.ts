type Amounts = readonly { amount: number | null }[];

/** An unknown amount adds nothing. */
export const sumOfAmounts = (items: Amounts) => items.reduce((sum, { amount }) => sum + (amount ?? 0), 0);

/** Its part of all that was paid out, from 0 to 1. Where refunds outweigh the costs, it has no share. */
export function shareAmong(items: Amounts, amount: number) {
  return amount > 0 ? amount / sumOfAmounts(items.filter((item) => (item.amount ?? 0) > 0)) : 0;
}
