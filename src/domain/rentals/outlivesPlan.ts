import type { Entitlement } from '../records/schemas';
import { dayPart, type RentalContract, wallTimeOf } from './contracts';
import type { ConditionReport } from './reports';

/** A contract that is out when the plan ends can still be returned, paid and completed. */
export function outlivesPlan(contract: RentalContract, reports: ConditionReport[], entitlement: Entitlement | null) {
  if (!entitlement?.expiresAt) return false;
  const planEnd = wallTimeOf(entitlement.expiresAt);
  const hadLeft = contract.start <= planEnd || reports.some(({ date }) => date <= dayPart(planEnd));
  return hadLeft && (contract.state === 'active' || (contract.settledOn ?? '') >= dayPart(planEnd));
}
