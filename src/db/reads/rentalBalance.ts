import { sql } from '@/libraries/drizzle';

import { charges, instalments, payments } from '../schema';

// `settlementOf` for a query over `contracts`, so that sums over a fleet read no ledgers. A property test holds the two together.

export const IS_SETTLED = sql`(contracts.state = 'completed' and contracts.settledOn is not null)`;

/** For a query over `instalments`. */
export const IS_MARKED_PAID = sql`(paidAt is not null and not paidByPayments)`;

const sumIn = (table: typeof charges | typeof instalments | typeof payments, where = sql`true`) =>
  sql`(select coalesce(sum(amount), 0) from ${table} where contractId = contracts.id and ${where})`;

const UNPAID = sql`(max(0, contracts.price + ${sumIn(charges, IS_SETTLED)}) - ${sumIn(payments)} - ${sumIn(instalments, IS_MARKED_PAID)})`;

const USABLE_DEPOSIT = sql`(contracts.deposit * contracts.keepsDeposit * ${IS_SETTLED})`;

export const KEPT_OF_DEPOSIT = sql`min(${USABLE_DEPOSIT}, ${UNPAID})`;

/** Drafts, active contracts, and completed ones that are still owed money. */
export const IS_UNFINISHED = sql`(contracts.state in ('draft', 'active') or (contracts.state = 'completed' and ${UNPAID} > ${USABLE_DEPOSIT}))`;
