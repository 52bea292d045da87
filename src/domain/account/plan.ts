import { addMonths } from 'date-fns/addMonths';

import { LIMITS } from '../records/limits';
import type { Entitlement } from '../records/schemas';
import type { Plan } from '../records/vocabulary';

export const PREMIUM_NEEDS = ['vehicles', 'rentals', 'statistics', 'exports'] as const;
export type PremiumNeed = (typeof PREMIUM_NEEDS)[number];

export const isPremium = (entitlement: Entitlement | null, now: number) =>
  entitlement !== null && (entitlement.expiresAt === null || now < entitlement.expiresAt);

export type PlanStatus = { entitlement: Entitlement | null; vehiclesInUse: number };

/** Decides every gate. For 'vehicles' it answers whether one more may be taken into use. */
export const isAllowed = (need: PremiumNeed, { entitlement, vehiclesInUse }: PlanStatus, now: number) =>
  isPremium(entitlement, now) || (need === 'vehicles' && vehiclesInUse < LIMITS.freeVehicles);

/** Time that is left on a running plan is kept. */
export function entitlementAfterPurchase(current: Entitlement | null, plan: Plan, now: number): Entitlement {
  if (plan === 'lifetime' || current?.plan === 'lifetime')
    return { plan: 'lifetime', expiresAt: null, lastVerifiedAt: now };
  const from = Math.max(now, current?.expiresAt ?? now);
  return { plan, expiresAt: addMonths(from, plan === 'yearly' ? 12 : 1).getTime(), lastVerifiedAt: now };
}

export function longerEntitlement(a: Entitlement | null, b: Entitlement | null) {
  if (!a || !b) return a ?? b;
  return (b.expiresAt ?? Infinity) > (a.expiresAt ?? Infinity) ? b : a;
}
