import { type ReactNode, useState } from 'react';

import type { PremiumNeed } from '@/domain/account/plan';
import { useIsAllowed } from '@/store/selectors';

import { Paywall } from './Paywall';

/**
 * Shows the Paywall in place of a screen, which then simply appears after a purchase.
 * With `staysOpen` a form keeps what was typed if the plan lapses; saving it offers Premium again.
 */
export function PremiumGate({
  need,
  staysOpen,
  children,
}: {
  need: PremiumNeed;
  staysOpen?: boolean;
  children: ReactNode;
}) {
  const allowed = useIsAllowed(need);
  const [wasAllowed, setWasAllowed] = useState(allowed);
  if (allowed && !wasAllowed) setWasAllowed(true);
  return allowed || (staysOpen && wasAllowed) ? children : <Paywall need={need} />;
}
