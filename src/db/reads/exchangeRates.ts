import { rateOf } from '@/domain/costs/foreignAmounts';
import { desc, isNotNull, sql } from '@/libraries/drizzle';

import type { Db } from '../connection';
import { expenses } from '../schema';

/** The rate that was last used for each currency, the latest currency first. */
export async function lastExchangeRates(db: Db) {
  const rows = await db
    .select({ foreign: expenses.foreign, amount: expenses.amount })
    .from(expenses)
    .where(isNotNull(expenses.foreign))
    .orderBy(desc(expenses.date), sql`rowid desc`)
    .limit(200);
  const rates: Record<string, number> = {};
  for (const { foreign, amount } of rows) if (foreign) rates[foreign.currency] ??= rateOf(foreign, amount);
  return rates;
}
